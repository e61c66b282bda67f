import type { Printer, PrintJob } from "@/device/printer";
import { PAPER_SIZES } from "@/utils/pdf/paper";

import { HtmlView } from "./HtmlView";

const FRAME_ID = "print-job";

/** The frame stays in the page until the next job, so that end-to-end tests can read it. */
async function openPrintDialog(
  { html, paper, path }: PrintJob,
  action: "print" | "share"
): Promise<void> {
  const { width, height } = PAPER_SIZES[paper];
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.hidden = true;
  Object.assign(frame.dataset, { action, fileName: path.split("/").at(-1) });
  // As in expo-print on Android, the document's scripts do not run.
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.srcdoc = html.replace(
    "</head>",
    `<style>@page { size: ${width}pt ${height}pt }</style></head>`
  );
  frame.onload = () => frame.contentWindow?.print();

  document.getElementById(FRAME_ID)?.remove();
  document.body.append(frame);
}

/** A browser makes a PDF only through its print dialog, so sharing opens that too. */
const printer: Printer = {
  HtmlView,
  printPdf: (job) => openPrintDialog(job, "print"),
  sharePdf: (job) => openPrintDialog(job, "share"),
};

export { printer };
