import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConnectionStatus } from "@/api/connection";
import { retryConnection } from "@/api/health";
import { Banner } from "@/components/ui/Banner";
import { spacing } from "@/constants/theme";

function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();

  if (status === "online") {
    return null;
  }
  const retryAction = { label: t("common.retry"), onPress: retryConnection };
  return (
    <Banner
      isCompact
      icon="cloud"
      message={t(`common.connection.${status}`)}
      action={status === "unreachable" ? retryAction : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});

export { ConnectionBanner };
