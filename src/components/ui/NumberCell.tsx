import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AppTextInput } from "@/components/ui/AppTextInput";
import { FieldFrame } from "@/components/ui/FieldFrame";
import {
  fontFamilies,
  fontSizes,
  maxFontScales,
  radius,
  sizes,
  spacing,
} from "@/constants/theme";
import { normalizeDigits } from "@/utils/digits";

type NumberCellProps = {
  /** The column label. */
  label: string;
  /** The typed text. Read it with `parseInteger`. */
  value: string;
  /** Receives the text with Western digits. */
  onChangeText: (text: string) => void;
  /** Short translated text under the cell, such as the valid range. */
  error?: string;
  "aria-label"?: string;
};

/** One of a row of equally wide numeric inputs. */
function NumberCell({
  label,
  value,
  onChangeText,
  error,
  "aria-label": accessibleName = label,
}: NumberCellProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.column}>
      <AppText
        variant="caption"
        weight="medium"
        color="textMuted"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
      <FieldFrame
        isFocused={isFocused}
        isInvalid={!!error}
        style={styles.frame}
      >
        <AppTextInput
          aria-label={accessibleName}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChangeText(normalizeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          direction="ltr"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.input}
        />
      </FieldFrame>
      {!!error && (
        <AppText role="alert" variant="caption" color="danger" align="center">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs },
  frame: { minHeight: sizes.touchTarget, borderRadius: radius.cell },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.semibold,
    fontSize: fontSizes.heading,
    textAlign: "center",
  },
});

export { NumberCell };
