import { randomUUID } from "node:crypto";

import { PATIENT_ID } from "./factories";

function buildPatientSummary(overrides = {}) {
  return {
    id: randomUUID(),
    name: "Sam Test",
    status: "active",
    today: "2027-01-08",
    activeProgram: null,
    sevenDayAdherence: null,
    unreadCount: 0,
    needsReview: false,
    highPain: null,
    missedDayCount: null,
    programEndsOn: null,
    ...overrides,
  };
}

function buildFeedback(overrides = {}) {
  return {
    id: randomUUID(),
    patientId: PATIENT_ID,
    programId: "program",
    programVersion: 1,
    date: "2027-01-08",
    completedItemIds: [],
    scheduledCount: 4,
    completedCount: 3,
    pain: 2,
    difficulty: 2,
    comment: null,
    submittedAt: new Date("2027-01-08T08:00").toISOString(),
    reviewedAt: null,
    ...overrides,
  };
}

function buildAdherenceDay(date, overrides = {}) {
  return {
    date,
    scheduledCount: 4,
    completedCount: 0,
    hasFeedback: false,
    percent: null,
    pain: null,
    difficulty: null,
    hasProgramChange: false,
    ...overrides,
  };
}

/** Monday to Friday: 3 of 4 done, a reported zero, a rest day, no feedback, and today. */
function buildAdherence(overrides = {}) {
  return {
    sevenDayAdherence: 25,
    periodAdherence: 25,
    leadingDay: buildAdherenceDay("2027-01-03", { scheduledCount: 0 }),
    days: [
      buildAdherenceDay("2027-01-04", {
        hasFeedback: true,
        completedCount: 3,
        percent: 75,
        pain: 5,
        difficulty: 2,
        hasProgramChange: true,
      }),
      buildAdherenceDay("2027-01-05", {
        hasFeedback: true,
        percent: 0,
        pain: 0,
        difficulty: 4,
      }),
      buildAdherenceDay("2027-01-06", { scheduledCount: 0 }),
      buildAdherenceDay("2027-01-07", { percent: 0 }),
      buildAdherenceDay("2027-01-08"),
    ],
    exercises: [
      {
        exerciseId: "bridge",
        nameEn: "Glute bridge",
        nameAr: "الجسر",
        scheduledCount: 3,
        completedCount: 1,
      },
    ],
    ...overrides,
  };
}

export {
  buildAdherence,
  buildAdherenceDay,
  buildFeedback,
  buildPatientSummary,
};
