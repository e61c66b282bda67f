import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

function MissingProgramState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="search"
      title={t("programs.missing.title")}
      message={t("programs.missing.message")}
      action={{ label: t("common.back"), onPress: navigation.goBack }}
    />
  );
}

export { MissingProgramState };
