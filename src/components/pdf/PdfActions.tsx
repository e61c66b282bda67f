import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { type ExportAction, useExportPdf } from "@/hooks/pdf/pdf-export";
import type { PdfSource } from "@/utils/pdf/document";

/** `document` holds the paginated HTML, and is null until the preview has produced it. */
function PdfActions({
  document,
}: {
  document: PdfSource | null;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useExportPdf();

  function exportDocument(action: ExportAction): void {
    if (document && !isPending) mutate({ action, document });
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="print"
        label={t("common.print")}
        isDisabled={!document}
        isBusy={isPending && variables.action === "printPdf"}
        onPress={() => exportDocument("printPdf")}
        style={styles.button}
      />
      <Button
        icon="arrow-up-from-bracket"
        label={t("common.share")}
        isDisabled={!document}
        isBusy={isPending && variables.action === "sharePdf"}
        onPress={() => exportDocument("sharePdf")}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});

export { PdfActions };
