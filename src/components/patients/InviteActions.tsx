import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { requestConfirmation } from "@/context/dialog-store";
import { showToast } from "@/context/toast-store";
import { useUser } from "@/context/user-context";
import { getDevice } from "@/device/services";
import { copyToClipboard } from "@/hooks/app/clipboard";
import { showErrorToast } from "@/hooks/forms/server-errors";
import {
  useResendInvite,
  useRevokeInvite,
} from "@/hooks/patients/patient-mutations";
import { buildInviteText } from "@/utils/invite";
import { isolateLeftToRight } from "@/utils/text-direction";

type InviteActionsProps = {
  patient: Schemas["Patient"];
  invite: Schemas["Invite"];
};

function InviteActions({ patient, invite }: InviteActionsProps): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const resendMutation = useResendInvite(patient);
  const revokeMutation = useRevokeInvite(patient);

  function shareInvite(): void {
    getDevice()
      .sharing.shareText(buildInviteText(patient, invite, displayName))
      .catch(showErrorToast);
  }

  function resendInvite(): void {
    if (!patient.email) return shareInvite();
    const message = t("patients.invite.resent", {
      email: isolateLeftToRight(patient.email),
    });
    resendMutation
      .mutateAsync()
      .then(() => showToast({ message }), showErrorToast);
  }

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("patients.invite.revokeTitle"),
      message: t("patients.invite.revokeMessage"),
      confirmLabel: t("patients.invite.revoke"),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutateAsync().catch(showErrorToast);
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t("patients.invite.share")}
        icon="arrow-up-from-bracket"
        onPress={shareInvite}
      />
      <View style={styles.row}>
        <Button
          label={t("common.copy")}
          icon="copy"
          variant="secondary"
          size="small"
          onPress={() =>
            copyToClipboard(invite.code, t("patients.invite.copied"))
          }
          style={styles.button}
        />
        <Button
          label={t("patients.invite.resend")}
          icon="rotate-right"
          variant="secondary"
          size="small"
          isBusy={resendMutation.isPending}
          onPress={resendInvite}
          style={styles.button}
        />
        <Button
          label={t("patients.invite.revoke")}
          icon="ban"
          variant="danger"
          size="small"
          isBusy={revokeMutation.isPending}
          onPress={revokeInvite}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export { InviteActions };
