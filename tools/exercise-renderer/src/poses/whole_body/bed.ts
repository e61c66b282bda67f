import {
  ARMS_CROSSED,
  BED,
  BED_UNDER_SEATED,
  type Exercise,
  HAND_ON_THIGH,
  HOOK_LYING,
  type Keyframe,
  type Prop,
  SEATED,
  SUPINE_PILLOW,
  extendPosture,
  solveContact,
} from "../../authoring";
import { HAND_BESIDE_NAVEL } from "../leg-presets";

const WIDE_BED: Prop = { ...BED, width: 1.2 };
const SITTING_ON_BED: Keyframe = {
  anchor: { position: [0, 0.535, -0.08] },
  pelvis: { obliquity: 0 },
  neck: { sideBend: 0 },
  legs: { target: [0.1, 0.087, 0.33], dorsiflexion: 0 },
};
const LYING_ON_RIGHT_SIDE: Keyframe = {
  anchor: { position: [0, 0.605, -0.16] },
  pelvis: { obliquity: 84 },
  rightLeg: { target: [0.55, 0.49, -0.04] },
  leftLeg: { target: [0.55, 0.59, -0.04] },
};
const HALFWAY_UP: Keyframe = {
  anchor: { position: [0, 0.59, -0.1] },
  pelvis: { obliquity: 48 },
  rightLeg: { target: [0.3, 0.3, 0.33] },
  leftLeg: { target: [0.39, 0.39, 0.33] },
};

const createPillow = (x: number): Prop => ({
  type: "pillow",
  position: [x, 0.44, -0.18],
  yaw: 90,
  height: 0.13,
  width: 0.45,
  depth: 0.32,
});

