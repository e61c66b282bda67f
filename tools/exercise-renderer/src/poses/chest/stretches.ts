import {
  CHAIR,
  type Exercise,
  FLAT_HAND,
  STRETCH_TIMING,
  extendPosture,
  placeHandOnWall,
  solveCoordinate,
} from "../../authoring";
import { SEATED_FORWARD, STRIDE_STANCE } from "../upper-body-presets";

const DOORWAY_Z = 0.1;
const ELBOW_ON_FRAME_Z = DOORWAY_Z - 0.038;

const EXERCISES: Exercise[] = [
  {
    id: "doorway-chest-stretch",
    posture: extendPosture(STRIDE_STANCE, {
      leftLeg: { pin: [0.11, 0, -0.24] },
      rightLeg: { pin: [-0.11, 0, 0.24] },
    }),
    camera: { yaw: -132, pitch: 5 },
    props: [{ type: "doorway", position: [0, 0, DOORWAY_Z], width: 0.76 }],
    timing: STRETCH_TIMING,
    arrows: [{ at: "midBack", direction: [0, 0, 0.32], offset: [0, 0, -0.5] }],
    keyframes: [
      {
        anchor: { position: [0, 0.9, -0.06] },
        arms: {
          ...placeHandOnWall([0.44, 1.66, DOORWAY_Z]),
          elbowToward: [1, -1, 0],
        },
        leftArm: {
          swivel: solveCoordinate("leftElbow", 0, "z", ELBOW_ON_FRAME_Z),
        },
        rightArm: {
          swivel: solveCoordinate("rightElbow", 0, "z", ELBOW_ON_FRAME_Z),
        },
      },
      {
        anchor: { position: [0, 0.86, 0.11] },
        pelvis: { pitch: 7 },
        neck: { flexion: -5 },
        arms: { protraction: -0.025 },
      },
    ],
  },
  {
    id: "seated-chest-opener",
    posture: SEATED_FORWARD,
    camera: { yaw: -24, pitch: 16 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "leftFingertip", range: [0.12, 0.6], offset: [0.04, 0, 0] },
      { landmark: "rightFingertip", range: [0.25, 0.75] },
    ],
    keyframes: [
      {
        arms: {
          flexion: 72,
          abduction: 4,
          elbow: 8,
          pronation: 0,
          hand: FLAT_HAND,
        },
      },
      {
        arms: {
          target: [0.66, 0.86, -0.14],
          elbowToward: [0, -1, -0.5],
          thumbToward: [0, 1, 0],
          protraction: -0.03,
        },
        spine: { upperFlexion: -10 },
        neck: { flexion: 6 },
      },
    ],
  },
];

export { EXERCISES };
