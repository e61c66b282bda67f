import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { radius, sizes } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type FieldFrameProps = {
  isFocused: boolean;
  isInvalid: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The filled box of an input, with its focus and error borders. */
function FieldFrame({
  isFocused,
  isInvalid,
  children,
  style,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        isInvalid && styles.invalidFrame,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.field,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  focusedFrame: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidFrame: { borderColor: colors.danger },
}));

export { FieldFrame };
