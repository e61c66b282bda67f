// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six forms.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { ar } from "./ar";
import { en } from "./en";

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text. HTML builders escape their own values.
  interpolation: { escapeValue: false },
});

export { i18n };
