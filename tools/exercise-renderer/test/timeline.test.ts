import assert from "node:assert/strict";
import test from "node:test";

import { createExercise } from "./fixtures";
import type { Timing } from "../src/authoring";
import { createTimeline } from "../src/render/timeline";

const getProgressValues = (timing: Timing) =>
  createTimeline(createExercise({ timing })).map(({ progress }) => progress);

test("reverse playback returns through the same poses", () => {
  assert.deepEqual(
    getProgressValues({ seconds: 0.1, holdSeconds: 0, restSeconds: 0 }),
    [0, 0.5, 1, 0.5, 0]
  );
});

test("a cycle has constant speed and does not repeat its first frame", () => {
  assert.deepEqual(
    getProgressValues({ playback: "cycle", seconds: 0.2 }),
    [0, 0.25, 0.5, 0.75]
  );
});

test("restart playback ends with the hold", () => {
  assert.deepEqual(
    getProgressValues({
      playback: "restart",
      seconds: 0.1,
      holdSeconds: 0.1,
      restSeconds: 0,
    }),
    [0, 0.5, 1, 1, 1]
  );
});
