import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { printer } from "../printer";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const JOB = { html: "<p>Page</p>", paper: "a4", path: "exports/Sam-Test.pdf" };
const PDF_URI = "file:///mock/document/exports/Sam-Test.pdf";
const renderedFile = new File(Paths.cache, "rendered.pdf");

beforeEach(() => {
  renderedFile.write("%PDF");
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
});

it.each([
  ["a4", 595, 842],
  ["letter", 612, 792],
])(
  "renders %s paper at %i × %i points, without the system's font scale",
  async (paper, width, height) => {
    await printer.sharePdf({ ...JOB, paper });

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: "<p>Page</p>",
      width,
      height,
      textZoom: 100,
    });
  }
);

it("shares the PDF under the job's file name", async () => {
  await printer.sharePdf(JOB);

  expect(shareAsync).toHaveBeenLastCalledWith(PDF_URI, {
    mimeType: "application/pdf",
  });
});

it("leaves no copy in the cache, which sign-out does not clear", async () => {
  await printer.sharePdf(JOB);

  expect(renderedFile.exists).toBe(false);
});

it("prints the PDF file", async () => {
  await printer.printPdf(JOB);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_URI });
});

it("resolves when the user closes the print dialog on iOS", async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" })
  );

  await expect(printer.printPdf(JOB)).resolves.toBeUndefined();
});

it("rejects when printing fails", async () => {
  printAsync.mockRejectedValueOnce(new Error("Printing job failed"));

  await expect(printer.printPdf(JOB)).rejects.toThrow("Printing job failed");
});
