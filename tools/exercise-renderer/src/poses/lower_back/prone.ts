import {
  type Arrow,
  type Exercise,
  PRONE_MAT,
  PRONE_ON_ELBOWS,
  STRETCH_TIMING,
  extendPosture,
  solveContact,
} from "../../authoring";
import {
  LONG_PRONE_MAT,
  PRONE_ARMS_AT_SIDES,
  PRONE_FOREHEAD_ON_MAT,
} from "../upper-body-presets";

const CHEST_LIFT_ARROW: Arrow = {
  at: "upperBack",
  direction: [0, 0.26, -0.06],
  offset: [0, 0.17, 0.04],
};

const EXERCISES: Exercise[] = [
  {
    id: "prone-on-elbows",
    posture: PRONE_FOREHEAD_ON_MAT,
    camera: { yaw: -76, pitch: 14 },
    props: [LONG_PRONE_MAT],
    timing: STRETCH_TIMING,
    arrows: [CHEST_LIFT_ARROW],
    // The elbows slide inwards as the chest rises.
    skippedChecks: ["sliding"],
    keyframes: [
      {
        arms: {
          palm: [0.2, 0.003, 0.73],
          fingers: [-0.5, 0, 1],
          elbowToward: [1, -0.6, 0.3],
        },
      },
      {
        pelvis: { pitch: 80 },
        spine: { flexion: solveContact("leftShoulder", -35, 0.268) },
        neck: { flexion: 5, nod: 0 },
        arms: { fingers: [-0.2, 0, 1], elevation: 0, protraction: 0.01 },
      },
    ],
  },
  {
    id: "prone-press-up",
    posture: PRONE_FOREHEAD_ON_MAT,
    camera: { yaw: -80, pitch: 12 },
    props: [PRONE_MAT],
    timing: { seconds: 1.8, holdSeconds: 1 },
    arrows: [CHEST_LIFT_ARROW],
    keyframes: [
      {
        arms: {
          palm: [0.31, 0.003, 0.5],
          fingers: [0, 0, 1],
          elbowToward: [0.4, -1, -0.7],
          swivel: 0,
          elevation: 0,
          protraction: 0,
        },
      },
      {
        pelvis: { pitch: 66 },
        spine: { flexion: -46 },
        neck: { flexion: 0, nod: 0 },
      },
    ],
  },
  {
    id: "prone-back-lift",
    posture: PRONE_FOREHEAD_ON_MAT,
    camera: { yaw: -84, pitch: 12 },
    props: [PRONE_MAT],
    timing: { holdSeconds: 1 },
    arrows: [CHEST_LIFT_ARROW],
    keyframes: [
      PRONE_ARMS_AT_SIDES,
      {
        pelvis: { pitch: 85 },
        spine: { flexion: -22 },
        neck: { flexion: 2, nod: 8 },
        arms: { flexion: -16, protraction: -0.02 },
      },
    ],
  },
  {
    id: "prone-arm-and-leg-lift",
    posture: extendPosture(PRONE_FOREHEAD_ON_MAT, PRONE_ARMS_AT_SIDES, {
      arms: { pronation: 85 },
      leftArm: { flexion: solveContact("leftWrist", 172) },
      rightArm: { flexion: solveContact("rightWrist", 172) },
    }),
    camera: { yaw: -70, pitch: 12 },
    props: [{ ...PRONE_MAT, position: [0, 0, 0.09], length: 2.4 }],
    timing: { playback: "alternate", seconds: 1.1 },
    arrows: [
      { at: "leftPalm", direction: [0, 0.28, 0], offset: [0, 0.07, 0] },
      { at: "rightAnkle", direction: [0, 0.28, 0], offset: [0, 0.1, 0] },
    ],
    keyframes: [
      {},
      {
        spine: { flexion: -7 },
        neck: { flexion: -4 },
        leftArm: { flexion: 186, protraction: -0.01 },
        rightLeg: { flexion: -15, knee: 2 },
      },
    ],
  },
  {
    id: "femoral-nerve-glide",
    posture: PRONE_ON_ELBOWS,
    camera: { yaw: -86, pitch: 12 },
    props: [LONG_PRONE_MAT],
    arrows: [
      { landmark: "rightHeel", offset: [0, 0.05, -0.03], range: [0.1, 0.75] },
      { at: "head", offset: [0, 0, 0.26], direction: [0, 0.2, -0.03] },
    ],
    keyframes: [
      { neck: { flexion: 30 } },
      { neck: { flexion: -30 }, rightLeg: { knee: 95, dorsiflexion: -25 } },
    ],
  },
];

export { EXERCISES };
