import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { preventPhraseBreaks } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { formatDosage, formatSide } from "@/utils/dosage";
import { getExerciseName } from "@/utils/exercise-name";

type ChecklistItemProps = {
  item: Schemas["ProgramItem"];
  roundCount: number;
  isCompleted: boolean;
  onChange: (itemId: string, isCompleted: boolean) => void;
};

const NARROW_SCREEN_WIDTH = 360;

/** Memoized, so that checking one item re-renders no other. */
const ChecklistItem = memo(function ChecklistItem({
  item,
  roundCount,
  isCompleted,
  onChange,
}: ChecklistItemProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const { id, exercise, perDay } = item;
  const side = formatSide(item.side, language);

  return (
    <Card style={styles.card}>
      <SpringPressable
        onPress={() => navigation.navigate("ProgramItem", { itemId: id })}
        pressedScale={0.985}
        style={[styles.details, !isStacked && styles.row]}
      >
        <ExerciseThumbnail
          url={exercise.thumbnailUrl}
          width={width < NARROW_SCREEN_WIDTH ? 60 : 80}
        />
        <View style={styles.texts}>
          <BilingualText
            en={exercise.nameEn}
            ar={exercise.nameAr}
            weight="medium"
          />
          <AppText variant="label" color="textMuted">
            {preventPhraseBreaks(
              formatDosage({ ...item, perDay: 1 }, language)
            )}
          </AppText>
          {side !== null && (
            <AppText variant="label" color="textMuted">
              {side}
            </AppText>
          )}
          {perDay > 1 && (
            <Tag
              tone="info"
              icon="repeat"
              size="large"
              label={t("today.rounds", {
                roundCount: isCompleted ? perDay : roundCount,
                perDay,
              })}
              style={styles.rounds}
            />
          )}
        </View>
      </SpringPressable>
      <Checkbox
        label={getExerciseName(exercise, language)}
        isChecked={isCompleted}
        onChange={(isChecked) => onChange(id, isChecked)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
  },
  details: { flex: 1, gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flexShrink: 1 },
  rounds: { marginTop: spacing.xs },
});

export { ChecklistItem };
