import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  /** A short figure for the center, such as "83%" or "2/4". */
  text?: string;
  children?: ReactNode;
};

function ProgressRing({
  progress,
  size = 52,
  strokeWidth = size / 11,
  color = "info",
  text,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = {
    cx: center,
    cy: center,
    r: ringRadius,
    fill: "none",
    strokeWidth,
  };

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.field} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {text !== undefined && (
          <AppText
            weight="semibold"
            direction="ltr"
            allowFontScaling={false}
            style={{ fontSize: Math.round(size / 4) }}
          >
            {text}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
});

export { ProgressRing };
