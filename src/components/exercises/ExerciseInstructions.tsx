import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { useLanguage, type Language } from "@/i18n/language";

import { ExerciseSteps } from "./ExerciseSteps";

type ExerciseInstructionsProps = {
  exercise: Schemas["Exercise"];
  language: Language;
};

/** The steps in one language, with the name too when the screen's title is in the other one. */
function ExerciseInstructions({
  exercise,
  language,
}: ExerciseInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const instructions =
    language === "ar" ? exercise.instructionsAr : exercise.instructionsEn;

  return (
    <View style={styles.section}>
      <SectionHeader title={t(`common.languages.${language}`)} />
      <Card style={styles.card}>
        {language !== appLanguage && !!exercise.nameAr && (
          <BilingualText
            en={exercise.nameEn}
            ar={exercise.nameAr}
            language={language}
            weight="semibold"
          />
        )}
        {instructions ?
          <ExerciseSteps exercise={exercise} language={language} />
        : <AppText variant="label" color="textMuted">
            {t(`library.detail.noSteps.${language}`)}
          </AppText>
        }
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md, padding: spacing.lg },
});

export { ExerciseInstructions };
