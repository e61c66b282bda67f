import { FRONT_TABLE, restForearm } from "./setups";
import {
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  GRIPPING_HAND,
  ISOMETRIC_TIMING,
  SEATED,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "isometric-wrist-extension",
    posture: restForearm(0.003, [0, 1, 0], 0.06),
    camera: {
      yaw: 48,
      pitch: 22,
      fit: ["leftElbow", "leftFingertip", "rightElbow"],
      padding: 0.08,
    },
    props: [FRONT_TABLE],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "leftFingertip",
        direction: [0, 1, 0],
        offset: [0, 0.11, 0.03],
      },
      { type: "hold" },
    ],
    keyframes: [
      {
        rightArm: {
          relativeTo: "otherHand",
          palm: [0.02, -0.07, 0],
          normal: [1, 0, 0],
          elbowToward: [1, -0.4, 0],
          protraction: 0.03,
          hand: CUPPED_HAND,
        },
      },
      {},
    ],
  },
  {
    id: "towel-wring",
    posture: SEATED,
    camera: {
      yaw: -30,
      pitch: 20,
      fit: ["crown", "leftGrip", "rightGrip", "rightElbow"],
      padding: 0.08,
    },
    props: [
      CHAIR,
      {
        type: "towelRoll",
        position: {
          between: ["leftGrip", "rightGrip"],
          offset: [0, -0.022, 0],
        },
        radius: 0.022,
        length: 0.42,
      },
    ],
    arrows: [
      {
        around: "leftGrip",
        axis: [-1, 0, 0],
        from: [0.14, -0.04, 0.07],
        degrees: 130,
      },
      {
        around: "rightGrip",
        axis: [1, 0, 0],
        from: [-0.17, 0.08, -0.01],
        degrees: 130,
      },
    ],
    keyframes: [
      {
        arms: {
          grasp: [0.1, 0.85, 0.4],
          thumbToward: [-1, 0, 0],
          elbowToward: [0.3, -1, 0],
          hand: GRIPPING_HAND,
        },
        leftArm: { wristExtension: -28 },
        rightArm: { wristExtension: 45 },
      },
      { leftArm: { wristExtension: 45 }, rightArm: { wristExtension: -28 } },
    ],
  },
];

export { EXERCISES };
