import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { AppTextProps } from "@/components/ui/AppText";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { type Language, useLanguage } from "@/i18n/language";
import { type BilingualValue, pickTranslation } from "@/utils/bilingual";

type BilingualTextProps = BilingualValue &
  Omit<AppTextProps, "children" | "direction" | "align" | "style"> & {
    /** The content language, which also sets the alignment. Defaults to the app's. */
    language?: Language;
    style?: StyleProp<ViewStyle>;
  };

/** Exercise content in the requested language, or in English with an "EN" tag. */
function BilingualText({
  en,
  ar,
  language,
  style,
  ...textProps
}: BilingualTextProps): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const contentLanguage = language ?? appLanguage;
  const isReversed = contentLanguage !== appLanguage;
  const { text, isFallback } = pickTranslation({ en, ar }, contentLanguage);

  return (
    <View style={[styles.row, isReversed && styles.reversedRow, style]}>
      <UserText
        {...textProps}
        align={isReversed ? "end" : "start"}
        style={styles.text}
      >
        {text}
      </UserText>
      {isFallback && <Tag label={t("common.englishTag")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
  reversedRow: { flexDirection: "row-reverse" },
  text: { flexShrink: 1 },
});

export { BilingualText };
