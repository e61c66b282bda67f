import { LOWER_LEGS } from "./views";
import {
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  HALF_KNEELING,
  HAND_ON_THIGH,
  LONG_SITTING,
  LONG_SITTING_MAT,
  SEATED,
  STANDING,
  STANDING_PINNED,
  STRETCH_TIMING,
  placeFinger,
  placeHandOnWall,
  solveContact,
} from "../../authoring";

const STRETCH = {
  timing: STRETCH_TIMING,
  cues: [{ type: "hold" }],
} satisfies Partial<Exercise>;

const EXERCISES: Exercise[] = [
  {
    id: "towel-calf-stretch",
    ...STRETCH,
    posture: LONG_SITTING,
    isBarefoot: true,
    camera: { yaw: -78, pitch: 14 },
    props: [
      { ...LONG_SITTING_MAT, length: 1.35, position: [0, 0, 0.4] },
      {
        type: "towelStrap",
        path: ["leftGrip", { around: "rightFoot" }, "rightGrip"],
      },
    ],
    arrows: [
      { at: "rightToe", direction: [0, 0.02, -0.18], offset: [0, 0.13, 0.02] },
    ],
    keyframes: [
      {
        pelvis: { pitch: -10 },
        leftLeg: { pin: [0.29, 0, 0.72] },
        rightLeg: { dorsiflexion: -22 },
        leftArm: { grasp: [0, 0.36, 0.49], elbowToward: [1, -0.5, 0] },
        rightArm: { grasp: [-0.21, 0.3, 0.5] },
      },
      {
        rightLeg: { dorsiflexion: 20 },
        leftArm: { grasp: [0.01, 0.37, 0.39] },
        rightArm: { grasp: [-0.21, 0.31, 0.39] },
      },
    ],
  },
  {
    id: "wall-calf-stretch",
    ...STRETCH,
    posture: STANDING,
    camera: { yaw: -106 },
    props: [{ type: "wall", position: [0, 0, 0.62] }],
    arrows: [{ landmark: "buttocks", offset: [0, 0.12, -0.38], gain: 2.2 }],
    keyframes: [
      {
        anchor: { landmark: "rightSole", position: [-0.1, 0, -0.22] },
        pelvis: { pitch: 6 },
        rightLeg: { flexion: -11.5, knee: 0, toeOut: 0 },
        leftLeg: { pin: [0.1, 0, 0.26] },
        arms: placeHandOnWall([0.21, 1.39, 0.62]),
      },
      {
        pelvis: { pitch: 15 },
        rightLeg: { flexion: -11 },
        neck: { flexion: -6 },
      },
    ],
  },
  {
    id: "soleus-stretch",
    ...STRETCH,
    posture: STANDING_PINNED,
    camera: { yaw: -102 },
    props: [{ type: "wall", position: [0, 0, 0.56] }],
    arrows: [
      { at: "buttocks", direction: [0, -0.24, 0.03], offset: [0, 0.1, -0.24] },
    ],
    keyframes: [
      {
        anchor: { position: [0, 0.92, 0.02] },
        pelvis: { pitch: 5 },
        legs: { toeOut: 0 },
        rightLeg: { pin: [-0.1, 0, -0.1] },
        leftLeg: { pin: [0.1, 0, 0.24] },
        arms: placeHandOnWall([0.21, 1.33, 0.56]),
      },
      { anchor: { position: [0, 0.82, 0.03] }, pelvis: { pitch: 8 } },
    ],
  },
  {
    id: "knee-to-wall",
    posture: HALF_KNEELING,
    isBarefoot: true,
    camera: { yaw: 98 },
    props: [
      { type: "mat", position: [0, 0, 0.01], length: 1.42 },
      { type: "wall", position: [0, 0, 0.73], height: 1.4 },
    ],
    arrows: [
      { at: "leftKnee", direction: [0, -0.01, 0.16], offset: [0, 0.02, 0.08] },
    ],
    keyframes: [
      {
        pelvis: { pitch: 14 },
        rightLeg: { flexion: 4, knee: solveContact("rightToe", 80, -0.02) },
        leftLeg: { pin: [0.12, 0, 0.44], toeOut: 0 },
        neck: { flexion: -6 },
        arms: placeHandOnWall([0.22, 0.98, 0.73]),
      },
      { pelvis: { pitch: 10 }, rightLeg: { flexion: -24 } },
    ],
  },
  {
    id: "seated-shin-stretch",
    ...STRETCH,
    posture: SEATED,
    isBarefoot: true,
    camera: { yaw: -98, fit: [...LOWER_LEGS, "buttocks"], padding: 0.1 },
    props: [{ type: "chair", position: [0, 0, -0.2] }],
    arrows: [
      {
        at: "rightAnkle",
        direction: [0, -0.09, 0.08],
        offset: [0, -0.03, 0.07],
      },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      {
        rightLeg: {
          target: [-0.27, 0.165, 0.02],
          dorsiflexion: -35,
          toeExtension: -70,
        },
        rightArm: { ...HAND_ON_THIGH, palm: [0.016, -0.2, 0.084] },
      },
      {
        rightLeg: {
          target: [-0.27, 0.122, 0.075],
          dorsiflexion: -68,
          toeExtension: -52,
        },
      },
    ],
  },
  {
    id: "plantar-fascia-stretch",
    ...STRETCH,
    posture: SEATED,
    isBarefoot: true,
    camera: {
      yaw: -8,
      pitch: 58,
      fit: ["rightPalm", "rightToe", "leftWrist", "rightHeel"],
      padding: 0.1,
    },
    props: [CHAIR],
    arrows: [
      { at: "rightToe", direction: [-0.12, 0, 0], offset: [-0.02, 0, 0.09] },
    ],
    keyframes: [
      {
        pelvis: { pitch: 6 },
        spine: { flexion: 10 },
        rightLeg: {
          target: [0.17, 0.635, 0.27],
          kneeToward: [1, 0.22, 0.6],
          dorsiflexion: -5,
        },
        rightArm: {
          relativeTo: "shank",
          palm: [-0.052, -0.2, 0],
          normal: [-1, 0, 0],
          elbowToward: [1, -0.3, -0.5],
          hand: CUPPED_HAND,
        },
        leftArm: {
          ...placeFinger({
            relativeTo: "otherToes",
            position: [0.018, -0.034, 0.04],
            fingerIndex: 1,
            normal: [0.1, -1, 0],
            fingers: [0.52, 0, 1],
            hand: CUPPED_HAND,
          }),
          elbowToward: [1, 0, -0.2],
        },
      },
      { rightLeg: { dorsiflexion: 14, toeExtension: 45 } },
    ],
  },
];

export { EXERCISES };
