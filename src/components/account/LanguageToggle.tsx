import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import { setLanguage } from "@/context/language-preference";
import { useLanguage } from "@/i18n/language";

type LanguageToggleProps = { isCompact?: boolean };

/** Switches the app's language and direction at once. */
function LanguageToggle({
  isCompact = false,
}: LanguageToggleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const labelPrefix = isCompact ? "settings.languageCodes" : "common.languages";

  return (
    <SegmentedTabs
      role="radio"
      label={t("settings.language")}
      options={[
        { value: "en", label: t(`${labelPrefix}.en`) },
        { value: "ar", label: t(`${labelPrefix}.ar`) },
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}

export { LanguageToggle };
