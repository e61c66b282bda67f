import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/account/AccountForm";
import {
  ThresholdField,
  type ThresholdValues,
} from "@/components/patients/ThresholdField";
import { AppText } from "@/components/ui/AppText";
import { useUser } from "@/context/user-context";
import { useUpdateMe } from "@/hooks/account/me";

function ReviewSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useUser();
  const { mutateAsync: updateMe } = useUpdateMe();
  const form = useForm<ThresholdValues>({
    defaultValues: {
      painThreshold: profile?.painThreshold,
      missedDaysThreshold: profile?.missedDaysThreshold,
    },
  });

  return (
    <AccountForm
      title={t("settings.reviewThresholds")}
      form={form}
      onSave={updateMe}
      successMessage={t("common.saved")}
    >
      <AppText color="textMuted">{t("patients.review.introduction")}</AppText>
      <ThresholdField control={form.control} name="painThreshold" />
      <ThresholdField control={form.control} name="missedDaysThreshold" />
      <AppText variant="label" color="textMuted">
        {t("patients.review.otherReasons")}
      </AppText>
    </AccountForm>
  );
}

export { ReviewSettingsScreen };
