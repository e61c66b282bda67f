import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PageSkeleton } from "@/components/pdf/PageSkeleton";
import { ProgressPdfPreview } from "@/components/pdf/ProgressPdfPreview";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAdherence } from "@/hooks/feedback/adherence";
import { usePatient } from "@/hooks/patients/patient";
import type { ScreenProps } from "@/navigation/routes";

function ProgressPdfScreen({
  route,
}: ScreenProps<"ProgressPdf">): ReactElement {
  const { t } = useTranslation();
  const { patientId, dayCount } = route.params;
  const patientQuery = usePatient(patientId);
  const adherenceQuery = useAdherence(patientId, dayCount);

  if (patientQuery.data && adherenceQuery.data) {
    return (
      <ProgressPdfPreview
        patient={patientQuery.data}
        adherence={adherenceQuery.data}
      />
    );
  }
  const pendingQuery = patientQuery.data ? adherenceQuery : patientQuery;
  return (
    <Screen header={<ScreenHeader title={t("pdf.progress.documentType")} />}>
      <QueryView<unknown> query={pendingQuery} skeleton={<PageSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export { ProgressPdfScreen };
