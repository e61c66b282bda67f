import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AboutSection } from "@/components/settings/AboutSection";
import { AccountSection } from "@/components/settings/AccountSection";
import { DataSection } from "@/components/settings/DataSection";
import { EmailConfirmationBanner } from "@/components/settings/EmailConfirmationBanner";
import { PracticeSection } from "@/components/settings/PracticeSection";
import { PreferencesSection } from "@/components/settings/PreferencesSection";
import { ProfileCard } from "@/components/settings/ProfileCard";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useUser } from "@/context/user-context";

function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, isEmailConfirmed, profile } = useUser();

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader variant="large" title={t("settings.title")} />}
    >
      <ProfileCard />
      {!!email && !isEmailConfirmed && (
        <EmailConfirmationBanner email={email} />
      )}
      {profile && <PracticeSection clinicName={profile.clinic?.name} />}
      <PreferencesSection />
      <AccountSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}

export { SettingsScreen };
