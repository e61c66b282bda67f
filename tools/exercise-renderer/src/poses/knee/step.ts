import {
  type Exercise,
  STANDING_PINNED,
  STRETCH_TIMING,
  extendPosture,
  solveContact,
} from "../../authoring";
import {
  HAND_ON_WAIST,
  STEP_UP_KEYFRAMES,
  TOUCHING_WALL_ON_LEFT,
  WALL_ON_LEFT,
} from "../leg-presets";

const EXERCISES: Exercise[] = [
  {
    id: "forward-step-up",
    posture: STANDING_PINNED,
    camera: { yaw: -82 },
    props: [{ type: "step", position: [0, 0, 0.45] }],
    stills: [1 / 3, 1],
    timing: { seconds: 2.2 },
    arrows: [
      { at: "belly", offset: [0, -0.05, 0.14], direction: [0, 0.22, 0.22] },
    ],
    keyframes: [{}, ...STEP_UP_KEYFRAMES],
  },
  {
    id: "lateral-step-up",
    posture: extendPosture(STANDING_PINNED, { arms: HAND_ON_WAIST }),
    camera: { yaw: -24 },
    props: [
      { type: "step", position: [-0.26, 0, 0.06], width: 0.44, depth: 0.5 },
    ],
    arrows: [
      { at: "rightHip", offset: [-0.3, -0.18, 0], direction: [-0.1, 0.28, 0] },
    ],
    keyframes: [
      {
        anchor: { position: [0.02, 0.92, -0.02] },
        pelvis: { pitch: 8 },
        leftLeg: { pin: [0.14, 0, 0] },
        rightLeg: { pin: [-0.16, 0.16, 0], swivel: 6 },
      },
      {
        anchor: { position: [-0.1, 1.08, 0.02] },
        pelvis: { pitch: 0 },
        leftLeg: { pin: [0.07, 0.17, 0] },
      },
    ],
  },
  {
    id: "forward-step-down",
    posture: extendPosture(STANDING_PINNED, { arms: HAND_ON_WAIST }),
    camera: { yaw: -86 },
    props: [{ type: "step", position: [0, 0, 0.03], height: 0.14 }],
    arrows: [
      { at: "rightToe", offset: [0, 0.08, 0.12], direction: [0, -0.24, 0] },
    ],
    keyframes: [
      {
        anchor: { position: [0.05, 1.06, 0.02] },
        leftLeg: { pin: [0.105, 0.14, 0] },
        rightLeg: { pin: [-0.08, 0.19, 0.32], toeLift: 22 },
      },
      {
        anchor: { position: [0.05, 0.87, -0.02] },
        pelvis: { pitch: 15 },
        neck: { flexion: -6 },
        rightLeg: { pin: [-0.08, 0, 0.32] },
      },
    ],
  },
  {
    id: "standing-hamstring-stretch",
    posture: STANDING_PINNED,
    camera: { yaw: -80 },
    props: [{ type: "step", position: [0, 0, 0.6] }],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "head", offset: [0, 0.02, 0.2], range: [0.05, 0.8] }],
    keyframes: [
      {
        arms: HAND_ON_WAIST,
        rightLeg: {
          flexion: solveContact("rightHeel", 36, 0.16),
          knee: 1,
          dorsiflexion: 2,
        },
      },
      {
        anchor: { position: [0, 0.895, -0.01] },
        pelvis: { pitch: 36 },
        neck: { flexion: -12 },
        rightLeg: { flexion: solveContact("rightHeel", 74, 0.16) },
      },
    ],
  },
  {
    id: "step-knee-flexion-stretch",
    posture: extendPosture(STANDING_PINNED, TOUCHING_WALL_ON_LEFT, {
      leftArm: { palm: [0.52, 1.32, 0.42] },
      rightArm: HAND_ON_WAIST,
    }),
    camera: { yaw: -68 },
    props: [
      { ...WALL_ON_LEFT, width: 1.4 },
      { type: "step", position: [0, 0, 0.5], height: 0.3 },
    ],
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      { at: "rightKnee", offset: [0, 0.02, 0.12], direction: [0, -0.04, 0.28] },
    ],
    keyframes: [
      {
        anchor: { position: [0, 0.92, 0.07] },
        leftLeg: { pin: [0.105, 0, -0.08] },
        rightLeg: { pin: [-0.105, 0.3, 0.42], toeOut: 2 },
      },
      { anchor: { position: [0, 0.84, 0.28] }, pelvis: { pitch: 8 } },
    ],
  },
];

export { EXERCISES };
