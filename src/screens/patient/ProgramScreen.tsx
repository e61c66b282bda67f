import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoProgramState } from "@/components/today/NoProgramState";
import { OwnProgram } from "@/components/today/OwnProgram";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { useOwnPatientId } from "@/context/user-context";
import { useActiveProgram } from "@/hooks/programs/programs";

function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientId = useOwnPatientId();
  const programQuery = useActiveProgram(patientId);
  const programId = programQuery.data?.id;

  return (
    <Screen
      variant="scroll"
      header={
        <ScreenHeader
          variant="large"
          title={t("navigation.program")}
          actions={
            programId !== undefined && (
              <Button
                label={t("today.program.pdf")}
                aria-label={t("today.program.openPdf")}
                icon="print"
                variant="secondary"
                size="small"
                onPress={() =>
                  navigation.navigate("ProgramPdf", { patientId, programId })
                }
              />
            )
          }
        />
      }
    >
      <QueryView
        query={programQuery}
        skeleton={<SkeletonList leading="thumbnail" />}
      >
        {(program) =>
          program ? <OwnProgram program={program} /> : <NoProgramState />
        }
      </QueryView>
    </Screen>
  );
}

export { ProgramScreen };
