import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ClinicCard } from "@/components/clinic/ClinicCard";
import { ClinicInviteSheet } from "@/components/clinic/ClinicInviteSheet";
import { ExerciseSharingSection } from "@/components/clinic/ExerciseSharingSection";
import { TherapistList } from "@/components/clinic/TherapistList";
import { Button } from "@/components/ui/Button";
import { requestConfirmation } from "@/context/dialog-store";
import { useUser } from "@/context/user-context";
import { useCreateClinicInvite, useLeaveClinic } from "@/hooks/clinic/clinic";
import { showErrorToast } from "@/hooks/forms/server-errors";

type ClinicDetailsProps = { clinic: Schemas["Clinic"] };

function ClinicDetails({ clinic }: ClinicDetailsProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const createInvite = useCreateClinicInvite();
  const leaveClinic = useLeaveClinic();
  const isAdmin = clinic.therapists.some(
    ({ id, isClinicAdmin }) => id === user.id && isClinicAdmin
  );

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("clinic.leave.title", { name: clinic.name }),
      message: t(
        clinic.therapists.length === 1 ?
          "clinic.leave.lastMemberMessage"
        : "clinic.leave.message"
      ),
      confirmLabel: t("clinic.leave.action"),
      isDestructive: true,
    });
    if (isConfirmed) leaveClinic.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <ClinicCard clinic={clinic} isAdmin={isAdmin} />
      <TherapistList therapists={clinic.therapists} isAdmin={isAdmin} />
      {isAdmin && (
        <>
          <Button
            icon="user-plus"
            label={t("clinic.invite.action")}
            isBusy={createInvite.isPending}
            onPress={() =>
              createInvite.mutate(undefined, { onError: showErrorToast })
            }
          />
          <ExerciseSharingSection />
        </>
      )}
      <Button
        variant="dangerText"
        label={t("clinic.leave.action")}
        isBusy={leaveClinic.isPending}
        onPress={confirmLeaving}
      />
      {createInvite.data && (
        <ClinicInviteSheet
          clinicName={clinic.name}
          invite={createInvite.data}
          onClose={createInvite.reset}
        />
      )}
    </>
  );
}

export { ClinicDetails };
