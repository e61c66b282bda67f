import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

type OlderMessagesStatusProps = { hasFailed: boolean; onRetry: () => void };

function OlderMessagesStatus({
  hasFailed,
  onRetry,
}: OlderMessagesStatusProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  if (!hasFailed)
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.textMuted}
        style={styles.status}
      />
    );
  return (
    <Banner
      tone="neutral"
      message={t("messages.olderFailed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: spacing.md, marginHorizontal: spacing.gutter },
});

export { OlderMessagesStatus };
