import { getLocales } from "expo-localization";

import { getDevice } from "@/device/services";
import { i18n } from "@/i18n";
import { parseLanguage, type Language } from "@/i18n/language";

// The language belongs to the phone, since Welcome needs it before any account is open.
const STORAGE_KEY = "language";

/** Applies the language that was chosen on this phone, or else the system's. */
async function restoreLanguage(): Promise<void> {
  const storedLanguage = await getDevice().secureStorage.getItem(STORAGE_KEY);
  await i18n.changeLanguage(
    parseLanguage(storedLanguage ?? getLocales()[0].languageCode)
  );
}

async function setLanguage(language: Language): Promise<void> {
  // changeLanguage re-renders every translated component, even for the current language.
  if (language !== i18n.language) await i18n.changeLanguage(language);
  await getDevice().secureStorage.setItem(STORAGE_KEY, language);
}

/** Applies an account's `language` unless one was already chosen on this phone. */
async function setDefaultLanguage(language: Language): Promise<void> {
  const storedLanguage = await getDevice().secureStorage.getItem(STORAGE_KEY);
  if (!storedLanguage) await setLanguage(language);
}

/** Lets the next account that signs in on this phone apply its own language. */
function deleteStoredLanguage(): Promise<void> {
  return getDevice().secureStorage.deleteItem(STORAGE_KEY);
}

export {
  deleteStoredLanguage,
  restoreLanguage,
  setDefaultLanguage,
  setLanguage,
};
