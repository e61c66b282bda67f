import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AppTextInput,
  type AppTextInputProps,
} from "@/components/ui/AppTextInput";
import { FieldFrame } from "@/components/ui/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import {
  type FieldLabelProps,
  LabeledField,
} from "@/components/ui/LabeledField";
import {
  fontFamilies,
  fontSizes,
  maxFontScales,
  spacing,
} from "@/constants/theme";

const VERBATIM_INPUT = {
  direction: "ltr",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...VERBATIM_INPUT, inputMode: "email" },
  phone: { ...VERBATIM_INPUT, inputMode: "tel" },
  password: { ...VERBATIM_INPUT, autoComplete: "current-password" },
  code: {
    ...VERBATIM_INPUT,
    autoCapitalize: "characters",
    maxFontSizeMultiplier: maxFontScales.compact,
  },
} satisfies Record<string, AppTextInputProps>;

type TextFieldProps = FieldLabelProps &
  AppTextInputProps & {
    /** Sets the keyboard, capitalization and direction. A password gets a reveal button. */
    type?: keyof typeof INPUT_PRESETS;
    trailing?: ReactNode;
    /** Turns the return key into Next, which calls this and leaves the keyboard open. */
    onNext?: () => void;
  };

function TextField({
  label,
  isOptional,
  hint,
  error,
  type = "text",
  trailing,
  onNext,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <LabeledField
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <FieldFrame isFocused={isFocused} isInvalid={!!error}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={type === "password" && !isRevealed}
          {...INPUT_PRESETS[type]}
          {...(onNext && {
            enterKeyHint: "next",
            submitBehavior: "submit",
            onSubmitEditing: onNext,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            type === "code" && styles.codeInput,
            style,
          ]}
        />
        {type === "password" && (
          <IconButton
            icon={isRevealed ? "eye-slash" : "eye"}
            color="textMuted"
            label={t(
              isRevealed ? "common.hidePassword" : "common.showPassword"
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldFrame>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48, paddingHorizontal: spacing.md },
  multilineInput: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
  codeInput: {
    minHeight: 60,
    fontFamily: fontFamilies.semibold,
    fontSize: fontSizes.title,
    letterSpacing: 4,
    textAlign: "center",
  },
});

export { TextField };
export type { TextFieldProps };
