import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/EmptyState";
import { useClockValue } from "@/hooks/app/clock";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useReissueInvite } from "@/hooks/patients/patient-mutations";
import { getInviteStatus } from "@/utils/invite";

import { InviteActions } from "./InviteActions";
import { InviteCodeCard } from "./InviteCodeCard";

type InviteContentProps = {
  patient: Schemas["Patient"];
  purpose: "join" | "recovery";
};

/** The patient's latest code with its actions, or what became of it. */
function InviteContent({
  patient,
  purpose,
}: InviteContentProps): ReactElement | null {
  const { t } = useTranslation();
  const reissueMutation = useReissueInvite(patient);
  const { invite } = patient;
  const status = useClockValue((now) => getInviteStatus(invite, now));

  if (status === "accepted") {
    return (
      <EmptyState
        illustration="done"
        title={t(`patients.invite.${purpose}.accepted`)}
        message={
          purpose === "join" ? t("patients.invite.acceptedMessage") : undefined
        }
      />
    );
  }
  if (status !== "pending") {
    return (
      <EmptyState
        illustration="locked"
        title={t(`patients.invite.${status}`)}
        message={t("patients.invite.invalidMessage")}
        action={{
          label: t("patients.invite.reissue"),
          icon: "plus",
          isBusy: reissueMutation.isPending,
          onPress: () => reissueMutation.mutateAsync().catch(showErrorToast),
        }}
      />
    );
  }
  return (
    invite && (
      <>
        <InviteCodeCard
          invite={invite}
          instructions={t(`patients.invite.${purpose}.instructions`)}
        />
        <InviteActions patient={patient} invite={invite} />
      </>
    )
  );
}

export { InviteContent };
