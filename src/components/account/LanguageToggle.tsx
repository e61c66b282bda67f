import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LanguageTabs } from "@/components/ui/LanguageTabs";
import { setLanguage } from "@/context/language-preference";
import { useLanguage } from "@/i18n/language";

type LanguageToggleProps = { isCompact?: boolean };

/** Switches the app's language and direction at once. */
function LanguageToggle({ isCompact }: LanguageToggleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <LanguageTabs
      label={t("settings.language")}
      value={language}
      onChange={setLanguage}
      isCompact={isCompact}
    />
  );
}

export { LanguageToggle };
