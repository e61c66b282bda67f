import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";

type OptionSheetProps<Value> = Omit<SheetProps, "children"> & {
  options: readonly {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
  }[];
  value: Value | null;
  onSelect: (value: Value) => void;
};

/** A single choice that closes the sheet. For several, put `OptionRow`s in a `Sheet`. */
function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export { OptionSheet };
