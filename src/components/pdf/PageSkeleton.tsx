import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

const ROW_COUNT = 4;

function PageSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <View style={styles.page}>
        <SkeletonGroup>
          <Skeleton width="35%" height={10} />
          <Skeleton width="60%" height={20} />
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <Skeleton width="40%" height={76} />
              <View style={styles.lines}>
                <Skeleton height={8} />
                <Skeleton height={8} />
                <Skeleton width="70%" height={8} />
              </View>
            </View>
          ))}
        </SkeletonGroup>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  page: {
    margin: spacing.gutter,
    padding: spacing.xl,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", gap: spacing.md, marginTop: spacing.md },
  lines: { flex: 1, justifyContent: "center", gap: spacing.md },
}));

export { PageSkeleton };
