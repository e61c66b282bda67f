import assert from "node:assert/strict";
import test from "node:test";

import { createExercise } from "./fixtures";
import {
  CHAIR,
  type Exercise,
  HOOK_LYING,
  SEATED,
  SUPINE,
  solveContact,
} from "../src/authoring";
import { validateStage } from "../src/checks/validate";
import { createStage } from "../src/stage";

function getFailedChecks(overrides: Partial<Exercise>) {
  const violations = validateStage(createStage(createExercise(overrides)));
  return [...new Set(violations.map(({ check }) => check))];
}

test("a valid pose passes every check", () => {
  assert.deepEqual(getFailedChecks({}), []);
});

test("a hyperextended elbow exceeds the joint limits", () => {
  const failedChecks = getFailedChecks({
    keyframes: [{}, { rightArm: { flexion: 90, elbow: -30 } }],
  });
  assert.deepEqual(failedChecks, ["jointLimits"]);
});

test("a leg lowered through the floor is reported", () => {
  const failedChecks = getFailedChecks({
    posture: SUPINE,
    keyframes: [{}, { rightLeg: { flexion: -15 } }],
  });
  assert.deepEqual(failedChecks, ["floorPenetration"]);
});

test("a thigh inside the seat is reported", () => {
  const failedChecks = getFailedChecks({
    posture: SEATED,
    props: [CHAIR],
    keyframes: [
      {
        rightArm: { flexion: 90 },
        rightLeg: { flexion: 88, knee: 0, dorsiflexion: 0 },
      },
      { rightLeg: { flexion: 66 } },
    ],
  });
  assert.deepEqual(failedChecks, ["propPenetration"]);
});

test("a forearm inside the torso is reported", () => {
  const failedChecks = getFailedChecks({
    keyframes: [{}, { rightArm: { elbow: 90, rotation: -85 } }],
  });
  assert.deepEqual(failedChecks, ["selfIntersection"]);
});

test("a hand position out of reach is reported", () => {
  const failedChecks = getFailedChecks({
    keyframes: [{}, { rightArm: { grasp: [-0.2, 1.4, 1] } }],
  });
  assert.deepEqual(failedChecks, ["contactDrift"]);
});

test("a heel that stays 4 cm above the floor is reported", () => {
  const failedChecks = getFailedChecks({
    posture: SUPINE,
    keyframes: [
      { leftLeg: { flexion: solveContact("leftHeel", 0, 0.04) } },
      { rightLeg: { flexion: 40 } },
    ],
  });
  assert.deepEqual(failedChecks, ["hovering"]);
});

test("a foot that moves along the floor is reported", () => {
  const failedChecks = getFailedChecks({
    posture: HOOK_LYING,
    keyframes: [{}, { leftLeg: { pin: [0.11, 0, 0.6] } }],
  });
  assert.deepEqual(failedChecks, ["sliding"]);
});

test("nearly identical pictures are reported", () => {
  const failedChecks = getFailedChecks({
    keyframes: [{}, { neck: { flexion: 3 } }],
  });
  assert.deepEqual(failedChecks, ["visibleMotion"]);
});

test("an isometric exercise with a cue needs no motion", () => {
  const failedChecks = getFailedChecks({
    keyframes: [{}, {}],
    cues: [{ type: "tighten", at: "belly" }],
  });
  assert.deepEqual(failedChecks, []);
});
