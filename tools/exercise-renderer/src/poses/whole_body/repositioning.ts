import {
  ARMS_CROSSED,
  BED,
  type Exercise,
  SUPINE,
  SUPINE_PILLOW,
  extendPosture,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "epley-maneuver",
    posture: extendPosture(SUPINE, ARMS_CROSSED),
    camera: { yaw: -118, pitch: 26 },
    props: [
      { ...BED, position: [0.12, 0, 0.05] },
      {
        ...SUPINE_PILLOW,
        position: [0.14, 0, -0.4],
        width: 0.62,
        height: 0.1,
        depth: 0.3,
      },
    ],
    timing: { playback: "restart", seconds: 5.6, holdSeconds: 1.2 },
    stills: [2 / 8, 5 / 8],
    arrows: [
      {
        around: "head",
        axis: [0, 0, 1],
        from: [0.24, 0.1, 0],
        degrees: 115,
        offset: [0, 0.2, -0.1],
      },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      {
        anchor: { landmark: "pelvis", position: [0.2, 0.1, 0] },
        pelvis: { pitch: -18 },
        spine: { flexion: 20 },
        neck: { flexion: 0 },
        leftLeg: { target: [0.29, 0.088, 0.83] },
        rightLeg: { target: [0.11, 0.088, 0.83] },
      },
      { neck: { rotation: 45 }, pauseSeconds: 0.6 },
      {
        anchor: { position: [0.2, 0.115, 0] },
        pelvis: { pitch: -79 },
        spine: { flexion: -6 },
        neck: { flexion: -46 },
        pauseSeconds: 2,
      },
      { neck: { rotation: -45 }, pauseSeconds: 2 },
      {
        anchor: { position: [0.14, 0.15, 0] },
        pelvis: { pitch: -82, roll: -40, obliquity: -5 },
        neck: { flexion: -20 },
        leftLeg: { target: [0.2, 0.12, 0.62] },
        rightLeg: { target: [0.05, 0.07, 0.62] },
      },
      {
        anchor: { position: [0.04, 0.168, 0] },
        pelvis: { pitch: -90, roll: -90, obliquity: -13 },
        spine: { flexion: 0 },
        neck: { flexion: 0, sideBend: 38 },
        leftLeg: { target: [-0.08, 0.15, 0.55] },
        rightLeg: { target: [-0.08, 0.05, 0.55] },
        pauseSeconds: 2,
      },
      {
        leftLeg: { target: [-0.42, 0.14, 0.47] },
        rightLeg: { target: [-0.42, 0.04, 0.45] },
      },
      {
        anchor: { position: [-0.02, 0.15, 0] },
        pelvis: { obliquity: -42 },
        neck: { sideBend: 0 },
        leftLeg: { target: [-0.45, -0.05, 0.39] },
        rightLeg: { target: [-0.45, -0.14, 0.3] },
      },
      {
        anchor: { position: [-0.04, 0.095, 0] },
        pelvis: { obliquity: -90 },
        neck: { rotation: 0 },
        legs: { dorsiflexion: 0 },
        leftLeg: { target: [-0.45, -0.353, 0.1] },
        rightLeg: { target: [-0.45, -0.353, -0.1] },
      },
    ],
  },
];

export { EXERCISES };
