import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";

type SectionHeaderProps = { title: string; trailing?: ReactNode };

function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <AppText
        role="heading"
        variant="label"
        weight="medium"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
  wrappingHeader: { flexWrap: "wrap" },
  title: { flexGrow: 1, flexShrink: 1 },
});

export { SectionHeader };
