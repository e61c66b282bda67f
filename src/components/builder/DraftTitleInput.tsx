import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";

import { AppTextInput } from "@/components/ui/AppTextInput";
import { FieldError } from "@/components/ui/FieldError";
import { IconButton } from "@/components/ui/IconButton";
import {
  fontFamilies,
  fontSizes,
  maxFontScales,
  sizes,
  spacing,
} from "@/constants/theme";
import { draftActions } from "@/context/program-draft-store";
import { useDirection } from "@/i18n/language";
import { getStartEdge, getTextDirection } from "@/utils/text-direction";

type DraftTitleInputProps = {
  title: string;
  defaultTitle: string;
  error?: string;
};

function DraftTitleInput({
  title,
  defaultTitle,
  error,
}: DraftTitleInputProps): ReactElement {
  const { t } = useTranslation();
  const direction = useDirection();
  const inputRef = useRef<TextInput>(null);

  return (
    <>
      <View style={styles.row}>
        <AppTextInput
          ref={inputRef}
          aria-label={t("builder.title")}
          accessibilityHint={error}
          value={title}
          placeholder={defaultTitle}
          direction={getTextDirection(title || defaultTitle, direction)}
          onChangeText={(text) =>
            draftActions.updateDraft({ title: text.replaceAll("\n", " ") })
          }
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={[styles.input, { textAlign: getStartEdge(direction) }]}
        />
        <IconButton
          icon="pen"
          color="textMuted"
          label={t("common.rename")}
          onPress={() => inputRef.current?.focus()}
        />
      </View>
      {!!error && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginEnd: -spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: 7,
    paddingBottom: 7,
    fontFamily: fontFamilies.semibold,
    fontSize: fontSizes.title,
  },
});

export { DraftTitleInput };
