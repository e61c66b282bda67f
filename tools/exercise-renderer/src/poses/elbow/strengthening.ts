import {
  type ArmPose,
  type Arrow,
  CUPPED_HAND,
  type Exercise,
  GRIPPING_HAND,
  HOOK_LYING,
  type Keyframe,
  SEATED,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  extendPosture,
  placeFinger,
} from "../../authoring";
import { HAND_OVER_EDGE, SIDE_TABLE } from "../wrist_hand/setups";

const CURL_KEYFRAMES: Keyframe[] = [
  {
    rightArm: {
      flexion: 4,
      abduction: 11,
      elbow: 6,
      pronation: -85,
      hand: GRIPPING_HAND,
    },
  },
  { rightArm: { flexion: 8, elbow: 132 } },
];
const CURL_ARROW: Arrow = {
  landmark: "rightGrip",
  offset: [0, -0.02, 0.12],
  range: [0.2, 0.75],
};
const HAND_UNDER_WEIGHT: ArmPose = {
  ...placeFinger({
    relativeTo: "otherHand",
    position: [-0.063, -0.076, 0.088],
    fingerIndex: 1,
    normal: [-1, 0.3, 0.2],
    fingers: [-0.35, -0.55, -0.8],
    hand: CUPPED_HAND,
  }),
  elbowToward: [0.6, -1, 0],
};
const HAND_OFF_WEIGHT: ArmPose = {
  palm: [0.03, 0.76, 0.38],
  normal: [-0.5, -1, 0],
  elbowToward: [0.6, -1, 0],
  hand: CUPPED_HAND,
};

const EXERCISES: Exercise[] = [
  {
    id: "dumbbell-forearm-rotation",
    posture: HAND_OVER_EDGE,
    hiddenParts: ["rightArm"],
    camera: {
      yaw: -28,
      pitch: 24,
      fit: ["leftElbow", "leftGrip"],
      padding: 0.11,
    },
    props: [SIDE_TABLE, { type: "dumbbell", side: "left" }],
    timing: { seconds: 1.8 },
    arrows: [
      {
        around: "leftWrist",
        axis: [0, 0, 1],
        from: [0.11, 0.06, 0.09],
        degrees: 120,
        isTwoWay: true,
      },
    ],
    keyframes: [
      { leftArm: { pronation: -88, wristExtension: 12, hand: GRIPPING_HAND } },
      { leftArm: { pronation: 75 } },
    ],
  },
  {
    id: "dumbbell-biceps-curl",
    posture: STANDING,
    camera: { yaw: -72, fit: UPPER_BODY },
    props: [{ type: "dumbbell", side: "right" }],
    arrows: [CURL_ARROW],
    keyframes: CURL_KEYFRAMES,
  },
  {
    id: "band-biceps-curl",
    posture: STANDING,
    camera: { yaw: -72 },
    props: [
      {
        type: "band",
        path: [
          { bone: "rightFoot", offset: [0.045, -0.085, 0.08] },
          "rightGrip",
        ],
      },
      {
        type: "band",
        path: [
          { bone: "rightFoot", offset: [0.05, -0.082, 0.08] },
          { bone: "rightFoot", offset: [-0.11, -0.082, 0.12] },
        ],
      },
    ],
    arrows: [CURL_ARROW],
    keyframes: CURL_KEYFRAMES,
  },
  {
    id: "band-triceps-pushdown",
    posture: STANDING,
    camera: { yaw: -82 },
    props: [
      { type: "post", position: [-0.22, 0, 0.62], height: 2 },
      { type: "band", path: [[-0.22, 1.9, 0.575], "rightGrip"] },
    ],
    arrows: [
      { landmark: "rightGrip", offset: [0, -0.08, 0.08], range: [0.15, 0.75] },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 6,
          abduction: 9,
          elbow: 98,
          pronation: 0,
          hand: GRIPPING_HAND,
        },
      },
      { rightArm: { elbow: 3 } },
    ],
  },
  {
    id: "lying-triceps-extension",
    posture: HOOK_LYING,
    camera: { yaw: -156, pitch: 20 },
    props: [
      { ...SUPINE_MAT, position: [0, 0, -0.06], length: 1.72 },
      { type: "dumbbell", side: "right" },
    ],
    arrows: [
      { landmark: "rightGrip", offset: [-0.24, 0, 0], range: [0.2, 0.8] },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 96,
          abduction: 9,
          elbow: 3,
          pronation: 0,
          protraction: 0,
          hand: GRIPPING_HAND,
        },
      },
      { rightArm: { elbow: 120 } },
    ],
  },
  {
    id: "eccentric-wrist-extension",
    posture: extendPosture(HAND_OVER_EDGE, {
      leftArm: { pronation: 80, hand: GRIPPING_HAND },
      rightArm: { protraction: 0.075, elevation: -0.015 },
    }),
    camera: {
      yaw: -52,
      pitch: 22,
      fit: ["leftElbow", "leftGrip", "rightWrist"],
      padding: 0.09,
    },
    props: [SIDE_TABLE, { type: "dumbbell", side: "left" }],
    timing: { playback: "cycle", seconds: 4.2 },
    stills: [0, 5 / 7],
    arrows: [
      {
        landmark: "leftGrip",
        offset: [0.05, 0.01, 0.12],
        range: [1 / 7, 5 / 7],
      },
    ],
    keyframes: [
      {
        leftArm: { wristExtension: 52 },
        rightArm: HAND_UNDER_WEIGHT,
        pauseSeconds: 0.5,
      },
      { rightArm: HAND_OFF_WEIGHT, pauseSeconds: 0.2 },
      ...[31, 10, -11].map((wristExtension) => ({
        leftArm: { wristExtension },
      })),
      { leftArm: { wristExtension: -32 }, pauseSeconds: 0.4 },
      { rightArm: HAND_UNDER_WEIGHT, pauseSeconds: 0.1 },
      { leftArm: { wristExtension: 52 } },
    ],
  },
  {
    id: "armchair-push-up",
    posture: SEATED,
    camera: { yaw: -66 },
    props: [{ type: "chair", hasArmrests: true }],
    arrows: [
      { at: "sternum", offset: [0, -0.05, 0.28], direction: [0, 0.28, 0] },
    ],
    keyframes: [
      {
        pelvis: { pitch: 8 },
        arms: {
          palm: [0.25, 0.645, 0.08],
          fingers: [0, 0, 1],
          elbowToward: [0.25, -0.5, -1],
          hand: CUPPED_HAND,
        },
      },
      { anchor: { position: [0, 0.72, -0.03] }, pelvis: { pitch: 14 } },
    ],
  },
];

export { EXERCISES };
