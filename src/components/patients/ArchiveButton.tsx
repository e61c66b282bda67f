import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { requestConfirmation } from "@/context/dialog-store";
import { showToast } from "@/context/toast-store";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useArchivePatient } from "@/hooks/patients/patient-mutations";

type ArchiveButtonProps = { patient: Schemas["Patient"] };

function ArchiveButton({ patient }: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: archivePatient, isPending } = useArchivePatient(patient);

  async function confirmAndArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("patients.profile.archiveTitle", { name: patient.name }),
      message: t("patients.profile.archiveMessage"),
      confirmLabel: t("patients.profile.archiveConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    archivePatient().then(
      () => showToast({ message: t("patients.profile.archived") }),
      showErrorToast
    );
  }

  return (
    <Button
      label={t("patients.profile.archive")}
      icon="box-archive"
      variant="danger"
      isBusy={isPending}
      onPress={confirmAndArchive}
    />
  );
}

export { ArchiveButton };
