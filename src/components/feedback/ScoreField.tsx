import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { FieldError } from "@/components/ui/FieldError";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { maxFontScales, radius, sizes, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import {
  type FeedbackAnswers,
  SCORE_RANGES,
  type ScoreName,
} from "@/utils/feedback-form";

type ScoreFieldProps = { control: Control<FeedbackAnswers>; name: ScoreName };

const MAX_COLUMN_COUNT = 6;
const CELL_MARGIN = 3;

/** One button for each score of a scale, with words for its two ends. */
function ScoreField({ control, name }: ScoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { min, max } = SCORE_RANGES[name];
  const scores = Array.from(
    { length: max - min + 1 },
    (_, index) => min + index
  );
  const columnCount = Math.min(scores.length, MAX_COLUMN_COUNT);
  const isSingleRow = scores.length === columnCount;

  const label = t(`today.feedback.${name}.label`);
  const minLabel = t(`today.feedback.${name}.min`);
  const maxLabel = t(`today.feedback.${name}.max`);
  const endLabels: Record<number, string> = {
    [min]: minLabel,
    [max]: maxLabel,
  };

  return (
    <View style={styles.field}>
      <View>
        <AppText weight="medium">{label}</AppText>
        {!isSingleRow && (
          <AppText variant="label" color="textMuted">
            {t("today.feedback.scaleEnds", { min, minLabel, max, maxLabel })}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {scores.map((score) => (
          <SpringPressable
            key={score}
            role="radio"
            aria-checked={score === field.value}
            accessibilityHint={endLabels[score]}
            onPress={() => field.onChange(score)}
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <View
              style={[
                styles.cell,
                score === field.value && styles.selectedCell,
              ]}
            >
              <AppText
                variant="heading"
                weight={score === field.value ? "semibold" : "medium"}
                color={score === field.value ? "onAccent" : "text"}
                direction="ltr"
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {score}
              </AppText>
            </View>
          </SpringPressable>
        ))}
      </View>
      {isSingleRow && (
        <View style={styles.endLabels}>
          <AppText variant="label" color="textMuted" style={styles.endLabel}>
            {minLabel}
          </AppText>
          <AppText
            variant="label"
            color="textMuted"
            align="end"
            style={styles.endLabel}
          >
            {maxLabel}
          </AppText>
        </View>
      )}
      {!!fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -CELL_MARGIN,
  },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.field,
    margin: CELL_MARGIN,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.cell,
    backgroundColor: colors.field,
  },
  selectedCell: { borderColor: colors.text, backgroundColor: colors.accent },
  endLabels: { flexDirection: "row", gap: spacing.lg },
  endLabel: { flex: 1 },
}));

export { ScoreField };
