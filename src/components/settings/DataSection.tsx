import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportDataRow } from "@/components/account/ExportDataRow";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";

function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListSection title={t("settings.yourData")}>
      <ExportDataRow />
      <ListRow
        icon="trash-can"
        tone="danger"
        title={t("account.deletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListSection>
  );
}

export { DataSection };
