import { randomUUID } from "node:crypto";

import { createBlankDraft, createDraftItem } from "@/utils/program-draft";

import {
  buildExercise,
  buildPatient,
  buildProgramItem,
  THERAPIST_ID,
} from "./factories";

function buildDraftItem({ exercise = buildExercise(), ...overrides } = {}) {
  return { ...createDraftItem(exercise), ...overrides };
}

function buildDraft(overrides = {}) {
  return {
    ...createBlankDraft(buildPatient()),
    hasUnsavedChanges: true,
    title: "Hip, phase 1",
    items: [buildDraftItem()],
    ...overrides,
  };
}

function buildTemplate(overrides = {}) {
  return {
    id: randomUUID(),
    title: "Knee starter",
    ownerId: THERAPIST_ID,
    ownerName: "Maryam Khalil",
    clinicShared: false,
    updatedAt: "2020-01-01T09:00:00Z",
    items: [buildProgramItem()],
    ...overrides,
  };
}

function buildRevisionItem(overrides = {}) {
  const { exercise, programId, position, ...item } = buildProgramItem();
  return {
    ...item,
    nameEn: exercise.nameEn,
    nameAr: exercise.nameAr,
    ...overrides,
  };
}

function buildRevision(overrides = {}) {
  return {
    version: 1,
    effectiveOn: "2020-01-01",
    createdAt: "2020-01-01T09:00:00Z",
    title: "Knee, weeks 3–6",
    notes: null,
    startDate: "2020-01-01",
    endDate: null,
    items: [],
    ...overrides,
  };
}

export {
  buildDraft,
  buildDraftItem,
  buildRevision,
  buildRevisionItem,
  buildTemplate,
};
