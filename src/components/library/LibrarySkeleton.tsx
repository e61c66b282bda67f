import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { spacing } from "@/constants/theme";

const TILE_COUNT = 6;

function LibrarySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton height={110} />
          <Skeleton width="80%" />
          <Skeleton width="50%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    overflow: "hidden",
    paddingHorizontal: spacing.gutter,
  },
  tile: { flexGrow: 1, flexBasis: "40%", gap: spacing.sm },
});

export { LibrarySkeleton };
