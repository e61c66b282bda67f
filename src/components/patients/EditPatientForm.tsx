import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { AccountForm } from "@/components/account/AccountForm";
import { useUpdatePatient } from "@/hooks/patients/patient-mutations";
import {
  patientSchema,
  type PatientValues,
  toPatientValues,
} from "@/utils/patient-form";

import { PatientFields } from "./PatientFields";

type EditPatientFormProps = { patient: Schemas["Patient"] };

function EditPatientForm({ patient }: EditPatientFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: updatePatient } = useUpdatePatient(patient);
  const form = useForm<PatientValues>({
    resolver: zodResolver(patientSchema),
    defaultValues: toPatientValues(patient),
  });

  return (
    <AccountForm
      title={t("patients.profile.edit")}
      form={form}
      onSave={updatePatient}
      successMessage={t("common.saved")}
    >
      <PatientFields
        control={form.control}
        hasJoined={patient.userId !== null}
      />
    </AccountForm>
  );
}

export { EditPatientForm };
