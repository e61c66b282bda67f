import { useTranslation } from "react-i18next";

import { i18n } from "@/i18n";

type Language = "en" | "ar";
type Direction = "ltr" | "rtl";

/** Returns English for any `languageCode` that the app does not have. */
function parseLanguage(languageCode: string | null | undefined): Language {
  return languageCode === "ar" ? "ar" : "en";
}

function getLanguage(): Language {
  return parseLanguage(i18n.language);
}

function getDirection(language: Language): Direction {
  return language === "ar" ? "rtl" : "ltr";
}

function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}

function useDirection(): Direction {
  return getDirection(useLanguage());
}

export type { Direction, Language };
export { getDirection, getLanguage, parseLanguage, useDirection, useLanguage };
