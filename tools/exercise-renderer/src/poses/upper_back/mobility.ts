import {
  ARMS_CROSSED,
  CHAIR,
  type Exercise,
  FLAT_HAND,
  HAND_BEHIND_HEAD,
  QUADRUPED,
  QUADRUPED_MAT,
  SEATED,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  STANDING,
  STRETCH_TIMING,
  UPPER_BODY,
  claspHands,
  extendPosture,
  solveContact,
} from "../../authoring";
import { SEATED_FORWARD } from "../upper-body-presets";

const EXERCISES: Exercise[] = [
  {
    id: "wall-angel",
    posture: STANDING,
    camera: { yaw: -18, fit: UPPER_BODY },
    props: [
      {
        type: "wall",
        position: [0, 0, -0.105],
        yaw: 180,
        width: 1.5,
        height: 2.2,
      },
    ],
    timing: { seconds: 1.8 },
    arrows: [
      {
        at: "leftFingertip",
        direction: [-0.04, 0.26, 0],
        offset: [0, 0.05, 0],
      },
      {
        at: "rightFingertip",
        direction: [0.04, 0.26, 0],
        offset: [0, 0.05, 0],
      },
    ],
    keyframes: [
      {
        arms: {
          target: [0.46, 1.5, -0.075],
          elbowToward: [1, -1, -0.15],
          thumbToward: [-1, 0, 0],
          protraction: -0.03,
          hand: FLAT_HAND,
        },
      },
      { arms: { target: [0.39, 1.85, -0.075] } },
    ],
  },
  {
    id: "seated-thoracic-extension",
    posture: extendPosture(SEATED, { anchor: { position: [0, 0.53, -0.07] } }),
    camera: { yaw: -62 },
    props: [CHAIR],
    timing: { seconds: 1.5, holdSeconds: 1.2 },
    arrows: [{ landmark: "crown", offset: [0, 0.08, -0.02], gain: 1.3 }],
    keyframes: [{ arms: HAND_BEHIND_HEAD }, { spine: { upperFlexion: -30 } }],
  },
  {
    id: "seated-trunk-rotation",
    posture: extendPosture(SEATED_FORWARD, ARMS_CROSSED),
    camera: { yaw: -10, pitch: 14 },
    props: [CHAIR],
    arrows: [
      {
        around: "midBack",
        axis: [0, 1, 0],
        from: [-0.3, -0.04, 0.1],
        degrees: 150,
        offset: [0, 0, 0.09],
      },
    ],
    keyframes: [{}, { spine: { rotation: 48 }, neck: { rotation: 12 } }],
  },
  {
    id: "open-book",
    posture: extendPosture(SIDE_LYING, {
      rightLeg: { target: [-0.2, 0.05, 0.54] },
      leftLeg: { target: [-0.2, 0.145, 0.54] },
      arms: {
        flexion: 86,
        rotation: 0,
        elbow: 3,
        pronation: 0,
        hand: FLAT_HAND,
      },
      rightArm: { abduction: solveContact("rightWrist") },
    }),
    camera: {
      yaw: -52,
      pitch: 36,
      fit: [...UPPER_BODY, "leftToe", "rightToe"],
    },
    props: [
      { ...SIDE_LYING_MAT, position: [-0.2, 0, -0.05], width: 1.3 },
      { ...SIDE_LYING_PILLOW, position: [0.08, 0, -0.715], width: 0.56 },
    ],
    timing: { seconds: 2.2, holdSeconds: 1 },
    // The lower arm slides as the chest rolls onto its back.
    skippedChecks: ["sliding"],
    arrows: [{ landmark: "leftFingertip", range: [0.3, 0.9] }],
    keyframes: [
      { leftArm: { abduction: -30 } },
      {
        rightArm: { flexion: 77, protraction: 0 },
        leftArm: { abduction: 92, protraction: -0.02 },
        spine: { rotation: 55, flexion: -10 },
        neck: {
          rotation: 35,
          sideBend: -6,
          flexion: 14,
        },
      },
    ],
  },
  {
    id: "thread-the-needle",
    posture: QUADRUPED,
    camera: { yaw: 32, pitch: 14 },
    props: [{ ...QUADRUPED_MAT, position: [0.15, 0, -0.14], width: 1.2 }],
    timing: { seconds: 2, holdSeconds: 1.2 },
    arrows: [{ at: [-0.08, 0.1, 0.14], direction: [0.62, 0, -0.06] }],
    keyframes: [
      { leftArm: { palm: [0.22, 0.003, 0.37] } },
      { rightArm: { target: [-0.1, 0.2, 0.22], elbowToward: [1, -0.2, 0.3] } },
      {
        pelvis: { pitch: 92 },
        legs: { flexion: 92 },
        spine: { rotation: 25 },
        leftArm: { elbowToward: [1, -0.8, -0.4] },
        rightArm: {
          target: [0.16, 0.15, 0.13],
          elbowToward: [1, -0.2, 0.3],
          pronation: 0,
        },
      },
      {
        pelvis: { pitch: 106 },
        legs: { flexion: 106 },
        spine: { flexion: 10, rotation: 60 },
        neck: { rotation: 20, sideBend: -15 },
        rightArm: {
          target: [0.485, 0.05, 0.08],
          pronation: -10,
          wristExtension: -10,
          protraction: 0.035,
        },
      },
    ],
  },
  {
    id: "upper-back-stretch",
    posture: SEATED,
    camera: { yaw: -76, fit: UPPER_BODY, padding: 0.12 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    arrows: [{ at: "rightGrip", direction: [0, 0, 0.2], offset: [0, 0, 0.08] }],
    keyframes: [
      { arms: claspHands(0.07, 0.42) },
      {
        pelvis: { pitch: -6 },
        spine: { flexion: 10, upperFlexion: 26 },
        neck: { flexion: 22 },
        arms: { ...claspHands(0.38, 0.56), protraction: 0.05 },
      },
    ],
  },
];

export { EXERCISES };
