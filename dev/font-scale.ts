import type { ReactNode, Ref } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from "react-native";

/** The shape of react-native-web's `Text` and `TextInput`, which come from `forwardRef`. */
type TextComponent = {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
};

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier || Infinity
  );
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates a phone's text size setting, which react-native-web fixes at 1. */
function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }

  // react-native-web replaces the dimensions on each resize.
  function setWindowFontScale(): void {
    Dimensions.get("window").fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener("change", setWindowFontScale);
}

export { emulateFontScale };
