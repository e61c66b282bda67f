import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PatientPickerSheet } from "@/components/programs/PatientPickerSheet";
import { Button } from "@/components/ui/Button";
import {
  useIsExerciseInDraft,
  useOpenDraft,
} from "@/context/program-draft-store";
import { useExerciseSelection } from "@/hooks/builder/exercise-selection";
import { useShowBuilder } from "@/hooks/builder/start-program";

/** The footer of Exercise detail. With no open draft, it asks for the patient and opens one. */
function AddToProgramButton({
  exercise,
}: {
  exercise: Schemas["Exercise"];
}): ReactElement {
  const { t } = useTranslation();
  const showBuilder = useShowBuilder();
  const { toggleExercise, patientPicker } = useExerciseSelection();
  const patientName = useOpenDraft(({ patient }) => patient.name);
  const isInDraft = useIsExerciseInDraft(exercise.id);

  return (
    <>
      <Button
        variant={isInDraft ? "secondary" : "primary"}
        icon={isInDraft ? "minus" : "plus"}
        label={t(
          isInDraft ? "builder.removeFromProgram" : "builder.addToProgram"
        )}
        onPress={() => toggleExercise(exercise)}
      />
      {patientName !== undefined && (
        <Button
          variant="text"
          size="small"
          label={t("builder.reviewProgramFor", { name: patientName })}
          trailingIcon="chevron-right"
          onPress={showBuilder}
        />
      )}
      {patientPicker && <PatientPickerSheet {...patientPicker} />}
    </>
  );
}

export { AddToProgramButton };
