import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { spacing } from "@/constants/theme";
import { reminderActions, useReminderSettings } from "@/context/reminder-store";
import { enableReminders } from "@/hooks/reminders/notification-permission";

/** Offers reminders until the patient accepts or dismisses the offer. */
function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOfferDismissed } = useReminderSettings();

  async function acceptOffer(): Promise<void> {
    await enableReminders();
    navigation.navigate("Reminders");
  }

  if (isOfferDismissed) return null;
  return (
    <Card style={styles.card}>
      <IconTile icon="bell" tone="accent" size={40} />
      <View style={styles.content}>
        <AppText weight="semibold">{t("reminders.offer.title")}</AppText>
        <AppText variant="label" color="textMuted">
          {t("reminders.offer.message")}
        </AppText>
        <Button
          label={t("reminders.offer.accept")}
          variant="secondary"
          size="small"
          onPress={acceptOffer}
          style={styles.acceptButton}
        />
      </View>
      <IconButton
        icon="xmark"
        color="textMuted"
        label={t("common.dismiss")}
        onPress={reminderActions.dismissOffer}
        style={styles.dismissButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  content: { flex: 1 },
  acceptButton: { alignSelf: "flex-start", marginTop: spacing.sm },
  dismissButton: { margin: -spacing.sm },
});

export { ReminderOffer };
