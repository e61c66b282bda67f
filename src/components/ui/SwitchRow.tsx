import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { radius } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type SwitchRowProps = Pick<
  ListRowProps,
  "title" | "subtitle" | "tag" | "icon" | "leading" | "tone" | "isDisabled"
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, since the track alone is smaller than a touch target. */
function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();

  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb}>
        {value && <Icon name="check" size={12} color="onAccent" />}
      </View>
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: {
    alignItems: "center",
    justifyContent: "center",
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onScrim,
  },
}));

export { SwitchRow };
