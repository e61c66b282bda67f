import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/account/AccountForm";
import { FormTextField } from "@/components/ui/FormTextField";
import { useUpdateMe } from "@/hooks/account/me";
import { profileSchema } from "@/utils/profile-schema";

type PatientProfileFormProps = { displayName: string };

const schema = profileSchema.pick({ displayName: true });

function PatientProfileForm({
  displayName,
}: PatientProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName },
  });

  return (
    <AccountForm
      title={t("account.profile.editTitle")}
      form={form}
      onSave={updateMe.mutateAsync}
      successMessage={t("account.profile.saved")}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        type="name"
        autoComplete="name"
        label={t("account.profile.name")}
        hint={t("account.profile.patientNameHint")}
      />
    </AccountForm>
  );
}

export { PatientProfileForm };
