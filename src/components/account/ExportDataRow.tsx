import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { useExportData } from "@/hooks/account/data-export";
import { useColors } from "@/hooks/theme/colors";

function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate: exportData, isPending } = useExportData();

  return (
    <ListRow
      icon="download"
      title={t("account.export.title")}
      subtitle={t("account.export.hint")}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.text} />
      }
      isDisabled={isPending}
      onPress={exportData}
    />
  );
}

export { ExportDataRow };
