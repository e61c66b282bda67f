import { useState } from "react";

import { useLanguage, type Language } from "@/i18n/language";
import { getTextDirection } from "@/utils/text-direction";

type LibrarySearchState = {
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** The language of the listed exercises. */
  language: Language;
  setLanguage: (language: Language) => void;
};

/** Until the therapist uses the toggle, a search typed in Arabic shows its results in Arabic. */
function useLibrarySearchState(): LibrarySearchState {
  const appLanguage = useLanguage();
  const [searchText, setSearchText] = useState("");
  const [chosenLanguage, setLanguage] = useState<Language | null>(null);
  const defaultLanguage =
    getTextDirection(searchText) === "rtl" ? "ar" : appLanguage;

  return {
    searchText,
    setSearchText,
    language: chosenLanguage ?? defaultLanguage,
    setLanguage,
  };
}

export { useLibrarySearchState };
export type { LibrarySearchState };
