import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { usePaper } from "@/context/paper-store";
import { useUser } from "@/context/user-context";
import { usePdfFonts } from "@/hooks/pdf/pdf-assets";
import { getLanguage, type Language } from "@/i18n/language";
import { getAuthor } from "@/utils/pdf/letterhead";
import { buildProgressDocument } from "@/utils/pdf/progress-document";

import { OptionChip } from "./OptionChip";
import { PdfOptionBar } from "./PdfOptionBar";
import { PdfPreview } from "./PdfPreview";

type ProgressPdfPreviewProps = {
  patient: Schemas["Patient"];
  adherence: Schemas["Adherence"];
};

function ProgressPdfPreview({
  patient,
  adherence,
}: ProgressPdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const paper = usePaper();
  const [language, setLanguage] = useState(getLanguage);
  const fontQuery = usePdfFonts();
  const fonts = fontQuery.data;

  const source = useMemo(
    () =>
      fonts &&
      buildProgressDocument(
        { patient, adherence, fonts, author: getAuthor(user) },
        { language, paper }
      ),
    [patient, adherence, fonts, user, language, paper]
  );

  return (
    <PdfPreview
      title={t("pdf.progress.documentType")}
      source={source}
      assetQuery={fontQuery}
    >
      <PdfOptionBar>
        <OptionChip<Language>
          title={t("pdf.options.language")}
          options={[
            { value: "en", label: t("common.languages.en") },
            { value: "ar", label: t("common.languages.ar") },
          ]}
          value={language}
          onSelect={setLanguage}
        />
      </PdfOptionBar>
    </PdfPreview>
  );
}

export { ProgressPdfPreview };
