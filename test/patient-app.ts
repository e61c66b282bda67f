import { act } from "@testing-library/react-native";

import { pressControl } from "./controls";
import {
  buildExercise,
  buildPatientUser,
  buildProgram,
  buildProgramItem,
  PATIENT_ID,
} from "./factories";
import { emitServerEvent } from "./fakes/socket";
import { buildPage, mockRoute } from "./mock-server";
import { renderApp } from "./render-app";

const BRIDGE = buildProgramItem({ id: "bridge" });
const LEG_RAISE = buildProgramItem({
  id: "leg-raise",
  side: "right",
  exercise: buildExercise({ nameEn: "Leg raise", nameAr: "رفع الساق" }),
});

function buildKneeProgram(overrides = {}) {
  return buildProgram({ items: [BRIDGE, LEG_RAISE], ...overrides });
}

/**
 * Opens Today at the local time `now`, by default on Friday 8 January 2027, and returns the
 * array of requests that POST /feedback receives.
 */
async function renderToday({
  programs = [buildKneeProgram()],
  feedbackEntries = [],
  now = "2027-01-08T09:00",
  language = "en",
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  let entries = feedbackEntries;
  mockRoute("GET /programs", buildPage(programs));
  mockRoute("GET /patients/{id}/adherence", { days: [] });
  mockRoute("GET /patients/{id}/feedback", () => buildPage(entries));
  const requests = mockRoute("POST /feedback", ({ body }) => {
    entries = [body, ...entries.filter(({ date }) => date !== body.date)];
    return { ...body, patientId: PATIENT_ID };
  });
  await renderApp({ user: buildPatientUser({ language }) });
  await advanceSeconds(1);
  return requests;
}

/** Advances the clock in steps, so that the app renders between its timers. */
async function advanceSeconds(secondCount) {
  for (let step = 0; step < 2 * secondCount; step++)
    await act(() => jest.advanceTimersByTimeAsync(500));
}

async function setLocalTime(time) {
  jest.setSystemTime(new Date(time));
  await advanceSeconds(1);
}

async function publishPrograms(programs) {
  mockRoute("GET /programs", buildPage(programs));
  await act(async () =>
    emitServerEvent("program:updated", { patientId: PATIENT_ID })
  );
  await advanceSeconds(1);
}

async function toggleItem(name) {
  await pressControl("checkbox", name);
}

export {
  advanceSeconds,
  BRIDGE,
  buildKneeProgram,
  LEG_RAISE,
  publishPrograms,
  renderToday,
  setLocalTime,
  toggleItem,
};
