import { useMemo } from "react";

import { useIsOnline } from "@/api/connection";
import type { Schemas } from "@/api/types";
import { useUser } from "@/context/user-context";
import { useRecentDosages } from "@/hooks/programs/recent-dosages";
import type { Language } from "@/i18n/language";
import { searchCatalog } from "@/utils/catalog-search";
import {
  matchesFilters,
  sortByName,
  type ExerciseCollection,
  type ExerciseFilters,
} from "@/utils/exercise-filters";

import { useFavoriteIds } from "./favorites";
import { useExerciseSearch } from "./search";

type Exercise = Schemas["Exercise"];
type LibraryCriteria = {
  query: string;
  filters: ExerciseFilters;
  language: Language;
};
type LibraryResults = { exercises: Exercise[]; loadMore: () => void };

/** Keeps the `exercises` that are in `collection`. Recently used ones come latest first. */
function useCollectionMembers(
  exercises: Exercise[],
  collection: ExerciseCollection | null
): Exercise[] {
  const { data: favoriteIds = [] } = useFavoriteIds();
  const { data: recentDosages = [] } = useRecentDosages();

  if (collection === "favorites") {
    return exercises.filter(({ id }) => favoriteIds.includes(id));
  }
  if (collection === "recent") {
    return recentDosages.flatMap(
      ({ exerciseId }) => exercises.find(({ id }) => id === exerciseId) ?? []
    );
  }
  return exercises;
}

/** Browsing reads `catalog`. A search asks the server, and reads `catalog` when that cannot answer. */
function useLibraryResults(
  catalog: Schemas["CatalogExercise"][],
  { query, filters, language }: LibraryCriteria
): LibraryResults {
  const user = useUser();
  // The server has no filter for recently used exercises.
  const canAskServer = useIsOnline() && filters.collection !== "recent";
  const search = useExerciseSearch(canAskServer ? query : "", filters);
  const sortedCatalog = useMemo(
    () => sortByName(catalog, language),
    [catalog, language]
  );
  const unfilteredMatches = useMemo((): Exercise[] => {
    if (query === "") return sortedCatalog;
    if (!canAskServer || search.isError)
      return searchCatalog(sortedCatalog, query);
    return search.data ?? sortedCatalog;
  }, [sortedCatalog, query, canAskServer, search.isError, search.data]);

  function loadMore(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  const matches = unfilteredMatches.filter((exercise) =>
    matchesFilters(exercise, filters, user.id)
  );
  return {
    exercises: useCollectionMembers(matches, filters.collection),
    loadMore,
  };
}

export { useLibraryResults };
export type { LibraryCriteria };
