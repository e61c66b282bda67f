import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import type { PatientWithPrograms } from "@/hooks/programs/patient-programs";

import { ActiveProgramCard } from "./ActiveProgramCard";
import { ProgramSection } from "./ProgramSection";
import { StartProgramOptions } from "./StartProgramOptions";
import { UnsavedDraftBanner } from "./UnsavedDraftBanner";

function ProgramOverview({
  patient,
  programs,
  activeProgram,
}: PatientWithPrograms): ReactElement {
  const { t } = useTranslation();
  const drafts = programs.filter(({ status }) => status === "draft");
  const history = programs.filter(({ status }) => status === "archived");
  const isReadOnly = patient.status === "archived";

  if (isReadOnly && programs.length === 0) {
    return (
      <EmptyState
        illustration="program"
        title={t("programs.empty.archivedTitle")}
        message={t("programs.empty.archivedMessage")}
      />
    );
  }
  return (
    <>
      <UnsavedDraftBanner patientId={patient.id} />
      {activeProgram && (
        <ActiveProgramCard program={activeProgram} patient={patient} />
      )}
      {!isReadOnly && (
        <StartProgramOptions
          patient={patient}
          latestProgram={activeProgram ?? history[0]}
          isOnlyContent={programs.length === 0}
        />
      )}
      <ProgramSection
        title={t("programs.sections.drafts")}
        programs={drafts}
        today={patient.today}
      />
      <ProgramSection
        title={t("programs.sections.history")}
        programs={history}
        today={patient.today}
      />
    </>
  );
}

export { ProgramOverview };
