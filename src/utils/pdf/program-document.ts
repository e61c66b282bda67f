import type { Schemas } from "@/api/types";
import { formatDate, joinDetails } from "@/i18n/format";

import { renderCheckGrid } from "./check-grid";
import { buildDocument, type PdfSource } from "./document";
import type { PdfFonts } from "./document-styles";
import { html, type Html } from "./html";
import { type Author, renderFact, renderLetterhead } from "./letterhead";
import type { Paper } from "./paper";
import { renderNote, renderProgramItem } from "./program-item";
import { buildProgramStyles } from "./program-styles";
import { type PdfLanguage, renderTranslations } from "./text";

type ProgramPdfOptions = {
  language: PdfLanguage;
  paper: Paper;
  isLargePrint: boolean;
  hasCheckGrid: boolean;
};

type ProgramPdfContent = {
  program: Schemas["Program"];
  patientName: string;
  author: Author;
  fonts: PdfFonts;
  /** The data URIs of each item, in the order of the items. */
  itemImages: string[][];
};

type LabelKey =
  | "documentType"
  | "patient"
  | "start"
  | "end"
  | "version"
  | "draft"
  | "archived";

function renderHeader(
  { program, patientName, author }: ProgramPdfContent,
  pdfLanguage: PdfLanguage
): Html {
  const renderLabel = (key: LabelKey): Html[] =>
    renderTranslations(pdfLanguage, (t) => t(`pdf.program.${key}`));
  const renderDate = (date: string): Html[] =>
    renderTranslations(pdfLanguage, (_t, language) =>
      formatDate(date, language, "long")
    );
  const version =
    program.status === "draft" ? renderLabel("draft") : program.version;

  return html`
    <header>
      ${renderLetterhead(author, renderLabel("documentType"))}
      <h1><bdi>${program.title}</bdi></h1>
      <div class="facts">
        ${renderFact(renderLabel("patient"), html`<bdi>${patientName}</bdi>`)}
        ${renderFact(renderLabel("start"), renderDate(program.startDate))}
        ${program.endDate && renderFact(renderLabel("end"), renderDate(program.endDate))}
        ${program.archivedOn && renderFact(renderLabel("archived"), renderDate(program.archivedOn))}
        ${renderFact(renderLabel("version"), version)}
      </div>
      ${renderNote(program.notes, pdfLanguage)}
    </header>
  `;
}

function buildProgramDocument(
  content: ProgramPdfContent,
  { language, paper, isLargePrint, hasCheckGrid }: ProgramPdfOptions
): PdfSource {
  const { program, patientName, fonts, itemImages } = content;
  return buildDocument({
    title: joinDetails([patientName, program.title]),
    language,
    paper,
    fonts,
    styles: buildProgramStyles({
      isLargePrint,
      isBilingual: language === "both",
    }),
    blocks: [
      renderHeader(content, language),
      program.items.map((item, index) =>
        renderProgramItem(item, index + 1, itemImages[index] ?? [], language)
      ),
      hasCheckGrid && renderCheckGrid(program.items, language),
    ],
  });
}

export { buildProgramDocument };
