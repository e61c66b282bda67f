import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormHeading } from "@/components/account/FormHeading";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useRequestPasswordReset } from "@/hooks/auth/authentication";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { emailSchema } from "@/utils/field-schemas";

type ResetRequestFormProps = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

const schema = z.object({ email: emailSchema });

function ResetRequestForm({
  initialEmail,
  onCodeSent,
}: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });
  const { submit, isSubmitting } = useFormSubmission(
    form,
    async ({ email }) => {
      await requestReset.mutateAsync(email);
      onCodeSent(email);
    }
  );

  return (
    <Screen
      variant="form"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t("auth.reset.sendCode")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("auth.reset.title")}
        message={t("auth.reset.message")}
      />
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="email"
        label={t("auth.email")}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Banner
        title={t("auth.reset.noEmailTitle")}
        message={t("auth.reset.noEmailMessage")}
      />
    </Screen>
  );
}

export { ResetRequestForm };
