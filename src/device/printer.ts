import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import type { ComponentType } from "react";

import { getNativeErrorCode } from "@/utils/native-error";
import { type Paper, PAPER_SIZES } from "@/utils/pdf/paper";

import { getFile, prepareFile } from "./file-storage";
import { HtmlView, type HtmlViewProps } from "./HtmlView";
import { sharing } from "./sharing";

type PrintJob = {
  /** Must need no script and no other file: Android runs none, and iOS loads none. */
  html: string;
  paper: Paper;
  /** The file storage path of the PDF. */
  path: string;
};

type Printer = {
  HtmlView: ComponentType<HtmlViewProps>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printPdf: (job: PrintJob) => Promise<void>;
  sharePdf: (job: PrintJob) => Promise<void>;
};

const IOS_CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";

async function writePdf({ html, paper, path }: PrintJob): Promise<void> {
  // Without textZoom, Android applies the system's font scale and the text overflows its pages.
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES[paper],
    textZoom: 100,
  });
  await new File(uri).move(prepareFile(path), { overwrite: true });
}

const printer: Printer = {
  HtmlView,

  async printPdf(job) {
    // A file is scaled to the printer's paper; Android would lay HTML out again instead.
    await writePdf(job);
    try {
      await printAsync({ uri: getFile(job.path).uri });
    } catch (error) {
      if (getNativeErrorCode(error) !== IOS_CANCELLATION_CODE) throw error;
    }
  },

  async sharePdf(job) {
    await writePdf(job);
    await sharing.shareFile(job.path, "application/pdf");
  },
};

export type { Printer, PrintJob };
export { printer };
