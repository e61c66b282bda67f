import { act, screen } from "@testing-library/react-native";

import { draftActions, getOpenDraft } from "@/context/program-draft-store";
import { createEditDraft } from "@/utils/program-draft";
import { pressButton } from "@test/controls";
import {
  buildPatient,
  buildProgram,
  buildProgramItem,
  buildTherapistUser,
  PATIENT_ID,
} from "@test/factories";
import { buildPage, mockRoute } from "@test/mock-server";
import { buildDraft, buildTemplate } from "@test/program-factories";
import { mockPatientPrograms } from "@test/program-screens";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

async function renderProgramsTab(serverData?) {
  mockPatientPrograms(serverData);
  await renderApp({
    user: buildTherapistUser(),
    route: "PatientDetail",
    params: { patientId: PATIENT_ID, tab: "programs" },
  });
}

beforeEach(fakeListTimers);

it.each([
  ["draft", "Drafts"],
  ["archived", "History"],
])(
  "lists a program with status %s under %s",
  async (status, expectedHeading) => {
    await renderProgramsTab({ programs: [buildProgram({ status })] });

    expect(
      await screen.findByRole("heading", { name: expectedHeading })
    ).toBeOnTheScreen();
  }
);

it("marks an active program whose end date has passed", async () => {
  await renderProgramsTab({
    programs: [buildProgram({ endDate: "2020-02-01" })],
  });

  expect(await screen.findByText("Ended")).toBeOnTheScreen();
});

it("offers no new program for an archived patient", async () => {
  await renderProgramsTab({
    patient: buildPatient({ status: "archived" }),
    programs: [buildProgram({ status: "archived" })],
  });

  await screen.findByText("Knee, weeks 3–6");
  expect(screen.queryByRole("button", { name: "New program" })).toBeNull();
});

it("copies the current program without its dates or version", async () => {
  const items = [buildProgramItem({ side: "left", note: "Slowly" })];
  await renderProgramsTab({
    programs: [buildProgram({ endDate: "2020-02-01", items })],
  });

  await pressButton("Copy current");

  expect(getOpenDraft()).toMatchObject({
    version: 0,
    startDate: null,
    endDate: null,
    items: [{ side: "left", note: "Slowly" }],
  });
});

it("asks once for the side of a template's one-sided items", async () => {
  const items = ["one_side", "both", "one_side"].map((side) =>
    buildProgramItem({ side })
  );
  mockRoute("GET /templates", buildPage([buildTemplate({ items })]));
  await renderProgramsTab();
  await pressButton("From a template");
  await pressButton(/Knee starter/);

  await pressButton("Right side");

  expect(getOpenDraft().items.map(({ side }) => side)).toEqual([
    "right",
    "both",
    "right",
  ]);
});

it("resumes unsaved changes when their program is edited again", async () => {
  const program = buildProgram();
  await renderProgramsTab({ programs: [program] });
  await act(async () => {
    draftActions.openDraft(createEditDraft(program, "Sam Test"));
    draftActions.updateDraft({ title: "Unsaved title" });
  });

  await pressButton("Edit program");

  expect(await screen.findByLabelText("Program title")).toHaveDisplayValue(
    "Unsaved title"
  );
});

it("keeps an unsaved program when replacing it is declined", async () => {
  await renderProgramsTab();
  await act(async () =>
    draftActions.openDraft(buildDraft({ title: "Unsaved title" }))
  );
  await pressButton("New program");

  await pressButton("Cancel");

  expect(getOpenDraft().title).toBe("Unsaved title");
});
