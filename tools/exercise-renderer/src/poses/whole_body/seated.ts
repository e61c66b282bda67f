import {
  CHAIR,
  type Exercise,
  FLAT_HAND,
  HAND_ON_THIGH,
  SEATED,
  UPPER_BODY,
  claspHands,
  createGrip,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "seated-side-reach",
    posture: SEATED,
    camera: { yaw: -8 },
    props: [CHAIR],
    arrows: [
      { at: "rightWrist", offset: [0, 0.12, 0], direction: [-0.32, 0, 0] },
    ],
    keyframes: [
      {
        legs: { pin: [0.17, 0, 0.35] },
        rightArm: {
          flexion: 0,
          abduction: 85,
          elbow: 4,
          pronation: 0,
          hand: FLAT_HAND,
        },
      },
      {
        anchor: { position: [-0.03, 0.542, -0.04] },
        pelvis: { obliquity: 13 },
        spine: { sideBend: 7 },
        neck: { sideBend: -12 },
        rightArm: { abduction: 110 },
      },
    ],
  },
  {
    id: "seated-forward-reach",
    posture: SEATED,
    camera: { yaw: -68 },
    props: [CHAIR],
    arrows: [
      { at: "rightPalm", offset: [0, 0, 0.12], direction: [0, -0.03, 0.28] },
    ],
    keyframes: [
      { arms: claspHands(0.02, 0.57) },
      {
        pelvis: { pitch: 30 },
        spine: { flexion: 6 },
        neck: { flexion: -20 },
        arms: claspHands(0.34, 0.53),
      },
    ],
  },
  {
    id: "nose-to-knee",
    posture: SEATED,
    camera: { yaw: -38 },
    props: [CHAIR],
    timing: { playback: "alternate", seconds: 1.2, restSeconds: 1 },
    arrows: [
      { landmark: "nose", offset: [0.1, 0.04, 0.2], range: [0.05, 0.8] },
    ],
    keyframes: [
      {
        legs: { pin: [0.17, 0, 0.35], swivel: 6 },
        arms: { ...HAND_ON_THIGH, elbowToward: [1, -0.3, -0.6] },
      },
      {
        pelvis: { pitch: 28 },
        spine: { flexion: 42, sideBend: 16, rotation: -8 },
        neck: { flexion: 14 },
        arms: {
          ...HAND_ON_THIGH,
          palm: [0.03, -0.34, 0.068],
          elbowToward: [1, -0.5, -0.3],
        },
      },
    ],
  },
  {
    id: "hand-to-mouth",
    posture: SEATED,
    camera: { yaw: -56, fit: UPPER_BODY, padding: 0.08 },
    props: [CHAIR, { type: "table", position: [0, 0, 0.5] }],
    timing: { seconds: 1.8 },
    arrows: [
      { landmark: "rightGrip", offset: [0, 0.05, 0.1], range: [0.1, 0.85] },
    ],
    keyframes: [
      {
        rightArm: {
          grasp: [-0.16, 0.77, 0.42],
          thumbToward: [0, 1, 0],
          elbowToward: [0.5, -1, 0],
          hand: createGrip(0.45),
        },
      },
      {
        rightArm: {
          grasp: [-0.02, 1.1, 0.16],
          thumbToward: [0.3, 0.7, -0.6],
          arc: 0.05,
        },
      },
    ],
  },
];

export { EXERCISES };
