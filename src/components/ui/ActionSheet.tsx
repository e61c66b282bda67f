import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";

type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = Omit<SheetProps, "children"> & {
  /** False entries are skipped, so an action can be written as `condition && action`. */
  actions: readonly (SheetAction | false)[];
};

function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? "danger" : "neutral"}
              trailing={null}
              isDisabled={action.isDisabled}
              onPress={() => runAction(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}

export { ActionSheet };
