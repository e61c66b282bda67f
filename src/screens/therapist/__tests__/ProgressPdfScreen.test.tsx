import { screen } from "@testing-library/react-native";

import { buildPatient, buildTherapistUser, PATIENT_ID } from "@test/factories";
import { buildErrorResponse, mockRoute } from "@test/mock-server";
import { buildAdherence } from "@test/progress-factories";
import { renderApp } from "@test/render-app";

async function renderScreen(adherenceResponse) {
  mockRoute("GET /patients/{id}", buildPatient());
  mockRoute("GET /patients/{id}/adherence", adherenceResponse);
  await renderApp({
    user: buildTherapistUser(),
    route: "ProgressPdf",
    params: { patientId: PATIENT_ID, dayCount: 7 },
  });
}

async function findPreviewHtml() {
  return (await screen.findByLabelText("PDF preview")).props.html;
}

it("shows the period's figures", async () => {
  await renderScreen(buildAdherence());

  const text = (await findPreviewHtml()).replace(/(<[^>]*>|\s)+/g, " ");

  expect(text).toContain(
    "25% Adherence 2 of 3 Days with feedback 2.5 of 10 Average pain 3 of 5 Average difficulty"
  );
});

it("draws a bar for a reported day, also at zero, and a ring for a missed day", async () => {
  await renderScreen(buildAdherence());

  const [chart] = (await findPreviewHtml()).match(/<svg.*?<\/svg>/s);

  expect(chart.match(/"(bar|missed)"/g)).toEqual([
    '"bar"',
    '"bar"',
    '"missed"',
  ]);
});

it("offers Retry when the figures do not load", async () => {
  await renderScreen(buildErrorResponse(404, "not_found"));

  expect(
    await screen.findByRole("button", { name: "Retry" })
  ).toBeOnTheScreen();
});
