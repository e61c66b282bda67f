import type { ReactElement } from "react";
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native";

import { radius } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One placeholder shape; a line of text by default. Put shapes in a `SkeletonGroup`. */
function Skeleton({
  width = "100%",
  height = 14,
  borderRadius = radius.cell,
  style,
}: SkeletonProps): ReactElement {
  const colors = useColors();

  return (
    <View
      style={[
        { width, height, borderRadius, backgroundColor: colors.border },
        style,
      ]}
    />
  );
}

export { Skeleton };
