import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormHeading } from "@/components/account/FormHeading";
import { AuthHeader } from "@/components/auth/AuthHeader";
import { SignInPrompt } from "@/components/auth/SignInPrompt";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { useRedeemInvite } from "@/hooks/auth/authentication";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import type { ScreenProps } from "@/navigation/routes";
import {
  codeSchema,
  newPasswordSchema,
  optionalEmailSchema,
} from "@/utils/field-schemas";

const schema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
  email: optionalEmailSchema,
});

function JoinScreen({ route }: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation();
  const redeemInvite = useRedeemInvite();
  const form = useForm({
    resolver: zodResolver(schema),
    // Unlike `defaultValues`, this follows a join link that opens while the screen is showing.
    values: { code: route.params?.code ?? "", password: "", email: "" },
  });
  const { submit, isSubmitting } = useFormSubmission(
    form,
    redeemInvite.mutateAsync,
    { invite_invalid: "code" }
  );

  return (
    <Screen
      variant="form"
      header={<AuthHeader />}
      footer={
        <Button
          label={t("auth.join.submit")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("auth.join.title")}
        message={t("auth.join.message")}
      />
      <FormTextField
        control={form.control}
        name="code"
        type="code"
        autoComplete="username"
        label={t("auth.join.code")}
        hint={t("auth.join.codeHint")}
        onNext={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        autoComplete="new-password"
        label={t("auth.password")}
        hint={t("auth.passwordHint")}
        onNext={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="email"
        label={t("auth.email")}
        isOptional
        hint={t("auth.join.emailHint")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <SignInPrompt />
    </Screen>
  );
}

export { JoinScreen };
