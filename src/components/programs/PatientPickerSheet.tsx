import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { usePatientSummaries } from "@/hooks/patients/patient-summaries";
import { useLanguage } from "@/i18n/language";
import { describeActiveProgram } from "@/utils/patient-list";

import { SearchableChoices } from "./SearchableChoices";

type Patient = Schemas["PatientSummary"];

type PatientPickerSheetProps = {
  onSelect: (patient: Patient) => void;
  onClose: () => void;
};

/** A sheet's content is not virtualized. */
const MAX_ROW_COUNT = 30;

const nameCollator = new Intl.Collator();

function compareNames(first: Patient, second: Patient): number {
  return nameCollator.compare(first.name, second.name);
}

/** Asks whom a program or an exercise is for. It is open while mounted. */
function PatientPickerSheet({
  onSelect,
  onClose,
}: PatientPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const patientsQuery = usePatientSummaries();

  function invitePatient(): void {
    onClose();
    navigation.navigate("InvitePatient");
  }

  function renderPatients(patients: Patient[]): ReactElement {
    return (
      <View>
        {patients.slice(0, MAX_ROW_COUNT).map((patient) => (
          <ListRow
            key={patient.id}
            leading={<Avatar name={patient.name} size={40} />}
            title={patient.name}
            subtitle={describeActiveProgram(patient, language)}
            onPress={() => {
              onClose();
              onSelect(patient);
            }}
          />
        ))}
        {patients.length > MAX_ROW_COUNT && (
          <AppText variant="label" color="textMuted" align="center">
            {t("builder.patientPicker.searchForMore")}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Sheet isOpen title={t("builder.patientPicker.title")} onClose={onClose}>
      <QueryView
        query={patientsQuery}
        skeleton={<SkeletonList rowCount={3} leading="avatar" />}
      >
        {(patients) =>
          patients.length === 0 ?
            <EmptyState
              illustration="patients"
              title={t("builder.patientPicker.emptyTitle")}
              message={t("builder.patientPicker.emptyMessage")}
              action={{
                label: t("builder.patientPicker.invite"),
                icon: "plus",
                onPress: invitePatient,
              }}
            />
          : <SearchableChoices
              choices={[...patients].sort(compareNames)}
              getName={({ name }) => name}
              placeholder={t("builder.patientPicker.search")}
              noMatchesMessage={t("builder.patientPicker.noMatches")}
            >
              {renderPatients}
            </SearchableChoices>
        }
      </QueryView>
    </Sheet>
  );
}

export { PatientPickerSheet };
