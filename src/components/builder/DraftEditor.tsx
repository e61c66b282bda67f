import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { FlatList } from "react-native-gesture-handler";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import { useOpenDraft } from "@/context/program-draft-store";
import { showToast } from "@/context/toast-store";
import { getDraftItems } from "@/hooks/builder/draft-items";
import { useDraftSubmission } from "@/hooks/builder/draft-submission";
import { usePatientWithPrograms } from "@/hooks/programs/patient-programs";
import { isItemValid } from "@/utils/draft-validation";
import { needsSide } from "@/utils/program-draft";

import { BuilderFooter } from "./BuilderFooter";
import { BuilderHeader } from "./BuilderHeader";
import { ConflictSheet } from "./ConflictSheet";
import { DraftDetails } from "./DraftDetails";
import { DraftItemList } from "./DraftItemList";
import { DraftItemSheet } from "./DraftItemSheet";
import { SideSheet } from "./SideSheet";

/** Edits the open draft, which belongs to `patientId`. Each part subscribes to what it shows. */
function DraftEditor({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<string>>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [isSideSheetDismissed, setIsSideSheetDismissed] = useState(false);
  const recipientQuery = usePatientWithPrograms(patientId);
  const recipient = recipientQuery.data;
  const hasItems = useOpenDraft(({ items }) => items.length > 0);

  function revealFirstError(): void {
    const items = getDraftItems();
    if (items.some(needsSide)) return setIsSideSheetDismissed(false);

    const index = items.findIndex((item) => !isItemValid(item));
    if (index === -1) listRef.current?.scrollToOffset({ offset: 0 });
    else listRef.current?.scrollToIndex({ index });
    showToast({ message: t("builder.errors.invalidFields"), tone: "danger" });
  }

  const { submitDraft, pendingMode, conflictingProgram, dismissConflict } =
    useDraftSubmission({ recipient, onInvalidDraft: revealFirstError });

  return (
    <Screen
      header={
        <BuilderHeader
          patient={recipient?.patient}
          onInvalidDraft={revealFirstError}
        />
      }
      footer={
        recipient &&
        hasItems && (
          <BuilderFooter
            activeProgram={recipient.activeProgram}
            pendingMode={pendingMode}
            onSubmit={submitDraft}
          />
        )
      }
    >
      <QueryView
        query={recipientQuery}
        skeleton={<SkeletonList leading="thumbnail" style={styles.skeleton} />}
      >
        {({ patient }) => (
          <DraftItemList
            listRef={listRef}
            header={<DraftDetails patient={patient} />}
            isLocked={pendingMode !== null}
            onOpenOptions={setOpenItemId}
          />
        )}
      </QueryView>
      <DraftItemSheet itemId={openItemId} onClose={() => setOpenItemId(null)} />
      {!isSideSheetDismissed && (
        <SideSheet onDismiss={() => setIsSideSheetDismissed(true)} />
      )}
      {conflictingProgram && (
        <ConflictSheet
          program={conflictingProgram}
          onSave={() => submitDraft("save")}
          onClose={dismissConflict}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
});

export { DraftEditor };
