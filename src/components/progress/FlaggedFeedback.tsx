import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { useFlaggedFeedback } from "@/hooks/patients/flagged-feedback";

import { FeedbackEntryCard } from "./FeedbackEntryCard";

type FlaggedFeedbackProps = { patient: Schemas["Patient"] };

/** The entries that raised the patient's pain flag. Showing them clears it. */
function FlaggedFeedback({
  patient,
}: FlaggedFeedbackProps): ReactElement | null {
  const { t } = useTranslation();
  const entries = useFlaggedFeedback(patient.id);

  if (entries.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t("patients.groups.toReview")} />
      {entries.map((entry) => (
        <FeedbackEntryCard key={entry.id} entry={entry} today={patient.today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });

export { FlaggedFeedback };
