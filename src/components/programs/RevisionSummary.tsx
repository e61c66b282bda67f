import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/constants/theme";
import { formatRelativeDay, formatTime, joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { describeProgramChanges } from "@/utils/program-changes";

type RevisionSummaryProps = {
  revision: Schemas["ProgramRevision"];
  /** Undefined for the version that was assigned. */
  previousRevision: Schemas["ProgramRevision"] | undefined;
};

/** A version's number and time, and what changed since `previousRevision`. */
function RevisionSummary({
  revision,
  previousRevision,
}: RevisionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { version, createdAt, items } = revision;

  function describeRevision(): string[] {
    if (!previousRevision) {
      const itemCount = t("common.exerciseCount", { count: items.length });
      return [joinDetails([t("programs.history.assigned"), itemCount])];
    }
    const changes = describeProgramChanges(
      previousRevision,
      revision,
      language
    );
    return changes.length > 0 ? changes : [t("programs.history.noChanges")];
  }

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <AppText weight="semibold">
          {t("programs.history.version", { version })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            formatRelativeDay(createdAt, language),
            formatTime(createdAt, language),
          ])}
        </AppText>
      </View>
      {describeRevision().map((line, index) => (
        <View key={index} style={styles.line}>
          <AppText aria-hidden variant="label" color="textMuted">
            •
          </AppText>
          <AppText variant="label" style={styles.lineText}>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  line: { flexDirection: "row", gap: spacing.sm },
  lineText: { flex: 1 },
});

export { RevisionSummary };
export type { RevisionSummaryProps };
