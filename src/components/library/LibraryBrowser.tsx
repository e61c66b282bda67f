import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueryView } from "@/components/ui/QueryView";
import { SearchField } from "@/components/ui/SearchField";
import { spacing } from "@/constants/theme";
import { useExerciseCatalog } from "@/hooks/exercises/catalog";
import type { LibrarySearchState } from "@/hooks/exercises/library-search-state";
import { NO_FILTERS } from "@/utils/exercise-filters";

import { FilterBar } from "./FilterBar";
import { LibraryGrid } from "./LibraryGrid";
import { LibrarySkeleton } from "./LibrarySkeleton";

/** The search field, filters and results that the Library and the exercise picker share. */
function LibraryBrowser({
  searchState,
}: {
  searchState: LibrarySearchState;
}): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useExerciseCatalog();
  const { searchText, setSearchText, language } = searchState;
  const [filters, setFilters] = useState(NO_FILTERS);

  return (
    <View style={styles.browser}>
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("library.search")}
        />
        <FilterBar
          filters={filters}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
      </View>
      <QueryView query={catalogQuery} skeleton={<LibrarySkeleton />}>
        {(catalog) => (
          <LibraryGrid
            catalog={catalog}
            criteria={{ query: searchText.trim(), filters, language }}
            onClearFilters={() => setFilters(NO_FILTERS)}
            onRefresh={catalogQuery.refetch}
            isFetching={catalogQuery.isFetching}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});

export { LibraryBrowser };
