/** @jest-environment ./test/skia-environment.js */
import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigation-ref";
import { pressButton, pressControl } from "@test/controls";
import { buildPatient, buildTherapistUser, PATIENT_ID } from "@test/factories";
import { buildPage, mockRoute } from "@test/mock-server";
import {
  buildAdherence,
  buildAdherenceDay,
  buildFeedback,
  buildPatientSummary,
} from "@test/progress-factories";
import { renderApp } from "@test/render-app";

jest.mock("@/screens/therapist/ProgressPdfScreen");

const HIGH_PAIN_ENTRY = buildFeedback({
  id: "high-pain",
  date: "2027-01-05",
  pain: 7,
});

async function renderProgress({
  adherence = buildAdherence(),
  feedbackResponse = buildPage([]),
  tab = "progress",
} = {}) {
  mockRoute("GET /patients/{id}", buildPatient({ today: "2027-01-08" }));
  mockRoute("GET /patients/{id}/adherence", adherence);
  mockRoute("GET /patients/{id}/feedback", feedbackResponse);
  await renderApp({
    user: buildTherapistUser(),
    route: "PatientDetail",
    params: { patientId: PATIENT_ID, tab },
  });
}

// The list renders more rows on a timer, which must not fire between two steps of a test.
beforeEach(() => jest.useFakeTimers());

it("shows a dash for today until it has feedback", async () => {
  await renderProgress();

  expect(await screen.findByLabelText("Today: –")).toBeOnTheScreen();
});

it.each([
  ["Nothing scheduled", { scheduledCount: 0 }],
  ["No feedback · Program changed", { percent: 0, hasProgramChange: true }],
  [
    "0 of 4 done · Pain 0 · Difficulty 4",
    { hasFeedback: true, pain: 0, difficulty: 4 },
  ],
])("describes a selected day as %j", async (expectedText, fields) => {
  const days = [
    buildAdherenceDay("2027-01-07", fields),
    buildAdherenceDay("2027-01-08"),
  ];
  await renderProgress({ adherence: buildAdherence({ days }) });

  await pressButton("Previous day");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("dates feedback by the patient's own day", async () => {
  await renderProgress({
    feedbackResponse: buildPage([buildFeedback({ date: "2027-01-07" })]),
  });

  expect(await screen.findByText("Yesterday")).toBeOnTheScreen();
});

it("shows the completion of each exercise", async () => {
  await renderProgress();

  await pressControl("tab", "By exercise");

  expect(screen.getByText("1 of 3 done")).toBeOnTheScreen();
});

it("opens the progress PDF for the chosen period", async () => {
  await renderProgress();
  await pressControl("radio", "90 days");

  await pressButton("Share progress");
  await pressButton(/Progress PDF/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "ProgressPdf",
    params: { dayCount: 90 },
  });
});

it("has an empty state before anything is scheduled", async () => {
  const days = [buildAdherenceDay("2027-01-08", { scheduledCount: 0 })];

  await renderProgress({ adherence: buildAdherence({ days }) });

  expect(await screen.findByText("No progress yet")).toBeOnTheScreen();
});

describe("the pain flag", () => {
  let requests;

  beforeEach(() => {
    const highPain = { pain: 7, date: "2027-01-05" };
    mockRoute(
      "GET /patient-summaries",
      buildPage([buildPatientSummary({ id: PATIENT_ID, highPain })])
    );
    requests = mockRoute("POST /patients/{id}/feedback/review");
  });

  it("is cleared for the entries at or above the threshold", async () => {
    await renderProgress({
      feedbackResponse: buildPage([
        buildFeedback({ pain: 6 }),
        HIGH_PAIN_ENTRY,
      ]),
    });

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { feedbackIds: ["high-pain"] } }])
    );
  });

  it("is cleared for an entry beyond the first page", async () => {
    const firstPage = {
      results: [buildFeedback()],
      next: "https://api.muruna.test/?cursor=older",
    };

    await renderProgress({
      feedbackResponse: ({ query }) =>
        query.cursor ? buildPage([HIGH_PAIN_ENTRY]) : firstPage,
    });

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { feedbackIds: ["high-pain"] } }])
    );
  });

  it("stays while another tab is open", async () => {
    await renderProgress({
      feedbackResponse: buildPage([HIGH_PAIN_ENTRY]),
      tab: "profile",
    });
    await screen.findByText("Sign-in ID");

    expect(requests).toEqual([]);
  });
});
