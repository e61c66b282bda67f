import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import {
  FLOATING_BUTTON_INSET,
  FloatingButton,
} from "@/components/ui/FloatingButton";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { buildPatientSections, type PatientFilter } from "@/utils/patient-list";

import { NoPatientsState } from "./NoPatientsState";
import { PatientRow } from "./PatientRow";

type PatientListProps = {
  patients: Schemas["PatientSummary"][];
  filter: PatientFilter;
  searchText: string;
  onChangeFilter: (filter: PatientFilter) => void;
};

function PatientList({
  patients,
  filter,
  searchText,
  onChangeFilter,
}: PatientListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = buildPatientSections(patients, filter, searchText);
  const hasRows = sections.length > 0;
  const invitePatient = (): void => navigation.navigate("InvitePatient");

  const adherenceHeading = (filter === "all" || filter === "toReview") && (
    <AppText variant="label" color="textMuted">
      {t("progress.lastDays", { count: 7 })}
    </AppText>
  );

  return (
    <>
      <SectionList
        // A new key scrolls each filter's list to its top.
        key={filter}
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PatientRow patient={item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={t(`patients.groups.${section.key}`)}
              trailing={section.key === sections[0]?.key && adherenceHeading}
            />
          </View>
        )}
        ListEmptyComponent={
          <NoPatientsState
            filter={filter}
            isSearching={searchText.trim() !== ""}
            onChangeFilter={onChangeFilter}
            onInvite={invitePatient}
          />
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, hasRows && styles.filledList]}
      />
      {hasRows && (
        <FloatingButton
          label={t("patients.invitePatient")}
          onPress={invitePatient}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  filledList: { paddingBottom: FLOATING_BUTTON_INSET },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

export { PatientList };
