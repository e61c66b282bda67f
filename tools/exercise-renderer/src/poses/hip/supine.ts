import {
  type Arrow,
  type Exercise,
  HOOK_LYING,
  ISOMETRIC_TIMING,
  type Keyframe,
  type Prop,
  SUPINE,
  SUPINE_MAT,
  solveContact,
} from "../../authoring";
import { HAND_BESIDE_NAVEL, HOOK_LYING_MAT } from "../leg-presets";

const HIPS_LIFTED: Keyframe = {
  pelvis: { pitch: -118 },
  spine: { flexion: 5 },
  arms: { protraction: -0.01, elevation: -0.005 },
};
const HIP_LIFT_ARROW: Arrow = {
  at: "pubis",
  offset: [0, 0.14, -0.08],
  direction: [0, 0.24, 0],
};
const THIGH_BAND: Prop = {
  type: "band",
  path: [{ around: "leftThigh" }, { around: "rightThigh" }],
};

const EXERCISES: Exercise[] = [
  {
    id: "glute-squeeze",
    posture: SUPINE,
    camera: { yaw: -84, pitch: 15 },
    props: [SUPINE_MAT],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "tighten",
        at: "buttocks",
        offset: [-0.15, -0.01, 0.02],
        radius: 0.11,
      },
      { type: "hold" },
    ],
    keyframes: [
      { arms: HAND_BESIDE_NAVEL },
      {
        pelvis: { pitch: solveContact("buttocks", -90, 0.008), tilt: -3 },
        legs: { rotation: 8 },
      },
    ],
  },
  {
    id: "supine-hip-abduction",
    posture: SUPINE,
    camera: { yaw: -62, pitch: 48 },
    props: [{ ...SUPINE_MAT, position: [-0.13, 0, 0.05], width: 1.05 }],
    arrows: [{ landmark: "rightHeel", offset: [-0.1, 0.03, 0.04] }],
    skippedChecks: ["sliding"],
    keyframes: [
      { arms: { palm: [0.31, 0.003, 0.1] }, rightLeg: { dorsiflexion: 0 } },
      { rightLeg: { abduction: 28 } },
    ],
  },
  {
    id: "supine-hip-rotation",
    posture: SUPINE,
    camera: { yaw: -22, pitch: 28 },
    props: [{ ...SUPINE_MAT, width: 0.85 }],
    arrows: [
      {
        around: "rightHeel",
        axis: [0, 0, 1],
        from: [0.16, 0.28, 0.05],
        degrees: 85,
        isTwoWay: true,
      },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      { legs: { abduction: 8, dorsiflexion: -5 }, rightLeg: { rotation: -32 } },
      { rightLeg: { rotation: 44 } },
    ],
  },
  {
    id: "bent-knee-fallout",
    posture: HOOK_LYING,
    camera: { yaw: -18, pitch: 28 },
    props: [{ ...HOOK_LYING_MAT, width: 0.85 }],
    arrows: [{ landmark: "rightKnee", offset: [-0.1, 0.06, 0] }],
    keyframes: [
      {},
      {
        rightLeg: {
          swivel: 48,
          inversion: 20,
          toeOut: 16,
          pin: [-0.11, 0.012, 0.49],
        },
      },
    ],
  },
  {
    id: "glute-bridge",
    posture: HOOK_LYING,
    camera: { yaw: -82, pitch: 15 },
    props: [HOOK_LYING_MAT],
    arrows: [HIP_LIFT_ARROW],
    keyframes: [{}, HIPS_LIFTED],
  },
  {
    id: "single-leg-bridge",
    posture: HOOK_LYING,
    camera: { yaw: -82, pitch: 15 },
    props: [HOOK_LYING_MAT],
    arrows: [HIP_LIFT_ARROW],
    keyframes: [
      { rightLeg: { flexion: 48, knee: 2, dorsiflexion: -5 } },
      { ...HIPS_LIFTED, rightLeg: { flexion: -4 } },
    ],
  },
  {
    id: "band-bridge",
    posture: HOOK_LYING,
    camera: { yaw: -58, pitch: 22 },
    props: [HOOK_LYING_MAT, THIGH_BAND],
    arrows: [HIP_LIFT_ARROW],
    keyframes: [{ legs: { pin: [0.15, 0, 0.49], swivel: 8 } }, HIPS_LIFTED],
  },
  {
    id: "hip-adduction-squeeze",
    posture: HOOK_LYING,
    camera: { yaw: -22, pitch: 30 },
    timing: ISOMETRIC_TIMING,
    props: [
      HOOK_LYING_MAT,
      {
        type: "smallBall",
        position: { between: ["leftKnee", "rightKnee"] },
        radius: 0.09,
        end: { radius: 0.075 },
      },
    ],
    cues: [
      {
        type: "press",
        at: "leftKnee",
        direction: [-1, 0, 0],
        offset: [0.08, 0, 0],
      },
      {
        type: "press",
        at: "rightKnee",
        direction: [1, 0, 0],
        offset: [-0.08, 0, 0],
      },
      { type: "hold" },
    ],
    keyframes: [{ legs: { swivel: 7 } }, { legs: { swivel: 3.5 } }],
  },
  {
    id: "supine-band-hip-abduction",
    posture: HOOK_LYING,
    camera: { yaw: -148, pitch: 32 },
    props: [{ ...HOOK_LYING_MAT, width: 0.8 }, THIGH_BAND],
    arrows: [
      { landmark: "leftKnee", offset: [0.1, 0.03, 0], gain: 1.3 },
      { landmark: "rightKnee", offset: [-0.1, 0.03, 0], gain: 1.3 },
    ],
    keyframes: [{}, { legs: { swivel: 30 } }],
  },
];

export { EXERCISES };
