import type { ReactElement } from "react";
import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateField } from "@/components/ui/FormDateField";
import { FormTextField } from "@/components/ui/FormTextField";
import { LabeledField } from "@/components/ui/LabeledField";
import { LanguageTabs } from "@/components/ui/LanguageTabs";
import { useToday } from "@/hooks/app/today";
import type { PatientValues } from "@/utils/patient-form";

type PatientFieldsProps = {
  control: Control<PatientValues>;
  /** A patient who has joined chooses their own language. */
  hasJoined?: boolean;
};

const INITIAL_BIRTH_DATE = "1975-01-01";

function PatientFields({
  control,
  hasJoined = false,
}: PatientFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  // Autofill would offer the therapist's own details.
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        type="name"
        label={t("patients.form.name")}
        autoComplete="off"
      />
      <FormDateField
        control={control}
        name="dob"
        label={t("patients.form.dob")}
        initialDate={INITIAL_BIRTH_DATE}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name="email"
        type="email"
        label={t("patients.form.email")}
        hint={t("patients.form.emailHint")}
        autoComplete="off"
        isOptional
      />
      <FormTextField
        control={control}
        name="phone"
        type="phone"
        label={t("patients.form.phone")}
        autoComplete="off"
        isOptional
      />
      {!hasJoined && (
        <LabeledField label={t("patients.form.language")}>
          <Controller
            control={control}
            name="language"
            render={({ field }) => (
              <LanguageTabs
                label={t("patients.form.language")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </LabeledField>
      )}
    </>
  );
}

export { PatientFields };
