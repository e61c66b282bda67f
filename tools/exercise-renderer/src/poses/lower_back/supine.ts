import {
  ARMS_CROSSED,
  type Exercise,
  HOOKED_HAND,
  HOOK_LYING,
  STRETCH_TIMING,
  SUPINE_MAT,
  extendPosture,
  holdKnee,
  holdThigh,
  solveContact,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "pelvic-tilt",
    posture: extendPosture(HOOK_LYING, ARMS_CROSSED),
    camera: {
      yaw: -90,
      pitch: 4,
      fit: ["crown", "rightKnee", "buttocks"],
      padding: 0.12,
    },
    props: [SUPINE_MAT],
    timing: { seconds: 1.2, holdSeconds: 2 },
    cues: [
      {
        type: "press",
        at: { landmark: "lowerBack", y: 0 },
        direction: [0, -1, 0],
      },
    ],
    arrows: [
      {
        around: "pelvis",
        axis: [-1, 0, 0],
        from: [0, 0.22, 0.03],
        degrees: 42,
      },
    ],
    keyframes: [
      { pelvis: { tilt: 14 } },
      { pelvis: { tilt: -10 }, spine: { bellyExpansion: -0.01 } },
    ],
  },
  {
    id: "single-knee-to-chest",
    posture: HOOK_LYING,
    camera: { yaw: -80, pitch: 15 },
    props: [SUPINE_MAT],
    timing: { ...STRETCH_TIMING, seconds: 2 },
    arrows: [{ landmark: "rightKnee", offset: [0, 0.13, 0] }],
    keyframes: [
      {},
      {
        rightLeg: { flexion: 92, knee: 112, dorsiflexion: -20 },
        leftArm: { flexion: 35, abduction: 4, elbow: 60 },
        rightArm: { flexion: 35, abduction: 32, rotation: 12, elbow: 64 },
      },
      {
        rightLeg: { flexion: 120, knee: 118, dorsiflexion: -20 },
        ...holdKnee("right"),
      },
      { rightLeg: { flexion: 132, knee: 130 } },
    ],
  },
  {
    id: "double-knee-to-chest",
    posture: HOOK_LYING,
    camera: { yaw: -72, pitch: 18 },
    props: [SUPINE_MAT],
    timing: { ...STRETCH_TIMING, seconds: 2 },
    arrows: [{ landmark: "leftKnee", offset: [0, 0.11, 0] }],
    keyframes: [
      {},
      {
        legs: { flexion: 116, abduction: 2, knee: 115, dorsiflexion: -20 },
        arms: {
          relativeTo: "shank",
          palm: [0.052, -0.07, 0.025],
          normal: [1, 0, 0.5],
          elbowToward: [1, -0.3, -0.4],
          protraction: 0.02,
          hand: HOOKED_HAND,
        },
      },
      { legs: { flexion: 130, knee: 130 }, pelvis: { tilt: -8 } },
    ],
  },
  {
    id: "knee-rolls",
    posture: extendPosture(HOOK_LYING, {
      legs: {
        target: [0.06, 0.087, 0.47],
        flexion: 0,
        dorsiflexion: -34,
        swivel: -2,
      },
      arms: {
        palm: [0.6, 0.003, -0.07],
        fingers: [1, 0, 1],
        elbowToward: [1, 1, -0.05],
      },
    }),
    camera: { yaw: -16, pitch: 32 },
    props: [
      { ...SUPINE_MAT, position: [0, 0, -0.05], length: 1.75, width: 1.5 },
    ],
    timing: { playback: "alternate" },
    arrows: [
      {
        around: [0, 0.1, 0.25],
        axis: [0, 0, -1],
        from: [-0.42, 0.3, 0],
        degrees: 108,
        isTwoWay: true,
      },
    ],
    keyframes: [
      {},
      {
        pelvis: { roll: 32, pitch: solveContact("buttocks", -90, 0.025) },
        spine: { rotation: -32 },
        leftLeg: { target: [0.1, 0.088, 0.47], swivel: 12 },
        rightLeg: { target: [-0.02, 0.11, 0.47], swivel: -16 },
      },
    ],
  },
  {
    id: "lying-sciatic-nerve-glide",
    posture: extendPosture(
      HOOK_LYING,
      { rightLeg: { flexion: 100, knee: 105, dorsiflexion: -15 } },
      holdThigh("right")
    ),
    camera: { yaw: -82, pitch: 14 },
    props: [SUPINE_MAT],
    timing: { seconds: 2.4, holdSeconds: 0.2 },
    stills: [0, 0.75],
    arrows: [
      { landmark: "rightToe", range: [0.06, 0.45], offset: [0, 0.03, 0.05] },
    ],
    keyframes: [
      {},
      { rightLeg: { knee: 65 } },
      { rightLeg: { knee: 25 }, pauseSeconds: 0 },
      { rightLeg: { dorsiflexion: 18 }, pauseSeconds: 0.1 },
      { rightLeg: { dorsiflexion: -40 } },
    ],
  },
];

export { EXERCISES };
