import {
  CHAIR,
  type Cue,
  type Exercise,
  FIST,
  HAND_ON_BELLY,
  HAND_ON_THIGH,
  HEAD_ON_PILLOW,
  HOOK_LYING,
  ISOMETRIC_TIMING,
  type Point,
  SEATED,
  STANDING,
  SUPINE_PILLOW,
  extendPosture,
} from "../../authoring";
import { HOOK_LYING_MAT } from "../leg-presets";

const LIFT_CUE: Cue = { type: "pelvicFloor", action: "lift" };
const SUSTAINED_CONTRACTION = {
  cues: [LIFT_CUE, { type: "hold" }],
  timing: ISOMETRIC_TIMING,
  keyframes: [{}, { spine: { bellyExpansion: -0.008 } }],
} satisfies Partial<Exercise>;
const HEAD_TO_KNEES: Point[] = ["crown", "leftKnee", "rightKnee"];

const EXERCISES: Exercise[] = [
  {
    id: "lying-pelvic-floor-squeeze",
    ...SUSTAINED_CONTRACTION,
    posture: extendPosture(HOOK_LYING, HEAD_ON_PILLOW, {
      legs: { pin: [0.15, 0, 0.49] },
    }),
    camera: { yaw: -82, pitch: 15 },
    props: [HOOK_LYING_MAT, SUPINE_PILLOW],
  },
  {
    id: "seated-pelvic-floor-squeeze",
    ...SUSTAINED_CONTRACTION,
    posture: extendPosture(SEATED, {
      legs: { pin: [0.18, 0, 0.35], swivel: 8 },
    }),
    camera: { yaw: -78 },
    props: [CHAIR],
  },
  {
    id: "standing-pelvic-floor-squeeze",
    ...SUSTAINED_CONTRACTION,
    posture: STANDING,
    camera: { yaw: -46 },
  },
  {
    id: "quick-pelvic-floor-squeeze",
    posture: extendPosture(SEATED, {
      pelvis: { pitch: 20 },
      spine: { flexion: 8 },
      neck: { flexion: -16 },
      legs: { pin: [0.2, 0, 0.35], swivel: 10 },
      arms: { ...HAND_ON_THIGH, palm: [0.016, -0.35, 0.07] },
    }),
    camera: { yaw: -72 },
    props: [CHAIR],
    cues: [LIFT_CUE],
    timing: { seconds: 0.35, holdSeconds: 0.3, restSeconds: 1 },
    keyframes: SUSTAINED_CONTRACTION.keyframes,
  },
  {
    id: "pelvic-floor-knack",
    posture: extendPosture(STANDING, { leftArm: HAND_ON_BELLY }),
    camera: { yaw: -56, fit: HEAD_TO_KNEES },
    cues: [LIFT_CUE],
    timing: { holdSeconds: 1.2 },
    keyframes: [
      {},
      {
        neck: { flexion: 8 },
        spine: { upperFlexion: 5 },
        face: { mouthOpening: 0.5 },
        rightArm: {
          relativeTo: "head",
          grasp: [0.01, -0.05, 0.17],
          elbowToward: [0.5, -1, 0],
          pronation: 20,
          hand: FIST,
        },
      },
    ],
  },
];

export { EXERCISES };
