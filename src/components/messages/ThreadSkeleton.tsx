import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { spacing } from "@/constants/theme";

function ThreadSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="72%" height={80} style={styles.bubble} />
      <Skeleton
        width="58%"
        height={58}
        style={[styles.bubble, styles.ownBubble]}
      />
      <Skeleton width="44%" height={58} style={styles.bubble} />
      <Skeleton
        width="66%"
        height={80}
        style={[styles.bubble, styles.ownBubble]}
      />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  bubble: { borderRadius: 18 },
  ownBubble: { alignSelf: "flex-end" },
});

export { ThreadSkeleton };
