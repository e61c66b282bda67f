import { type ReactElement, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui/FormTextField";
import { LabeledField } from "@/components/ui/LabeledField";
import { SegmentedTabs } from "@/components/ui/SegmentedTabs";

type ClinicValues = { clinicName: string; clinicCode: string };

/** Asks for either a new clinic's name or a code. The hidden field is always empty. */
function ClinicFields(): ReactElement {
  const { t } = useTranslation();
  const { control, resetField } = useFormContext<ClinicValues>();
  const [visibleField, setVisibleField] =
    useState<keyof ClinicValues>("clinicName");

  function showField(name: keyof ClinicValues): void {
    if (name !== visibleField) resetField(visibleField);
    setVisibleField(name);
  }

  return (
    <>
      <LabeledField label={t("clinic.title")}>
        <SegmentedTabs
          role="radio"
          label={t("clinic.title")}
          options={[
            { value: "clinicName", label: t("account.profile.newClinic") },
            { value: "clinicCode", label: t("account.profile.joinClinic") },
          ]}
          value={visibleField}
          onChange={showField}
        />
      </LabeledField>
      {visibleField === "clinicName" && (
        <FormTextField
          control={control}
          name="clinicName"
          type="name"
          label={t("clinic.name")}
          hint={t("clinic.nameHint")}
          isOptional
        />
      )}
      {visibleField === "clinicCode" && (
        <FormTextField
          control={control}
          name="clinicCode"
          type="code"
          label={t("clinic.code")}
          hint={t("clinic.codeHint")}
          isOptional
        />
      )}
    </>
  );
}

export { ClinicFields };
