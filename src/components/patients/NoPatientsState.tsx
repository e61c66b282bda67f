import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import type { PatientFilter } from "@/utils/patient-list";

type NoPatientsStateProps = {
  filter: PatientFilter;
  isSearching: boolean;
  onChangeFilter: (filter: PatientFilter) => void;
  onInvite: () => void;
};

const ILLUSTRATIONS = {
  all: "patients",
  toReview: "done",
  invited: "mail",
  archived: "locked",
} as const;

function NoPatientsState({
  filter,
  isSearching,
  onChangeFilter,
  onInvite,
}: NoPatientsStateProps): ReactElement {
  const { t } = useTranslation();

  if (isSearching) {
    return (
      <EmptyState
        illustration="search"
        title={t("patients.empty.search.title")}
        message={t("patients.empty.search.message")}
        action={{
          label: t(
            filter === "all" ?
              "patients.empty.search.searchArchived"
            : "patients.empty.search.searchAll"
          ),
          onPress: () => onChangeFilter(filter === "all" ? "archived" : "all"),
        }}
      />
    );
  }
  const canInvite = filter === "all" || filter === "invited";
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[filter]}
      title={t(`patients.empty.${filter}.title`)}
      message={t(`patients.empty.${filter}.message`)}
      action={
        canInvite ?
          {
            label: t("patients.invitePatient"),
            icon: "plus",
            onPress: onInvite,
          }
        : undefined
      }
    />
  );
}

export { NoPatientsState };
