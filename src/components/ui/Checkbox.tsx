import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { spacing } from "@/constants/theme";

type CheckboxProps = {
  /** The accessible name. For a visible label, use `OptionRow`. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      pressedScale={0.88}
      style={styles.touchTarget}
    >
      <CheckIndicator isChecked={isChecked} size={40} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: spacing.xs },
});

export { Checkbox };
