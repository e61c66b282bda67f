import {
  ARM_AT_SIDE,
  CHAIR_ON_LEFT,
  type Exercise,
  RELAXED_HAND,
  STANDING_PINNED,
  STRETCH_TIMING,
  extendPosture,
} from "../../authoring";
import {
  HOLDING_CHAIR_ON_LEFT,
  TOUCHING_WALL_ON_LEFT,
  WALL_ON_LEFT,
} from "../leg-presets";

const BESIDE_CHAIR = extendPosture(STANDING_PINNED, HOLDING_CHAIR_ON_LEFT, {
  legs: { toeOut: 0 },
  rightArm: ARM_AT_SIDE,
});
const BALANCE_HOLD = {
  posture: BESIDE_CHAIR,
  props: [CHAIR_ON_LEFT],
  cues: [{ type: "hold" }],
  timing: STRETCH_TIMING,
} satisfies Partial<Exercise>;

const EXERCISES: Exercise[] = [
  {
    id: "feet-together-stand",
    ...BALANCE_HOLD,
    camera: { yaw: -14, pitch: 12 },
    timing: { seconds: 2, holdSeconds: 2.5 },
    arrows: [
      { at: "rightAnkle", offset: [-0.36, 0, 0], direction: [0.26, 0, 0] },
    ],
    keyframes: [
      {
        anchor: { position: [-0.01, 0.92, 0.02] },
        rightLeg: { pin: [-0.17, 0, 0] },
      },
      {
        anchor: { position: [0.052, 0.92, 0.02] },
        rightLeg: { pin: [0, 0, 0], arc: 0.05 },
        pauseSeconds: 0.3,
      },
      {
        leftArm: {
          palm: [0.41, 1, 0.15],
          fingers: [1, 0, 1],
          hand: RELAXED_HAND,
        },
      },
    ],
  },
  {
    id: "semi-tandem-stand",
    ...BALANCE_HOLD,
    camera: {
      yaw: -62,
      pitch: 30,
      fit: ["belly", "leftPalm", "rightHeel", "rightToe"],
    },
    arrows: [
      { at: "rightToe", offset: [-0.06, 0, 0.04], direction: [0.1, 0, 0.24] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0.055, 0.92, 0.1] },
        rightLeg: { pin: [0.005, 0, 0.17], arc: 0.06 },
      },
    ],
  },
  {
    id: "tandem-stand",
    ...BALANCE_HOLD,
    camera: { yaw: -40, pitch: 18 },
    props: [
      CHAIR_ON_LEFT,
      { type: "floorLine", position: [0.105, 0, 0.2], length: 1 },
    ],
    arrows: [
      { at: "rightToe", offset: [-0.02, 0, 0.05], direction: [0.16, 0, 0.22] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0.07, 0.92, 0.07] },
        rightLeg: { pin: [-0.04, 0.07, 0.21] },
      },
      {
        anchor: { position: [0.105, 0.92, 0.15] },
        rightLeg: { pin: [0.105, 0, 0.285] },
      },
    ],
  },
  {
    id: "single-leg-stand",
    ...BALANCE_HOLD,
    camera: { yaw: -46 },
    arrows: [{ landmark: "rightHeel", offset: [-0.06, 0.04, -0.1] }],
    keyframes: [
      {},
      {
        anchor: { position: [0.07, 0.92, 0.02] },
        rightLeg: { pin: [-0.04, 0.18, -0.3], heelLift: 62, toeExtension: -62 },
      },
    ],
  },
  {
    id: "balance-pad-stand",
    ...BALANCE_HOLD,
    posture: extendPosture(STANDING_PINNED, TOUCHING_WALL_ON_LEFT),
    camera: { yaw: -40 },
    props: [WALL_ON_LEFT, { type: "balancePad", position: [0, 0, 0.06] }],
    arrows: [{ landmark: "rightHeel", offset: [-0.08, 0.06, -0.1] }],
    keyframes: [
      {
        anchor: { position: [0, 0.97, 0.02] },
        legs: { pin: [0.09, 0.055, 0], toeOut: 3 },
      },
      {
        anchor: { position: [0.06, 0.965, 0.02] },
        rightLeg: { pin: [-0.05, 0.24, -0.3], heelLift: 62, toeExtension: -62 },
        rightArm: { abduction: 28 },
      },
    ],
  },
];

export { EXERCISES };
