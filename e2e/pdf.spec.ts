import { i18n } from "@/i18n";

import { createPatient, createTherapist } from "./support/accounts";
import { openPatientDetail } from "./support/builder";
import { openTab, pressButton } from "./support/controls";
import { submitFeedback } from "./support/feedback";
import { expect, test } from "./support/fixtures";
import { blockServer } from "./support/network";
import {
  choosePdfOption,
  exportPdf,
  listLibraryItems,
  listWordsOfLine,
  openOwnProgramPdf,
  openProgressPdf,
} from "./support/pdf";
import { assignProgram } from "./support/programs";
import { countStoredFiles } from "./support/storage";

const DISCLAIMER =
  "Muruna does not give medical diagnoses or treatment advice.";
// 4,000 characters: 800 words that occur nowhere else in a document.
const LONG_TEXT = `${"Qzxw ".repeat(799)}Qzxw.`;

async function createProgram(fields?) {
  const therapist = await createTherapist({ clinicName: "Al Noor Clinic" });
  const patient = await createPatient(therapist);
  const program = await assignProgram(therapist, patient, fields);
  return { therapist, patient, program };
}

async function openPreview(openApp, fields?) {
  const { patient } = await createProgram(fields);
  const page = await openApp(patient);
  await openOwnProgramPdf(page, i18n.t);
  return page;
}

function reverseText(text) {
  return [...text].reverse().join("");
}

test("the program PDF has every item, its dosage and the disclaimer, and prints and shares", async ({
  openApp,
}) => {
  const { therapist, patient } = await createProgram();
  const page = await openPatientDetail(openApp, therapist, patient, {
    locale: "en-GB",
  });

  await pressButton(page, "PDF");

  await expect(
    page.frameLocator("[title='PDF preview']").getByRole("article")
  ).toHaveCount(4);
  const printedPdf = await exportPdf(page, "Print");
  expect(printedPdf).toMatchObject({
    action: "print",
    paperName: "A4",
    imageCount: 8,
  });
  expect(printedPdf.text).toMatch(
    /Al Noor Clinic.*Maryam Khalil.*Knee, weeks 3–6.*Sam Test/
  );
  expect(printedPdf.text).toMatch(
    /Straight leg raise.*3 sets of 10 Right side · Every day/
  );
  expect(printedPdf.text).toMatch(/Glute bridge.*2 sets of 12 · hold 5 s/);
  expect(printedPdf.text).toMatch(
    /Seated knee extension.*3 sets of 10 · hold 5 s/
  );
  expect(printedPdf.text).toMatch(/Wall calf stretch.*3 times · hold 30 s/);
  expect(printedPdf.text).toContain(DISCLAIMER);
  expect(await exportPdf(page, "Share")).toMatchObject({
    action: "share",
    fileName: "Sam-Test-Knee-weeks-3-6.pdf",
    text: printedPdf.text,
  });
});

test("a 10-item PDF is under 2 MB", async ({ openApp }) => {
  const page = await openPreview(openApp, {
    items: await listLibraryItems(10),
  });

  const { byteLength, imageCount } = await exportPdf(page);

  expect(imageCount).toBe(20);
  expect(byteLength).toBeLessThan(2_000_000);
});

test("each Letter page has whole exercises, the disclaimer and its number", async ({
  openApp,
}) => {
  const page = await openPreview(openApp, {
    items: Array(8).fill({ name: "Glute bridge", note: "Last line" }),
  });

  await choosePdfOption(page, "Paper size", "Letter");

  const { paperName, pageTexts } = await exportPdf(page);
  expect(paperName).toBe("letter");
  expect(pageTexts.map((text) => text.match(/Page \d of \d/)?.[0])).toEqual([
    "Page 1 of 3",
    "Page 2 of 3",
    "Page 3 of 3",
  ]);
  expect(pageTexts).toEqual(Array(3).fill(expect.stringContaining(DISCLAIMER)));
  const countPerPage = (pattern) =>
    pageTexts.map((text) => text.match(pattern).length);
  expect(countPerPage(/Last line/g)).toEqual(countPerPage(/Glute bridge/g));
});

test("4,000-character notes continue over pages in large print, side by side", async ({
  openApp,
}) => {
  const page = await openPreview(openApp, {
    notes: LONG_TEXT,
    items: [{ name: "Glute bridge", note: LONG_TEXT }],
  });

  await page.getByRole("checkbox", { name: "Large print" }).check();
  await choosePdfOption(page, "Language", "Both languages");

  expect((await exportPdf(page)).text.match(/Qzxw/g)).toHaveLength(1600);
  const overflowingPageCount = await page
    .frameLocator("[title='PDF preview']")
    .locator(".page-content")
    .evaluateAll(
      (contents) =>
        contents.filter(
          (content) => content.scrollHeight > content.clientHeight
        ).length
    );
  expect(overflowingPageCount).toBe(0);
});

test("an Arabic note with a number and Latin letters reads from right to left", async ({
  openApp,
}) => {
  const page = await openPreview(openApp, { notes: "ثني الركبة 90° (TKR)" });

  const words = listWordsOfLine(await exportPdf(page), "TKR");

  // Poppler lists characters from left to right, and a mirrored bracket as it was typed.
  expect(words).toEqual([
    ")TKR(",
    "°90",
    reverseText("الركبة"),
    reverseText("ثني"),
  ]);
});

test("markup in a note is printed as typed", async ({ openApp }) => {
  const page = await openPreview(openApp, { notes: "<b>slowly</b> & stop" });

  expect((await exportPdf(page)).text).toContain("<b>slowly</b> & stop");
});

test("a PDF exported offline has every picture", async ({ openApp }) => {
  const { patient } = await createProgram();
  const page = await openApp(patient);
  await openTab(page, "Today");
  await expect
    .poll(() => countStoredFiles(page, /(start|end).*\.webp$/))
    .toBe(8);
  await blockServer(page);

  await openOwnProgramPdf(page, i18n.t);

  expect((await exportPdf(page)).imageCount).toBe(8);
});

test("the progress PDF of a 30-item program is one Letter page", async ({
  openApp,
}) => {
  const { therapist, patient, program } = await createProgram({
    items: await listLibraryItems(30),
  });
  await submitFeedback(patient, program);
  const page = await openPatientDetail(openApp, therapist, patient);

  await openProgressPdf(page, i18n.t);
  await choosePdfOption(page, "Paper size", "Letter");

  const { pageTexts } = await exportPdf(page, "Share");
  expect(pageTexts).toEqual([
    expect.stringMatching(
      /Sam Test.*3%.*Not listed: 14 exercises.*Page 1 of 1/
    ),
  ]);
});
