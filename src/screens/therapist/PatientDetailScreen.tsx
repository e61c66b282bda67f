import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { MessageThread } from "@/components/messages/MessageThread";
import { PatientDetailTabs } from "@/components/patients/PatientDetailTabs";
import { PatientProfile } from "@/components/patients/PatientProfile";
import { PatientPrograms } from "@/components/programs/PatientPrograms";
import { PatientProgress } from "@/components/progress/PatientProgress";
import { ShareProgressButton } from "@/components/progress/ShareProgressButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import type { AdherenceDayCount } from "@/hooks/feedback/adherence";
import { usePatient } from "@/hooks/patients/patient";
import type { ScreenProps } from "@/navigation/routes";

function PatientDetailScreen({
  route,
  navigation,
}: ScreenProps<"PatientDetail">): ReactElement {
  const { t } = useTranslation();
  const { patientId, tab = "programs" } = route.params;
  const patientQuery = usePatient(patientId);
  const [dayCount, setDayCount] = useState<AdherenceDayCount>(30);

  function renderHeader(patient: Schemas["Patient"]): ReactElement {
    const { name, status } = patient;
    return (
      <ScreenHeader
        title={name}
        subtitle={
          status === "active" ? undefined : t(`patients.statuses.${status}`)
        }
        actions={
          status === "invited" ?
            <IconButton
              icon="qrcode"
              label={t("patients.invite.show")}
              onPress={() =>
                navigation.navigate("InvitePatient", { patientId })
              }
            />
          : tab === "progress" && (
              <ShareProgressButton patient={patient} dayCount={dayCount} />
            )
        }
      />
    );
  }

  function renderTab(patient: Schemas["Patient"]): ReactElement {
    switch (tab) {
      case "profile":
        return <PatientProfile patient={patient} />;
      case "programs":
        return <PatientPrograms patientId={patientId} />;
      case "progress":
        return (
          <PatientProgress
            patient={patient}
            dayCount={dayCount}
            onChangeDayCount={setDayCount}
          />
        );
      case "messages":
        return (
          <MessageThread
            patientId={patientId}
            isReadOnly={patient.status === "archived"}
          />
        );
    }
  }

  if (hasErrorCode(patientQuery.error, "not_found")) {
    return (
      <Screen variant="scroll" header={<ScreenHeader />}>
        <EmptyState
          illustration="patients"
          title={t("patients.deleted.title")}
          message={t("patients.deleted.message")}
          action={{ label: t("common.close"), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={patientId}
      header={
        patientQuery.data ? renderHeader(patientQuery.data) : <ScreenHeader />
      }
    >
      <PatientDetailTabs
        patientId={patientId}
        value={tab}
        onChange={(newTab) => navigation.setParams({ tab: newTab })}
      />
      <QueryView
        query={patientQuery}
        skeleton={<SkeletonList rowCount={4} style={styles.skeleton} />}
      >
        {renderTab}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});

export { PatientDetailScreen };
