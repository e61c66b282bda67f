import {
  type CameraSettings,
  type Exercise,
  HEAD_AND_SHOULDERS,
  HEAD_ON_PILLOW,
  HOOK_LYING,
  QUADRUPED,
  QUADRUPED_MAT,
  SEATED,
  STANDING,
  SUPINE_MAT,
  SUPINE_PILLOW,
  extendPosture,
  solveContact,
} from "../../authoring";

const PROFILE_VIEW: CameraSettings = {
  yaw: -86,
  pitch: 3,
  fit: HEAD_AND_SHOULDERS,
  padding: 0.06,
};
const LYING_VIEW: CameraSettings = {
  yaw: -88,
  pitch: 8,
  fit: ["crown", "nose", "sternum", "upperBack"],
  padding: 0.11,
};

const EXERCISES: Exercise[] = [
  {
    id: "chin-tuck",
    posture: SEATED,
    camera: PROFILE_VIEW,
    timing: { seconds: 1.1, holdSeconds: 1.8 },
    cues: [{ type: "hold" }],
    arrows: [{ at: "chin", direction: [0, 0, -0.09], offset: [0, 0.01, 0.13] }],
    keyframes: [
      { neck: { retraction: -15, nod: -2 } },
      { neck: { retraction: 13, nod: 4 } },
    ],
  },
  {
    id: "lying-chin-nod",
    posture: HOOK_LYING,
    camera: LYING_VIEW,
    props: [
      SUPINE_MAT,
      { type: "towel", position: [0, 0, -0.72], height: 0.03, depth: 0.2 },
    ],
    timing: { seconds: 1.1, holdSeconds: 1.8 },
    cues: [{ type: "hold" }],
    arrows: [
      { around: "head", axis: [1, 0, 0], from: [0, 0.17, 0.02], degrees: 38 },
    ],
    keyframes: [
      { neck: { flexion: solveContact("head", 5, 0.026), nod: -12 } },
      { neck: { nod: 17 } },
    ],
  },
  {
    id: "neck-rotation",
    posture: SEATED,
    camera: { yaw: 0, pitch: 10, fit: HEAD_AND_SHOULDERS, padding: 0.06 },
    arrows: [
      {
        around: "crown",
        axis: [0, -1, -0.3],
        from: [0.05, 0, 0.12],
        degrees: 110,
        offset: [0, 0.07, 0],
      },
    ],
    keyframes: [{}, { neck: { rotation: -68 } }],
  },
  {
    id: "neck-side-bend",
    posture: STANDING,
    camera: { yaw: 4, pitch: 3, fit: HEAD_AND_SHOULDERS, padding: 0.06 },
    arrows: [{ landmark: "crown", offset: [-0.02, 0.05, 0] }],
    keyframes: [{}, { neck: { sideBend: 36 } }],
  },
  {
    id: "neck-flexion",
    posture: SEATED,
    camera: PROFILE_VIEW,
    arrows: [{ landmark: "forehead", offset: [0, 0, 0.06] }],
    keyframes: [{}, { neck: { flexion: 42, retraction: -6 } }],
  },
  {
    id: "neck-extension",
    posture: SEATED,
    camera: PROFILE_VIEW,
    arrows: [{ landmark: "nose", offset: [0, 0.05, 0.1] }],
    keyframes: [
      { neck: { retraction: 3 } },
      { neck: { flexion: -38, retraction: 0, nod: -8 } },
    ],
  },
  {
    id: "lying-neck-rotation",
    posture: extendPosture(HOOK_LYING, HEAD_ON_PILLOW),
    camera: { yaw: -50, pitch: 42, fit: HEAD_AND_SHOULDERS, padding: 0.13 },
    props: [SUPINE_MAT, SUPINE_PILLOW],
    arrows: [
      { around: "head", axis: [0, 0, 1], from: [0, 0.17, -0.1], degrees: 70 },
    ],
    keyframes: [{ neck: { nod: -6 } }, { neck: { rotation: -60 } }],
  },
  {
    id: "chin-tuck-head-lift",
    posture: HOOK_LYING,
    camera: LYING_VIEW,
    props: [SUPINE_MAT],
    arrows: [
      { at: "forehead", direction: [0, 0.09, 0.025], offset: [0, 0.04, 0] },
    ],
    keyframes: [
      {},
      { neck: { nod: 14 } },
      { neck: { flexion: 10, retraction: -5 } },
    ],
  },
  {
    id: "quadruped-neck-retraction",
    posture: QUADRUPED,
    camera: {
      yaw: -86,
      pitch: 8,
      fit: ["crown", "buttocks", "rightWrist", "rightKnee", "rightToe"],
      padding: 0.1,
    },
    props: [QUADRUPED_MAT],
    timing: { holdSeconds: 1.8 },
    cues: [{ type: "hold" }],
    arrows: [{ at: "head", direction: [0, 0.16, 0], offset: [0, 0.13, 0] }],
    keyframes: [
      { neck: { flexion: 14, retraction: -32 } },
      { neck: { flexion: 0, retraction: 10, nod: 6 } },
    ],
  },
  {
    id: "controlled-jaw-opening",
    posture: SEATED,
    camera: { yaw: -30, fit: ["crown", "neckBase"] },
    arrows: [
      { at: "chin", offset: [0.07, 0.04, 0.06], direction: [0, -0.07, 0] },
    ],
    // mouthOpening changes the face without moving a landmark.
    skippedChecks: ["visibleMotion"],
    keyframes: [{}, { face: { mouthOpening: 1 } }],
  },
];

export { EXERCISES };
