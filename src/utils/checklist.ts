import type { Schemas } from "@/api/types";

import type { CalendarDate } from "./calendar-date";
import { type ItemIdentity, matchItemIds } from "./item-matching";
import { getScheduledItems } from "./schedule";

type ItemProgress = {
  /** The rounds that were counted one by one. Checking the item directly leaves it unchanged. */
  roundCount: number;
  isCompleted: boolean;
  /** Epoch milliseconds of the last change, or 0. */
  updatedAt: number;
};

type ChecklistRow = ItemProgress & { item: Schemas["ProgramItem"] };

/** One date's checks as the phone stores them, with the revision that they were made against. */
type StoredChecklist = {
  date: CalendarDate;
  programId: string;
  programVersion: number;
  rows: (ItemProgress & { item: ItemIdentity })[];
};

/** One date's checks against the current program. */
type Checklist = Omit<StoredChecklist, "rows"> & {
  rows: ChecklistRow[];
  /** True when the date has feedback whose completed items differ from `rows`. */
  isFeedbackOutdated: boolean;
};

type ChecklistSources = {
  date: CalendarDate;
  program: Schemas["Program"];
  storedChecklist?: StoredChecklist;
  feedback?: Pick<Schemas["Feedback"], "completedItemIds" | "submittedAt">;
  /** The patient's programs. `feedback` may name the items of one that was replaced. */
  programs?: Schemas["Program"][];
};

type CompletionCounts = { completedCount: number; scheduledCount: number };

const NO_PROGRESS: ItemProgress = {
  roundCount: 0,
  isCompleted: false,
  updatedAt: 0,
};

function findRow(
  { rows }: Checklist,
  itemId: string
): ChecklistRow | undefined {
  return rows.find(({ item }) => item.id === itemId);
}

function setRowCompletion(
  row: ChecklistRow,
  isCompleted: boolean
): ChecklistRow {
  const roundCount =
    isCompleted ?
      row.roundCount
    : Math.min(row.roundCount, row.item.perDay - 1);
  return { ...row, roundCount, isCompleted };
}

function addRound(row: ChecklistRow): ChecklistRow {
  if (row.isCompleted) return row;
  const roundCount = row.roundCount + 1;
  return { ...row, roundCount, isCompleted: roundCount >= row.item.perDay };
}

/** Returns `checklist` with `row` as a change made at `now`, even if the clock was set back. */
function replaceRow(
  checklist: Checklist,
  row: ChecklistRow,
  now: number
): Checklist {
  const updatedRow = { ...row, updatedAt: Math.max(now, row.updatedAt) };
  return {
    ...checklist,
    rows: checklist.rows.map((currentRow) =>
      currentRow.item.id === row.item.id ? updatedRow : currentRow
    ),
  };
}

function restoreRows(
  items: Schemas["ProgramItem"][],
  storedRows: StoredChecklist["rows"]
): ChecklistRow[] {
  const storedIds = matchItemIds(
    items,
    storedRows.map(({ item }) => item)
  );
  return items.map((item) => {
    const { roundCount, isCompleted, updatedAt } =
      storedRows.find((row) => row.item.id === storedIds.get(item.id)) ??
      NO_PROGRESS;
    return {
      item,
      roundCount,
      isCompleted: isCompleted || roundCount >= item.perDay,
      updatedAt,
    };
  });
}

/** Merges the phone's checks with the date's feedback. For each item, the later of the two wins. */
function buildChecklist({
  date,
  program,
  storedChecklist,
  feedback,
  programs = [program],
}: ChecklistSources): Checklist {
  const header = {
    date,
    programId: program.id,
    programVersion: program.version,
  };
  const items = getScheduledItems(program, date);
  const storedRows = storedChecklist?.rows ?? [];
  const localRows = restoreRows(items, storedRows);
  if (!feedback)
    return { ...header, rows: localRows, isFeedbackOutdated: false };

  const reportedItems = [
    ...storedRows.map(({ item }) => item),
    ...programs.flatMap((knownProgram) => knownProgram.items),
  ].filter(({ id }) => feedback.completedItemIds.includes(id));
  const reportedIds = matchItemIds(items, reportedItems);
  const submittedAt = Date.parse(feedback.submittedAt);

  const rows = localRows.map((row) =>
    row.updatedAt >= submittedAt ?
      row
    : mergeReportedRow(row, reportedIds.has(row.item.id), submittedAt)
  );
  const isFeedbackOutdated = rows.some(
    ({ item, isCompleted }) => isCompleted !== reportedIds.has(item.id)
  );
  return { ...header, rows, isFeedbackOutdated };
}

function mergeReportedRow(
  row: ChecklistRow,
  isReported: boolean,
  submittedAt: number
): ChecklistRow {
  return { ...setRowCompletion(row, isReported), updatedAt: submittedAt };
}

/** Drops what `buildChecklist` takes from the program, such as each item's exercise. */
function toStoredChecklist({
  date,
  programId,
  programVersion,
  rows,
}: Checklist): StoredChecklist {
  return {
    date,
    programId,
    programVersion,
    rows: rows.map(({ item: { id, exerciseId, side }, ...progress }) => ({
      ...progress,
      item: { id, exerciseId, side },
    })),
  };
}

function getCompletedItemIds({ rows }: StoredChecklist): string[] {
  return rows.filter((row) => row.isCompleted).map(({ item }) => item.id);
}

function countCompletion(checklist: StoredChecklist): CompletionCounts {
  return {
    completedCount: getCompletedItemIds(checklist).length,
    scheduledCount: checklist.rows.length,
  };
}

function getRemainingItems({ rows }: Checklist): Schemas["ProgramItem"][] {
  return rows.filter((row) => !row.isCompleted).map(({ item }) => item);
}

/** A date with nothing scheduled is never complete. */
function isChecklistComplete({ rows }: StoredChecklist): boolean {
  return rows.length > 0 && rows.every((row) => row.isCompleted);
}

export type { Checklist, ChecklistRow, CompletionCounts, StoredChecklist };
export {
  addRound,
  buildChecklist,
  countCompletion,
  findRow,
  getCompletedItemIds,
  getRemainingItems,
  isChecklistComplete,
  replaceRow,
  setRowCompletion,
  toStoredChecklist,
};
