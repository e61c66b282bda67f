import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type CardProps = ViewProps & {
  /** Makes the whole card one button. Do not nest other controls in such a card. */
  onPress?: () => void;
};

function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();

  if (onPress) {
    return (
      <SpringPressable
        {...viewProps}
        onPress={() => onPress()}
        pressedScale={0.985}
        style={[styles.card, style]}
      />
    );
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

export { Card };
