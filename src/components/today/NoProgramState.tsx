import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

function NoProgramState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="program"
      title={t("today.noProgram.title")}
      message={t("today.noProgram.message")}
      action={{
        label: t("today.messageTherapist"),
        icon: "comment",
        onPress: () =>
          navigation.navigate("PatientTabs", { screen: "Messages" }),
      }}
    />
  );
}

export { NoProgramState };
