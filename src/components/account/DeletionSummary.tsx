import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";

type DeletionSummaryProps = { patientCount: number };

function DeletionSummary({ patientCount }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <Card style={styles.card}>
      <IconTile icon="triangle-exclamation" tone="danger" size={44} />
      <AppText role="heading" variant="heading">
        {t("account.deletion.warning")}
      </AppText>
      <AppText color="textMuted">
        {t(`account.deletion.${role}Message`)}
      </AppText>
      {patientCount > 0 && (
        <AppText weight="medium" color="danger">
          {t("account.deletion.patients", { count: patientCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});

export { DeletionSummary };
