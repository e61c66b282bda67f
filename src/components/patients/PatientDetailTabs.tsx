import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import { spacing } from "@/constants/theme";
import { usePatientSummary } from "@/hooks/patients/patient-summaries";
import type { PatientDetailTab } from "@/navigation/routes";

type PatientDetailTabsProps = {
  patientId: string;
  value: PatientDetailTab;
  onChange: (tab: PatientDetailTab) => void;
};

function PatientDetailTabs({
  patientId,
  value,
  onChange,
}: PatientDetailTabsProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = usePatientSummary(patientId)?.unreadCount;

  return (
    <SegmentedTabs
      options={[
        { value: "profile", label: t("patients.tabs.profile") },
        { value: "programs", label: t("patients.tabs.programs") },
        { value: "progress", label: t("patients.tabs.progress") },
        {
          value: "messages",
          label: t("patients.tabs.messages"),
          badgeCount: unreadCount,
        },
      ]}
      value={value}
      onChange={onChange}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
});

export { PatientDetailTabs };
