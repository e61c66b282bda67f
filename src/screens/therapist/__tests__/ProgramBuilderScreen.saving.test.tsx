import { act, screen } from "@testing-library/react-native";

import { setHasNetwork } from "@/api/connection";
import { getOpenDraft } from "@/context/program-draft-store";
import { createEditDraft } from "@/utils/program-draft";
import { pressButton } from "@test/controls";
import { buildPatient, buildProgram, buildProgramItem } from "@test/factories";
import {
  buildErrorResponse,
  buildPage,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";
import {
  buildDraft,
  buildDraftItem,
  buildRevision,
} from "@test/program-factories";
import { renderBuilder } from "@test/program-screens";
import { fakeListTimers } from "@test/timers";

const program = buildProgram({ items: [buildProgramItem({ id: "item" })] });
const editDraft = {
  ...createEditDraft(program, "Sam Test"),
  title: "My title",
  hasUnsavedChanges: true,
};

beforeEach(fakeListTimers);

async function pressAndLoseResponse(buttonName) {
  await pressButton(buttonName);
  await screen.findByText(/Check your connection/);
  await act(async () => setHasNetwork(true));
}

describe("a new program", () => {
  let createRequests;
  let assignRequests;

  beforeEach(() => {
    createRequests = mockRoute(
      "POST /programs",
      buildProgram({ status: "draft", version: 0 })
    );
    assignRequests = mockRoute("POST /programs/{id}/assign", program);
  });

  it("is assigned under the id that the device generated", async () => {
    await renderBuilder(buildDraft({ programId: "new-program" }));

    await pressButton("Assign");

    await screen.findByText("Assigned to Sam Test");
    expect(createRequests[0].body.id).toBe("new-program");
    expect(assignRequests[0].path).toBe("/programs/new-program/assign");
  });

  it("is not assigned by Save draft", async () => {
    await renderBuilder(buildDraft());

    await pressButton("Save draft");

    await screen.findByText("Draft saved");
    expect(assignRequests).toEqual([]);
  });

  it("is no longer the open draft after a save", async () => {
    await renderBuilder(buildDraft());

    await pressButton("Save draft");

    await screen.findByText("Draft saved");
    expect(getOpenDraft()).toBeUndefined();
  });

  it("cannot be assigned without an exercise", async () => {
    await renderBuilder(buildDraft({ items: [] }));

    expect(screen.queryByRole("button", { name: "Assign" })).toBeNull();
  });

  it("is not sent with an invalid dosage", async () => {
    await renderBuilder(
      buildDraft({ items: [buildDraftItem({ reps: "101" })] })
    );

    await pressButton("Assign");

    expect(
      screen.getByText("Correct the marked fields first.")
    ).toBeOnTheScreen();
    expect(createRequests).toEqual([]);
  });

  it("names an exercise that was deleted after it was added", async () => {
    mockRoute(
      "POST /programs",
      buildErrorResponse(400, "validation_error", {
        "items.0.exerciseId": ["does_not_exist"],
      })
    );
    await renderBuilder(buildDraft());

    await pressButton("Assign");

    expect(
      await screen.findByText(/^Glute bridge is no longer in your library/)
    ).toBeOnTheScreen();
  });

  it("asks again for a side that was not chosen", async () => {
    await renderBuilder(
      buildDraft({ items: [buildDraftItem({ side: "one_side" })] })
    );
    await act(async () =>
      screen.getByLabelText("Which side?").props.onAccessibilityEscape()
    );

    await pressButton("Assign");

    expect(screen.getByText("Which side?")).toBeOnTheScreen();
  });

  it("is not sent when its gap is declined", async () => {
    await renderBuilder(buildDraft({ startDate: "2099-01-04" }), {
      programs: [program],
    });
    await pressButton("Assign");

    await pressButton("Keep editing");

    expect(createRequests).toEqual([]);
  });

  it("is assigned after its English-only content is confirmed", async () => {
    await renderBuilder(buildDraft({ notes: "Ice afterwards" }), {
      patient: buildPatient({ language: "ar" }),
    });
    await pressButton("Assign");

    await pressButton("Assign anyway");

    expect(await screen.findByText("Assigned to Sam Test")).toBeOnTheScreen();
  });

  it("is retried under the same id after a lost response", async () => {
    mockRoute("POST /programs", throwNetworkError);
    await renderBuilder(buildDraft({ programId: "new-program" }));
    await pressAndLoseResponse("Assign");
    const retryRequests = mockRoute("POST /programs", program);

    await pressButton("Assign");

    await screen.findByText("Assigned to Sam Test");
    expect(retryRequests[0].body.id).toBe("new-program");
  });
});

describe("an edit of the active program", () => {
  it("is sent with its base version and item ids", async () => {
    const requests = mockRoute("PUT /programs/{id}", program);
    await renderBuilder(editDraft, { programs: [program] });

    await pressButton("Save changes");

    await screen.findByText("Program updated");
    expect(requests[0].body).toMatchObject({
      version: 1,
      title: "My title",
      items: [{ id: "item" }],
    });
  });

  it("is kept, but cannot be saved, while offline", async () => {
    await renderBuilder(editDraft, { programs: [program] });

    await act(async () => setHasNetwork(false));

    expect(
      screen.getByText("You’re offline – changes can’t be saved.")
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save changes" })).toBeNull();
    expect(screen.getByLabelText("Program title")).toHaveDisplayValue(
      "My title"
    );
  });

  it("counts as saved when the retry conflicts with its own first attempt", async () => {
    mockRoute("PUT /programs/{id}", throwNetworkError);
    await renderBuilder(editDraft, { programs: [program] });
    await pressAndLoseResponse("Save changes");
    mockRoute(
      "PUT /programs/{id}",
      buildErrorResponse(409, "version_conflict")
    );
    mockRoute("GET /programs/{id}", {
      ...program,
      version: 2,
      title: "My title",
    });

    await pressButton("Save changes");

    expect(await screen.findByText("Program updated")).toBeOnTheScreen();
  });
});

describe("a conflict", () => {
  async function causeConflict(code, storedFields) {
    mockRoute("PUT /programs/{id}", buildErrorResponse(409, code));
    mockRoute("GET /programs/{id}", { ...program, ...storedFields });
    await renderBuilder(editDraft, { programs: [program] });
    await pressButton("Save changes");
    await screen.findByText(/What you typed is still here/);
  }

  it("shows what the newer version changed", async () => {
    mockRoute(
      "GET /programs/{id}/revisions",
      buildPage([
        buildRevision({ version: 2, title: "Other title" }),
        buildRevision(),
      ])
    );

    await causeConflict("version_conflict", { version: 2 });

    expect(
      await screen.findByText("Renamed to “Other title”")
    ).toBeOnTheScreen();
  });

  it("can be resolved by saving on top of the newer version", async () => {
    await causeConflict("version_conflict", { version: 2 });
    const requests = mockRoute("PUT /programs/{id}", program);

    await pressButton(/Save my version/);

    await screen.findByText("Program updated");
    expect(requests[0].body).toMatchObject({ version: 2, title: "My title" });
  });

  it("with an archived program can be resolved by saving a new draft", async () => {
    await causeConflict("program_archived", { status: "archived" });
    const requests = mockRoute(
      "POST /programs",
      buildProgram({ id: "copy", status: "draft" })
    );

    await pressButton(/Save mine as a new draft/);

    await screen.findByText("Draft saved");
    expect(requests[0].body.title).toBe("My title");
    expect(requests[0].body.id).not.toBe("program");
  });
});
