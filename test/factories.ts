import { randomUUID } from "node:crypto";

import { getToday } from "@/utils/calendar-date";

const THERAPIST_ID = "therapist-user";
const PATIENT_USER_ID = "patient-user";
const PATIENT_ID = "patient-record";
const TIMESTAMP = "2020-01-01T09:00:00Z";

function buildTokens(userId, { lifetimeSeconds = 365 * 24 * 60 * 60 } = {}) {
  const claims = {
    sub: userId,
    exp: Date.now() / 1000 + lifetimeSeconds,
    jti: randomUUID(),
  };
  return {
    access: `header.${btoa(JSON.stringify(claims))}.signature`,
    refresh: randomUUID(),
  };
}

function buildProfile(overrides = {}) {
  return {
    profession: "Physiotherapist",
    providerId: null,
    providerVerified: false,
    clinic: null,
    isClinicAdmin: false,
    painThreshold: 7,
    missedDaysThreshold: 3,
    ...overrides,
  };
}

function buildTherapistUser(overrides = {}) {
  return {
    id: THERAPIST_ID,
    role: "therapist",
    displayName: "Maryam Khalil",
    email: "maryam@example.com",
    isEmailConfirmed: true,
    username: null,
    language: "en",
    timeZone: "UTC",
    messageEmailsEnabled: true,
    isProviderLookupAvailable: false,
    patientId: null,
    patientStatus: null,
    therapist: null,
    profile: buildProfile(),
    ...overrides,
  };
}

function buildPatientUser(overrides = {}) {
  return buildTherapistUser({
    id: PATIENT_USER_ID,
    role: "patient",
    displayName: "Sam Test",
    email: null,
    isEmailConfirmed: false,
    username: "7K3M9QXA",
    patientId: PATIENT_ID,
    patientStatus: "active",
    therapist: {
      displayName: "Maryam Khalil",
      profession: "Physiotherapist",
      clinicName: null,
    },
    profile: null,
    ...overrides,
  });
}

function buildPatient(overrides = {}) {
  return {
    id: PATIENT_ID,
    therapistId: THERAPIST_ID,
    userId: PATIENT_USER_ID,
    name: "Sam Test",
    dob: "1961-03-14",
    email: null,
    phone: null,
    status: "active",
    language: "en",
    signInId: "7K3M9QXA",
    today: getToday(),
    joinedOn: "2020-01-01",
    archivedOn: null,
    createdAt: TIMESTAMP,
    invite: null,
    ...overrides,
  };
}

function buildExercise(overrides = {}) {
  const id = randomUUID();
  const mediaUrl = `https://api.muruna.test/media/public/${id}`;
  return {
    id,
    source: "builtin",
    ownerId: null,
    clinicShared: false,
    isHidden: false,
    nameEn: "Glute bridge",
    nameAr: "الجسر",
    instructionsEn: "Lie on your back.\nLift your hips.",
    instructionsAr: "استلقِ على ظهرك.\nارفع حوضك.",
    bodyRegion: "hip",
    equipment: ["mat"],
    startingPosition: "supine",
    mediaKeys: [id],
    mediaType: "video",
    thumbnailUrl: `${mediaUrl}/thumbnail.webp`,
    imageUrls: [`${mediaUrl}/start.webp`, `${mediaUrl}/end.webp`],
    videoUrl: `${mediaUrl}/video.mp4`,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

function buildProgramItem({ exercise = buildExercise(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    programId: "program",
    position: 0,
    exerciseId: exercise.id,
    exercise,
    sets: 3,
    reps: 10,
    holdSec: 0,
    perDay: 1,
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    side: "none",
    note: null,
    ...overrides,
  };
}

function buildProgram(overrides = {}) {
  return {
    id: "program",
    patientId: PATIENT_ID,
    therapistId: THERAPIST_ID,
    title: "Knee, weeks 3–6",
    notes: null,
    startDate: "2020-01-01",
    endDate: null,
    status: "active",
    version: 1,
    assignedOn: "2020-01-01",
    archivedOn: null,
    updatedAt: TIMESTAMP,
    items: [buildProgramItem()],
    ...overrides,
  };
}

export {
  buildExercise,
  buildPatient,
  buildPatientUser,
  buildProfile,
  buildProgram,
  buildProgramItem,
  buildTherapistUser,
  buildTokens,
  PATIENT_ID,
  PATIENT_USER_ID,
  THERAPIST_ID,
};
