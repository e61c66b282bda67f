import { useEffect, type ReactElement } from "react";

import { DraftEditor } from "@/components/builder/DraftEditor";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";
import { useExerciseCatalog } from "@/hooks/exercises/catalog";
import type { ScreenProps } from "@/navigation/routes";

/** Needs no leave guard: a draft with changes stays on the device until it is saved or discarded. */
function ProgramBuilderScreen({
  navigation,
}: ScreenProps<"ProgramBuilder">): ReactElement | null {
  const patientId = useOpenDraft(({ patient }) => patient.id);
  const { data: catalog } = useExerciseCatalog();

  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        draftActions.removeUnchangedDrafts
      ),
    [navigation]
  );

  // An exercise can be renamed or translated after it was added.
  useEffect(() => {
    if (catalog) draftActions.refreshExercises(catalog);
  }, [catalog]);

  if (!patientId) return null;
  return <DraftEditor key={patientId} patientId={patientId} />;
}

export { ProgramBuilderScreen };