const EXERCISES: Exercise[] = [
  {
    id: "bed-roll",
    posture: HOOK_LYING,
    camera: { yaw: -52, pitch: 28 },
    props: [
      WIDE_BED,
      { ...SUPINE_PILLOW, position: [0, 0, -0.72], width: 0.7, height: 0.11 },
    ],
    timing: { seconds: 2.2 },
    arrows: [
      {
        around: "belly",
        axis: [0, 0, 1],
        from: [0.12, 0.3, 0.1],
        degrees: 105,
      },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      {
        anchor: { landmark: "pelvis", position: [0.12, 0.115, 0] },
        pelvis: { pitch: -92 },
        neck: { flexion: 26 },
        leftLeg: { target: [0.19, 0.087, 0.5], dorsiflexion: -35 },
        rightLeg: { target: [0.05, 0.087, 0.5], dorsiflexion: -35 },
        leftArm: HAND_BESIDE_NAVEL,
        rightArm: {
          target: [-0.42, 0.04, -0.14],
          thumbToward: [-0.5, 0.3, -1],
          elbowToward: [0, -1, 0],
          protraction: -0.01,
        },
      },
      {
        anchor: { position: [0.08, 0.14, 0] },
        pelvis: { pitch: -89, roll: -32 },
        neck: { flexion: 14, rotation: -30 },
        leftArm: {
          flexion: 68,
          abduction: -14,
          rotation: -50,
          elbow: 35,
          pronation: 30,
          protraction: 0.035,
        },
        leftLeg: { target: [0.16, 0.11, 0.5] },
      },
      {
        anchor: { position: [-0.04, 0.168, 0] },
        pelvis: { pitch: -90, roll: -90, obliquity: -7 },
        neck: { flexion: 0, rotation: 0, sideBend: 20 },
        leftArm: {
          palm: [-0.36, 0.003, -0.24],
          fingers: [-1, 0, -0.3],
          elbowToward: [1, -0.8, 0.5],
        },
        rightArm: { target: [-0.48, 0.04, -0.58], protraction: 0.03 },
        rightLeg: { target: [0, 0.05, 0.55], dorsiflexion: -15 },
        leftLeg: { target: [0, 0.145, 0.55], swivel: -6, dorsiflexion: -15 },
      },
    ],
  },
  {
    id: "bed-scoot",
    posture: HOOK_LYING,
    camera: {
      yaw: -40,
      pitch: 20,
      fit: ["crown", "leftToe", "rightToe", "leftFingertip", "rightFingertip"],
      padding: 0.2,
    },
    props: [WIDE_BED],
    timing: { playback: "restart", seconds: 3 },
    stills: [0, 0.4],
    skippedChecks: ["sliding"],
    arrows: [
      {
        around: "rightHip",
        axis: [0, 0, 1],
        from: [0.16, 0.1, 0],
        degrees: 130,
        offset: [-0.2, -0.12, 0.12],
      },
    ],
    keyframes: [
      { arms: { palm: [0.42, 0.003, 0] }, legs: { pin: [0.11, 0, 0.49] } },
      { pelvis: { pitch: -108 } },
      {
        pelvis: { yaw: -18 },
        leftLeg: { toeOut: 23 },
        rightLeg: { toeOut: -13 },
      },
      { pelvis: { pitch: solveContact("buttocks", -90) }, pauseSeconds: 0.2 },
      {
        rightLeg: { pin: [-0.26, 0, 0.49], arc: 0.05 },
        rightArm: { palm: [-0.46, 0.003, -0.02], arc: 0.04 },
      },
      {
        anchor: { position: [-0.15, 0, -0.44] },
        pelvis: { yaw: 0 },
        legs: { toeOut: 5 },
        leftLeg: { pin: [-0.04, 0, 0.49], arc: 0.05 },
        leftArm: { palm: [0.2, 0.003, 0.07], arc: 0.04 },
      },
    ],
  },
  {
    id: "lying-to-sitting",
    posture: SEATED,
    camera: { yaw: -14, pitch: 14 },
    props: [BED_UNDER_SEATED, createPillow(-0.72)],
    timing: { seconds: 2.6 },
    arrows: [
      { landmark: "crown", offset: [-0.02, 0.08, 0], range: [0.5, 0.75] },
      {
        at: "leftAnkle",
        offset: [0.14, 0, 0.3],
        direction: [-0.1, -0.38, 0.1],
      },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      {
        ...LYING_ON_RIGHT_SIDE,
        neck: { sideBend: 14 },
        leftArm: {
          palm: [-0.345, 0.443, 0.16],
          fingers: [-1, 0, 0.1],
          elbowToward: [0.6, -0.5, 1],
          protraction: 0.035,
        },
        rightArm: {
          target: [-0.56, 0.48, 0.17],
          elbowToward: [0, -1, 0],
          swivel: solveContact("rightElbow", 0, 0.44),
          thumbToward: [0.3, 1, 0],
          protraction: 0.03,
        },
      },
      {
        anchor: { position: [0, 0.605, -0.14] },
        rightLeg: { target: [0.45, 0.48, 0.3] },
        leftLeg: { target: [0.47, 0.58, 0.3] },
      },
      {
        ...HALFWAY_UP,
        pelvis: { obliquity: 62 },
        spine: { rotation: -14 },
        neck: { sideBend: 0 },
        rightArm: { target: [-0.54, 0.48, 0.26] },
      },
      {
        ...SITTING_ON_BED,
        anchor: { position: [0, 0.555, -0.08] },
        pelvis: { obliquity: 22 },
        spine: { rotation: 0 },
        leftArm: { palm: [-0.18, 0.78, 0.28] },
        rightArm: { palm: [-0.46, 0.445, 0.14], elbowToward: [0.5, -0.5, -1] },
      },
      { ...SITTING_ON_BED, arms: { ...HAND_ON_THIGH, protraction: 0 } },
    ],
  },
  {
    id: "brandt-daroff",
    posture: extendPosture(SEATED, ARMS_CROSSED),
    camera: { yaw: 0, pitch: 6 },
    props: [BED_UNDER_SEATED, createPillow(-0.72), createPillow(0.72)],
    stills: [1 / 3, 1],
    timing: {
      playback: "alternate",
      seconds: 1.8,
      holdSeconds: 2,
      restSeconds: 1,
    },
    arrows: [
      { landmark: "crown", offset: [-0.08, 0.06, 0], range: [0.42, 0.88] },
    ],
    cues: [{ type: "hold" }],
    skippedChecks: ["sliding"],
    keyframes: [
      SITTING_ON_BED,
      { neck: { rotation: 45 }, pauseSeconds: 0.4 },
      HALFWAY_UP,
      {
        ...LYING_ON_RIGHT_SIDE,
        neck: { sideBend: 14 },
        rightLeg: { target: [0.5, 0.5, 0.14], arc: 0.1 },
        leftLeg: { target: [0.5, 0.6, 0.14], arc: 0.1 },
      },
    ],
  },
  {
    id: "seated-arm-weight-bearing",
    posture: SEATED,
    camera: { yaw: -12, pitch: 10 },
    props: [{ ...BED_UNDER_SEATED, length: 1.6 }],
    timing: { holdSeconds: 1.5 },
    arrows: [{ landmark: "rightShoulder", offset: [-0.2, 0.12, 0], gain: 1.5 }],
    keyframes: [
      {
        rightArm: {
          palm: [-0.38, 0.443, 0],
          fingers: [-1, 0, 0.5],
          elbowToward: [0.3, 0, -1],
          elevation: -0.025,
        },
      },
      {
        anchor: { position: [-0.02, 0.54, -0.04] },
        pelvis: { obliquity: 12 },
        spine: { sideBend: 5 },
        neck: { sideBend: -10 },
        rightArm: { elevation: 0.03 },
      },
    ],
  },
];

export { EXERCISES };
