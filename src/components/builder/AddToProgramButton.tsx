import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PatientPickerSheet } from "@/components/programs/PatientPickerSheet";
import { Button } from "@/components/ui/Button";
import {
  draftActions,
  useIsExerciseInDraft,
  useOpenDraft,
} from "@/context/program-draft-store";
import { useToggleDraftExercise } from "@/hooks/builder/draft-exercises";
import { useShowBuilder } from "@/hooks/builder/start-program";
import { createBlankDraft, type DraftPatient } from "@/utils/program-draft";

/** The footer of Exercise detail. With no open draft, it asks for the patient and opens one. */
function AddToProgramButton({
  exercise,
}: {
  exercise: Schemas["Exercise"];
}): ReactElement {
  const { t } = useTranslation();
  const showBuilder = useShowBuilder();
  const toggleDraftExercise = useToggleDraftExercise();
  const patientName = useOpenDraft(({ patient }) => patient.name);
  const isInDraft = useIsExerciseInDraft(exercise.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasOpenDraft = patientName !== undefined;

  function addForPatient(patient: DraftPatient): void {
    draftActions.openDraft(createBlankDraft(patient));
    toggleDraftExercise(exercise);
  }

  return (
    <>
      <Button
        variant={isInDraft ? "secondary" : "primary"}
        icon={isInDraft ? "minus" : "plus"}
        label={t(
          isInDraft ? "builder.removeFromProgram" : "builder.addToProgram"
        )}
        onPress={() =>
          hasOpenDraft ? toggleDraftExercise(exercise) : setIsPickerOpen(true)
        }
      />
      {hasOpenDraft && (
        <Button
          variant="text"
          size="small"
          label={t("builder.reviewProgramFor", { name: patientName })}
          trailingIcon="chevron-right"
          onPress={showBuilder}
        />
      )}
      {isPickerOpen && (
        <PatientPickerSheet
          onSelect={addForPatient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export { AddToProgramButton };
