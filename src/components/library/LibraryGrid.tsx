import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/api/types";
import { PatientPickerSheet } from "@/components/programs/PatientPickerSheet";
import { spacing } from "@/constants/theme";
import { useExerciseDrafts } from "@/context/exercise-draft-store";
import { useExerciseSelection } from "@/hooks/builder/exercise-selection";
import {
  useLibraryResults,
  type LibraryCriteria,
} from "@/hooks/exercises/library-results";
import { countActiveFilters } from "@/utils/exercise-filters";

import { ExerciseDraftList } from "./ExerciseDraftList";
import { LibraryTile } from "./LibraryTile";
import { NoResults } from "./NoResults";

type Row = Schemas["Exercise"][];

type LibraryGridProps = {
  catalog: Schemas["CatalogExercise"][];
  criteria: LibraryCriteria;
  onClearFilters: () => void;
  onRefresh: () => Promise<unknown>;
  /** False while a refresh waits for a connection, which hides its spinner. */
  isFetching: boolean;
};

const MIN_COLUMN_WIDTH = 150;

// FlashList's own columns follow I18nManager instead of the layout direction, so the list holds rows.
function splitIntoRows(exercises: Row, columnCount: number): Row[] {
  return Array.from(
    { length: Math.ceil(exercises.length / columnCount) },
    (_, rowIndex) =>
      exercises.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

function shouldShowDrafts({ query, filters }: LibraryCriteria): boolean {
  return (
    query === "" &&
    (filters.source === "mine" || countActiveFilters(filters) === 0)
  );
}

function LibraryGrid({
  catalog,
  criteria,
  onClearFilters,
  onRefresh,
  isFetching,
}: LibraryGridProps): ReactElement {
  const { query, filters, language } = criteria;
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { exercises, loadMore } = useLibraryResults(catalog, criteria);
  const { toggleExercise, patientPicker } = useExerciseSelection();
  const storedDrafts = useExerciseDrafts();
  const drafts = shouldShowDrafts(criteria) ? storedDrafts : [];
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)))
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, language]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={splitIntoRows(exercises, columnCount)}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((exercise, columnIndex) => (
              // An index as the key lets FlashList recycle the tile.
              <View
                key={columnIndex}
                style={[styles.column, { width: `${100 / columnCount}%` }]}
              >
                <LibraryTile
                  exercise={exercise}
                  language={language}
                  onToggle={toggleExercise}
                />
              </View>
            ))}
          </View>
        )}
        ListHeaderComponent={<ExerciseDraftList drafts={drafts} />}
        ListEmptyComponent={
          drafts.length > 0 ?
            null
          : <NoResults
              query={query}
              filters={filters}
              onClearFilters={onClearFilters}
            />
        }
        onEndReached={loadMore}
        onRefresh={refreshList}
        refreshing={isRefreshing && isFetching}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {patientPicker && <PatientPickerSheet {...patientPicker} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingHorizontal: spacing.gutter - spacing.md / 2,
    paddingBottom: spacing.md,
  },
  column: { flexDirection: "row", paddingHorizontal: spacing.md / 2 },
});

export { LibraryGrid };
