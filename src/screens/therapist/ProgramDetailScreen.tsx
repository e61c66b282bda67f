import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingProgramState } from "@/components/programs/MissingProgramState";
import { ProgramContents } from "@/components/programs/ProgramContents";
import { ProgramFooter } from "@/components/programs/ProgramFooter";
import { ProgramMenu } from "@/components/programs/ProgramMenu";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { usePatientWithPrograms } from "@/hooks/programs/patient-programs";
import type { ScreenProps } from "@/navigation/routes";

function ProgramDetailScreen({
  route,
}: ScreenProps<"ProgramDetail">): ReactElement {
  const { t } = useTranslation();
  const { patientId, programId } = route.params;
  const query = usePatientWithPrograms(patientId);
  const patient = query.data?.patient;
  const program = query.data?.programs.find(({ id }) => id === programId);

  return (
    <Screen
      variant="scroll"
      header={
        <ScreenHeader
          title={patient?.name ?? t("programs.title")}
          actions={
            patient &&
            program && <ProgramMenu program={program} patient={patient} />
          }
        />
      }
      footer={
        patient &&
        program && <ProgramFooter program={program} patient={patient} />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList leading="thumbnail" />}>
        {({ patient: { today } }) =>
          program ?
            <ProgramContents program={program} today={today} />
          : <MissingProgramState />
        }
      </QueryView>
    </Screen>
  );
}

export { ProgramDetailScreen };
