import {
  type Arrow,
  type Exercise,
  HAND_ON_HIP,
  PRONE_ON_ELBOWS,
  SIDE_LYING,
  SIDE_LYING_MAT,
  type Timing,
  extendPosture,
  solveContact,
  solveCoordinate,
} from "../../authoring";
import { LONG_PRONE_MAT, TUCKED_TOES } from "../upper-body-presets";

/** Height of the shoulder's underside above a vertical upper arm whose elbow is on the mat. */
const PROPPED_SHOULDER_HEIGHT = 0.276;
const PLANK_TIMING: Timing = { seconds: 1.3, holdSeconds: 2.5 };

const PROPPED_ON_FOREARMS = extendPosture(PRONE_ON_ELBOWS, {
  spine: {
    flexion: solveContact("leftShoulder", -35, PROPPED_SHOULDER_HEIGHT),
  },
  neck: { flexion: 14 },
  arms: {
    palm: [0.15, 0.003, 0.745],
    fingers: [0, 0, 1],
    elbowToward: [0, -1, 1],
  },
});

const PROPPED_ON_RIGHT_FOREARM = extendPosture(SIDE_LYING, {
  pelvis: { obliquity: -26 },
  spine: {
    sideBend: solveContact("rightShoulder", -20, PROPPED_SHOULDER_HEIGHT),
  },
  neck: { sideBend: 0 },
  rightArm: {
    palm: [-0.31, 0.003, -0.42],
    fingers: [-1, 0, 0],
    elbowToward: [1, -0.7, -1],
    swivel: solveCoordinate("rightElbow", 0, "z", -0.42),
    protraction: 0,
  },
  leftArm: { ...HAND_ON_HIP, protraction: 0 },
});

const PLANK_ARROW: Arrow = {
  at: "buttocks",
  direction: [0, 0.24, 0],
  offset: [0, 0.15, 0],
};
const SIDE_PLANK_ARROW: Arrow = {
  at: "leftHip",
  direction: [0, 0.24, 0],
  offset: [0, 0.1, 0.2],
};

const EXERCISES: Exercise[] = [
  {
    id: "knee-plank",
    posture: PROPPED_ON_FOREARMS,
    camera: { yaw: -84, pitch: 9 },
    props: [LONG_PRONE_MAT],
    timing: PLANK_TIMING,
    arrows: [PLANK_ARROW],
    keyframes: [
      {},
      {
        anchor: { landmark: "leftKnee" },
        pelvis: { pitch: 77 },
        legs: { flexion: 9 },
        neck: { flexion: 0 },
      },
    ],
  },
  {
    id: "forearm-plank",
    posture: extendPosture(PROPPED_ON_FOREARMS, { legs: TUCKED_TOES }),
    camera: { yaw: -80, pitch: 8 },
    props: [LONG_PRONE_MAT],
    timing: PLANK_TIMING,
    arrows: [PLANK_ARROW],
    keyframes: [
      {},
      {
        anchor: { landmark: "leftToe" },
        pelvis: { pitch: 84 },
        legs: { flexion: 3, knee: 1 },
        neck: { flexion: -12 },
      },
    ],
  },
  {
    id: "knee-side-plank",
    posture: extendPosture(PROPPED_ON_RIGHT_FOREARM, {
      legs: { flexion: 8, knee: 88, dorsiflexion: -45 },
      rightLeg: {
        abduction: solveContact("rightKnee", -22),
        rotation: solveContact("rightAnkle", 0, 0.018),
      },
      leftLeg: {
        abduction: solveContact("leftKnee", 14, 0.108),
        rotation: solveContact("leftAnkle", 0, 0.115),
      },
    }),
    camera: { yaw: -54, pitch: 9 },
    props: [{ type: "mat", position: [0.04, 0, 0], length: 1.6, width: 1.15 }],
    timing: PLANK_TIMING,
    arrows: [SIDE_PLANK_ARROW],
    keyframes: [
      {},
      {
        anchor: { landmark: "rightKnee" },
        pelvis: { obliquity: -22 },
        rightLeg: { abduction: 2, dorsiflexion: -55 },
        leftLeg: { dorsiflexion: -55 },
      },
    ],
  },
  {
    id: "side-plank",
    posture: extendPosture(PROPPED_ON_RIGHT_FOREARM, {
      legs: { flexion: 0, knee: 2, dorsiflexion: 0 },
      rightLeg: { abduction: solveContact("rightAnkle", -22, 0.015) },
      leftLeg: { abduction: solveContact("leftAnkle", 18, 0.11) },
    }),
    camera: { yaw: -58, pitch: 8 },
    props: [{ ...SIDE_LYING_MAT, position: [-0.12, 0, 0.15], length: 1.85 }],
    timing: PLANK_TIMING,
    arrows: [SIDE_PLANK_ARROW],
    keyframes: [
      {},
      {
        anchor: { landmark: "rightAnkle" },
        pelvis: { obliquity: -16 },
        rightLeg: { abduction: -1 },
      },
    ],
  },
];

export { EXERCISES };
