// Postures and props that the hip, knee, pelvic floor and whole body poses share.
import {
  type ArmPose,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  HAND_ON_BELLY,
  HAND_ON_HIP,
  type Keyframe,
  type Prop,
  SUPINE_MAT,
  holdChairBack,
} from "../authoring";

const HOOK_LYING_MAT = {
  ...SUPINE_MAT,
  position: [0, 0, -0.06],
  length: 1.76,
} satisfies Prop;
const WALL_ON_LEFT = {
  type: "wall",
  position: [0.52, 0, 0.1],
  yaw: 90,
} satisfies Prop;

/** Higher than HAND_ON_HIP, so that the fingers clear a flexed thigh. */
const HAND_ON_WAIST: ArmPose = {
  ...HAND_ON_HIP,
  palm: [0.155, 0.155, 0.035],
  fingers: [-0.3, -0.3, 0.7],
};
/** Leaves room for both hands on the belly. */
const HAND_BESIDE_NAVEL: ArmPose = {
  ...HAND_ON_BELLY,
  palm: [0.1, 0.09, 0.115],
  normal: [0.5, 0, 1],
  elbowToward: [1, 0, -0.6],
};

const HOLDING_CHAIR_IN_FRONT: Keyframe = {
  arms: holdChairBack(CHAIR_IN_FRONT, 0.15),
};
const HOLDING_CHAIR_ON_LEFT: Keyframe = {
  leftArm: { ...holdChairBack(CHAIR_ON_LEFT), fingers: [1, 0, 0.45] },
  rightArm: HAND_ON_WAIST,
};
const TOUCHING_WALL_ON_LEFT: Keyframe = {
  leftArm: {
    palm: [0.52, 1.36, 0.24],
    normal: [-1, 0, 0],
    fingers: [0, 1, 0.6],
    elbowToward: [0.2, -1, -0.3],
  },
};

/** From STANDING_PINNED onto a step that is 0.16 high at z = 0.38, right foot first. */
const STEP_UP_KEYFRAMES: Keyframe[] = [
  {
    anchor: { position: [0.02, 0.92, 0.08] },
    pelvis: { pitch: 5 },
    rightLeg: { pin: [-0.105, 0.16, 0.38], arc: 0.15 },
    pauseSeconds: 0.2,
  },
  {
    anchor: { position: [-0.04, 1.02, 0.3] },
    pelvis: { pitch: 10 },
    leftLeg: { pin: [0.105, 0.19, 0.05], heelLift: 25 },
  },
  {
    anchor: { position: [0, 1.08, 0.4] },
    pelvis: { pitch: 0 },
    leftLeg: { pin: [0.105, 0.16, 0.38], heelLift: 0, arc: 0.03 },
  },
];

export {
  HAND_BESIDE_NAVEL,
  HAND_ON_WAIST,
  HOLDING_CHAIR_IN_FRONT,
  HOLDING_CHAIR_ON_LEFT,
  HOOK_LYING_MAT,
  STEP_UP_KEYFRAMES,
  TOUCHING_WALL_ON_LEFT,
  WALL_ON_LEFT,
};
