import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getApi } from "@/api/client";
import { useIsOnline } from "@/api/connection";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { useUser } from "@/context/user-context";
import { useFeedbackEntries } from "@/hooks/feedback/feedback-entries";
import { useIsScreenVisible } from "@/hooks/navigation/screen-visibility";

import { usePatientSummary } from "./patient-summaries";

function reviewFeedback(id: string, feedbackIds: string[]): Promise<unknown> {
  return readData(
    getApi().POST("/patients/{id}/feedback/review", {
      params: { path: { id } },
      body: { feedbackIds },
    })
  );
}

/** Returns the patient's feedback, loading older pages until it includes the flagged date. */
function useEntriesSinceFlag(patientId: string): Schemas["Feedback"][] {
  const {
    data = [],
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useFeedbackEntries(patientId);
  const flaggedDate = usePatientSummary(patientId)?.highPain?.date;
  const isFlagMissing =
    flaggedDate !== undefined && data.every(({ date }) => date > flaggedDate);
  const shouldFetchNextPage =
    isFlagMissing && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage, data.length]);

  return data;
}

/**
 * Returns the entries behind the patient's pain flag, and clears the flag, since the caller shows
 * them. They stay in the result until the caller unmounts.
 */
function useFlaggedFeedback(patientId: string): Schemas["Feedback"][] {
  const queryClient = useQueryClient();
  const painThreshold = useUser().profile?.painThreshold ?? Infinity;
  const entries = useEntriesSinceFlag(patientId);
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const [openedIds, setOpenedIds] = useState<string[]>([]);

  // After a failure the flag stays, and the next visit tries again.
  const { mutate: markAsOpened, isPending } = useMutation({
    mutationFn: (ids: string[]) => reviewFeedback(patientId, ids),
    onMutate: (ids) => setOpenedIds((currentIds) => [...currentIds, ...ids]),
    onSuccess: () => {
      void queryClient.invalidateQueries({
        queryKey: queryKeys.patientSummaries,
      });
      void queryClient.invalidateQueries({
        queryKey: queryKeys.feedback(patientId),
      });
    },
  });

  const flaggedEntries = entries.filter(
    ({ id, pain, reviewedAt }) =>
      openedIds.includes(id) || (reviewedAt === null && pain >= painThreshold)
  );

  useEffect(() => {
    const newIds = flaggedEntries
      .map(({ id }) => id)
      .filter((id) => !openedIds.includes(id));
    if (newIds.length > 0 && isVisible && isOnline && !isPending)
      markAsOpened(newIds);
  });

  return flaggedEntries;
}

export { useFlaggedFeedback };
