import type { Schemas } from "@/api/types";

type ItemIdentity = Pick<Schemas["ProgramItem"], "id" | "exerciseId" | "side">;

/**
 * Maps the id of each of `items` to its counterpart among `previousItems`: the one with the same
 * id, or else one with the same exercise and side. A previous item is matched at most once.
 */
function matchItemIds(
  items: readonly ItemIdentity[],
  previousItems: readonly ItemIdentity[]
): Map<string, string> {
  const previousIds = new Set(previousItems.map(({ id }) => id));
  const matchedIds = new Set(items.map(({ id }) => id));
  const matches = new Map<string, string>();

  for (const item of items) {
    const previousId =
      previousIds.has(item.id) ?
        item.id
      : previousItems.find(
          ({ id, exerciseId, side }) =>
            !matchedIds.has(id) &&
            exerciseId === item.exerciseId &&
            side === item.side
        )?.id;
    if (previousId === undefined) continue;
    matchedIds.add(previousId);
    matches.set(item.id, previousId);
  }
  return matches;
}

export type { ItemIdentity };
export { matchItemIds };
