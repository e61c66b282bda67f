import type { ReactElement, Ref } from "react";
import {
  type StyleProp,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";

import {
  type ColorName,
  fontFamilies,
  fontSizes,
  type FontWeight,
  lineHeightRatios,
  maxFontScales,
  type TextVariant,
} from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";
import { type Direction, useDirection } from "@/i18n/language";
import { getEndEdge, getStartEdge, hasRtlLetter } from "@/utils/text-direction";

/** The text node is always laid out left to right, so these belong on a parent view. */
type DirectionalStyleName =
  "start" | "end" | `${"margin" | "padding"}${"Start" | "End"}`;

type AppTextProps = Omit<TextProps, "style"> & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** `start` and `end` follow the layout; `natural` follows `direction`. */
  align?: "start" | "center" | "end" | "natural";
  /** The writing direction. Defaults to that of the app's language. */
  direction?: Direction;
  style?: StyleProp<TextStyle & Partial<Record<DirectionalStyleName, never>>>;
};

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  caption: "regular",
  label: "regular",
  body: "regular",
  heading: "semibold",
  title: "semibold",
  display: "semibold",
};

function AppText({
  variant = "body",
  weight = DEFAULT_WEIGHTS[variant],
  color = "text",
  align = "start",
  direction,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const layoutDirection = useDirection();
  const writingDirection = direction ?? layoutDirection;
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? fontSizes[variant];
  const { children } = textProps;
  // An Arabic name in an English sentence needs the taller line too, or its lower dots are cut off.
  const hasRtlText = typeof children === "string" && hasRtlLetter(children);
  const lineHeightRatio =
    lineHeightRatios[hasRtlText ? "rtl" : writingDirection];
  const alignments = {
    start: getStartEdge(layoutDirection),
    center: "center",
    end: getEndEdge(layoutDirection),
    natural: getStartEdge(writingDirection),
  } as const;

  const baseStyle: TextStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    // React Native swaps "left" and "right" in a right-to-left text node.
    // A left-to-right node keeps them physical on every platform.
    direction: "ltr",
    textAlign: alignments[align],
    writingDirection,
  };

  return (
    <Text
      // Large type grows less, as on both systems, so that a long word still fits a line.
      maxFontSizeMultiplier={
        fontSize > fontSizes.body ?
          maxFontScales.heading
        : maxFontScales.default
      }
      {...textProps}
      style={[baseStyle, style]}
    />
  );
}

export { AppText };
export type { AppTextProps };
