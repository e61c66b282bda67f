import { reloadAccountStores } from "@/context/account-store";
import { authActions } from "@/context/auth-store";
import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { signIn } from "@test/account";
import { buildExercise, buildTherapistUser } from "@test/factories";
import { buildDraft, buildDraftItem } from "@test/program-factories";

const otherPatientDraft = buildDraft({
  patient: { id: "other-patient", name: "Omar Saleh" },
});

beforeEach(() => signIn(buildTherapistUser()));

it("restores typed text from the database, even when it is invalid", () => {
  const item = buildDraftItem();
  draftActions.openDraft(buildDraft({ items: [item] }));
  draftActions.updateItem(item.id, { reps: "500" });

  reloadAccountStores();

  expect(getOpenDraft().items[0].reps).toBe("500");
});

it("does not show a draft to the next account", async () => {
  draftActions.openDraft(buildDraft());
  await authActions.signOut("expired");

  await signIn(buildTherapistUser({ id: "other-therapist" }));

  expect(getOpenDraft()).toBeUndefined();
});

it("reopens one patient's unsaved draft after another's is finished", () => {
  draftActions.openDraft(buildDraft());
  draftActions.openDraft(otherPatientDraft);

  draftActions.removeDraft(otherPatientDraft.programId);

  expect(getOpenDraft().patient.name).toBe("Sam Test");
});

it("drops an unchanged draft when another opens", () => {
  draftActions.openDraft(buildDraft({ hasUnsavedChanges: false }));
  draftActions.openDraft(otherPatientDraft);

  draftActions.removeDraft(otherPatientDraft.programId);

  expect(getOpenDraft()).toBeUndefined();
});

it("takes a translation that was added to an exercise later", () => {
  const exercise = buildExercise({ nameAr: null });
  draftActions.openDraft(buildDraft({ items: [buildDraftItem({ exercise })] }));

  draftActions.refreshExercises([{ ...exercise, nameAr: "الجسر" }]);

  expect(getOpenDraft().items[0].exercise.isTranslated).toBe(true);
});
