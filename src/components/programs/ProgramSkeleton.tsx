import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { radius, sizes, spacing } from "@/constants/theme";

function ProgramSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width="45%" height={18} />
        <Skeleton width="70%" height={24} />
        <Skeleton width="55%" />
        <Skeleton height={56} />
        <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
      </Card>
      <Skeleton width="30%" />
      <Skeleton height={64} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});

export { ProgramSkeleton };
