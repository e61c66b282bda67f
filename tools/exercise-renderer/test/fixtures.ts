import { type Exercise, STANDING, type Vector } from "../src/authoring";

const createExercise = (overrides: Partial<Exercise> = {}): Exercise => ({
  id: "arm-raise",
  posture: STANDING,
  camera: { yaw: -90 },
  keyframes: [{}, { rightArm: { flexion: 90 } }],
  ...overrides,
});

/** Rounds to whole centimetres, without negative zeros. */
const toCentimetres = (vector: Vector) =>
  vector.map((value) => Math.round(value * 100) + 0);

export { createExercise, toCentimetres };
