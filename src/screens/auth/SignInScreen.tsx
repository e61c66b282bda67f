import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormHeading } from "@/components/account/FormHeading";
import { AuthHeader } from "@/components/auth/AuthHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { useSignOutReason } from "@/context/auth-store";
import { useSignIn } from "@/hooks/auth/authentication";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import type { ScreenProps } from "@/navigation/routes";
import {
  emailSchema,
  normalizeIdentifier,
  passwordSchema,
  textSchema,
} from "@/utils/field-schemas";

const schema = z.object({
  identifier: textSchema.overwrite(normalizeIdentifier),
  password: passwordSchema,
});

function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const signOutReason = useSignOutReason();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { identifier: "", password: "" },
  });
  const { submit, isSubmitting } = useFormSubmission(form, signIn.mutateAsync, {
    invalid_credentials: "password",
  });

  function goBack(): void {
    // After a forced sign-out, this is the only screen in the stack.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Welcome");
  }

  function openPasswordReset(): void {
    const email = emailSchema.safeParse(form.getValues("identifier")).data;
    navigation.navigate("ResetPassword", { email });
  }

  return (
    <Screen
      variant="form"
      header={<AuthHeader onBack={goBack} />}
      footer={
        <Button
          label={t("auth.signIn.submit")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("auth.signIn.title")}
        message={t("auth.signIn.message")}
      />
      {signOutReason === "expired" && (
        <Banner message={t("auth.signIn.expired")} />
      )}
      <FormTextField
        control={form.control}
        name="identifier"
        type="email"
        autoComplete="username"
        label={t("auth.signIn.identifier")}
        hint={t("auth.signIn.identifierHint")}
        onNext={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t("auth.password")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        size="small"
        label={t("auth.signIn.forgotPassword")}
        onPress={openPasswordReset}
      />
    </Screen>
  );
}

export { SignInScreen };
