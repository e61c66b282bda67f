import type { Schemas } from "@/api/types";
import type { PatientDetailTab } from "@/navigation/routes";

import { normalizeSearchText } from "./search-normalization";

type PatientSummary = Schemas["PatientSummary"];

const PATIENT_FILTERS = ["all", "toReview", "invited", "archived"] as const;

type PatientFilter = (typeof PATIENT_FILTERS)[number];

type PatientSection = { key: PatientFilter | "others"; data: PatientSummary[] };

function filterPatients(
  patients: PatientSummary[],
  filter: PatientFilter
): PatientSummary[] {
  if (filter === "all") return patients;
  return patients.filter(({ needsReview, status }) =>
    filter === "toReview" ? needsReview : status === filter
  );
}

/** Returns the patients whose name contains every word of `searchText`, in any order. */
function searchPatients(
  patients: PatientSummary[],
  searchText: string
): PatientSummary[] {
  const words = normalizeSearchText(searchText).split(" ");
  return patients.filter(({ name }) => {
    // A name such as عبد الله is written both with and without its space.
    const joinedName = normalizeSearchText(name).replaceAll(" ", "");
    return words.every((word) => joinedName.includes(word));
  });
}

/** Under the `all` filter, patients to review have their own section. No section is empty. */
function buildPatientSections(
  patients: PatientSummary[],
  filter: PatientFilter,
  searchText: string
): PatientSection[] {
  const matches = searchPatients(filterPatients(patients, filter), searchText);
  const patientsToReview = filterPatients(matches, "toReview");
  const sections: PatientSection[] =
    filter === "all" && patientsToReview.length > 0 ?
      [
        { key: "toReview", data: patientsToReview },
        {
          key: "others",
          data: matches.filter(({ needsReview }) => !needsReview),
        },
      ]
    : [{ key: filter, data: matches }];
  return sections.filter(({ data }) => data.length > 0);
}

/** Returns the tab that shows the most urgent reason to review the patient. */
function getOpeningTab({
  highPain,
  missedDayCount,
  unreadCount,
}: PatientSummary): PatientDetailTab {
  if (highPain || missedDayCount) return "progress";
  return unreadCount > 0 ? "messages" : "programs";
}

export type { PatientFilter };
export { buildPatientSections, filterPatients, getOpeningTab, PATIENT_FILTERS };
