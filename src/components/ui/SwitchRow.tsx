import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { useColors } from "@/hooks/theme/colors";

type SwitchRowProps = Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "tone" | "isDisabled"
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();

  // On iOS a Switch aligns itself to the top of a row unless a view wraps it.
  const control = (
    <View>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onScrim}
      />
    </View>
  );

  return <ListRow {...rowProps} trailing={control} />;
}

export { SwitchRow };
