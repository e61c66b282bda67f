import {
  type Exercise,
  HAND_ON_BELLY,
  HAND_ON_CHEST,
  HOOK_LYING,
  ISOMETRIC_TIMING,
  type Keyframe,
  type LegPose,
  SUPINE,
  SUPINE_MAT,
  createCircle,
  extendPosture,
  solveContact,
} from "../../authoring";
import { placeHandOnThigh } from "../upper-body-presets";

/** The knee is above the hip and the shank is level. */
const TABLETOP_LEG: LegPose = {
  flexion: 90,
  abduction: 2,
  knee: 90,
  dorsiflexion: -20,
};
const TABLETOP = extendPosture(SUPINE, { legs: TABLETOP_LEG });
/** Anchored at the pelvis, so that the upper back can leave the mat. */
const CURLED_TRUNK: Keyframe = {
  anchor: { landmark: "buttocks" },
  pelvis: { pitch: -92 },
  neck: { flexion: 18 },
};

const EXERCISES: Exercise[] = [
  {
    id: "abdominal-bracing",
    posture: HOOK_LYING,
    camera: {
      yaw: -80,
      pitch: 22,
      fit: ["crown", "rightKnee", "rightElbow"],
      padding: 0.12,
    },
    props: [SUPINE_MAT],
    timing: { ...ISOMETRIC_TIMING, seconds: 1.2 },
    cues: [
      { type: "tighten", at: "belly", radius: 0.11, offset: [0, -0.01, 0.05] },
    ],
    keyframes: [
      {
        spine: { bellyExpansion: 0.015 },
        arms: {
          ...HAND_ON_BELLY,
          palm: [0.105, 0.02, 0.108],
          normal: [0.5, 0, 1],
        },
      },
      { spine: { bellyExpansion: -0.015 } },
    ],
  },
  {
    id: "lying-march",
    posture: HOOK_LYING,
    camera: { yaw: -80, pitch: 15 },
    props: [SUPINE_MAT],
    timing: { playback: "alternate", seconds: 1.2 },
    arrows: [
      { landmark: "rightToe", range: [0.15, 0.9], offset: [0, 0.03, 0.07] },
    ],
    keyframes: [{}, { rightLeg: TABLETOP_LEG }],
  },
  {
    id: "tabletop-toe-tap",
    posture: TABLETOP,
    camera: { yaw: -78, pitch: 15 },
    props: [SUPINE_MAT],
    timing: { playback: "alternate", seconds: 1.2, holdSeconds: 0.2 },
    arrows: [{ landmark: "rightToe", range: [0.2, 0.9], offset: [0, 0, 0.06] }],
    keyframes: [
      {},
      {
        rightLeg: {
          flexion: solveContact("rightToe", 50),
          knee: 98,
          dorsiflexion: -52,
        },
      },
    ],
  },
  {
    id: "dead-bug",
    posture: extendPosture(TABLETOP, {
      arms: { flexion: 90, abduction: 3, elbow: 3, protraction: -0.01 },
    }),
    camera: { yaw: -70, pitch: 20 },
    props: [SUPINE_MAT],
    timing: { playback: "alternate" },
    arrows: [
      {
        landmark: "leftFingertip",
        range: [0.25, 0.85],
        offset: [0, 0.03, -0.05],
      },
      { at: "rightToe", direction: [0, -0.24, 0.26], offset: [0, -0.04, 0.14] },
    ],
    keyframes: [
      {},
      { leftArm: { flexion: 166 }, rightLeg: { flexion: 16, knee: 3 } },
    ],
  },
  {
    id: "lying-bicycle",
    posture: TABLETOP,
    camera: { yaw: -80, pitch: 15 },
    props: [SUPINE_MAT],
    timing: { playback: "cycle", seconds: 2.6 },
    stills: [0, 0.25],
    arrows: [
      {
        at: "rightAnkle",
        direction: [0, 0, 0.3],
        offset: [0, 0.28, 0],
        isTwoWay: true,
      },
    ],
    keyframes: createCircle((_cosine, sine) => ({
      rightLeg: {
        flexion: 90 - 36 * sine - 18 * sine ** 2,
        knee: 90 - 50 * sine - 32 * sine ** 2,
      },
      leftLeg: {
        flexion: 90 + 36 * sine - 18 * sine ** 2,
        knee: 90 + 50 * sine - 32 * sine ** 2,
      },
    })),
  },
  {
    id: "hand-to-knee-press",
    posture: HOOK_LYING,
    camera: { yaw: -84, pitch: 14 },
    props: [SUPINE_MAT],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightPalm",
        direction: [0, 0, 1],
        offset: [0, 0.22, 0],
      },
      {
        type: "press",
        at: "rightPalm",
        direction: [0, 0, -1],
        offset: [0, 0.22, 0],
      },
    ],
    keyframes: [
      {
        rightLeg: { ...TABLETOP_LEG, flexion: 92 },
        rightArm: {
          ...placeHandOnThigh(0.35),
          fingers: [0, -1, 0],
          elbowToward: [1, -0.5, -0.5],
          protraction: 0,
        },
      },
      { spine: { bellyExpansion: -0.01 }, rightLeg: { flexion: 93 } },
    ],
  },
  {
    id: "curl-up",
    posture: HOOK_LYING,
    camera: { yaw: -84, pitch: 12 },
    props: [SUPINE_MAT],
    arrows: [{ landmark: "forehead", offset: [0, 0.08, 0] }],
    keyframes: [
      {
        arms: {
          ...placeHandOnThigh(0.17),
          elbowToward: [1, 0, -0.5],
          protraction: 0,
        },
      },
      {
        ...CURLED_TRUNK,
        spine: { flexion: 8, upperFlexion: 30 },
        arms: {
          ...placeHandOnThigh(0.3),
          elbowToward: [1, 0, -0.5],
          protraction: 0.03,
        },
      },
    ],
  },
  {
    id: "oblique-curl-up",
    posture: HOOK_LYING,
    camera: { yaw: -84, pitch: 22 },
    props: [SUPINE_MAT],
    arrows: [
      {
        at: "leftShoulder",
        direction: [-0.2, 0.3, 0.4],
        offset: [0, 0.16, 0.03],
      },
    ],
    keyframes: [
      {
        leftArm: { ...HAND_ON_CHEST, protraction: 0 },
        rightArm: { palm: [-0.27, 0.003, 0.085] },
      },
      {
        ...CURLED_TRUNK,
        spine: { flexion: 14, upperFlexion: 26, rotation: -28 },
        leftArm: {
          target: [-0.11, 0.54, 0.07],
          elbowToward: [1, -0.5, 0],
          pronation: 40,
          protraction: 0.04,
        },
        rightArm: { elbowToward: [1, 0, -0.6] },
      },
    ],
  },
];

export { EXERCISES };
