import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useIsOnline } from "@/api/connection";
import { useIsForeground } from "@/hooks/app/foreground";
import { getExerciseCatalogOptions } from "@/hooks/exercises/catalog";
import { getFavoriteIdsOptions } from "@/hooks/exercises/favorites";
import { useThreads } from "@/hooks/messages/threads";
import { usePatientSummaries } from "@/hooks/patients/patient-summaries";
import { getRecentDosagesOptions } from "@/hooks/programs/recent-dosages";

import { listCachedImageUrls, prefetchCaseload } from "./caseload-prefetch";
import { useMediaDownloads } from "./media-downloads";

const OFFLINE_COPY_MAX_AGE_MS = 60 * 60_000;
/** Lets the visible screen's requests go first, and merges a burst of events into one run. */
const PREFETCH_DELAY_MS = 2000;

/** Observes a query, but fetches it only when it is missing or older than the maximum age. */
function useOfflineCopy<Data>(
  options: UseQueryOptions<Data>
): Data | undefined {
  return useQuery({
    ...options,
    enabled: ({ state }) =>
      Date.now() - state.dataUpdatedAt > OFFLINE_COPY_MAX_AGE_MS,
  }).data;
}

/** Returns the caseload's image URLs, once every patient has been prefetched. */
function useCaseloadPrefetch(): string[] | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { data: summaries } = usePatientSummaries();
  const { data: threads } = useThreads();
  const [imageUrls, setImageUrls] = useState<string[]>();

  useEffect(() => {
    if (!summaries || !threads || !isOnline || !isForeground) return;

    const abortController = new AbortController();
    const startTimer = setTimeout(async () => {
      await prefetchCaseload(
        queryClient,
        { summaries, threads },
        abortController.signal
      );
      if (abortController.signal.aborted) return;
      const urls = summaries.flatMap(({ id }) =>
        listCachedImageUrls(queryClient, id)
      );
      // Programs share most exercises, and every download run parses each URL.
      setImageUrls([...new Set(urls)]);
    }, PREFETCH_DELAY_MS);

    return () => {
      clearTimeout(startTimer);
      abortController.abort();
    };
  }, [queryClient, summaries, threads, isOnline, isForeground]);

  return imageUrls;
}

/** Keeps the library and every unarchived patient readable offline. Videos are not downloaded. */
function useTherapistPrefetch(): void {
  const caseloadImageUrls = useCaseloadPrefetch();
  const catalog = useOfflineCopy(getExerciseCatalogOptions());
  useOfflineCopy(getFavoriteIdsOptions());
  useOfflineCopy(getRecentDosagesOptions());

  const mediaUrls = useMemo(() => {
    if (!caseloadImageUrls || !catalog) return undefined;
    return [
      ...caseloadImageUrls,
      ...catalog.flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []),
    ];
  }, [caseloadImageUrls, catalog]);

  useMediaDownloads(mediaUrls);
}

export { useTherapistPrefetch };
