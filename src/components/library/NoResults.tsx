import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import {
  countActiveFilters,
  type ExerciseFilters,
} from "@/utils/exercise-filters";

type NoResultsProps = {
  query: string;
  filters: ExerciseFilters;
  onClearFilters: () => void;
};

function NoResults({
  query,
  filters,
  onClearFilters,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filterCount = countActiveFilters(filters);
  const listName = filters.collection ?? filters.source;
  // With no other criterion, the list itself is empty, and the text says how to fill it.
  const isListEmpty =
    query === "" &&
    filterCount === 1 &&
    listName !== "all" &&
    listName !== "builtin";

  const clearAction = {
    label: t("library.filters.clear"),
    onPress: onClearFilters,
  };
  const createAction = {
    label: t(query ? "library.noResults.create" : "library.newExercise"),
    icon: "plus",
    onPress: () => navigation.navigate("ExerciseEditor", { name: query }),
  };

  if (isListEmpty) {
    return (
      <EmptyState
        illustration="exercise"
        title={t(`library.empty.${listName}.title`)}
        message={t(`library.empty.${listName}.message`)}
        action={listName === "mine" ? createAction : clearAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t("library.noResults.title")}
      message={t(
        filterCount > 0 ?
          "library.noResults.filteredMessage"
        : "library.noResults.message"
      )}
      action={filterCount > 0 ? clearAction : createAction}
    >
      {filterCount > 0 && <Button {...createAction} variant="text" />}
    </EmptyState>
  );
}

export { NoResults };
