import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClinicFields } from "@/components/account/ClinicFields";
import { FormHeading } from "@/components/account/FormHeading";
import { LanguageToggle } from "@/components/account/LanguageToggle";
import { ProfileFields } from "@/components/account/ProfileFields";
import { Button } from "@/components/ui/Button";
import { LabeledField } from "@/components/ui/LabeledField";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";
import { useSaveProfile } from "@/hooks/account/profile";
import { useSignOut } from "@/hooks/account/sign-out";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { optionalCodeSchema, optionalNameSchema } from "@/utils/field-schemas";
import { profileSchema } from "@/utils/profile-schema";

const schema = profileSchema.extend({
  clinicName: optionalNameSchema,
  clinicCode: optionalCodeSchema,
});

function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: "",
      profession: "",
      providerId: "",
      clinicName: "",
      clinicCode: "",
    },
  });
  const { submit, isSubmitting } = useFormSubmission(
    form,
    saveProfile.mutateAsync,
    { invite_invalid: "clinicCode" }
  );

  const header = (
    <View style={styles.header}>
      <Logo size={36} />
      <Button
        variant="text"
        size="small"
        label={t("account.signOut.action")}
        onPress={signOut}
      />
    </View>
  );

  return (
    <Screen
      variant="form"
      header={header}
      footer={
        <Button
          label={t("common.continue")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormHeading
        title={t("account.profile.setupTitle")}
        message={t("account.profile.setupMessage")}
      />
      <FormProvider {...form}>
        <ProfileFields />
        <ClinicFields />
      </FormProvider>
      <LabeledField label={t("settings.language")}>
        <LanguageToggle />
      </LabeledField>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});

export { ProfileSetupScreen };
