import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { listItemProgress, type PlayerSession } from "@/utils/player/session";

type SessionProgressProps = { session: PlayerSession };

/** One segment for each item. The header and the tags give the same facts as text. */
function SessionProgress({ session }: SessionProgressProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.segments}>
      {listItemProgress(session).map((progress, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${progress * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  segments: {
    flexDirection: "row",
    gap: 3,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    height: 4,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { backgroundColor: colors.info },
}));

export { SessionProgress };
