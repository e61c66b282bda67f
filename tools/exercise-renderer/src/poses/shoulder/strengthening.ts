import {
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  GRIPPING_HAND,
  HAND_ON_OTHER_SHOULDER,
  HOOK_LYING,
  QUADRUPED,
  QUADRUPED_MAT,
  SEATED,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  createCircle,
  placeHandOnWall,
} from "../../authoring";
import { BENT_ARM_AT_SIDE, DUMBBELLS } from "../upper-body-presets";

const BALL_RADIUS = 0.09;
const BALL_WALL_Z = 0.747;

const EXERCISES: Exercise[] = [
  {
    id: "side-lying-external-rotation",
    posture: SIDE_LYING,
    camera: {
      yaw: -52,
      pitch: 16,
      fit: [...UPPER_BODY, "rightKnee"],
      padding: 0.14,
    },
    props: [
      SIDE_LYING_MAT,
      SIDE_LYING_PILLOW,
      { type: "dumbbell", side: "left" },
    ],
    arrows: [
      { landmark: "leftGrip", range: [0.25, 1], offset: [-0.03, 0.06, 0] },
    ],
    keyframes: [
      {
        leftArm: {
          ...BENT_ARM_AT_SIDE,
          flexion: 6,
          rotation: -38,
          protraction: 0,
        },
      },
      { leftArm: { rotation: 55 } },
    ],
  },
  {
    id: "dumbbell-scaption",
    posture: STANDING,
    camera: { yaw: -22, pitch: 20 },
    // From the front, arms in a V look like arms out to the sides. The lines show the angle.
    props: [
      ...DUMBBELLS,
      { type: "floorLine", position: [0.42, 0, 0.28], yaw: 45, length: 0.7 },
      { type: "floorLine", position: [-0.42, 0, 0.28], yaw: -45, length: 0.7 },
    ],
    arrows: [
      { landmark: "leftGrip", range: [0.25, 0.95], offset: [0.08, 0, 0] },
      { landmark: "rightGrip", range: [0.25, 0.95], offset: [-0.09, 0, 0] },
    ],
    keyframes: [
      {
        arms: {
          flexion: 3,
          abduction: 10,
          elbow: 5,
          pronation: 0,
          hand: GRIPPING_HAND,
        },
      },
      { arms: { flexion: 88, abduction: 45 } },
    ],
  },
  {
    id: "dumbbell-overhead-press",
    posture: SEATED,
    camera: { yaw: -22 },
    props: [CHAIR, ...DUMBBELLS],
    arrows: [
      { landmark: "leftGrip", range: [0.25, 1], offset: [0.04, 0, 0] },
      { landmark: "rightGrip", range: [0.25, 1], offset: [-0.04, 0, 0] },
    ],
    keyframes: [
      {
        arms: {
          grasp: [0.36, 1.14, 0.08],
          elbowToward: [0.8, -1, 0.3],
          thumbToward: [-1, 0, -0.2],
        },
      },
      { arms: { grasp: [0.22, 1.635, 0.02] } },
    ],
  },
  {
    id: "serratus-punch",
    posture: HOOK_LYING,
    camera: { yaw: -86, pitch: 8, fit: UPPER_BODY, padding: 0.12 },
    props: [SUPINE_MAT, { type: "dumbbell", side: "right" }],
    timing: { seconds: 1 },
    arrows: [
      { at: "rightWrist", direction: [0, 0.2, 0], offset: [0, 0, 0.18] },
    ],
    keyframes: [
      {
        rightArm: { flexion: 90, abduction: 2, elbow: 2, hand: GRIPPING_HAND },
      },
      { rightArm: { protraction: 0.06 } },
    ],
  },
  {
    id: "wall-ball-circles",
    posture: STANDING,
    camera: { yaw: -124, fit: UPPER_BODY, padding: 0.14 },
    props: [
      { type: "wall", position: [-0.1, 0, BALL_WALL_Z] },
      {
        type: "smallBall",
        radius: BALL_RADIUS,
        position: { landmark: "rightPalm", offset: [0, 0.01, BALL_RADIUS] },
      },
    ],
    timing: { playback: "cycle", seconds: 1.8 },
    arrows: [
      {
        around: [-0.19, 1.43, BALL_WALL_Z - BALL_RADIUS],
        axis: [0, 0, 1],
        from: [0.19, 0.11, 0],
        degrees: 285,
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      rightArm: {
        ...placeHandOnWall([
          -0.19 + 0.05 * sine,
          1.45 - 0.05 * cosine,
          BALL_WALL_Z - 2 * BALL_RADIUS,
        ]),
        hand: CUPPED_HAND,
      },
    })),
  },
  {
    id: "quadruped-shoulder-tap",
    posture: QUADRUPED,
    camera: { yaw: -32, pitch: 6 },
    props: [QUADRUPED_MAT],
    timing: { playback: "alternate", seconds: 1.1 },
    arrows: [
      { at: "leftWrist", direction: [-0.2, 0.27, 0], offset: [-0.07, 0.07, 0] },
    ],
    keyframes: [
      {},
      {
        leftArm: {
          target: [0.06, 0.22, 0.38],
          elbowToward: [0.5, -1, 0.6],
          pronation: 20,
        },
      },
      { leftArm: HAND_ON_OTHER_SHOULDER },
    ],
  },
];

export { EXERCISES };
