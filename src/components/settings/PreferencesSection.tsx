import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LanguageToggle } from "@/components/account/LanguageToggle";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { useUser } from "@/context/user-context";

import { MessageEmailsRow } from "./MessageEmailsRow";

function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <ListSection title={t("settings.preferences")}>
      <ListRow
        icon="globe"
        tone="accent"
        title={t("settings.language")}
        trailing={<LanguageToggle isCompact />}
      />
      {user.role === "patient" && (
        <ListRow
          icon="bell"
          tone="accent"
          title={t("settings.reminders")}
          onPress={() => navigation.navigate("Reminders")}
        />
      )}
      <MessageEmailsRow />
    </ListSection>
  );
}

export { PreferencesSection };
