import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@test/controls";
import { buildTherapistUser } from "@test/factories";
import { buildPage, mockRoute } from "@test/mock-server";
import { buildPatientSummary } from "@test/progress-factories";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

async function renderPatients(patients, archivedPatients = []) {
  mockRoute("GET /patient-summaries", ({ query }) =>
    buildPage(query.status === "archived" ? archivedPatients : patients)
  );
  await renderApp({ user: buildTherapistUser() });
}

beforeEach(fakeListTimers);

it("asks a new therapist to invite a patient", async () => {
  await renderPatients([]);

  expect(
    await screen.findByText("No patients yet – invite your first patient.")
  ).toBeOnTheScreen();
});

it.each([
  [83, "83%"],
  [0, "0%"],
  [null, "–"],
])(
  "shows a 7-day adherence of %s as %s",
  async (sevenDayAdherence, expectedText) => {
    await renderPatients([buildPatientSummary({ sevenDayAdherence })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
);

it.each([
  ["Pain 7 today", { highPain: { pain: 7, date: "2027-01-08" } }],
  ["Pain 9 on 5 Jan", { highPain: { pain: 9, date: "2027-01-05" } }],
  ["No feedback for 4 days", { missedDayCount: 4 }],
  ["Program ends tomorrow", { programEndsOn: "2027-01-09" }],
  ["2 unread", { unreadCount: 2 }],
])("states the fact %j in a row to review", async (expectedText, flags) => {
  await renderPatients([buildPatientSummary({ needsReview: true, ...flags })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("hides the patients outside the chosen filter", async () => {
  await renderPatients([
    buildPatientSummary({ status: "invited" }),
    buildPatientSummary({ name: "Omar Saleh" }),
  ]);

  await pressControl("radio", "Invited 1");

  expect(screen.queryByText("Omar Saleh")).toBeNull();
});

it("continues a search without a match among archived patients", async () => {
  await renderPatients(
    [buildPatientSummary()],
    [buildPatientSummary({ name: "Tom Baker", status: "archived" })]
  );
  await fillField("Search patients", "tom");

  await pressButton("Search archived patients");

  expect(await screen.findByText("Tom Baker")).toBeOnTheScreen();
});
