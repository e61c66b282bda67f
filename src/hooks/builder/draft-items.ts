import { LIMITS } from "@/constants/limits";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { showToast } from "@/context/toast-store";
import { i18n } from "@/i18n";
import { getLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";
import type { DraftItem } from "@/utils/program-draft";

type SharedField = "side" | "daysOfWeek";

function getDraftItems(): DraftItem[] {
  return getOpenDraft()?.items ?? [];
}

function showUndoToast(message: string, undoChange: () => void): void {
  const programId = getOpenDraft()?.programId;

  function handleUndo(): void {
    // The toast can outlive its draft, and must not edit the next patient's.
    if (getOpenDraft()?.programId === programId) undoChange();
  }

  showToast({
    message,
    action: { label: i18n.t("common.undo"), onPress: handleUndo },
  });
}

/** Adds `item` to the open draft, or shows the item limit if the draft is full. */
function addDraftItem(item: DraftItem, index = getDraftItems().length): void {
  const limit = LIMITS.programItemCount;
  if (getDraftItems().length >= limit) {
    const message = i18n.t("builder.errors.itemLimit", { limit });
    return showToast({ message, tone: "danger" });
  }
  draftActions.insertItem(item, index);
}

function removeDraftItem(item: DraftItem): void {
  const index = getDraftItems().findIndex(({ id }) => id === item.id);
  const name = getExerciseName(item.exercise, getLanguage());
  draftActions.removeItem(item.id);
  showUndoToast(i18n.t("builder.item.removed", { name }), () =>
    addDraftItem(item, index)
  );
}

/** Copies `field` from `sourceItem` to every item of the open draft. */
function applyToAllItems(sourceItem: DraftItem, field: SharedField): void {
  const previousValues = new Map(
    getDraftItems().map((item) => [item.id, { [field]: item[field] }])
  );
  draftActions.updateItems(() => ({ [field]: sourceItem[field] }));
  showUndoToast(i18n.t("builder.item.appliedToAll"), () =>
    draftActions.updateItems(({ id }) => previousValues.get(id) ?? {})
  );
}

export { addDraftItem, applyToAllItems, getDraftItems, removeDraftItem };
export type { SharedField };
