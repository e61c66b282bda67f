import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { paperActions, usePaper } from "@/context/paper-store";
import type { Paper } from "@/utils/pdf/paper";

import { OptionChip } from "./OptionChip";

const PAPERS: Paper[] = ["a4", "letter"];

function PaperChip(): ReactElement {
  const { t } = useTranslation();
  const paper = usePaper();

  return (
    <OptionChip
      title={t("pdf.options.paper")}
      options={PAPERS.map((value) => ({
        value,
        label: t(`pdf.papers.${value}.name`),
        description: t(`pdf.papers.${value}.size`),
      }))}
      value={paper}
      onSelect={paperActions.setPaper}
    />
  );
}

export { PaperChip };
