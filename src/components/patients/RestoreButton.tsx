import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/context/toast-store";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { useRestorePatient } from "@/hooks/patients/patient-mutations";

type RestoreButtonProps = { patient: Schemas["Patient"] };

function RestoreButton({ patient }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: restorePatient, isPending } = useRestorePatient(patient);

  /** Leads to what archiving took away: a valid code, or a copy of the last program. */
  function offerNextStep({ id: patientId, status }: Schemas["Patient"]): void {
    showToast({ message: t("patients.profile.restored") });
    if (!navigation.isFocused()) return;
    if (status === "invited")
      navigation.navigate("InvitePatient", { patientId });
    else navigation.navigate("PatientDetail", { patientId, tab: "programs" });
  }

  return (
    <Button
      label={t("patients.profile.restore")}
      icon="box-open"
      isBusy={isPending}
      onPress={() => restorePatient().then(offerNextStep, showErrorToast)}
    />
  );
}

export { RestoreButton };
