import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { RevisionSummary } from "@/components/programs/RevisionSummary";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";
import { useDiscardDraft } from "@/hooks/builder/draft-submission";
import { useRevisions } from "@/hooks/programs/revisions";
import type { ProgramDraft } from "@/utils/program-draft";

type ConflictSheetProps = {
  /** The program as the server has it now. */
  program: Schemas["Program"];
  onSave: () => void;
  onClose: () => void;
};

/** Shows what changed during the edit, and the ways to go on with the open draft. */
function ConflictSheet({
  program,
  onSave,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const discardDraft = useDiscardDraft();
  const baseVersion = useOpenDraft(({ version }) => version);
  const { data: revisions } = useRevisions(program.patientId, program.id);
  const baseRevision = revisions?.find(
    ({ version }) => version === baseVersion
  );
  const latestRevision = revisions?.find(
    ({ version }) => version === program.version
  );
  const reason = program.status === "archived" ? "archived" : "changed";

  function saveDraftAs(
    target: Pick<ProgramDraft, "programId" | "version">
  ): void {
    draftActions.updateDraft(target);
    onClose();
    onSave();
  }

  return (
    <Sheet
      isOpen
      title={t(`builder.conflict.${reason}Title`)}
      subtitle={t(`builder.conflict.${reason}Message`)}
      onClose={onClose}
    >
      {reason === "changed" && latestRevision && (
        <Card>
          <RevisionSummary
            revision={latestRevision}
            previousRevision={baseRevision}
          />
        </Card>
      )}
      <View>
        {reason === "changed" && (
          <ListRow
            icon="check"
            tone="accent"
            title={t("builder.conflict.overwrite")}
            subtitle={t("builder.conflict.overwriteHint")}
            onPress={() =>
              saveDraftAs({ programId: program.id, version: program.version })
            }
          />
        )}
        <ListRow
          icon="copy"
          title={t("builder.conflict.saveCopy")}
          subtitle={t("builder.conflict.saveCopyHint")}
          onPress={() => saveDraftAs({ programId: randomUUID(), version: 0 })}
        />
        <ListRow
          icon="trash-can"
          tone="danger"
          title={t("builder.conflict.discard")}
          onPress={discardDraft}
        />
      </View>
    </Sheet>
  );
}

export { ConflictSheet };
