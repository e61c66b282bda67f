import type { ReactElement } from "react";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

import { ExerciseThumbnail } from "./ExerciseThumbnail";

type ThumbnailStripProps = {
  items: Pick<Schemas["ProgramItem"], "id" | "exercise">[];
};

const COLUMN_COUNT = 4;

/** One row of the first exercises of a program, ending with the count of any that do not fit. */
function ThumbnailStrip({ items }: ThumbnailStripProps): ReactElement {
  const styles = useStyles();
  const shownItems =
    items.length > COLUMN_COUNT ? items.slice(0, COLUMN_COUNT - 1) : items;
  const hiddenCount = items.length - shownItems.length;

  return (
    <View aria-hidden style={styles.strip}>
      {shownItems.map(({ id, exercise }) => (
        <View key={id} style={styles.column}>
          <ExerciseThumbnail url={exercise.thumbnailUrl} width="100%" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.column}>
          <View style={styles.counter}>
            <AppText
              weight="semibold"
              color="textMuted"
              direction="ltr"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              +{hiddenCount}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexDirection: "row", marginHorizontal: -spacing.xs },
  column: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  counter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.cell,
    backgroundColor: colors.field,
  },
}));

export { ThumbnailStrip };
