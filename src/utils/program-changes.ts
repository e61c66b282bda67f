import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { Language } from "@/i18n/language";

import { formatDaysOfWeek, formatDosage } from "./dosage";
import { getExerciseName } from "./exercise-name";
import { matchItemIds } from "./item-matching";

type Revision = Schemas["ProgramRevision"];
type Item = Schemas["RevisionItem"];
type ItemPair = { previous: Item; next: Item };

/** Pairs the items that both revisions have, in the order of `nextItems`. */
function pairItems(previousItems: Item[], nextItems: Item[]): ItemPair[] {
  const previousIds = matchItemIds(nextItems, previousItems);
  return nextItems.flatMap((next) => {
    const previous = previousItems.find(
      ({ id }) => id === previousIds.get(next.id)
    );
    return previous ? [{ previous, next }] : [];
  });
}

function describeItemEdits(
  { previous, next }: ItemPair,
  language: Language
): string[] {
  const t = i18n.getFixedT(language);
  const name = getExerciseName(next, language);
  const valueFormatters: ((item: Item) => string)[] = [
    (item) => formatDosage(item, language),
    (item) => t(`dosage.side.${item.side}`),
    (item) => formatDaysOfWeek(item.daysOfWeek, language),
  ];
  const changes: string[] = valueFormatters
    .filter((formatValue) => formatValue(previous) !== formatValue(next))
    .map((formatValue) =>
      t("programs.changes.itemValue", {
        name,
        previous: formatValue(previous),
        next: formatValue(next),
      })
    );
  if (previous.note !== next.note) {
    changes.push(
      next.note ?
        t("programs.changes.itemNote", { name, note: next.note })
      : t("programs.changes.itemNoteRemoved", { name })
    );
  }
  return changes;
}

function describeItemChanges(
  previousItems: Item[],
  nextItems: Item[],
  language: Language
): string[] {
  const t = i18n.getFixedT(language);
  const pairs = pairItems(previousItems, nextItems);
  const pairedItems = new Set(
    pairs.flatMap(({ previous, next }) => [previous, next])
  );
  const isReordered = previousItems
    .filter((item) => pairedItems.has(item))
    .some((item, index) => item !== pairs[index]?.previous);

  function describeUnpairedItems(
    items: Item[],
    change: "added" | "removed"
  ): string[] {
    return items
      .filter((item) => !pairedItems.has(item))
      .map((item) =>
        t(`programs.changes.${change}`, {
          name: getExerciseName(item, language),
        })
      );
  }

  return [
    ...describeUnpairedItems(nextItems, "added"),
    ...describeUnpairedItems(previousItems, "removed"),
    ...pairs.flatMap((pair) => describeItemEdits(pair, language)),
    ...(isReordered ? [t("programs.changes.reordered")] : []),
  ];
}

function describeDetailChanges(
  previous: Revision,
  { title, notes, startDate, endDate }: Revision,
  language: Language
): string[] {
  const t = i18n.getFixedT(language);
  const changes: string[] = [];
  if (startDate !== previous.startDate) {
    changes.push(
      t("programs.changes.startDate", { date: formatDate(startDate, language) })
    );
  }
  if (endDate !== previous.endDate) {
    changes.push(
      endDate ?
        t("programs.changes.endDate", { date: formatDate(endDate, language) })
      : t("programs.changes.endDateRemoved")
    );
  }
  if (notes !== previous.notes) {
    changes.push(
      notes ?
        t("programs.changes.notes", { notes })
      : t("programs.changes.notesRemoved")
    );
  }
  if (title !== previous.title) {
    changes.push(t("programs.changes.title", { title }));
  }
  return changes;
}

/** Returns one line for each difference between two revisions, those of the exercises first. */
function describeProgramChanges(
  previous: Revision,
  next: Revision,
  language: Language
): string[] {
  return [
    ...describeItemChanges(previous.items, next.items, language),
    ...describeDetailChanges(previous, next, language),
  ];
}

export { describeProgramChanges };
