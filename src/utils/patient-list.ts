import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { Language } from "@/i18n/language";
import type { PatientDetailTab } from "@/navigation/routes";
import { searchByName } from "@/utils/name-search";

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

/** Puts the highest pain first and then unread messages. Ties keep their order. */
function sortByUrgency(patients: PatientSummary[]): PatientSummary[] {
  return [...patients].sort(
    (first, second) =>
      (second.highPain?.pain ?? 0) - (first.highPain?.pain ?? 0) ||
      Math.sign(second.unreadCount) - Math.sign(first.unreadCount)
  );
}

/** Under the `all` filter, patients to review have their own section. No section is empty. */
function buildPatientSections(
  patients: PatientSummary[],
  filter: PatientFilter,
  searchText: string
): PatientSection[] {
  const matches = sortByUrgency(
    searchByName(
      filterPatients(patients, filter),
      searchText,
      ({ name }) => name
    )
  );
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

/** Returns the end date of the patient's active program if that date has passed, or else null. */
function getPastEndDate({
  activeProgram,
  today,
}: PatientSummary): string | null {
  const endDate = activeProgram?.endDate;
  return endDate && endDate < today ? endDate : null;
}

function describeActiveProgram(
  patient: PatientSummary,
  language: Language
): string {
  const t = i18n.getFixedT(language);
  const pastEndDate = getPastEndDate(patient);
  if (pastEndDate)
    return t("patients.programEnded", {
      date: formatDate(pastEndDate, language, "short"),
    });
  return patient.activeProgram?.title ?? t("patients.noProgram");
}

export type { PatientFilter };
export {
  buildPatientSections,
  describeActiveProgram,
  filterPatients,
  getOpeningTab,
  getPastEndDate,
  PATIENT_FILTERS,
};
