import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormHeading } from "@/components/account/FormHeading";
import { ResendCodeButton } from "@/components/account/ResendCodeButton";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import {
  useRequestPasswordReset,
  useResetPassword,
} from "@/hooks/auth/authentication";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { codeSchema, newPasswordSchema } from "@/utils/field-schemas";
import { isolateLeftToRight } from "@/utils/text-direction";

type ResetConfirmationFormProps = { email: string; onBack: () => void };

const schema = z.object({ code: codeSchema, password: newPasswordSchema });

function ResetConfirmationForm({
  email,
  onBack,
}: ResetConfirmationFormProps): ReactElement {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: "", password: "" },
  });
  const { submit, isSubmitting } = useFormSubmission(
    form,
    (values) => resetPassword.mutateAsync({ ...values, email }),
    { code_invalid: "code" }
  );

  return (
    <Screen
      variant="form"
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t("auth.reset.submit")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("auth.reset.codeTitle")}
        message={t("auth.reset.codeMessage", {
          email: isolateLeftToRight(email),
        })}
      />
      <FormTextField
        control={form.control}
        name="code"
        type="code"
        autoComplete="one-time-code"
        label={t("auth.emailedCode")}
        onNext={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        autoComplete="new-password"
        label={t("auth.newPassword")}
        hint={t("auth.passwordHint")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ResendCodeButton onResend={() => requestReset.mutateAsync(email)} />
    </Screen>
  );
}

export { ResetConfirmationForm };
