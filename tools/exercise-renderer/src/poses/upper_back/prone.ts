import {
  type Arrow,
  type Exercise,
  PRONE_MAT,
  type Prop,
  type Timing,
  UPPER_BODY,
  extendPosture,
} from "../../authoring";
import {
  FOREHEAD_TOWEL,
  PRONE_ARMS_AT_SIDES,
  PRONE_FOREHEAD_ON_TOWEL,
} from "../upper-body-presets";

const WIDE_PRONE_MAT: Prop = {
  ...PRONE_MAT,
  position: [0, 0, 0.05],
  length: 2.35,
  width: 1.15,
};
const LIFT_ARROWS: Arrow[] = [
  { at: "leftPalm", direction: [0, 0.22, 0], offset: [0.07, 0.07, 0] },
  { at: "rightPalm", direction: [0, 0.22, 0], offset: [-0.07, 0.07, 0] },
];
const LIFT_TIMING: Timing = { seconds: 1.1, holdSeconds: 1 };

const EXERCISES: Exercise[] = [
  {
    id: "prone-t-raise",
    posture: PRONE_FOREHEAD_ON_TOWEL,
    camera: { yaw: -20, pitch: 15, fit: UPPER_BODY, padding: 0.14 },
    props: [{ ...WIDE_PRONE_MAT, width: 1.9 }, FOREHEAD_TOWEL],
    timing: LIFT_TIMING,
    arrows: LIFT_ARROWS,
    keyframes: [
      {
        arms: {
          target: [0.712, 0.026, 0.48],
          elbowToward: [0, -1, -0.3],
          thumbToward: [0, 0, 1],
          wristExtension: 6,
        },
      },
      {
        arms: {
          target: [0.706, 0.24, 0.48],
          protraction: -0.03,
          wristExtension: 0,
        },
      },
    ],
  },
  {
    id: "prone-y-raise",
    posture: PRONE_FOREHEAD_ON_TOWEL,
    camera: { yaw: -104, pitch: 17, fit: UPPER_BODY, padding: 0.18 },
    props: [WIDE_PRONE_MAT, FOREHEAD_TOWEL],
    timing: LIFT_TIMING,
    arrows: LIFT_ARROWS,
    keyframes: [
      {
        arms: {
          target: [0.43, 0.046, 0.945],
          elbowToward: [1, -0.5, 0],
          thumbToward: [0, 1, 0],
        },
      },
      { arms: { target: [0.43, 0.24, 0.94], protraction: -0.02 } },
    ],
  },
  {
    id: "prone-w-raise",
    posture: PRONE_FOREHEAD_ON_TOWEL,
    camera: { yaw: -7, pitch: 25, fit: UPPER_BODY, padding: 0.18 },
    props: [WIDE_PRONE_MAT, FOREHEAD_TOWEL],
    timing: LIFT_TIMING,
    arrows: LIFT_ARROWS,
    keyframes: [
      {
        arms: {
          target: [0.46, 0.024, 0.54],
          elbowToward: [0.3, -1, 0.06],
          thumbToward: [-1, 0, 0],
          wristExtension: 4,
        },
      },
      { arms: { target: [0.46, 0.2, 0.53], protraction: -0.03 } },
    ],
  },
  {
    id: "prone-arm-extension",
    posture: extendPosture(PRONE_FOREHEAD_ON_TOWEL, PRONE_ARMS_AT_SIDES),
    camera: { yaw: -78, pitch: 10, fit: UPPER_BODY, padding: 0.2 },
    props: [PRONE_MAT, FOREHEAD_TOWEL],
    timing: LIFT_TIMING,
    arrows: [
      { at: "rightPalm", direction: [0, 0.32, 0.03], offset: [0, 0.04, 0] },
    ],
    keyframes: [{}, { arms: { flexion: -20, protraction: -0.03 } }],
  },
];

export { EXERCISES };
