import {
  type ArmPose,
  type Exercise,
  GRIPPING_HAND,
  type Keyframe,
  type Prop,
  STANDING_PINNED,
} from "../../authoring";
import { SIDES } from "../../pose/proportions";
import { HANDLE_HEIGHT } from "../../props/walking-aids";

const HAND_ON_HANDLE: ArmPose = {
  grasp: [0.27, HANDLE_HEIGHT, 0.12],
  thumbToward: [0, 0, 1],
  elbowToward: [0.15, 0, -1],
  radialDeviation: -22,
  hand: GRIPPING_HAND,
};
const HANDLE_ADVANCED: ArmPose = {
  grasp: [0.27, HANDLE_HEIGHT, 0.36],
  arc: 0.04,
};

const AIDED_WALK = {
  posture: STANDING_PINNED,
  camera: { yaw: -74 },
  timing: { playback: "restart", seconds: 2.4 },
  arrows: [{ at: "sternum", offset: [0, -0.05, 0.2], direction: [0, 0, 0.32] }],
} satisfies Partial<Exercise>;

/** The aid advances, then the right foot, then the left foot. */
const STEP_TO_KEYFRAMES: Keyframe[] = [
  { arms: HAND_ON_HANDLE },
  {
    anchor: { position: [0, 0.915, 0.04] },
    pelvis: { pitch: 7 },
    arms: HANDLE_ADVANCED,
    pauseSeconds: 0.4,
  },
  {
    anchor: { position: [0, 0.91, 0.13] },
    rightLeg: { pin: [-0.105, 0, 0.25], arc: 0.05 },
    pauseSeconds: 0.3,
  },
  {
    anchor: { position: [0, 0.92, 0.26] },
    pelvis: { pitch: 0 },
    leftLeg: { pin: [0.105, 0, 0.25], arc: 0.05 },
  },
];

const CRUTCHES = SIDES.flatMap((side): Prop[] => [
  { type: "crutch", position: `${side}Grip` },
  {
    type: "rail",
    from: { landmark: `${side}Grip`, offset: [0, 0, -0.075] },
    to: { bone: `${side}Forearm`, offset: [0, -0.08, -0.055] },
  },
  {
    type: "crutchCuff",
    position: { bone: `${side}Forearm`, offset: [0, -0.08, 0] },
  },
]);

const EXERCISES: Exercise[] = [
  {
    id: "walk-with-frame",
    ...AIDED_WALK,
    props: [
      {
        type: "walkingFrame",
        position: { between: ["leftGrip", "rightGrip"] },
      },
    ],
    stills: [1 / 3, 2 / 3],
    keyframes: STEP_TO_KEYFRAMES,
  },
  {
    id: "walk-with-crutches",
    ...AIDED_WALK,
    props: CRUTCHES,
    stills: [1 / 3, 2 / 3],
    keyframes: STEP_TO_KEYFRAMES,
  },
  {
    id: "walk-with-stick",
    ...AIDED_WALK,
    camera: { yaw: 70 },
    props: [{ type: "walkingStick", position: "leftGrip" }],
    timing: { playback: "restart", seconds: 2 },
    stills: [0, 0.5],
    keyframes: [
      { leftArm: HAND_ON_HANDLE },
      {
        anchor: { position: [0, 0.91, 0.17] },
        leftArm: HANDLE_ADVANCED,
        rightLeg: { pin: [-0.105, 0, 0.32], arc: 0.05 },
        pauseSeconds: 0.3,
      },
      {
        anchor: { position: [0, 0.915, 0.41] },
        leftLeg: { pin: [0.105, 0, 0.52], arc: 0.05 },
      },
    ],
  },
];

export { EXERCISES };
