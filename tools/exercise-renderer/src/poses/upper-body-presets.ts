// Postures and props shared by the shoulder, chest, back and core poses.
import {
  type ArmPose,
  CUPPED_HAND,
  FLAT_HAND,
  GRIPPING_HAND,
  HAND_ON_HIP,
  type Keyframe,
  type Landmark,
  type LegPose,
  PRONE,
  PRONE_MAT,
  type Prop,
  SEATED,
  STANDING_PINNED,
  type Vector,
  extendPosture,
  solveContact,
} from "../authoring";

const BENT_ARM_AT_SIDE: ArmPose = {
  flexion: 2,
  abduction: 7,
  rotation: 0,
  elbow: 88,
  pronation: 0,
  hand: GRIPPING_HAND,
};

const DUMBBELLS: Prop[] = [
  { type: "dumbbell", side: "left" },
  { type: "dumbbell", side: "right" },
];

/** Higher than HAND_ON_HIP, so that the fingers clear a flexed thigh. */
const HAND_ON_WAIST: ArmPose = {
  ...HAND_ON_HIP,
  palm: [0.158, 0.15, 0.035],
  fingers: [-0.3, -0.3, 0.8],
};

/** A hand on the front of the thigh, `distance` metres from the hip. */
const placeHandOnThigh = (distance: number): ArmPose => ({
  relativeTo: "thigh",
  palm: [0.016, -distance, 0.108 - 0.115 * distance],
  normal: [0.2, -0.08, 1],
  elbowToward: [0.5, -0.3, -1],
  hand: CUPPED_HAND,
});

/** The left foot is ahead. */
const STRIDE_STANCE = extendPosture(STANDING_PINNED, {
  anchor: { position: [0, 0.9, 0.02] },
  leftLeg: { pin: [0.11, 0, 0.17] },
  rightLeg: { pin: [-0.11, 0, -0.17] },
});

const SUPPORT_TABLE: Prop = {
  type: "table",
  position: [0.42, 0, 0.64],
  width: 0.6,
};
/** Bent forwards with the left hand on SUPPORT_TABLE and the right arm hanging. */
const LEANING_ON_TABLE = extendPosture(STRIDE_STANCE, {
  anchor: { position: [0, 0.885, -0.08] },
  pelvis: { pitch: 56 },
  spine: { flexion: 6 },
  neck: { flexion: -8 },
  leftArm: { palm: [0.22, 0.722, 0.5], fingers: [0, 0, 1] },
  rightArm: {
    flexion: 62,
    abduction: 4,
    elbow: 5,
    pronation: 0,
    protraction: 0.02,
  },
});

const SEATED_FORWARD = extendPosture(SEATED, {
  anchor: { position: [0, 0.53, 0.06] },
  legs: { pin: [0.125, 0, 0.45] },
});

const TUCKED_TOES: LegPose = { dorsiflexion: 5, toeExtension: 55 };

const LONG_PRONE_MAT: Prop = {
  ...PRONE_MAT,
  position: [0, 0, -0.05],
  length: 2.15,
  width: 0.95,
};
const FOREHEAD_TOWEL: Prop = {
  type: "towel",
  position: [0, 0, 0.735],
  width: 0.22,
  depth: 0.12,
  height: 0.03,
};
const PRONE_FOREHEAD_ON_TOWEL = extendPosture(PRONE, {
  neck: { flexion: solveContact("forehead", -10, 0.028), nod: 14 },
});
const PRONE_FOREHEAD_ON_MAT = extendPosture(PRONE, {
  neck: { flexion: solveContact("forehead", -10, 0.008), nod: 14 },
});
/** Rests the arms of a prone figure on the mat beside its trunk. */
const PRONE_ARMS_AT_SIDES: Keyframe = {
  arms: {
    abduction: 12,
    rotation: 0,
    elbow: 3,
    pronation: -80,
    wristExtension: 12,
    elevation: 0,
    hand: FLAT_HAND,
  },
  leftArm: { flexion: solveContact("leftWrist", 8) },
  rightArm: { flexion: solveContact("rightWrist", 8) },
};

/** A post at `anchor` with one band from it to each of `grips`. */
const createAnchoredBands = (anchor: Vector, ...grips: Landmark[]): Prop[] => [
  {
    type: "post",
    position: [anchor[0], 0, anchor[2]],
    height: Math.max(1.9, anchor[1] + 0.1),
  },
  ...grips.map((grip): Prop => ({ type: "band", path: [anchor, grip] })),
];

export {
  BENT_ARM_AT_SIDE,
  DUMBBELLS,
  FOREHEAD_TOWEL,
  HAND_ON_WAIST,
  LEANING_ON_TABLE,
  LONG_PRONE_MAT,
  PRONE_ARMS_AT_SIDES,
  PRONE_FOREHEAD_ON_MAT,
  PRONE_FOREHEAD_ON_TOWEL,
  SEATED_FORWARD,
  STRIDE_STANCE,
  SUPPORT_TABLE,
  TUCKED_TOES,
  createAnchoredBands,
  placeHandOnThigh,
};
