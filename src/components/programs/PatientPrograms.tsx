import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { QueryView } from "@/components/ui/QueryView";
import { spacing } from "@/constants/theme";
import { usePatientWithPrograms } from "@/hooks/programs/patient-programs";

import { ProgramOverview } from "./ProgramOverview";
import { ProgramSkeleton } from "./ProgramSkeleton";

/** The Programs tab of Patient detail. */
function PatientPrograms({ patientId }: { patientId: string }): ReactElement {
  const query = usePatientWithPrograms(patientId);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryView query={query} skeleton={<ProgramSkeleton />}>
        {(data) => <ProgramOverview {...data} />}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
  },
});

export { PatientPrograms };
