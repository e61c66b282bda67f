import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { callApi, createTherapist } from "./accounts";
import { openTab, pressButton } from "./controls";
import { test } from "./fixtures";

const DIRECTION_MARKS = /[\u202A-\u202E]/g;

function runPoppler(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: "utf8" });
}

function readPdf(path) {
  const pageTexts = runPoppler("pdftotext", path, "-")
    .split("\f")
    .slice(0, -1)
    .map((text) =>
      text.replace(DIRECTION_MARKS, "").normalize("NFKC").replace(/\s+/g, " ")
    );
  const imageRows = runPoppler("pdfimages", "-list", path).match(/ image /g);
  return {
    path,
    pageTexts,
    text: pageTexts.join(" "),
    imageCount: imageRows?.length ?? 0,
    paperName: /Page size:.*\((\w+)\)/.exec(runPoppler("pdfinfo", path))?.[1],
  };
}

/** Returns the words of the PDF's line that contains `word`, from left to right. */
function listWordsOfLine({ path }, word) {
  const words = [
    ...runPoppler("pdftotext", "-bbox", path, "-").matchAll(
      /xMin="([\d.]+)" yMin="([\d.]+)".*>(.+)<\/word>/g
    ),
  ].map(([, left, top, text]) => ({
    left: Number(left),
    top,
    text: text.normalize("NFKC"),
  }));
  const lineTop = words.find(({ text }) => text.includes(word)).top;
  return words
    .filter(({ top }) => top === lineTop)
    .sort((first, second) => first.left - second.left)
    .map(({ text }) => text);
}

/**
 * Presses Print or Share, and has Chromium print the HTML that the app handed to the printer.
 * As on a phone, it does so without scripts and without a network.
 */
async function exportPdf(page, buttonName = "Print") {
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  const { html, action, fileName } = await page
    .locator("#print-job")
    .evaluate((frame) => {
      frame.remove();
      return { html: frame.srcdoc, ...frame.dataset };
    });

  const path = test.info().outputPath(`${randomUUID()}.pdf`);
  const printPage = await page
    .context()
    .browser()
    .newPage({ javaScriptEnabled: false, offline: true });
  await printPage.setContent(html);
  const { byteLength } = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return { ...readPdf(path), action, fileName, byteLength };
}

/** Opens the PDF of the program of the patient who is signed in on `page`. */
async function openOwnProgramPdf(page, t) {
  await openTab(page, t("navigation.program"));
  await page.getByRole("button", { name: t("today.program.openPdf") }).click();
}

/** Opens the progress PDF from a patient's detail screen. */
async function openProgressPdf(page, t) {
  await openTab(page, t("patients.tabs.progress"));
  await pressButton(page, t("progress.share.title"));
  await pressButton(page, t("progress.share.pdf"));
}

/** Returns program items for `itemCount` different built-in exercises. */
async function listLibraryItems(itemCount) {
  const { results } = await callApi(
    await createTherapist(),
    `GET /exercises?limit=${itemCount}`
  );
  return results.map(({ id, nameEn }) => ({ name: nameEn, exerciseId: id }));
}

async function choosePdfOption(page, title, value) {
  await page.getByRole("button", { name: `${title}: ` }).click();
  await page.getByRole("radio", { name: new RegExp(`^${value}`) }).click();
  await page.getByRole("dialog", { name: title }).waitFor({ state: "hidden" });
}

export {
  choosePdfOption,
  exportPdf,
  listLibraryItems,
  listWordsOfLine,
  openOwnProgramPdf,
  openProgressPdf,
};
