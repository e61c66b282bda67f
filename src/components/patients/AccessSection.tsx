import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { requestConfirmation } from "@/context/dialog-store";
import { useClockValue } from "@/hooks/app/clock";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useReissueInvite } from "@/hooks/patients/patient-mutations";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { formatCode } from "@/utils/codes";
import { getInviteStatus } from "@/utils/invite";

type AccessSectionProps = { patient: Schemas["Patient"] };

/** How an unarchived patient gets into the app: their code, sign-in ID and recovery. */
function AccessSection({ patient }: AccessSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const reissueMutation = useReissueInvite(patient);
  const { id, name, invite, signInId, joinedOn } = patient;
  const hasPendingCode = useClockValue(
    (now) => getInviteStatus(invite, now) === "pending"
  );
  const openInvite = (): void =>
    navigation.navigate("InvitePatient", { patientId: id });

  async function recoverAccess(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("patients.profile.recoverTitle", { name }),
      message: t("patients.profile.recoverMessage"),
      confirmLabel: t("patients.invite.reissue"),
    });
    if (isConfirmed)
      reissueMutation.mutate(undefined, {
        onSuccess: openInvite,
        onError: showErrorToast,
      });
  }

  return (
    <ListSection title={t("patients.profile.access")}>
      {signInId !== null && (
        <ListRow
          icon="id-badge"
          title={t("patients.profile.signInId")}
          subtitle={formatCode(signInId)}
        />
      )}
      {joinedOn !== null && (
        <ListRow
          icon="calendar-check"
          title={t("patients.profile.joined")}
          subtitle={formatDate(joinedOn, language, "long")}
        />
      )}
      {signInId === null || hasPendingCode ?
        <ListRow
          icon="qrcode"
          tone="accent"
          title={t("patients.invite.code")}
          subtitle={
            invite && hasPendingCode ?
              formatCode(invite.code)
            : t("patients.profile.noCode")
          }
          onPress={openInvite}
        />
      : <ListRow
          icon="key"
          tone="accent"
          title={t("patients.profile.recover")}
          subtitle={t("patients.profile.recoverHint")}
          isDisabled={reissueMutation.isPending}
          onPress={() => void recoverAccess()}
        />
      }
    </ListSection>
  );
}

export { AccessSection };
