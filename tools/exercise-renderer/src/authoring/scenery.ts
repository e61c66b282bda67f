// Props positioned for the base postures, and common camera framings and timings.
import type { Timing } from "../exercise";
import { solveContact } from "../pose/contacts";
import type { Keyframe, Point } from "../pose/types";
import type { Prop } from "../props/types";

const SUPINE_MAT = {
  type: "mat",
  position: [0, 0, 0.05],
  length: 1.95,
} satisfies Prop;
const PRONE_MAT = {
  type: "mat",
  position: [0, 0, -0.07],
  length: 2.1,
  width: 0.8,
} satisfies Prop;
const QUADRUPED_MAT = {
  type: "mat",
  position: [0, 0, -0.14],
  length: 1.7,
} satisfies Prop;
const KNEELING_MAT = { type: "mat", length: 1.55 } satisfies Prop;
const LONG_SITTING_MAT = {
  type: "mat",
  position: [0, 0, 0.33],
  length: 1.6,
  width: 0.82,
} satisfies Prop;
const SIDE_LYING_MAT = {
  type: "mat",
  position: [-0.1, 0, 0.03],
  length: 1.95,
  width: 0.78,
} satisfies Prop;
const SIDE_LYING_PILLOW = {
  type: "pillow",
  position: [0, 0, -0.715],
  width: 0.34,
  height: 0.135,
} satisfies Prop;

/** A bed under a supine or side-lying figure. */
const BED = { type: "bed", position: [0, 0, 0.05] } satisfies Prop;
/** A bed under a SEATED figure, who sits on its long edge. */
const BED_UNDER_SEATED = {
  type: "bed",
  position: [0, 0.44, -0.24],
  yaw: 90,
} satisfies Prop;
const SUPINE_PILLOW = {
  type: "pillow",
  position: [0, 0, -0.73],
  width: 0.5,
  height: 0.075,
  depth: 0.32,
} satisfies Prop;
const HEAD_ON_PILLOW: Keyframe = {
  neck: { flexion: solveContact("head", 15, 0.05) },
};

const CHAIR = { type: "chair" } satisfies Prop;
/** Support for a standing figure: the backrest is in front of it. */
const CHAIR_IN_FRONT = { type: "chair", position: [0, 0, 0.55] } satisfies Prop;
/** Support for a standing figure: the backrest is beside its left hand. */
const CHAIR_ON_LEFT = {
  type: "chair",
  position: [0.63, 0, 0.14],
  yaw: 90,
} satisfies Prop;

const UPPER_BODY: Point[] = [
  "crown",
  "pelvis",
  "leftElbow",
  "rightElbow",
  "leftFingertip",
  "rightFingertip",
];
const HEAD_AND_SHOULDERS: Point[] = [
  "crown",
  "sternum",
  "leftShoulder",
  "rightShoulder",
];

const STRETCH_TIMING: Timing = { seconds: 1.5, holdSeconds: 2.5 };
const ISOMETRIC_TIMING: Timing = {
  seconds: 0.7,
  holdSeconds: 2.5,
  restSeconds: 1,
};

export {
  BED,
  BED_UNDER_SEATED,
  CHAIR,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  HEAD_AND_SHOULDERS,
  HEAD_ON_PILLOW,
  ISOMETRIC_TIMING,
  KNEELING_MAT,
  LONG_SITTING_MAT,
  PRONE_MAT,
  QUADRUPED_MAT,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  STRETCH_TIMING,
  SUPINE_MAT,
  SUPINE_PILLOW,
  UPPER_BODY,
};
