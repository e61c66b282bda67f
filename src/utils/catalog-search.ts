import type { Schemas } from "@/api/types";

import { normalizeSearchText } from "./search-normalization";

type CatalogExercise = Schemas["CatalogExercise"];

const STOP_WORDS = new Set(
  normalizeSearchText(
    "a an and for in of on the to with exercise exercises في على إلى من مع تمرين تمارين"
  ).split(" ")
);
// The article, alone or after a one-letter conjunction or preposition.
const ARABIC_ARTICLE_PATTERN = /^[وف]?(?:[بكع]?ال|لل)(?=..)/;
const ENGLISH_PLURAL_PATTERN = /(?<=...)e?s$/;

function getWordPrefixes(normalizedQuery: string): string[] {
  const words = normalizedQuery.split(" ");
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).map((word) =>
    word.replace(ARABIC_ARTICLE_PATTERN, "").replace(ENGLISH_PLURAL_PATTERN, "")
  );
}

/** Returns 0 for the best kind of match: the whole name, then its start, then its words. */
function getMatchRank(
  { nameEn, nameAr }: CatalogExercise,
  normalizedQuery: string,
  prefixes: string[]
): number {
  const names = [nameEn, nameAr ?? ""].map(normalizeSearchText);
  if (names.includes(normalizedQuery)) return 0;
  if (names.some((name) => name.startsWith(normalizedQuery))) return 1;
  if (names.some((name) => prefixes.every((prefix) => name.includes(prefix))))
    return 2;
  return 3;
}

/**
 * The offline search: every query word must start a word of the `searchText` that the server
 * built. Unlike the server's search, it corrects no typos.
 */
function searchCatalog(
  catalog: CatalogExercise[],
  query: string
): CatalogExercise[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return [];
  const prefixes = getWordPrefixes(normalizedQuery);

  return catalog
    .filter(({ searchText }) =>
      prefixes.every((prefix) => ` ${searchText}`.includes(` ${prefix}`))
    )
    .map((exercise) => ({
      exercise,
      rank: getMatchRank(exercise, normalizedQuery, prefixes),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ exercise }) => exercise);
}

export { searchCatalog };
