import type { ReactElement } from "react";

import { InviteDetails } from "@/components/patients/InviteDetails";
import { InviteForm } from "@/components/patients/InviteForm";
import type { ScreenProps } from "@/navigation/routes";

/** Takes a new patient's details, and then shows their code in the form's place. */
function InvitePatientScreen({
  route,
  navigation,
}: ScreenProps<"InvitePatient">): ReactElement {
  const patientId = route.params?.patientId;

  if (patientId) return <InviteDetails patientId={patientId} />;
  return (
    <InviteForm onCreate={(id) => navigation.setParams({ patientId: id })} />
  );
}

export { InvitePatientScreen };
