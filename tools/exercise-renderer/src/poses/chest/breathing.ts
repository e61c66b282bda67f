import {
  ARM_AT_SIDE,
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  FLAT_HAND,
  HAND_ON_BELLY,
  HAND_ON_CHEST,
  HAND_ON_RIBS,
  HEAD_ON_PILLOW,
  HOOK_LYING,
  SEATED,
  SUPINE_MAT,
  SUPINE_PILLOW,
  type Timing,
  UPPER_BODY,
  extendPosture,
} from "../../authoring";
import { placeHandOnThigh } from "../upper-body-presets";

const BREATH_TIMING: Timing = {
  seconds: 2.2,
  holdSeconds: 0.6,
  restSeconds: 0.8,
};

// No arrows: they would show the movement of inhaling in a start picture whose breath cue exhales.
const EXERCISES: Exercise[] = [
  {
    id: "diaphragmatic-breathing",
    posture: extendPosture(HOOK_LYING, HEAD_ON_PILLOW),
    camera: { yaw: -82, pitch: 28, fit: UPPER_BODY, padding: 0.16 },
    props: [SUPINE_MAT, SUPINE_PILLOW],
    timing: BREATH_TIMING,
    cues: [
      { type: "breath", phase: "in" },
      { type: "release", at: "belly", radius: 0.12 },
    ],
    keyframes: [
      {
        leftArm: { ...HAND_ON_CHEST, elbowToward: [1, -0.8, -0.3] },
        rightArm: HAND_ON_BELLY,
      },
      { spine: { bellyExpansion: 0.042 } },
    ],
  },
  {
    id: "pursed-lip-breathing",
    posture: extendPosture(SEATED, {
      pelvis: { pitch: 10 },
      spine: { flexion: 8 },
      neck: { flexion: -10 },
      arms: placeHandOnThigh(0.34),
    }),
    camera: { yaw: -58, fit: UPPER_BODY, padding: 0.05 },
    props: [CHAIR],
    timing: { seconds: 2, holdSeconds: 2, restSeconds: 0.2 },
    cues: [{ type: "breath", phase: "out" }],
    keyframes: [
      { spine: { ribExpansion: 0.012, bellyExpansion: 0.02 } },
      {
        spine: { ribExpansion: 0, bellyExpansion: 0 },
        face: { lipPursing: 1 },
      },
    ],
  },
  {
    id: "rib-expansion-breathing",
    posture: SEATED,
    camera: { yaw: -34, fit: UPPER_BODY },
    props: [CHAIR],
    timing: BREATH_TIMING,
    cues: [
      { type: "breath", phase: "in" },
      {
        type: "release",
        at: { between: ["leftPalm", "rightPalm"] },
        radius: 0.17,
      },
    ],
    keyframes: [
      { arms: { ...HAND_ON_RIBS, elbowToward: [1, -0.7, -0.7] } },
      {
        spine: { ribExpansion: 0.02, upperFlexion: -4 },
        arms: { relativeTo: "thoracic", palm: [0.155, 0.035, 0.112] },
      },
    ],
  },
  {
    id: "huff-breathing",
    posture: SEATED,
    camera: { yaw: -62, fit: UPPER_BODY, padding: 0.05 },
    props: [CHAIR],
    timing: {
      seconds: 0.5,
      returnSeconds: 1.5,
      holdSeconds: 0.8,
      restSeconds: 1,
    },
    cues: [{ type: "breath", phase: "out" }],
    keyframes: [
      {
        spine: { ribExpansion: 0.012, bellyExpansion: 0.025 },
        rightArm: HAND_ON_BELLY,
        leftArm: {
          palm: [0.02, 1.14, 0.29],
          normal: [0, 0, 1],
          elbowToward: [0.4, -1, 0.3],
        },
      },
      {
        spine: { ribExpansion: 0, bellyExpansion: -0.01, upperFlexion: 6 },
        neck: { flexion: -5 },
        face: { mouthOpening: 1 },
      },
    ],
  },
  {
    id: "breathing-with-arm-raise",
    posture: SEATED,
    camera: { yaw: -34, fit: UPPER_BODY },
    props: [CHAIR],
    timing: BREATH_TIMING,
    cues: [{ type: "breath", phase: "in" }],
    keyframes: [
      { arms: { ...ARM_AT_SIDE, abduction: 14, elbow: 8 } },
      {
        arms: {
          flexion: -6,
          abduction: 140,
          rotation: 80,
          pronation: 0,
          hand: FLAT_HAND,
        },
        spine: { ribExpansion: 0.016 },
      },
    ],
  },
  {
    id: "supported-cough",
    posture: SEATED,
    camera: { yaw: -48, fit: UPPER_BODY, padding: 0.06 },
    props: [
      CHAIR,
      {
        type: "pillow",
        position: { bone: "thoracic", offset: [0, 0.04, 0.11] },
        pitch: 90,
        width: 0.36,
        depth: 0.28,
        height: 0.09,
      },
    ],
    timing: {
      seconds: 0.5,
      returnSeconds: 1.5,
      holdSeconds: 0.8,
      restSeconds: 1,
    },
    cues: [{ type: "breath", phase: "out" }],
    keyframes: [
      {
        arms: {
          relativeTo: "thoracic",
          palm: [0.04, 0.09, 0.2],
          normal: [0.1, 0, 1],
          elbowToward: [1, -0.7, 0.3],
          protraction: 0.03,
          hand: CUPPED_HAND,
        },
        rightArm: { relativeTo: "thoracic", palm: [0.04, -0.03, 0.2] },
      },
      {
        pelvis: { pitch: 6 },
        spine: { flexion: 10 },
        neck: { flexion: -6 },
        face: { mouthOpening: 1 },
      },
    ],
  },
];

export { EXERCISES };
