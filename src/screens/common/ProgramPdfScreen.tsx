import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PageSkeleton } from "@/components/pdf/PageSkeleton";
import { ProgramPdfPreview } from "@/components/pdf/ProgramPdfPreview";
import { MissingProgramState } from "@/components/programs/MissingProgramState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useRecipient } from "@/hooks/pdf/recipient";
import { useProgram } from "@/hooks/programs/programs";
import type { ScreenProps } from "@/navigation/routes";

function ProgramPdfScreen({ route }: ScreenProps<"ProgramPdf">): ReactElement {
  const { t } = useTranslation();
  const { patientId, programId } = route.params;
  const programQuery = useProgram(patientId, programId);
  const { recipient, patientQuery } = useRecipient(patientId);

  if (programQuery.data && recipient) {
    return (
      <ProgramPdfPreview
        program={programQuery.data}
        patientName={recipient.name}
        patientLanguage={recipient.language}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("pdf.program.title")} />}>
      <QueryView<unknown>
        query={programQuery.data ? patientQuery : programQuery}
        skeleton={<PageSkeleton />}
      >
        {() => <MissingProgramState />}
      </QueryView>
    </Screen>
  );
}

export { ProgramPdfScreen };
