import assert from "node:assert/strict";
import test from "node:test";

import { createExercise } from "./fixtures";
import { SEATED } from "../src/authoring";
import { getPoseHash } from "../src/library/media";

test("a changed angle changes the hash", () => {
  const changed = createExercise({
    keyframes: [{}, { rightArm: { flexion: 91 } }],
  });
  assert.notEqual(getPoseHash(changed), getPoseHash(createExercise()));
});

test("a changed posture changes the hash", () => {
  assert.notEqual(
    getPoseHash(createExercise({ posture: SEATED })),
    getPoseHash(createExercise())
  );
});

test("field order does not change the hash", () => {
  assert.equal(
    getPoseHash(createExercise({ camera: { yaw: 0, pitch: 5 } })),
    getPoseHash(createExercise({ camera: { pitch: 5, yaw: 0 } }))
  );
});
