import {
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  FLAT_HAND,
  SEATED,
  STRETCH_TIMING,
  UPPER_BODY,
  extendPosture,
} from "../../authoring";
import { SEATED_FORWARD, placeHandOnThigh } from "../upper-body-presets";

const EXERCISES: Exercise[] = [
  {
    id: "seated-forward-bend",
    posture: extendPosture(SEATED_FORWARD, {
      legs: { pin: [0.24, 0, 0.44], swivel: 14, toeOut: 14 },
    }),
    camera: { yaw: -64 },
    props: [CHAIR],
    timing: { ...STRETCH_TIMING, seconds: 2 },
    arrows: [
      { landmark: "crown", range: [0.15, 0.7], offset: [0, 0.04, 0.05] },
    ],
    keyframes: [
      { arms: placeHandOnThigh(0.33) },
      {
        pelvis: { pitch: 18 },
        spine: { flexion: 30 },
        neck: { flexion: 5 },
        arms: {
          relativeTo: "shank",
          palm: [0, 0.02, 0.066],
          normal: [0, 0.9, 1],
          elbowToward: [1, 0.3, -0.6],
          hand: CUPPED_HAND,
        },
      },
      {
        pelvis: { pitch: 42 },
        spine: { flexion: 58 },
        neck: { flexion: 10 },
        arms: {
          relativeTo: "shank",
          palm: [0, -0.3, 0.058],
          normal: [0, 0, 1],
          protraction: 0.02,
        },
      },
    ],
  },
  {
    id: "seated-pelvic-tilt",
    posture: SEATED_FORWARD,
    camera: {
      yaw: -90,
      pitch: 4,
      fit: [...UPPER_BODY, "rightKnee"],
      padding: 0.14,
    },
    props: [CHAIR],
    arrows: [
      { at: "lowerBack", direction: [0, 0.02, 0.2], offset: [0, 0, -0.23] },
      { at: "crown", direction: [0, 0.16, 0], offset: [0, 0.04, -0.03] },
    ],
    keyframes: [
      {
        pelvis: { pitch: -22 },
        spine: { flexion: 44 },
        neck: { flexion: -10 },
      },
      {
        pelvis: { pitch: 12 },
        spine: { flexion: -22, upperFlexion: 8 },
        neck: { flexion: 2 },
      },
    ],
  },
  {
    id: "seated-side-stretch",
    posture: SEATED,
    camera: { yaw: -6 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "leftFingertip", range: [0.15, 0.85], offset: [0, 0.02, 0] },
    ],
    keyframes: [
      {
        leftArm: {
          flexion: 0,
          abduction: 165,
          rotation: 80,
          elbow: 12,
          pronation: 0,
          hand: FLAT_HAND,
        },
        rightArm: { elbowToward: [1, -0.3, -0.7] },
      },
      {
        spine: { sideBend: 32 },
        neck: { sideBend: 6 },
        leftArm: { abduction: 172, elbow: 28 },
      },
    ],
  },
  {
    id: "seated-sciatic-nerve-glide",
    posture: SEATED,
    camera: { yaw: -78 },
    props: [CHAIR],
    timing: { seconds: 1.6, holdSeconds: 0.2, restSeconds: 0.2 },
    arrows: [
      { landmark: "rightToe", range: [0.24, 0.8], offset: [0, 0.02, 0.04] },
      {
        around: "neckBase",
        axis: [-1, 0, 0],
        from: [0, -0.06, 0.36],
        degrees: 52,
      },
    ],
    keyframes: [
      { spine: { upperFlexion: 12 }, neck: { flexion: 38 } },
      {
        spine: { upperFlexion: 0 },
        neck: { flexion: -22 },
        rightLeg: { flexion: 88, knee: 5, dorsiflexion: 16 },
      },
    ],
  },
];

export { EXERCISES };
