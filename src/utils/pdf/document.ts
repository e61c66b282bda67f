import { i18n } from "@/i18n";
import type { Language } from "@/i18n/language";

import {
  buildDocumentStyles,
  getViewportWidth,
  type PdfFonts,
} from "./document-styles";
import { html, type Html, type HtmlValue } from "./html";
import { PAGINATION_SCRIPT } from "./pagination-script";
import type { Paper } from "./paper";
import {
  listLanguages,
  type PdfLanguage,
  renderLanguageAttributes,
} from "./text";

/** `html` is self-contained, and paginates itself when a web view loads it. */
type PdfSource = { title: string; paper: Paper; html: string };

type DocumentContent = {
  title: string;
  language: PdfLanguage;
  paper: Paper;
  fonts: PdfFonts;
  styles: string;
  blocks: HtmlValue[];
};

function renderFooterLine(language: Language): Html {
  const t = i18n.getFixedT(language);
  const pageNumber = t("pdf.pageNumber", {
    number: "PAGE_NUMBER",
    total: "PAGE_COUNT",
  });
  return html`
    <div ${renderLanguageAttributes(language)}>
      <p>${t("common.disclaimer")}</p>
      <p class="page-number">${pageNumber}</p>
    </div>
  `;
}

function buildDocument({
  title,
  language,
  paper,
  fonts,
  styles,
  blocks,
}: DocumentContent): PdfSource {
  const languages = listLanguages(language);
  const styleElement = {
    markup: `<style>${buildDocumentStyles(paper, fonts)}${styles}</style>`,
  };
  const scriptElement = { markup: `<script>${PAGINATION_SCRIPT}</script>` };
  const { markup } = html`<!doctype html>
    <html lang="${languages[0]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${getViewportWidth(paper)}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <template id="page">
          <div class="page" ${renderLanguageAttributes(languages[0])}>
            <p class="running-title"><bdi>${title}</bdi></p>
            <div class="page-content"></div>
            <footer>${languages.map(renderFooterLine)}</footer>
          </div>
        </template>
        <template id="blocks">${blocks}</template>
        ${scriptElement}
      </body>
    </html>`;
  return { title, paper, html: markup };
}

export type { PdfSource };
export { buildDocument };
