import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormHeading } from "@/components/account/FormHeading";
import { SignInPrompt } from "@/components/auth/SignInPrompt";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useSignUp } from "@/hooks/auth/authentication";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { emailSchema, newPasswordSchema } from "@/utils/field-schemas";

const schema = z.object({ email: emailSchema, password: newPasswordSchema });

function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "", password: "" },
  });
  const { submit, isSubmitting } = useFormSubmission(form, signUp.mutateAsync);

  return (
    <Screen
      variant="form"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t("auth.signUp.submit")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("auth.signUp.title")}
        message={t("auth.signUp.message")}
      />
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="email"
        label={t("auth.email")}
        onNext={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        autoComplete="new-password"
        label={t("auth.password")}
        hint={t("auth.passwordHint")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <SignInPrompt />
    </Screen>
  );
}

export { SignUpScreen };
