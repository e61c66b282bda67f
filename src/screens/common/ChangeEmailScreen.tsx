import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AccountForm } from "@/components/account/AccountForm";
import { FormTextField } from "@/components/ui/FormTextField";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { useUser } from "@/context/user-context";
import { useChangeEmail } from "@/hooks/account/credentials";
import { emailSchema, passwordSchema } from "@/utils/field-schemas";

const schema = z.object({ email: emailSchema, password: passwordSchema });

function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const currentEmail = useUser().email;
  const changeEmail = useChangeEmail();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "", password: "" },
  });

  return (
    <AccountForm
      title={t(
        currentEmail ? "account.email.changeTitle" : "account.email.addTitle"
      )}
      form={form}
      onSave={changeEmail.mutateAsync}
      successMessage={t("account.email.saved")}
      fieldsByCode={{ password_incorrect: "password" }}
    >
      {!!currentEmail && (
        <ListSection>
          <ListRow
            icon="at"
            title={t("account.email.current")}
            subtitle={currentEmail}
          />
        </ListSection>
      )}
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="email"
        label={t("account.email.new")}
        hint={t("account.email.hint")}
        onNext={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t("account.password.current")}
      />
    </AccountForm>
  );
}

export { ChangeEmailScreen };
