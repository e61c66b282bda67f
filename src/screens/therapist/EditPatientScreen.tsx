import type { ReactElement } from "react";

import { EditPatientForm } from "@/components/patients/EditPatientForm";
import { usePatient } from "@/hooks/patients/patient";
import type { ScreenProps } from "@/navigation/routes";

/** It opens from the patient's profile, so the patient is already loaded. */
function EditPatientScreen({
  route,
}: ScreenProps<"EditPatient">): ReactElement | null {
  const patient = usePatient(route.params.patientId).data;
  return patient ? <EditPatientForm patient={patient} /> : null;
}

export { EditPatientScreen };
