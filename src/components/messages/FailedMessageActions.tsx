import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateErrorCode } from "@/api/errors";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { requestConfirmation } from "@/context/dialog-store";
import { useOutboxActions } from "@/hooks/sync/outbox";

type FailedMessageActionsProps = { messageId: string; errorCode: string };

function FailedMessageActions({
  messageId,
  errorCode,
}: FailedMessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const { retryEntry, removeEntry } = useOutboxActions();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("outbox.remove.title"),
      message: t("outbox.remove.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) removeEntry(messageId);
  }

  return (
    <View style={styles.container}>
      <AppText role="alert" variant="label" color="danger" align="end">
        {translateErrorCode(errorCode)}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t("common.remove")}
          variant="dangerText"
          size="small"
          onPress={confirmRemoval}
        />
        <Button
          label={t("common.retry")}
          icon="rotate-right"
          variant="secondary"
          size="small"
          onPress={() => retryEntry(messageId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
  },
});

export { FailedMessageActions };
