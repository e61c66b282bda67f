import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LanguageToggle } from "@/components/account/LanguageToggle";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useUser } from "@/context/user-context";
import { useUpdateMe } from "@/hooks/account/me";
import { showErrorToast } from "@/hooks/forms/server-errors";

function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const updateMe = useUpdateMe();
  const pendingUpdate = updateMe.isPending ? updateMe.variables : undefined;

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
      <SwitchRow
        icon="envelope"
        tone="accent"
        title={t("settings.messageEmails")}
        subtitle={t(
          user.isEmailConfirmed ?
            "settings.messageEmailsHint"
          : "settings.messageEmailsUnavailable"
        )}
        value={pendingUpdate?.messageEmailsEnabled ?? user.messageEmailsEnabled}
        onChange={(messageEmailsEnabled) =>
          updateMe.mutate({ messageEmailsEnabled }, { onError: showErrorToast })
        }
      />
    </ListSection>
  );
}

export { PreferencesSection };
