import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { spacing } from "@/constants/theme";

function ProgressSkeleton(): ReactElement {
  const total = (
    <Card style={[styles.card, styles.total]}>
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" height={12} />
    </Card>
  );

  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.totals}>
        {total}
        {total}
        {total}
      </View>
      <Card style={styles.card}>
        <Skeleton height={44} />
        <Skeleton width="40%" height={16} />
        <Skeleton height={200} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  totals: { flexDirection: "row", gap: spacing.sm },
  total: { flex: 1 },
  card: { gap: spacing.md },
});

export { ProgressSkeleton };
