import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProviderIdField } from "@/components/account/ProviderIdField";
import { FormTextField } from "@/components/ui/FormTextField";
import type { ProfileValues } from "@/utils/profile-schema";

/** A therapist's details, for a `FormProvider` whose form extends `profileSchema`. */
function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        type="name"
        autoComplete="name"
        label={t("account.profile.name")}
        onNext={() => setFocus("profession")}
      />
      <FormTextField
        control={control}
        name="profession"
        label={t("account.profile.profession")}
        placeholder={t("account.profile.professionPlaceholder")}
      />
      <ProviderIdField />
    </>
  );
}

export { ProfileFields };
