import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { getDevice } from "@/device/services";

function PermissionDeniedCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <ListRow
        icon="bell-slash"
        tone="danger"
        title={t("reminders.denied.title")}
        subtitle={t("reminders.denied.message")}
      />
      <Button
        label={t("common.openSettings")}
        size="small"
        onPress={getDevice().openSystemSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});

export { PermissionDeniedCard };
