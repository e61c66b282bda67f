import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { AccountForm } from "@/components/account/AccountForm";
import { ProfileFields } from "@/components/account/ProfileFields";
import { useSaveProfile } from "@/hooks/account/profile";
import { profileSchema } from "@/utils/profile-schema";

type TherapistProfileFormProps = {
  displayName: string;
  profile: Schemas["TherapistProfile"];
};

function TherapistProfileForm({
  displayName,
  profile,
}: TherapistProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName,
      profession: profile.profession,
      providerId: profile.providerId ?? "",
    },
  });

  return (
    <AccountForm
      title={t("account.profile.editTitle")}
      form={form}
      onSave={saveProfile.mutateAsync}
      successMessage={t("account.profile.saved")}
    >
      <ProfileFields />
    </AccountForm>
  );
}

export { TherapistProfileForm };
