import { buildPdfFileName } from "../file-name";

it.each([
  ["Sam Test · Knee, weeks 3–6", "Sam-Test-Knee-weeks-3-6.pdf"],
  ["نورة العتيبي · التوازن", "نورة-العتيبي-التوازن.pdf"],
  ["../Sam: 50% [left/right]?", "Sam-50-left-right.pdf"],
  ["?!", "Muruna.pdf"],
  ["a".repeat(120), `${"a".repeat(60)}.pdf`],
])("names the document %p", (title, expected) => {
  expect(buildPdfFileName(title)).toBe(expected);
});
