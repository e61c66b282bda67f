import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { radius, spacing } from "@/constants/theme";

type SkeletonListProps = {
  rowCount?: number;
  leading?: "avatar" | "thumbnail" | "none";
  style?: StyleProp<ViewStyle>;
};

/** The placeholder for a list of cards with two lines of text. */
function SkeletonList({
  rowCount = 5,
  leading = "none",
  style,
}: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          {leading === "avatar" && (
            <Skeleton width={44} height={44} borderRadius={radius.pill} />
          )}
          {leading === "thumbnail" && <Skeleton width={80} height={60} />}
          <View style={styles.lines}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 76,
  },
  lines: { flex: 1, gap: spacing.sm },
});

export { SkeletonList };
