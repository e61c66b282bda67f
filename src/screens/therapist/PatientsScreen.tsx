import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PatientFilters } from "@/components/patients/PatientFilters";
import { PatientList } from "@/components/patients/PatientList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import { usePatientSummaries } from "@/hooks/patients/patient-summaries";
import type { PatientFilter } from "@/utils/patient-list";

function PatientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<PatientFilter>("all");
  const patientsQuery = usePatientSummaries(
    filter === "archived" ? "archived" : "unarchived"
  );
  const hasNothingToSearch =
    filter === "all" && searchText === "" && patientsQuery.data?.length === 0;

  return (
    <Screen
      header={<ScreenHeader variant="large" title={t("navigation.patients")} />}
    >
      <View style={styles.controls}>
        {!hasNothingToSearch && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("patients.search")}
          />
        )}
        <PatientFilters value={filter} onChange={setFilter} />
      </View>
      <QueryView
        query={patientsQuery}
        skeleton={<SkeletonList leading="avatar" style={styles.skeleton} />}
      >
        {(patients) => (
          <PatientList
            patients={patients}
            filter={filter}
            searchText={searchText}
            onChangeFilter={setFilter}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  skeleton: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});

export { PatientsScreen };
