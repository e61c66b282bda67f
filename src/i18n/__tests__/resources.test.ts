import { ar } from "@/i18n/ar";
import { en } from "@/i18n/en";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(resource, prefix = "") {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === "string" ?
      [{ key: prefix + name, text: value }]
    : flattenEntries(value, `${prefix}${name}.`)
  );
}

function getBaseKey({ key }) {
  return key.replace(PLURAL_SUFFIX_PATTERN, "");
}

/** Leaves out `count`, which a plural form may spell as a word. */
function listParameters(entry) {
  return [...entry.text.matchAll(/\{\{(?!count\b)(\w+)/g)].map(
    ([, name]) => `${getBaseKey(entry)}: ${name}`
  );
}

const englishEntries = flattenEntries(en);
const arabicEntries = flattenEntries(ar);
const pluralKeys = [...englishEntries, ...arabicEntries]
  .filter(({ key }) => PLURAL_SUFFIX_PATTERN.test(key))
  .map(getBaseKey);

it("has the same keys in both languages", () => {
  expect(new Set(arabicEntries.map(getBaseKey))).toEqual(
    new Set(englishEntries.map(getBaseKey))
  );
});

it.each([
  ["English", englishEntries, ["one", "other"]],
  ["Arabic", arabicEntries, ["zero", "one", "two", "few", "many", "other"]],
])("has every %s plural form", (_language, entries, forms) => {
  const keys = entries.map(({ key }) => key);
  const expectedKeys = [...new Set(pluralKeys)].flatMap((key) =>
    forms.map((form) => `${key}_${form}`)
  );

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it("interpolates the same parameters in both languages", () => {
  expect(new Set(arabicEntries.flatMap(listParameters))).toEqual(
    new Set(englishEntries.flatMap(listParameters))
  );
});

it("has no English text in Arabic apart from acronyms, a language and a paper size", () => {
  const latinEntries = arabicEntries.filter(
    ({ text }) =>
      /[a-z]{2}/.test(text.replace(/\{\{.*?\}\}/g, "")) &&
      !/\p{Script=Arabic}/u.test(text)
  );

  expect(new Set(latinEntries.map(({ text }) => text))).toEqual(
    new Set(["English", "Letter"])
  );
});
