import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { usePatientSummaries } from "@/hooks/patients/patient-summaries";
import {
  filterPatients,
  PATIENT_FILTERS,
  type PatientFilter,
} from "@/utils/patient-list";

type PatientFiltersProps = {
  value: PatientFilter;
  onChange: (filter: PatientFilter) => void;
};

function PatientFilters({
  value,
  onChange,
}: PatientFiltersProps): ReactElement {
  const { t } = useTranslation();
  const unarchivedPatients = usePatientSummaries().data ?? [];

  function getLabel(filter: PatientFilter): string {
    const patientCount = filterPatients(unarchivedPatients, filter).length;
    const name = t(`patients.groups.${filter}`);
    return patientCount > 0 ? `${name} ${patientCount}` : name;
  }

  return (
    <ChipRow>
      {PATIENT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={getLabel(filter)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}

export { PatientFilters };
