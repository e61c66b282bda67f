import {
  type CameraSettings,
  type Exercise,
  GRIPPING_HAND,
  ISOMETRIC_TIMING,
  STRETCH_TIMING,
  SUPINE,
  SUPINE_MAT,
  extendPosture,
  solveContact,
} from "../../authoring";

const SIDE_VIEW: CameraSettings = { yaw: -84, pitch: 13 };
const LEFT_KNEE_BENT = extendPosture(SUPINE, {
  leftLeg: { pin: [0.11, 0, 0.5] },
});

const EXERCISES: Exercise[] = [
  {
    id: "hamstring-set",
    posture: SUPINE,
    camera: SIDE_VIEW,
    props: [SUPINE_MAT],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightHeel",
        direction: [0, -1, 0],
        offset: [-0.06, -0.03, 0],
      },
      {
        type: "tighten",
        at: { bone: "rightThigh", offset: [0.05, -0.22, -0.05] },
        radius: 0.08,
      },
      { type: "hold" },
    ],
    keyframes: [
      {
        rightLeg: {
          flexion: solveContact("rightHeel", 22),
          knee: 48,
          dorsiflexion: -5,
        },
      },
      { rightLeg: { dorsiflexion: 8 } },
    ],
  },
  {
    id: "heel-slide",
    posture: SUPINE,
    camera: SIDE_VIEW,
    props: [SUPINE_MAT],
    timing: { seconds: 1.8 },
    skippedChecks: ["sliding"],
    arrows: [
      { at: "rightHeel", offset: [-0.17, -0.02, 0], direction: [0, 0, -0.38] },
    ],
    keyframes: [
      {},
      {
        rightLeg: {
          flexion: solveContact("rightHeel", 50),
          knee: 108,
          dorsiflexion: -16,
        },
      },
    ],
  },
  {
    id: "short-arc-quad",
    posture: SUPINE,
    camera: SIDE_VIEW,
    props: [
      SUPINE_MAT,
      { type: "foamRoller", position: [-0.16, 0, 0.41], length: 0.3 },
    ],
    arrows: [{ landmark: "rightToe", offset: [0, 0.06, 0.06], gain: 1.1 }],
    keyframes: [
      {
        rightLeg: {
          flexion: 14,
          knee: solveContact("rightHeel", 34),
          dorsiflexion: -5,
        },
      },
      { rightLeg: { knee: 0, dorsiflexion: 8 } },
    ],
  },
  {
    id: "straight-leg-raise",
    posture: LEFT_KNEE_BENT,
    camera: SIDE_VIEW,
    props: [SUPINE_MAT],
    arrows: [
      { landmark: "rightToe", offset: [0, 0.04, 0.02], range: [0.05, 0.7] },
    ],
    keyframes: [{}, { rightLeg: { flexion: 42, dorsiflexion: 5 } }],
  },
  {
    id: "heel-prop",
    posture: LEFT_KNEE_BENT,
    camera: { yaw: -88, pitch: 8 },
    props: [
      SUPINE_MAT,
      { type: "foamRoller", position: [-0.12, 0, 0.77], length: 0.34 },
    ],
    timing: STRETCH_TIMING,
    arrows: [
      { at: "rightKnee", offset: [0, 0.31, 0.02], direction: [0, -0.24, 0] },
    ],
    cues: [{ type: "hold" }],
    keyframes: [
      {
        rightLeg: {
          flexion: solveContact("rightAnkle", 20, 0.145),
          knee: 26,
          dorsiflexion: -8,
        },
      },
      { rightLeg: { flexion: solveContact("rightAnkle", 8, 0.157), knee: 0 } },
    ],
  },
  {
    id: "wall-heel-slide",
    posture: SUPINE,
    camera: { yaw: -98, pitch: 10 },
    timing: { seconds: 1.8, holdSeconds: 1.2 },
    props: [
      { type: "mat", position: [0, 0, -0.2], length: 1.44 },
      { type: "wall", position: [0, 0, 0.56], height: 1.3 },
    ],
    arrows: [
      { at: "rightSole", offset: [-0.3, 0.05, 0.02], direction: [0, -0.36, 0] },
    ],
    keyframes: [
      { legs: { pin: [0.11, 0.76, 0.56], surfacePitch: 90, toeOut: 0 } },
      { rightLeg: { pin: [-0.11, 0.36, 0.56] } },
    ],
  },
  {
    id: "band-leg-press",
    posture: LEFT_KNEE_BENT,
    camera: SIDE_VIEW,
    props: [
      SUPINE_MAT,
      {
        type: "band",
        path: ["leftGrip", { around: "rightFoot" }, "rightGrip"],
      },
    ],
    arrows: [
      { at: "rightSole", offset: [0, 0.05, 0.08], direction: [0, 0.03, 0.32] },
    ],
    keyframes: [
      {
        arms: {
          flexion: -7,
          abduction: 13,
          rotation: -10,
          elbow: 88,
          pronation: 0,
          hand: GRIPPING_HAND,
        },
        rightLeg: { flexion: 92, knee: 100, dorsiflexion: 0 },
      },
      { rightLeg: { flexion: 30, knee: 3 } },
    ],
  },
  {
    id: "ball-hamstring-curl",
    posture: SUPINE,
    camera: SIDE_VIEW,
    props: [
      { ...SUPINE_MAT, position: [0, 0, 0.1], length: 2.05 },
      {
        type: "exerciseBall",
        position: [0, 0.25, 0.8],
        radius: 0.25,
        end: { position: [0, 0.25, 0.6] },
      },
    ],
    arrows: [{ at: "rightToe", offset: [0, 0.1, 0], direction: [0, 0, -0.34] }],
    keyframes: [
      { legs: { target: [0.07, 0.525, 0.728], dorsiflexion: -8 } },
      { legs: { target: [0.07, 0.49, 0.4] } },
    ],
  },
  {
    id: "supine-hamstring-stretch",
    posture: LEFT_KNEE_BENT,
    camera: SIDE_VIEW,
    props: [
      SUPINE_MAT,
      {
        type: "strap",
        path: ["leftGrip", { around: "rightFoot" }, "rightGrip"],
      },
    ],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "rightToe", offset: [0, 0.07, 0.04], range: [0.05, 0.7] },
    ],
    skippedChecks: ["hovering"],
    keyframes: [
      {
        leftArm: { grasp: [0.03, 0.42, 0.01], elbowToward: [1, -0.6, -0.3] },
        rightArm: { grasp: [-0.17, 0.42, 0.01] },
        rightLeg: { flexion: 26, dorsiflexion: 0 },
      },
      {
        leftArm: { grasp: [0.03, 0.49, -0.25] },
        rightArm: { grasp: [-0.17, 0.49, -0.25] },
        rightLeg: { flexion: 74 },
      },
    ],
  },
];

export { EXERCISES };
