import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { ItemNote } from "@/components/programs/ItemNote";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Card } from "@/components/ui/Card";
import { FieldError } from "@/components/ui/FieldError";
import { Icon } from "@/components/ui/Icon";
import { NumberCell } from "@/components/ui/NumberCell";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { sizes, spacing } from "@/constants/theme";
import { draftActions, useDraftItem } from "@/context/program-draft-store";
import { removeDraftItem } from "@/hooks/builder/draft-items";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { createStyles } from "@/hooks/theme/styles";
import { useLanguage } from "@/i18n/language";
import { getItemErrors } from "@/utils/draft-validation";
import { getExerciseName } from "@/utils/exercise-name";
import type { DosageField } from "@/utils/program-draft";
import { formatSideAndDays } from "@/utils/program-text";

import { SwipeToRemove } from "./SwipeToRemove";

type DraftItemCardProps = {
  itemId: string;
  isDragged: boolean;
  onDragStart: () => void;
  onOpenOptions: (itemId: string) => void;
};

const DOSAGE_FIELDS: DosageField[] = ["sets", "reps", "holdSec", "perDay"];

/** Long enough for a scroll that starts on the handle to cancel the press. */
const DRAG_DELAY_MS = 120;

/** One row of the builder. It subscribes to its own item, so typing renders no other row. */
function DraftItemCard({
  itemId,
  isDragged,
  onDragStart,
  onOpenOptions,
}: DraftItemCardProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const item = useDraftItem(itemId);

  if (!item) return null;
  const { exercise } = item;
  const name = getExerciseName(exercise, language);
  const note = item.note.trim();
  const errors = getItemErrors(item);
  const optionsError = errors.side ?? errors.daysOfWeek ?? errors.note;

  return (
    <SwipeToRemove onRemove={() => removeDraftItem(item)}>
      <Card style={[styles.card, isDragged && styles.draggedCard]}>
        <View style={styles.header}>
          <SpringPressable
            accessibilityHint={t("builder.item.optionsHint")}
            onPress={() => onOpenOptions(itemId)}
            pressedScale={0.985}
            style={styles.summary}
          >
            {!isLargeText && <ExerciseThumbnail url={exercise.thumbnailUrl} />}
            <View style={styles.texts}>
              <BilingualText
                en={exercise.nameEn}
                ar={exercise.nameAr}
                weight="medium"
                numberOfLines={2}
              />
              <View style={styles.options}>
                <AppText
                  variant="label"
                  color="textMuted"
                  style={styles.optionsText}
                >
                  {formatSideAndDays(item, language)}
                </AppText>
                <Icon name="chevron-down" size={11} color="textMuted" />
              </View>
            </View>
          </SpringPressable>
          {/* A tap without a drag opens the sheet, which has Move up and Move down. */}
          <Pressable
            role="button"
            aria-label={t("builder.item.reorder", { name })}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={onDragStart}
            onPress={() => onOpenOptions(itemId)}
            style={styles.dragHandle}
          >
            <Icon
              name="grip-lines"
              size={18}
              color={isDragged ? "accentText" : "textMuted"}
            />
          </Pressable>
        </View>
        <View style={styles.dosage}>
          {DOSAGE_FIELDS.map((field) => (
            <NumberCell
              key={field}
              label={t(`dosage.labels.${field}`)}
              aria-label={t("builder.item.field", {
                field: t(`dosage.labels.${field}`),
                name,
              })}
              value={item[field]}
              onChangeText={(text) =>
                draftActions.updateItem(itemId, { [field]: text })
              }
              error={errors[field]}
            />
          ))}
        </View>
        {!!note && <ItemNote note={note} numberOfLines={2} />}
        {!!optionsError && <FieldError message={optionsError} />}
      </Card>
    </SwipeToRemove>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, marginHorizontal: spacing.gutter },
  draggedCard: { borderColor: colors.accent },
  header: { flexDirection: "row", marginEnd: -spacing.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  texts: { flex: 1 },
  options: { flexDirection: "row", alignItems: "center", gap: 6 },
  optionsText: { flexShrink: 1 },
  dragHandle: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  dosage: { flexDirection: "row", gap: spacing.sm },
}));

export { DraftItemCard };
