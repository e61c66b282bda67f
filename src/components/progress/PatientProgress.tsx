import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { QueryView } from "@/components/ui/QueryView";
import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import {
  type AdherenceDayCount,
  useAdherence,
} from "@/hooks/feedback/adherence";
import { useFeedbackEntries } from "@/hooks/feedback/feedback-entries";

import { AdherenceTotals } from "./AdherenceTotals";
import { ChartCard } from "./ChartCard";
import { ExerciseCompletionList } from "./ExerciseCompletionList";
import { FeedbackEntryCard } from "./FeedbackEntryCard";
import { FlaggedFeedback } from "./FlaggedFeedback";
import { NoProgressState } from "./NoProgressState";
import { ProgressSkeleton } from "./ProgressSkeleton";

type PatientProgressProps = {
  patient: Schemas["Patient"];
  dayCount: AdherenceDayCount;
  onChangeDayCount: (dayCount: AdherenceDayCount) => void;
};

const LIST_NAMES = ["feedback", "exercises"] as const;

/** The Progress tab of Patient detail. */
function PatientProgress({
  patient,
  dayCount,
  onChangeDayCount,
}: PatientProgressProps): ReactElement {
  const { t } = useTranslation();
  const monthQuery = useAdherence(patient.id, 30);
  const periodQuery = useAdherence(patient.id, dayCount);
  const feedbackQuery = useFeedbackEntries(patient.id);
  const {
    data: entries,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  } = feedbackQuery;
  const [listName, setListName] =
    useState<(typeof LIST_NAMES)[number]>("feedback");

  function loadNextPage(): void {
    if (listName === "feedback" && hasNextPage && !isFetchingNextPage)
      void fetchNextPage();
  }

  const hasNoSchedule = monthQuery.data?.days.every(
    ({ scheduledCount }) => scheduledCount === 0
  );
  if (hasNoSchedule && entries?.length === 0)
    return <NoProgressState patient={patient} />;

  const listSkeleton = <SkeletonList rowCount={2} />;
  const listFooter =
    listName === "exercises" ?
      <QueryView query={periodQuery} skeleton={listSkeleton}>
        {({ exercises }) => <ExerciseCompletionList exercises={exercises} />}
      </QueryView>
    : <QueryView query={feedbackQuery} skeleton={listSkeleton}>
        {({ length }) =>
          length === 0 ?
            <Banner tone="neutral" message={t("progress.noFeedback")} />
          : isFetchingNextPage && listSkeleton
        }
      </QueryView>;

  return (
    <QueryView query={monthQuery} skeleton={<ProgressSkeleton />}>
      {(monthAdherence) => (
        <FlatList
          data={listName === "feedback" ? entries : []}
          keyExtractor={({ date }) => date}
          renderItem={({ item }) => (
            <FeedbackEntryCard entry={item} today={patient.today} />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <FlaggedFeedback patient={patient} />
              <AdherenceTotals adherence={monthAdherence} />
              <ChartCard
                patientId={patient.id}
                dayCount={dayCount}
                onChangeDayCount={onChangeDayCount}
              />
              <SegmentedTabs
                options={LIST_NAMES.map((value) => ({
                  value,
                  label: t(`progress.lists.${value}`),
                }))}
                value={listName}
                onChange={setListName}
              />
            </View>
          }
          ListFooterComponent={listFooter}
          onEndReached={loadNextPage}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
  header: { gap: spacing.md },
});

export { PatientProgress };
