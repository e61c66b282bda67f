import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { radius, sizes } from "@/constants/theme";
import { useFavoriteIds, useSetFavorite } from "@/hooks/exercises/favorites";
import { createStyles } from "@/hooks/theme/styles";
import { useLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";

type FavoriteButtonProps = {
  exercise: Schemas["Exercise"];
  /** Draws a smaller star on a disc, so that it stands out from any image. */
  isOverImage?: boolean;
};

function FavoriteButton({
  exercise,
  isOverImage = false,
}: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = getExerciseName(exercise, useLanguage());
  const isFavorite = !!useFavoriteIds().data?.includes(exercise.id);
  const { mutate: setFavorite } = useSetFavorite();
  const styles = useStyles();

  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isFavorite}
      aria-label={t("library.favoriteExercise", { name })}
      onPress={() =>
        setFavorite({ exerciseId: exercise.id, isFavorite: !isFavorite })
      }
      pressedScale={0.88}
      style={styles.touchTarget}
    >
      <View style={isOverImage && styles.disc}>
        <Icon
          name="star"
          size={isOverImage ? 13 : 18}
          color={isFavorite ? "accentText" : "textMuted"}
          isOutlined={!isFavorite}
        />
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));

export { FavoriteButton };
