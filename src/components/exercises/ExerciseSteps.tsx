import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { useLanguage, type Language } from "@/i18n/language";
import { pickInstructions, splitSteps } from "@/utils/bilingual";

type ExerciseStepsProps = {
  exercise: Pick<Schemas["Exercise"], "instructionsEn" | "instructionsAr">;
  /** Defaults to the app's language. */
  language?: Language;
};

/** The numbered steps, laid out in the direction of their own language. */
function ExerciseSteps({
  exercise,
  language,
}: ExerciseStepsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const appLanguage = useLanguage();
  const translation = pickInstructions(exercise, language ?? appLanguage);
  const steps = splitSteps(translation.text);
  const isReversed = translation.language !== appLanguage;

  if (steps.length === 0) return null;
  return (
    <View style={styles.steps}>
      {translation.isFallback && (
        <Tag
          label={t("common.englishTag")}
          style={isReversed && styles.reversedRow}
        />
      )}
      {steps.map((step, index) => (
        <View
          key={index}
          accessible
          style={[styles.row, isReversed && styles.reversedRow]}
        >
          <View style={styles.stepNumber}>
            <AppText
              variant="caption"
              weight="semibold"
              color="accentText"
              direction="ltr"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {index + 1}
            </AppText>
          </View>
          <UserText
            align={isReversed ? "end" : "start"}
            style={styles.stepText}
          >
            {step}
          </UserText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  steps: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  reversedRow: { flexDirection: "row-reverse" },
  stepNumber: {
    alignItems: "center",
    justifyContent: "center",
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSubtle,
  },
  stepText: { flex: 1 },
}));

export { ExerciseSteps };
