import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/constants/theme";
import { usePaper } from "@/context/paper-store";
import { useUser } from "@/context/user-context";
import { useProgramAssets } from "@/hooks/pdf/pdf-assets";
import type { Language } from "@/i18n/language";
import { getAuthor } from "@/utils/pdf/letterhead";
import { buildProgramDocument } from "@/utils/pdf/program-document";
import type { PdfLanguage } from "@/utils/pdf/text";

import { OptionChip } from "./OptionChip";
import { PdfOptionBar } from "./PdfOptionBar";
import { PdfPreview } from "./PdfPreview";

type ProgramPdfPreviewProps = {
  program: Schemas["Program"];
  patientName: string;
  patientLanguage: Language;
};

function ProgramPdfPreview({
  program,
  patientName,
  patientLanguage,
}: ProgramPdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const paper = usePaper();
  const [language, setLanguage] = useState<PdfLanguage>(patientLanguage);
  const [isLargePrint, setIsLargePrint] = useState(false);
  const [hasCheckGrid, setHasCheckGrid] = useState(false);
  const assetQuery = useProgramAssets(program);
  const assets = assetQuery.data;

  const source = useMemo(
    () =>
      assets &&
      buildProgramDocument(
        { ...assets, program, patientName, author: getAuthor(user) },
        { language, paper, isLargePrint, hasCheckGrid }
      ),
    [
      assets,
      program,
      patientName,
      user,
      language,
      paper,
      isLargePrint,
      hasCheckGrid,
    ]
  );

  return (
    <PdfPreview
      title={t("pdf.program.title")}
      source={source}
      assetQuery={assetQuery}
    >
      <PdfOptionBar>
        <OptionChip<PdfLanguage>
          title={t("pdf.options.language")}
          options={[
            { value: "en", label: t("common.languages.en") },
            { value: "ar", label: t("common.languages.ar") },
            {
              value: "both",
              label: t("pdf.options.bothLanguages"),
              description: t("pdf.options.bothLanguagesHint"),
            },
          ]}
          value={language}
          onSelect={setLanguage}
        />
        <Chip
          role="checkbox"
          icon={isLargePrint ? "check" : undefined}
          label={t("pdf.options.largePrint")}
          isSelected={isLargePrint}
          onPress={() => setIsLargePrint(!isLargePrint)}
        />
        <Chip
          role="checkbox"
          icon={hasCheckGrid ? "check" : undefined}
          label={t("pdf.options.checkGrid")}
          isSelected={hasCheckGrid}
          onPress={() => setHasCheckGrid(!hasCheckGrid)}
        />
      </PdfOptionBar>
      {assets?.hasMissingImages && !assetQuery.isFetching && (
        <Banner
          tone="accent"
          message={t("pdf.missingImages")}
          action={{ label: t("common.retry"), onPress: assetQuery.refetch }}
          style={styles.banner}
        />
      )}
    </PdfPreview>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});

export { ProgramPdfPreview };
