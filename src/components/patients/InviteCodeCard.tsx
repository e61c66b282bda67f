import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CodeText } from "@/components/ui/CodeText";
import { lightColors, radius, spacing } from "@/constants/theme";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { buildJoinLink } from "@/utils/invite";

type InviteCodeCardProps = { invite: Schemas["Invite"]; instructions: string };

const QR_CODE_SIZE = 144;

function InviteCodeCard({
  invite,
  instructions,
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted" align="center">
        {t("patients.invite.code")}
      </AppText>
      <CodeText code={invite.code} />
      <View
        accessible
        role="img"
        aria-label={t("patients.invite.qrCode")}
        style={styles.qrCode}
      >
        <QRCode
          value={buildJoinLink(invite.code)}
          size={QR_CODE_SIZE}
          color={lightColors.text}
        />
      </View>
      <AppText variant="label" weight="medium" align="center">
        {instructions}
      </AppText>
      <AppText variant="label" color="textMuted" align="center">
        {t("patients.invite.expiry", {
          date: formatDate(invite.expiresAt, language),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  // Scanners need dark modules inside a light margin, in both themes.
  qrCode: {
    alignSelf: "center",
    marginVertical: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: lightColors.surface,
  },
});

export { InviteCodeCard };
