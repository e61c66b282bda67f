import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { shadows, sizes, spacing } from "@/constants/theme";

type FloatingButtonProps = {
  label: string;
  icon?: IconName;
  onPress: () => void;
};

/** The bottom padding that lets a list scroll clear of the button. */
const FLOATING_BUTTON_INSET = sizes.button + 2 * spacing.xl;

/** The screen's main action, over the bottom end corner of its parent. */
function FloatingButton({
  label,
  icon = "plus",
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon={icon}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    start: spacing.gutter,
    end: spacing.gutter,
    bottom: spacing.lg,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  button: { minHeight: sizes.button + spacing.xs, boxShadow: shadows.floating },
});

export { FLOATING_BUTTON_INSET, FloatingButton };
