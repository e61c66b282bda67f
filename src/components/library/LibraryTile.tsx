import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { FavoriteButton } from "@/components/exercises/FavoriteButton";
import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { BilingualText } from "@/components/ui/BilingualText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { radius, sizes, spacing } from "@/constants/theme";
import { useIsExerciseInDraft } from "@/context/program-draft-store";
import { useUser } from "@/context/user-context";
import { createStyles } from "@/hooks/theme/styles";
import { formatList } from "@/i18n/format";
import { useDirection, useLanguage, type Language } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";

type Exercise = Schemas["Exercise"];

type LibraryTileProps = {
  exercise: Exercise;
  /** The content language. The tile mirrors when it is not the app's. */
  language: Language;
  onToggle: (exercise: Exercise) => void;
};

const LibraryTile = memo(function LibraryTile({
  exercise,
  language,
  onToggle,
}: LibraryTileProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwned = exercise.ownerId === useUser().id;
  const isInDraft = useIsExerciseInDraft(exercise.id);
  const isMirrored = language !== useLanguage();
  const isRightToLeft = useDirection() === "rtl";
  const leftEdge = isRightToLeft ? styles.atEnd : styles.atStart;
  const rightEdge = isRightToLeft ? styles.atStart : styles.atEnd;
  const endEdge = isMirrored ? styles.atStart : styles.atEnd;
  const translateContent = i18n.getFixedT(language);
  const region = translateContent(`taxonomy.bodyRegion.${exercise.bodyRegion}`);
  const equipment =
    formatList(
      exercise.equipment.map((value) =>
        translateContent(`taxonomy.equipment.${value}`)
      ),
      language
    ) || translateContent("taxonomy.noEquipment");

  return (
    <Card style={styles.card}>
      <SpringPressable
        onPress={() =>
          navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })
        }
        pressedScale={1}
        style={styles.body}
      >
        <ExerciseThumbnail
          url={exercise.thumbnailUrl}
          width="100%"
          borderRadius={0}
        />
        <BilingualText
          en={exercise.nameEn}
          ar={exercise.nameAr}
          language={language}
          variant="label"
          weight="medium"
          numberOfLines={3}
          style={styles.name}
        />
        <View
          style={[
            styles.tags,
            isMirrored ? styles.startInset : styles.endInset,
          ]}
        >
          {[region, equipment].map((label) => (
            <UserText
              key={label}
              variant="caption"
              color="textMuted"
              align={isMirrored ? "end" : "start"}
              numberOfLines={1}
            >
              {label}
            </UserText>
          ))}
        </View>
        {exercise.source === "custom" && (
          <Tag
            tone="info"
            label={t(
              isOwned ? "library.sources.mine" : "library.sources.clinic"
            )}
            style={[styles.sourceTag, rightEdge]}
          />
        )}
      </SpringPressable>
      {/* Images never mirror, and a built-in one may have its hold cue at the top right. */}
      <View style={[styles.favorite, leftEdge]}>
        <FavoriteButton exercise={exercise} isOverImage />
      </View>
      <SpringPressable
        role="checkbox"
        aria-checked={isInDraft}
        aria-label={t("library.addExercise", {
          name: getExerciseName(exercise, language),
        })}
        onPress={() => onToggle(exercise)}
        pressedScale={0.88}
        style={[styles.toggle, endEdge]}
      >
        <View style={[styles.toggleDisc, isInDraft && styles.checkedDisc]}>
          <Icon
            name={isInDraft ? "check" : "plus"}
            size={14}
            color={isInDraft ? "onAccent" : "text"}
          />
        </View>
      </SpringPressable>
    </Card>
  );
});

const TOGGLE_SIZE = sizes.touchTarget + spacing.sm;

const useStyles = createStyles((colors) => ({
  card: { flex: 1, padding: 0, overflow: "hidden" },
  body: { flexGrow: 1 },
  name: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: 10 },
  tags: {
    justifyContent: "center",
    minHeight: TOGGLE_SIZE - spacing.xs,
    paddingBottom: spacing.xs,
  },
  startInset: { paddingStart: TOGGLE_SIZE - spacing.xs, paddingEnd: 10 },
  endInset: { paddingStart: 10, paddingEnd: TOGGLE_SIZE - spacing.xs },
  atStart: { start: 0 },
  atEnd: { end: 0 },
  sourceTag: { position: "absolute", top: 0, margin: 10 },
  favorite: { position: "absolute", top: 0 },
  toggle: {
    position: "absolute",
    bottom: 0,
    width: TOGGLE_SIZE,
    height: TOGGLE_SIZE,
    padding: spacing.sm,
  },
  toggleDisc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  checkedDisc: { backgroundColor: colors.accent },
}));

export { LibraryTile };
