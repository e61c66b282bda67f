import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { useUser } from "@/context/user-context";
import { useSignOut } from "@/hooks/account/sign-out";
import { copyToClipboard } from "@/hooks/app/clipboard";
import { formatCode } from "@/utils/codes";

function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { username, email } = useUser();
  const signOut = useSignOut();

  return (
    <ListSection title={t("settings.account")}>
      {!!username && (
        <ListRow
          icon="id-badge"
          title={t("settings.signInId")}
          subtitle={formatCode(username)}
          trailing={
            <IconButton
              icon="copy"
              color="textMuted"
              label={t("settings.copySignInId")}
              onPress={() => copyToClipboard(username)}
            />
          }
        />
      )}
      <ListRow
        icon="at"
        title={t("auth.email")}
        subtitle={email ?? t("settings.noEmail")}
        onPress={() => navigation.navigate("ChangeEmail")}
      />
      <ListRow
        icon="key"
        title={t("account.password.title")}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <ListRow
        icon="arrow-right-from-bracket"
        title={t("account.signOut.action")}
        trailing={null}
        onPress={signOut}
      />
    </ListSection>
  );
}

export { AccountSection };
