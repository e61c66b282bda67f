import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ItemActions } from "@/components/today/ItemActions";
import { ItemDetails } from "@/components/today/ItemDetails";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useOwnPatientId } from "@/context/user-context";
import { useToday } from "@/hooks/app/today";
import { useChecklist } from "@/hooks/feedback/checklist";
import { useActiveProgram } from "@/hooks/programs/programs";
import type { ScreenProps } from "@/navigation/routes";
import { findRow } from "@/utils/checklist";

/** It opens from a list of the program's items, so the program is already loaded. */
function ProgramItemScreen({
  route,
  navigation,
}: ScreenProps<"ProgramItem">): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const program = useActiveProgram(useOwnPatientId()).data;
  const checklist = useChecklist(useToday());
  const item = program?.items.find(({ id }) => id === itemId);
  const row = checklist ? findRow(checklist, itemId) : undefined;

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader title={program?.title} />}
      footer={
        checklist && row && <ItemActions checklist={checklist} row={row} />
      }
    >
      {item ?
        <ItemDetails item={item} row={row} />
      : <EmptyState
          illustration="program"
          title={t("today.item.removed.title")}
          message={t("today.item.removed.message")}
          action={{
            label: t("today.viewProgram"),
            onPress: () =>
              navigation.popTo("PatientTabs", { screen: "Program" }),
          }}
        />
      }
    </Screen>
  );
}

export { ProgramItemScreen };
