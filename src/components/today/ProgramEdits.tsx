import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { useRevisions } from "@/hooks/programs/revisions";
import { useLanguage } from "@/i18n/language";
import { describeProgramChanges } from "@/utils/program-changes";

import { ProgramNoticeCard } from "./ProgramNoticeCard";

type ProgramEditsProps = {
  program: Schemas["Program"];
  seenVersion: number;
  onDismiss: () => void;
};

/** Lists what changed since `seenVersion`. Until the revisions load, it only says that something did. */
function ProgramEdits({
  program,
  seenVersion,
  onDismiss,
}: ProgramEditsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const revisions = useRevisions(program.patientId, program.id).data;
  const seenRevision = revisions?.find(
    ({ version }) => version === seenVersion
  );
  const revision = revisions?.find(
    ({ version }) => version === program.version
  );
  const changes =
    seenRevision &&
    revision &&
    describeProgramChanges(seenRevision, revision, language);

  if (changes?.length === 0) return null;
  return (
    <ProgramNoticeCard
      title={t("today.changes.edited")}
      lines={changes ?? []}
      onDismiss={onDismiss}
    />
  );
}

export { ProgramEdits };
