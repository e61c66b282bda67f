// Rest shapes of the figure in bone coordinates. Loft rows are [y, halfWidth, frontZ, backZ].
import { type Field, createLoft } from "../geometry/distance-fields";
import { smoothstep } from "../geometry/vector";

/** `belly` and `ribs` are expansions in metres. */
const createTorsoShape = (belly: number, ribs: number): Field =>
  createLoft(
    [
      [0, 0.176, 0.109, -0.128],
      [0.09, 0.166, 0.109 + Math.max(belly * 0.75, -0.008), -0.117],
      [0.19, 0.153 + ribs * 0.5, 0.109 + belly, -0.104],
      [0.28, 0.155 + ribs, 0.116 + belly * 0.3 + ribs, -0.11],
      [0.37, 0.161 + ribs * 0.4, 0.12 + ribs, -0.12],
    ],
    0.08,
    0.19,
    0.2
  );
const PELVIS = createLoft(
  [
    [-0.005, 0.157, 0.088, -0.118],
    [0.06, 0.153, 0.094, -0.108],
    [0.13, 0.135, 0.07, -0.085],
  ],
  0.098,
  0.03,
  0.25
);
const THIGH = createLoft(
  [
    [-0.425, 0.057, 0.057, -0.058],
    [-0.34, 0.065, 0.068, -0.065],
    [-0.22, 0.076, 0.083, -0.077],
    [-0.1, 0.081, 0.087, -0.086],
    [-0.02, 0.075, 0.08, -0.084],
  ],
  0.054,
  0.08
);
const SHANK = createLoft(
  [
    [-0.4, 0.04, 0.042, -0.045],
    [-0.33, 0.046, 0.047, -0.052],
    [-0.25, 0.052, 0.049, -0.061],
    [-0.14, 0.058, 0.052, -0.071],
    [0, 0.055, 0.055, -0.056],
  ],
  0.03,
  0.045
);
const UPPER_ARM = createLoft(
  [
    [-0.29, 0.034, 0.032, -0.034],
    [-0.24, 0.035, 0.038, -0.037],
    [-0.16, 0.04, 0.046, -0.045],
    [-0.11, 0.04, 0.044, -0.045],
  ],
  0.033,
  0.02
);
const FOREARM = createLoft(
  [
    [-0.25, 0.0178, 0.026, -0.026],
    [-0.21, 0.0215, 0.027, -0.027],
    [-0.13, 0.032, 0.036, -0.035],
    [-0.065, 0.039, 0.041, -0.039],
    [0, 0.033, 0.033, -0.033],
  ],
  0.016,
  0.032
);
const SLEEVE = createLoft(
  [
    [-0.17, 0.046, 0.052, -0.051],
    [-0.1, 0.049, 0.054, -0.054],
    [-0.035, 0.051, 0.056, -0.056],
  ],
  0.05,
  0.072
);

/** Returns the displacement of oblique fabric folds within `halfExtent` of height `centreY`. */
function getFoldOffset(
  x: number,
  y: number,
  z: number,
  centreY: number,
  halfExtent: number,
  amplitude: number
): number {
  const envelope = smoothstep(halfExtent, 0, Math.abs(y - centreY));
  if (envelope === 0) return 0;
  return (
    amplitude *
    envelope *
    Math.sin((y + z * 0.35) * 150 + 2.2 * Math.sin(x * 24)) *
    Math.sin(x * 17 + z * 21 + y * 18)
  );
}

export {
  FOREARM,
  PELVIS,
  SHANK,
  SLEEVE,
  THIGH,
  UPPER_ARM,
  createTorsoShape,
  getFoldOffset,
};
