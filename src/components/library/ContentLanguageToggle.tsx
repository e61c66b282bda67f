import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import type { Language } from "@/i18n/language";

type ContentLanguageToggleProps = {
  value: Language;
  onChange: (language: Language) => void;
};

const LANGUAGES: Language[] = ["en", "ar"];

function ContentLanguageToggle(
  props: ContentLanguageToggleProps
): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedTabs
      {...props}
      role="radio"
      label={t("library.contentLanguage")}
      options={LANGUAGES.map((value) => ({
        value,
        label: t(`library.languageOptions.${value}`),
      }))}
    />
  );
}

export { ContentLanguageToggle };
