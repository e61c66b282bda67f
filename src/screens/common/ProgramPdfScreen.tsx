import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PageSkeleton } from "@/components/pdf/PageSkeleton";
import { ProgramPdfPreview } from "@/components/pdf/ProgramPdfPreview";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useRecipient } from "@/hooks/pdf/recipient";
import { useProgram } from "@/hooks/programs/programs";
import type { ScreenProps } from "@/navigation/routes";

function ProgramPdfScreen({
  route,
  navigation,
}: ScreenProps<"ProgramPdf">): ReactElement {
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
        {() => (
          <EmptyState
            illustration="search"
            title={t("programs.missing.title")}
            message={t("programs.missing.message")}
            action={{ label: t("common.back"), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export { ProgramPdfScreen };
