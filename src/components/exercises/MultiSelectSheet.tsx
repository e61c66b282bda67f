import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/constants/theme";

type MultiSelectProps<Value> = {
  title: string;
  options: Value[];
  getLabel: (value: Value) => string;
  values: Value[];
  onChange: (values: Value[]) => void;
};

/** Chips that each apply at once. */
function MultiSelectSheet<Value extends string>({
  options,
  getLabel,
  values,
  onChange,
  ...sheetProps
}: MultiSelectProps<Value> & {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();

  function toggleOption(option: Value): void {
    onChange(
      values.includes(option) ?
        values.filter((value) => value !== option)
      : [...values, option]
    );
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t("common.clear")}
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
            style={styles.button}
          />
          <Button
            label={t("common.done")}
            onPress={sheetProps.onClose}
            style={styles.button}
          />
        </View>
      }
    >
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            isSelected={values.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});

export { MultiSelectSheet };
export type { MultiSelectProps };
