import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AccountForm } from "@/components/account/AccountForm";
import { Banner } from "@/components/ui/Banner";
import { FormTextField } from "@/components/ui/FormTextField";
import { useChangePassword } from "@/hooks/account/credentials";
import { newPasswordSchema, passwordSchema } from "@/utils/field-schemas";

const schema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  return (
    <AccountForm
      title={t("account.password.title")}
      form={form}
      onSave={changePassword.mutateAsync}
      successMessage={t("account.password.saved")}
      fieldsByCode={{ password_incorrect: "currentPassword" }}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        type="password"
        label={t("account.password.current")}
        onNext={() => form.setFocus("newPassword")}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        type="password"
        autoComplete="new-password"
        label={t("auth.newPassword")}
        hint={t("auth.passwordHint")}
      />
      <Banner message={t("account.password.otherDevices")} />
    </AccountForm>
  );
}

export { ChangePasswordScreen };
