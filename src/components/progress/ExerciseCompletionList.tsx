import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { BilingualText } from "@/components/ui/BilingualText";
import { Card } from "@/components/ui/Card";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ExerciseCompletionListProps = {
  exercises: Schemas["ExerciseCompletion"][];
};

function ExerciseCompletionList({
  exercises,
}: ExerciseCompletionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (exercises.length === 0)
    return <Banner tone="neutral" message={t("progress.noExercises")} />;
  return (
    <Card style={styles.card}>
      {exercises.map(
        ({ exerciseId, nameEn, nameAr, completedCount, scheduledCount }) => (
          <View key={exerciseId} accessible style={styles.exercise}>
            <View style={styles.texts}>
              <BilingualText
                en={nameEn}
                ar={nameAr}
                variant="label"
                weight="medium"
                style={styles.name}
              />
              <AppText variant="label" color="textMuted">
                {t("progress.completed", { completedCount, scheduledCount })}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.fill,
                  { width: `${(100 * completedCount) / scheduledCount}%` },
                ]}
              />
            </View>
          </View>
        )
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.lg, paddingBottom: spacing.lg },
  exercise: { gap: 6 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
  track: {
    flexDirection: "row",
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.info },
}));

export { ExerciseCompletionList };
