import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";
import { useUser } from "@/context/user-context";
import { getPatientOptions } from "@/hooks/patients/patient";

type Patient = Schemas["Patient"];
type RecipientResult = {
  recipient: Pick<Patient, "name" | "language"> | undefined;
  patientQuery: UseQueryResult<Patient>;
};

/** Returns the patient whom a document is for. A patient's own phone holds no patient record. */
function useRecipient(patientId: string): RecipientResult {
  const { role, displayName, language } = useUser();
  const isTherapist = role === "therapist";
  const patientQuery = useQuery({
    ...getPatientOptions(patientId),
    enabled: isTherapist,
  });
  return {
    recipient:
      isTherapist ? patientQuery.data : { name: displayName, language },
    patientQuery,
  };
}

export { useRecipient };
