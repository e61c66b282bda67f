import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";

type PracticeSectionProps = { clinicName?: string };

function PracticeSection({ clinicName }: PracticeSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListSection title={t("settings.practice")}>
      <ListRow
        icon="house-medical"
        tone="info"
        title={t("clinic.title")}
        subtitle={clinicName ?? t("settings.noClinic")}
        onPress={() => navigation.navigate("Clinic")}
      />
      <ListRow
        icon="layer-group"
        tone="info"
        title={t("settings.templates")}
        onPress={() => navigation.navigate("Templates")}
      />
      <ListRow
        icon="sliders"
        tone="info"
        title={t("settings.reviewThresholds")}
        onPress={() => navigation.navigate("ReviewSettings")}
      />
    </ListSection>
  );
}

export { PracticeSection };
