import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAccount } from "@/context/account-context";
import { showToast } from "@/context/toast-store";
import { getAccountDirectory } from "@/device/account-files";
import { getDevice } from "@/device/services";
import { i18n } from "@/i18n";
import type { PdfSource } from "@/utils/pdf/document";
import { buildPdfFileName } from "@/utils/pdf/file-name";

type ExportAction = "printPdf" | "sharePdf";
type ExportRequest = { action: ExportAction; document: PdfSource };

function exportPdf(
  userId: string,
  { action, document: { title, paper, html } }: ExportRequest
): Promise<void> {
  const path = `${getAccountDirectory(userId, "exports")}/${buildPdfFileName(title)}`;
  return getDevice().printer[action]({ html, paper, path });
}

function useExportPdf(): UseMutationResult<void, Error, ExportRequest> {
  const { userId } = useAccount();
  return useMutation({
    mutationFn: (request: ExportRequest) => exportPdf(userId, request),
    onError: () =>
      showToast({ message: i18n.t("pdf.exportError"), tone: "danger" }),
  });
}

export type { ExportAction };
export { useExportPdf };
