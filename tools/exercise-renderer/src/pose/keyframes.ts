// Applies a keyframe's differences to the previous pose.
import { FLAT_HAND, GRIPPING_HAND, RELAXED_HAND } from "./hand-shape";
import type { ArmPose, Keyframe, LegPose, Pose } from "./types";
import { negateX } from "../geometry/vector";

type LimbPose = ArmPose & LegPose;

const ANGLE_FIELDS = [
  "flexion",
  "abduction",
  "rotation",
  "knee",
  "elbow",
] as const;
const POSITION_FIELDS = ["pin", "palm", "grasp", "target"] as const;
const REFERENCE_VECTOR_FIELDS = [
  ...POSITION_FIELDS,
  "normal",
  "fingers",
  "thumbToward",
] as const;
const VECTOR_FIELDS = [
  ...REFERENCE_VECTOR_FIELDS,
  "kneeToward",
  "elbowToward",
] as const;
const IK_FIELDS = [...VECTOR_FIELDS, "relativeTo", "swivel"] as const;

const EMPTY_POSE: Pose = {
  anchor: {},
  pelvis: {},
  spine: {},
  neck: {},
  face: {},
  leftLeg: {},
  rightLeg: {},
  leftArm: { hand: RELAXED_HAND },
  rightArm: { hand: RELAXED_HAND },
};

/** Two limb poses can be interpolated field by field if their control modes are equal. */
const getControlMode = (limb: LimbPose): string =>
  [
    limb.relativeTo,
    Boolean(limb.pin ?? limb.isFootFlat),
    ...VECTOR_FIELDS.filter((field) => limb[field]),
  ].join();

/** A limb's joint angles have no effect while it is driven by a position. */
const isFieldActive = (group: object, field: string): boolean =>
  !(
    ANGLE_FIELDS.some((name) => name === field) &&
    POSITION_FIELDS.some((name) => name in group)
  );

/** Vectors relative to a bone already suit both sides; world vectors are reflected in x = 0. */
function mirrorLimb(limb: LimbPose = {}): LimbPose {
  if (limb.relativeTo) return limb;
  const mirrored = { ...limb };
  for (const field of REFERENCE_VECTOR_FIELDS) {
    if (limb[field]) mirrored[field] = negateX(limb[field]);
  }
  return mirrored;
}

function mergeLimb(base: LimbPose, override: LimbPose = {}): LimbPose {
  const positionField = POSITION_FIELDS.find((field) => override[field]);
  const isNewControlMode =
    positionField ?
      !base[positionField] || base.relativeTo !== override.relativeTo
    : ANGLE_FIELDS.some((field) => field in override);
  const inherited = { ...base };
  if (isNewControlMode) {
    for (const field of IK_FIELDS) delete inherited[field];
    if (override.palm) inherited.hand = FLAT_HAND;
    if (override.grasp) inherited.hand = GRIPPING_HAND;
  }
  if ("dorsiflexion" in override || override.target)
    delete inherited.isFootFlat;
  return { ...inherited, ...override };
}

function applyLimb(
  previous: LimbPose,
  bilateral?: LimbPose,
  unilateral?: LimbPose
): LimbPose {
  // An arc describes one transition, so it is not inherited.
  return mergeLimb(mergeLimb({ ...previous, arc: 0 }, bilateral), unilateral);
}

const applyKeyframe = (previous: Pose, keyframe: Keyframe): Pose => ({
  anchor:
    keyframe.anchor?.landmark ?
      keyframe.anchor
    : { ...previous.anchor, ...keyframe.anchor },
  pelvis: { ...previous.pelvis, ...keyframe.pelvis },
  spine: { ...previous.spine, ...keyframe.spine },
  neck: { ...previous.neck, ...keyframe.neck },
  face: { ...previous.face, ...keyframe.face },
  leftLeg: applyLimb(previous.leftLeg, keyframe.legs, keyframe.leftLeg),
  rightLeg: applyLimb(
    previous.rightLeg,
    mirrorLimb(keyframe.legs),
    keyframe.rightLeg
  ),
  leftArm: applyLimb(previous.leftArm, keyframe.arms, keyframe.leftArm),
  rightArm: applyLimb(
    previous.rightArm,
    mirrorLimb(keyframe.arms),
    keyframe.rightArm
  ),
});

/** Builds a posture from a base posture and differences, applied in order. */
const extendPosture = (...keyframes: Keyframe[]): Keyframe =>
  keyframes.reduce<Pose>(applyKeyframe, EMPTY_POSE);

export {
  EMPTY_POSE,
  POSITION_FIELDS,
  applyKeyframe,
  extendPosture,
  getControlMode,
  isFieldActive,
};
