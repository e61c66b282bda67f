import { searchCatalog } from "@/utils/catalog-search";
import { buildExercise } from "@test/factories";

const catalog = [
  buildExercise({
    nameEn: "Wall squat",
    nameAr: null,
    searchText: "wall squat knee ركبه",
  }),
  buildExercise({ nameEn: "Squat", nameAr: null, searchText: "squat hip" }),
  buildExercise({
    nameEn: "Straight leg raise",
    nameAr: "رفع الساق",
    searchText: "straight leg raise slr رفع الساق ساق",
  }),
];

function searchNames(query) {
  return searchCatalog(catalog, query).map(({ nameEn }) => nameEn);
}

it.each([
  ["partial words in any order", "rai stra", "Straight leg raise"],
  ["an alias", "SLR", "Straight leg raise"],
  ["a plural", "leg raises", "Straight leg raise"],
  ["a region among stop words", "exercises for the knee", "Wall squat"],
  ["Arabic with the article and diacritics", "للرُّكبة", "Wall squat"],
  ["swapped letters", "kene", "Wall squat"],
  ["a missing letter", "straigt leg", "Straight leg raise"],
  ["an Arabic typo", "رفع السلق", "Straight leg raise"],
  ["a name with a side", "رفع الساق اليمنى", "Straight leg raise"],
  ["an alias with a dosage", "SLR 3x10", "Straight leg raise"],
])("matches %s", (_description, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it("ranks an exact name first", () => {
  expect(searchNames("squat")).toEqual(["Squat", "Wall squat"]);
});

it.each(["aight", "squat elbow", "%"])("finds nothing for %j", (query) => {
  expect(searchNames(query)).toEqual([]);
});
