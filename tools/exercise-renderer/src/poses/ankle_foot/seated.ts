import { BOTH_FEET, LOWER_LEGS, RIGHT_FOOT } from "./views";
import {
  CHAIR,
  type CameraSettings,
  type Exercise,
  ISOMETRIC_TIMING,
  SEATED,
  createCircle,
  extendPosture,
} from "../../authoring";

const ON_CHAIR = { posture: SEATED, isBarefoot: true, props: [CHAIR] };
const FOOT_RAISED = extendPosture(SEATED, {
  leftLeg: { pin: [0.125, 0, 0.27] },
  rightLeg: { flexion: 89, abduction: 5, knee: 40, dorsiflexion: 0 },
});
const SIDE_VIEW: CameraSettings = {
  yaw: -72,
  fit: [...LOWER_LEGS, "buttocks"],
  padding: 0.08,
};
/** The strokes of a capital A as [inversion, dorsiflexion]. */
const LETTER_A = [
  [-22, -40],
  [2, 16],
  [26, -40],
  [16, -17],
  [-12, -17],
];

const EXERCISES: Exercise[] = [
  {
    id: "ankle-circles",
    ...ON_CHAIR,
    posture: FOOT_RAISED,
    camera: { yaw: -60, pitch: 8, fit: LOWER_LEGS },
    timing: { playback: "cycle", seconds: 2.4 },
    arrows: [
      {
        around: "rightAnkle",
        axis: [0, 0, -1],
        from: [0, 0.11, 0],
        degrees: 300,
        offset: [0, 0.06, 0.29],
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      rightLeg: { dorsiflexion: 31 * cosine - 15, inversion: 24 * sine + 4 },
    })),
  },
  {
    id: "ankle-alphabet",
    ...ON_CHAIR,
    posture: FOOT_RAISED,
    camera: { yaw: 24, pitch: 14, fit: BOTH_FEET },
    timing: { playback: "restart", seconds: 2.8 },
    stills: [0.25, 1],
    cues: [{ type: "trail", landmark: "rightToe" }],
    keyframes: LETTER_A.map(([inversion, dorsiflexion]) => ({
      rightLeg: { inversion, dorsiflexion },
      pauseSeconds: 0.1,
    })),
  },
  {
    id: "isometric-ankle-inversion",
    ...ON_CHAIR,
    camera: { yaw: 0, pitch: 32, fit: BOTH_FEET, padding: 0.08 },
    timing: ISOMETRIC_TIMING,
    props: [
      CHAIR,
      { type: "smallBall", position: [0, 0.058, 0.47], radius: 0.06 },
    ],
    cues: [
      {
        type: "press",
        at: "leftBall",
        direction: [-1, 0, 0],
        offset: [0.065, 0, 0],
      },
      {
        type: "press",
        at: "rightBall",
        direction: [1, 0, 0],
        offset: [-0.065, 0, 0],
      },
      { type: "hold" },
    ],
    keyframes: [
      { legs: { pin: [0.097, 0, 0.37], toeOut: 1 } },
      { legs: { toeOut: -3 } },
    ],
  },
  {
    id: "isometric-ankle-eversion",
    ...ON_CHAIR,
    camera: {
      yaw: 12,
      pitch: 30,
      fit: [...BOTH_FEET, [-0.34, 0, 0.47]],
      padding: 0.07,
    },
    timing: ISOMETRIC_TIMING,
    props: [
      CHAIR,
      { type: "wall", position: [-0.32, 0, 0.2], yaw: -90 },
      { type: "smallBall", position: [-0.261, 0.058, 0.46], radius: 0.06 },
    ],
    cues: [
      {
        type: "press",
        at: "rightBall",
        direction: [-1, 0, 0],
        offset: [0.065, 0, 0],
      },
      { type: "hold" },
    ],
    keyframes: [
      { rightLeg: { pin: [-0.16, 0, 0.37], toeOut: 3 } },
      { rightLeg: { toeOut: 8 } },
    ],
  },
  {
    id: "seated-heel-raise",
    ...ON_CHAIR,
    camera: SIDE_VIEW,
    arrows: [
      {
        at: "rightHeel",
        direction: [0, 0.13, 0],
        offset: [-0.08, 0.01, -0.04],
      },
    ],
    keyframes: [
      { legs: { pin: [0.125, 0, 0.38] } },
      { legs: { heelLift: 36 } },
    ],
  },
  {
    id: "seated-toe-raise",
    ...ON_CHAIR,
    camera: SIDE_VIEW,
    arrows: [{ landmark: "leftToe", offset: [0, 0.04, 0.06], gain: 1.3 }],
    keyframes: [{ legs: { pin: [0.125, 0, 0.43] } }, { legs: { toeLift: 28 } }],
  },
  {
    id: "foot-ball-roll",
    ...ON_CHAIR,
    camera: { yaw: -80, pitch: 6, fit: RIGHT_FOOT, padding: 0.12 },
    props: [
      CHAIR,
      {
        type: "smallBall",
        position: [-0.13, 0.033, 0.53],
        radius: 0.033,
        end: { position: [-0.13, 0.033, 0.61] },
      },
    ],
    arrows: [
      {
        at: "rightToe",
        direction: [0, 0, 0.16],
        offset: [0, 0.08, -0.04],
        isTwoWay: true,
      },
    ],
    keyframes: [
      {
        leftLeg: { pin: [0.125, 0, 0.25] },
        rightLeg: { pin: [-0.125, 0.043, 0.42], toeOut: 0, toeLift: 7 },
      },
      { rightLeg: { pin: [-0.125, 0.06, 0.63], toeLift: 10 } },
    ],
  },
];

export { EXERCISES };
