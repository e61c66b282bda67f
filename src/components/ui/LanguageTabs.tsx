import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import type { Language } from "@/i18n/language";

type LanguageTabsProps = {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
  /** Shows "EN" instead of "English". */
  isCompact?: boolean;
};

const LANGUAGES: Language[] = ["en", "ar"];

function LanguageTabs({
  isCompact = false,
  ...tabsProps
}: LanguageTabsProps): ReactElement {
  const { t } = useTranslation();
  const labelPrefix = isCompact ? "common.languageCodes" : "common.languages";

  return (
    <SegmentedTabs
      {...tabsProps}
      role="radio"
      options={LANGUAGES.map((value) => ({
        value,
        label: t(`${labelPrefix}.${value}`),
      }))}
    />
  );
}

export { LanguageTabs };
