import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import {
  seenRevisionActions,
  useSeenRevision,
} from "@/context/seen-revision-store";

import { ProgramEdits } from "./ProgramEdits";
import { ProgramNoticeCard } from "./ProgramNoticeCard";

type ProgramUpdateNoticeProps = { program: Schemas["Program"] };

/** Tells the patient, until they dismiss it, that their program was edited or replaced. */
function ProgramUpdateNotice({
  program,
}: ProgramUpdateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const seenRevision = useSeenRevision();
  const { id: programId, version } = program;

  // The first program on a phone is the baseline of later comparisons.
  useEffect(() => {
    if (!seenRevision) seenRevisionActions.markAsSeen({ programId, version });
  }, [seenRevision, programId, version]);

  function markAsSeen(): void {
    seenRevisionActions.markAsSeen({ programId, version });
  }

  if (!seenRevision) return null;
  if (seenRevision.programId !== programId) {
    return (
      <ProgramNoticeCard
        title={t("today.changes.replaced")}
        lines={[program.title]}
        onDismiss={markAsSeen}
      />
    );
  }
  if (seenRevision.version >= version) return null;
  return (
    <ProgramEdits
      program={program}
      seenVersion={seenRevision.version}
      onDismiss={markAsSeen}
    />
  );
}

export { ProgramUpdateNotice };
