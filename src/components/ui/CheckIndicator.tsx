import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { createStyles } from "@/hooks/theme/styles";

type CheckIndicatorProps = {
  isChecked: boolean;
  shape?: "square" | "circle";
  size?: number;
};

/** The visual part of a checkbox or radio button. Its parent has the role and the state. */
function CheckIndicator({
  isChecked,
  shape = "square",
  size = 26,
}: CheckIndicatorProps): ReactElement {
  const styles = useStyles();
  const borderRadius = shape === "circle" ? size / 2 : size / 4;

  return (
    <View
      style={[
        styles.box,
        isChecked && styles.checkedBox,
        { width: size, height: size, borderRadius },
      ]}
    >
      {isChecked && (
        <Icon name="check" size={Math.round(size * 0.48)} color="onAccent" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

export { CheckIndicator };
