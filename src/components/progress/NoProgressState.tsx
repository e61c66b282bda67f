import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/EmptyState";

type NoProgressStateProps = { patient: Schemas["Patient"] };

function NoProgressState({
  patient: { id: patientId, status },
}: NoProgressStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action =
    status === "invited" ?
      {
        label: t("patients.invite.share"),
        onPress: (): void =>
          navigation.navigate("InvitePatient", { patientId }),
      }
    : {
        label: t("progress.empty.openPrograms"),
        onPress: (): void =>
          navigation.navigate("PatientDetail", { patientId, tab: "programs" }),
      };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="progress"
        title={t("progress.empty.title")}
        message={t(`progress.empty.${status}`)}
        action={action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export { NoProgressState };
