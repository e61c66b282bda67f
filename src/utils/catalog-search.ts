import getEditDistance from "damerau-levenshtein";

import type { Schemas } from "@/api/types";

import { normalizeSearchText } from "./search-normalization";

type CatalogExercise = Schemas["CatalogExercise"];
/** The accepted prefixes for one query word. */
type Term = string[];

const STOP_WORDS = new Set(
  normalizeSearchText(
    `a an and for in of on the to with exercise exercises ال في على إلى من مع تمرين تمارين
    left right يمين يسار اليمين اليسار الأيمن الأيسر اليمنى اليسرى`
  ).split(" ")
);
// 3x10, x10, 30s and 10reps. The x1 and x2 of "VOR x1" are part of a name.
const DOSAGE_PATTERN = /^(?:\d+x\d*|x\d{2,}|\d+(?:s|secs?|reps?))$/;
// The article, alone or after a one-letter conjunction or preposition.
const ARABIC_ARTICLE_PATTERN = /^[وف]?(?:[بكع]?ال|لل)(?=..)/;
const ENGLISH_PLURAL_PATTERN = /(?<=..)e?s$/;

function getContentWords(normalizedQuery: string): string[] {
  const words = normalizedQuery.split(" ");
  const contentWords = words.filter(
    (word) => !STOP_WORDS.has(word) && !DOSAGE_PATTERN.test(word)
  );
  return contentWords.length > 0 ? contentWords : words;
}

function getWordPrefix(word: string): string {
  return word
    .replace(ARABIC_ARTICLE_PATTERN, "")
    .replace(ENGLISH_PLURAL_PATTERN, "");
}

function isOneEditApart(first: string, second: string): boolean {
  // The comparisons of length and end letters reject most pairs before the slower distance.
  return (
    Math.abs(first.length - second.length) <= 1 &&
    (first[0] === second[0] || first.at(-1) === second.at(-1)) &&
    getEditDistance(first, second).steps === 1
  );
}

/** Each term also accepts the words of `catalog` that are one typo away. */
function buildFuzzyTerms(catalog: CatalogExercise[], words: string[]): Term[] {
  const vocabulary = [
    ...new Set(catalog.flatMap(({ searchText }) => searchText.split(" "))),
  ];
  return words.map((word) => [
    getWordPrefix(word),
    ...vocabulary.filter((candidate) => isOneEditApart(word, candidate)),
  ]);
}

/** Returns 0 for the best kind of match: the whole name, then its start, then its words. */
function getMatchRank(
  { nameEn, nameAr }: CatalogExercise,
  normalizedQuery: string,
  terms: Term[]
): number {
  const names = [nameEn, nameAr ?? ""].map(normalizeSearchText);
  const hasEveryTerm = (name: string): boolean =>
    terms.every((term) => term.some((prefix) => name.includes(prefix)));

  if (names.includes(normalizedQuery)) return 0;
  if (names.some((name) => name.startsWith(normalizedQuery))) return 1;
  return names.some(hasEveryTerm) ? 2 : 3;
}

function findMatches(
  catalog: CatalogExercise[],
  normalizedQuery: string,
  terms: Term[]
): CatalogExercise[] {
  return catalog
    .filter(({ searchText }) =>
      terms.every((term) =>
        term.some((prefix) => ` ${searchText}`.includes(` ${prefix}`))
      )
    )
    .map((exercise) => ({
      exercise,
      rank: getMatchRank(exercise, normalizedQuery, terms),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ exercise }) => exercise);
}

/**
 * The offline search: every query word must start a word of the `searchText` that the server
 * built. If nothing matches, each word may have one typo.
 */
function searchCatalog(
  catalog: CatalogExercise[],
  query: string
): CatalogExercise[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return [];
  const words = getContentWords(normalizedQuery);
  const exactTerms = words.map((word) => [getWordPrefix(word)]);

  const matches = findMatches(catalog, normalizedQuery, exactTerms);
  if (matches.length > 0) return matches;
  return findMatches(catalog, normalizedQuery, buildFuzzyTerms(catalog, words));
}

export { searchCatalog };
