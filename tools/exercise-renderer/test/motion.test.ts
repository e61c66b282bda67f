import assert from "node:assert/strict";
import test from "node:test";

import { toCentimetres } from "./fixtures";
import {
  STANDING,
  STANDING_PINNED,
  SUPINE,
  createSteps,
  solveContact,
} from "../src/authoring";
import { getLandmarkBottom } from "../src/pose/landmarks";
import { createMotion, mirrorFigure } from "../src/pose/motion";

test("a pinned foot stays in place halfway through a squat", () => {
  const motion = createMotion(STANDING_PINNED, [
    { legs: { pin: [0.12, 0, 0] } },
    { anchor: { position: [0, 0.7, -0.15] } },
  ]);
  assert.deepEqual(
    toCentimetres(getLandmarkBottom(motion(0.5), "leftSole")),
    [12, 0, 0]
  );
});

test("a world position in `arms` is mirrored to the right arm", () => {
  const motion = createMotion(STANDING, [
    {},
    { arms: { grasp: [0.3, 1.2, 0.4] } },
  ]);
  assert.deepEqual(
    toCentimetres(getLandmarkBottom(motion(1), "rightGrip")),
    [-30, 120, 40]
  );
});

test("a solved contact rests the heel at the given height", () => {
  const motion = createMotion(SUPINE, [
    {},
    { rightLeg: { flexion: solveContact("rightHeel", 0, 0.2) } },
  ]);
  assert.equal(toCentimetres(getLandmarkBottom(motion(1), "rightHeel"))[1], 20);
});

test("a pin replaces the leg's solved contact", () => {
  const motion = createMotion(SUPINE, [{ legs: { pin: [0.1, 0, 0.5] } }, {}]);
  assert.deepEqual(
    motion(0).constraints.map(({ landmark }) => landmark),
    ["buttocks", "head"]
  );
});

test("a mirrored figure moves its other arm", () => {
  const motion = createMotion(STANDING, [
    {},
    { rightArm: { grasp: [-0.3, 1.2, 0.4] } },
  ]);
  assert.deepEqual(
    toCentimetres(getLandmarkBottom(mirrorFigure(motion(1)), "leftGrip")),
    [30, 120, 40]
  );
});

test("a step lifts the swinging foot by its clearance", () => {
  const keyframes = createSteps(
    { left: [0.1, 0, 0], right: [-0.1, 0, 0] },
    [["right", [-0.1, 0, 0.4]]],
    { clearance: 0.1 }
  );
  const motion = createMotion(STANDING_PINNED, keyframes);
  assert.deepEqual(
    toCentimetres(getLandmarkBottom(motion(0.5), "rightSole")),
    [-10, 10, 20]
  );
});
