import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DataSection } from "@/components/settings/DataSection";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/context/toast-store";
import { useMe } from "@/hooks/account/me";
import { useSignOut } from "@/hooks/account/sign-out";
import { showErrorToast } from "@/hooks/forms/server-errors";

function AccessEndedScreen(): ReactElement {
  const { t } = useTranslation();
  const { refetch, isFetching } = useMe();
  const signOut = useSignOut();

  async function checkAccess(): Promise<void> {
    const { data: user, error } = await refetch();
    if (error) {
      showErrorToast(error);
    } else if (user?.patientStatus === "archived") {
      showToast({ message: t("account.accessEnded.unchanged"), tone: "info" });
    }
  }

  return (
    <Screen variant="scroll">
      <EmptyState
        illustration="locked"
        title={t("account.accessEnded.title")}
        message={t("account.accessEnded.message")}
        action={{
          label: t("account.accessEnded.checkAgain"),
          icon: "rotate-right",
          isBusy: isFetching,
          onPress: checkAccess,
        }}
      />
      <DataSection />
      <Button
        variant="secondary"
        label={t("account.signOut.action")}
        onPress={signOut}
      />
    </Screen>
  );
}

export { AccessEndedScreen };
