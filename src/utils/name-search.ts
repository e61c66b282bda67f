import { normalizeSearchText } from "@/utils/search-normalization";

/** Returns the `items` whose name contains every word of `searchText`, in any order. */
function searchByName<Item>(
  items: Item[],
  searchText: string,
  getName: (item: Item) => string
): Item[] {
  const words = normalizeSearchText(searchText).split(" ");
  return items.filter((item) => {
    // A name such as عبد الله is written both with and without its space.
    const joinedName = normalizeSearchText(getName(item)).replaceAll(" ", "");
    return words.every((word) => joinedName.includes(word));
  });
}

export { searchByName };
