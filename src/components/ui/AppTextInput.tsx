import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useContext,
} from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";

import {
  fontFamilies,
  fontSizes,
  lineHeightRatios,
  maxFontScales,
} from "@/constants/theme";
import { IsInsideSheetContext } from "@/context/sheet-context";
import { useColors } from "@/hooks/theme/colors";
import { createStyles } from "@/hooks/theme/styles";
import { type Direction, useDirection } from "@/i18n/language";
import { getStartEdge, getTextDirection } from "@/utils/text-direction";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

type AppTextInputProps = InputProps & {
  /** Fixes the direction, as for an email or a code. By default it follows the typed script. */
  direction?: Direction;
};

// The library types its ref as gesture-handler's wrapper, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** An unframed text input with the app's font, colors and direction handling. */
function AppTextInput({
  direction,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const writingDirection =
    direction ?? getTextDirection(inputProps.value ?? "", layoutDirection);
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? fontSizes.body;
  // The font's own line height cuts off the dots under Arabic letters. In a single-line input,
  // iOS adds any extra height above the text, which only moves it off center.
  const needsLineHeight =
    inputProps.multiline ||
    (writingDirection === "rtl" && Platform.OS !== "ios");
  const lineHeight =
    needsLineHeight ?
      Math.round(fontSize * lineHeightRatios[writingDirection])
    : undefined;

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={maxFontScales.default}
      {...inputProps}
      style={[
        styles.input,
        {
          lineHeight,
          writingDirection,
          textAlign: getStartEdge(writingDirection),
        },
        style,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.body,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

export { AppTextInput };
export type { AppTextInputProps };
