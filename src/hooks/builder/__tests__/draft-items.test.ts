import { renderHook } from "@testing-library/react-native";

import { draftActions } from "@/context/program-draft-store";
import { useToast } from "@/context/toast-store";
import {
  addDraftItem,
  applyToAllItems,
  getDraftItems,
  removeDraftItem,
} from "@/hooks/builder/draft-items";
import { signIn } from "@test/account";
import { buildTherapistUser } from "@test/factories";
import { buildDraft, buildDraftItem } from "@test/program-factories";

function openDraftWithItems(itemCount) {
  const items = Array.from({ length: itemCount }, () => buildDraftItem());
  draftActions.openDraft(buildDraft({ items }));
  return items;
}

function getToast() {
  const { result, unmount } = renderHook(useToast);
  unmount();
  return result.current;
}

beforeEach(() => signIn(buildTherapistUser()));

it("accepts the 50th item", () => {
  openDraftWithItems(49);

  addDraftItem(buildDraftItem());

  expect(getDraftItems()).toHaveLength(50);
});

it("refuses the 51st item and names the limit", () => {
  openDraftWithItems(50);

  addDraftItem(buildDraftItem());

  expect(getDraftItems()).toHaveLength(50);
  expect(getToast().message).toBe("A program can have up to 50 exercises.");
});

it("undoes Apply to all without undoing a later edit", () => {
  const [firstItem, secondItem] = openDraftWithItems(2);
  applyToAllItems({ ...firstItem, side: "left" }, "side");
  draftActions.updateItem(secondItem.id, { reps: "15" });

  getToast().action.onPress();

  expect(getDraftItems()[1]).toMatchObject({ side: "none", reps: "15" });
});

it("does not restore a removed item into another patient's draft", () => {
  const [item] = openDraftWithItems(1);
  removeDraftItem(item);
  draftActions.openDraft(
    buildDraft({
      patient: { id: "other-patient", name: "Omar Saleh" },
      items: [],
    })
  );

  getToast().action.onPress();

  expect(getDraftItems()).toEqual([]);
});
