import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { useLeaveGuard } from "@/hooks/navigation/leave-guard";
import { useCreatePatient } from "@/hooks/patients/patient-mutations";
import { useLanguage } from "@/i18n/language";
import { patientSchema, type PatientValues } from "@/utils/patient-form";

import { PatientFields } from "./PatientFields";

type InviteFormProps = { onCreate: (patientId: string) => void };

function InviteForm({ onCreate }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // With one id for all attempts, a retry after a lost response creates no second patient.
  const [patientId] = useState(randomUUID);
  const { mutateAsync: createPatient } = useCreatePatient();
  const form = useForm<PatientValues>({
    resolver: zodResolver(patientSchema),
    defaultValues: { name: "", dob: "", email: "", phone: "", language },
  });
  const { submit, isSubmitting } = useFormSubmission(form, async (values) => {
    const patient = await createPatient({ ...values, id: patientId });
    onCreate(patient.id);
  });
  useLeaveGuard(form.formState.isDirty);

  return (
    <Screen
      variant="form"
      header={
        <ScreenHeader variant="close" title={t("patients.invite.join.title")} />
      }
      footer={
        <Button
          label={t("patients.form.create")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <PatientFields control={form.control} />
    </Screen>
  );
}

export { InviteForm };
