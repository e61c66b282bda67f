import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useUser } from "@/context/user-context";
import { useUpdateMe } from "@/hooks/account/me";
import { showErrorToast } from "@/hooks/forms/server-errors";

/** A switch, or a link to Add email for an account that has no address. */
function MessageEmailsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const updateMe = useUpdateMe();
  const pendingUpdate = updateMe.isPending ? updateMe.variables : undefined;
  const rowProps = {
    icon: "envelope",
    tone: "accent",
    title: t("settings.messageEmails"),
    subtitle: t(
      user.isEmailConfirmed ?
        "settings.messageEmailsHint"
      : "settings.messageEmailsUnavailable"
    ),
  } as const;

  if (!user.email)
    return (
      <ListRow
        {...rowProps}
        onPress={() => navigation.navigate("ChangeEmail")}
      />
    );
  return (
    <SwitchRow
      {...rowProps}
      value={pendingUpdate?.messageEmailsEnabled ?? user.messageEmailsEnabled}
      onChange={(messageEmailsEnabled) =>
        updateMe.mutate({ messageEmailsEnabled }, { onError: showErrorToast })
      }
    />
  );
}

export { MessageEmailsRow };
