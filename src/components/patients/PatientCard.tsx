import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";

type PatientCardProps = { name: string; detail: string; trailing: ReactNode };

function PatientCard({
  name,
  detail,
  trailing,
}: PatientCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card style={[styles.row, isLargeText && styles.wrappingRow]}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <UserText weight="medium">{name}</UserText>
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wrappingRow: { flexWrap: "wrap" },
  texts: { flexGrow: 1, flexShrink: 1 },
});

export { PatientCard };
