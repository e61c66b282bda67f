import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { radius, spacing } from "@/constants/theme";
import { DAYS_PER_WEEK } from "@/utils/calendar-date";

const ROW_COUNT = 4;

function TodaySkeleton(): ReactElement {
  const textLines = (
    <View style={styles.lines}>
      <Skeleton width="75%" height={16} />
      <Skeleton width="45%" height={12} />
    </View>
  );

  return (
    <SkeletonGroup style={styles.group}>
      <Card style={styles.summary}>
        <View style={styles.row}>
          <Skeleton width={60} height={60} borderRadius={radius.pill} />
          {textLines}
        </View>
        <View style={styles.week}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
            <Skeleton
              key={index}
              width={32}
              height={32}
              borderRadius={radius.pill}
            />
          ))}
        </View>
      </Card>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={[styles.row, styles.item]}>
          <Skeleton width={80} height={60} />
          {textLines}
          <Skeleton width={40} height={40} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  summary: { gap: spacing.xxl, marginBottom: spacing.sm },
  week: { flexDirection: "row", justifyContent: "space-around" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  item: { padding: spacing.sm, paddingEnd: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export { TodaySkeleton };
