import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CodeText } from "@/components/ui/CodeText";
import { Sheet } from "@/components/ui/Sheet";
import { radius, spacing } from "@/constants/theme";
import { getDevice } from "@/device/services";
import { copyToClipboard } from "@/hooks/app/clipboard";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { createStyles } from "@/hooks/theme/styles";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { isolateLeftToRight } from "@/utils/text-direction";

type ClinicInviteSheetProps = {
  clinicName: string;
  invite: Schemas["ClinicInvite"];
  onClose: () => void;
};

function ClinicInviteSheet({
  clinicName,
  invite,
  onClose,
}: ClinicInviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = formatDate(invite.expiresAt, useLanguage());

  async function shareInvite(): Promise<void> {
    const text = t("clinic.invite.shareText", {
      clinicName,
      code: isolateLeftToRight(invite.code),
      date,
    });
    await getDevice().sharing.shareText(text).catch(showErrorToast);
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="copy"
        label={t("common.copy")}
        onPress={() => copyToClipboard(invite.code)}
        style={styles.button}
      />
      <Button
        icon="arrow-up-from-bracket"
        label={t("common.share")}
        onPress={shareInvite}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet
      isOpen
      title={t("clinic.invite.action")}
      onClose={onClose}
      footer={footer}
    >
      <View style={styles.codePanel}>
        <AppText variant="label" color="textMuted">
          {t("clinic.code")}
        </AppText>
        <CodeText code={invite.code} />
        <AppText variant="label" color="textMuted" align="center">
          {t("clinic.invite.expiry", { date })}
        </AppText>
      </View>
      <AppText color="textMuted">{t("clinic.invite.instructions")}</AppText>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  codePanel: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
}));

export { ClinicInviteSheet };
