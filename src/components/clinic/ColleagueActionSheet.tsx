import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { requestConfirmation } from "@/context/dialog-store";
import { useRemoveColleague, useSetClinicAdmin } from "@/hooks/clinic/clinic";
import { showErrorToast } from "@/hooks/forms/server-errors";

type ColleagueActionSheetProps = {
  colleague: Schemas["ClinicTherapist"];
  onClose: () => void;
};

function ColleagueActionSheet({
  colleague,
  onClose,
}: ColleagueActionSheetProps): ReactElement {
  const { t } = useTranslation();
  // The sheet unmounts before a request ends, which would drop the callbacks of `mutate`.
  const { mutateAsync: setClinicAdmin } = useSetClinicAdmin();
  const { mutateAsync: removeColleague } = useRemoveColleague();
  const { id, displayName, profession, isClinicAdmin } = colleague;

  async function toggleAdminRole(): Promise<void> {
    await setClinicAdmin({ id, isClinicAdmin: !isClinicAdmin }).catch(
      showErrorToast
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("clinic.remove.title", { name: displayName }),
      message: t("clinic.remove.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await removeColleague(id).catch(showErrorToast);
  }

  return (
    <ActionSheet
      isOpen
      title={displayName}
      subtitle={profession}
      onClose={onClose}
      actions={[
        {
          label: t(isClinicAdmin ? "clinic.demote" : "clinic.promote"),
          description: t("clinic.promoteHint"),
          icon: "user-shield",
          onPress: toggleAdminRole,
        },
        {
          label: t("clinic.remove.action"),
          icon: "user-minus",
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

export { ColleagueActionSheet };
