import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ChipRow } from "@/components/ui/ChipRow";
import { FieldError } from "@/components/ui/FieldError";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useOpenDraft } from "@/context/program-draft-store";
import { getDefaultTitle, getDetailErrors } from "@/utils/draft-validation";
import { getStartDate, isAssigned } from "@/utils/program-draft";

import { DraftTitleInput } from "./DraftTitleInput";
import { DraftTotals } from "./DraftTotals";
import { EndDateChip } from "./EndDateChip";
import { NotesChip } from "./NotesChip";
import { StartDateChip } from "./StartDateChip";

/** The title, dates, notes and totals above the items of the open draft. */
function DraftDetails({
  patient,
}: {
  patient: Schemas["Patient"];
}): ReactElement | null {
  const { today } = patient;
  const details = useOpenDraft((draft) => ({
    title: draft.title,
    notes: draft.notes.trim(),
    startDate: getStartDate(draft, today),
    endDate: draft.endDate,
    canStartInPast: isAssigned(draft),
  }));

  if (!details) return null;
  const { title, notes, startDate, endDate, canStartInPast } = details;
  const errors = getDetailErrors(details);

  return (
    <View style={styles.details}>
      <DraftTitleInput
        title={title}
        defaultTitle={getDefaultTitle(startDate, patient.language)}
        error={errors.title}
      />
      <ChipRow>
        <StartDateChip
          startDate={startDate}
          today={today}
          canStartInPast={canStartInPast}
        />
        <EndDateChip startDate={startDate} endDate={endDate} today={today} />
        <NotesChip error={errors.notes} />
      </ChipRow>
      {!!errors.endDate && <FieldError message={errors.endDate} />}
      {!!notes && (
        <UserText variant="label" color="textMuted" numberOfLines={2}>
          {notes}
        </UserText>
      )}
      {!!errors.notes && <FieldError message={errors.notes} />}
      <DraftTotals />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs / 2, paddingHorizontal: spacing.gutter },
});

export { DraftDetails };
