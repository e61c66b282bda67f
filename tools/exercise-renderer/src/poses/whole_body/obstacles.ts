import {
  type Exercise,
  type Prop,
  STANDING_PINNED,
  extendPosture,
} from "../../authoring";
import { STEP_UP_KEYFRAMES, WALL_ON_LEFT } from "../leg-presets";

const STAIRCASE: Prop[] = [
  { type: "wall", position: [0.42, 0, 0.5], yaw: 90, width: 1.7, height: 2 },
  ...[1, 2, 3].map((level): Prop => ({
    type: "step",
    position: [0.04, 0, 0.11 + 0.32 * level],
    height: 0.16 * level,
    depth: 0.32,
  })),
  { type: "rail", from: [0.34, 0.9, 0], to: [0.34, 1.5, 1.2], overhang: 0.05 },
];

const EXERCISES: Exercise[] = [
  {
    id: "obstacle-step-over",
    posture: STANDING_PINNED,
    camera: { yaw: -74 },
    props: [
      { ...WALL_ON_LEFT, width: 1.6 },
      { type: "towelRoll", position: [0, 0, 0.08], length: 0.6 },
    ],
    timing: { playback: "restart", seconds: 2.6 },
    stills: [0, 0.25],
    arrows: [
      {
        around: [-0.1, 0.05, 0.13],
        axis: [1, 0, 0],
        from: [0, 0.17, -0.22],
        degrees: 120,
      },
    ],
    keyframes: [
      {
        anchor: { position: [0, 0.92, -0.26] },
        legs: { pin: [0.1, 0, -0.28] },
      },
      {
        anchor: { position: [0.04, 0.92, -0.22] },
        rightLeg: { pin: [-0.1, 0.28, 0.04], arc: 0.06 },
      },
      {
        anchor: { position: [0, 0.9, 0.06] },
        rightLeg: { pin: [-0.1, 0, 0.28], arc: 0.08 },
        leftLeg: { heelLift: 22 },
        pauseSeconds: 0.1,
      },
      {
        anchor: { position: [-0.04, 0.92, 0.26] },
        leftLeg: {
          pin: [0.1, 0.22, 0],
          heelLift: 50,
          toeExtension: -50,
          arc: 0.08,
        },
      },
      {
        anchor: { position: [0, 0.92, 0.3] },
        leftLeg: {
          pin: [0.1, 0, 0.28],
          heelLift: 0,
          toeExtension: 0,
          arc: 0.08,
        },
      },
    ],
  },
  {
    id: "stair-climb",
    posture: STANDING_PINNED,
    camera: { yaw: -72 },
    timing: { playback: "restart", seconds: 2.4, holdSeconds: 0.8 },
    stills: [1 / 3, 1],
    props: STAIRCASE,
    arrows: [
      { at: "belly", offset: [-0.2, -0.3, 0.4], direction: [0, 0.2, 0.3] },
    ],
    keyframes: [
      {
        leftArm: {
          grasp: [0.34, 1.16, 0.52],
          thumbToward: [0, 0.45, 0.9],
          elbowToward: [0.2, -0.5, -1],
        },
      },
      ...STEP_UP_KEYFRAMES,
    ],
  },
  {
    id: "stair-descent",
    posture: extendPosture(STANDING_PINNED, { pelvis: { yaw: 180 } }),
    camera: { yaw: -108 },
    timing: { playback: "restart", seconds: 2.4, holdSeconds: 0.8 },
    stills: [0, 0.5],
    props: STAIRCASE,
    arrows: [
      { at: "belly", offset: [-0.2, -0.4, -0.2], direction: [0, -0.2, -0.3] },
    ],
    keyframes: [
      {
        anchor: { position: [0, 1.08, 0.47] },
        leftLeg: { pin: [-0.105, 0.16, 0.49] },
        rightLeg: { pin: [0.105, 0.16, 0.49] },
        rightArm: {
          grasp: [0.34, 1.02, 0.24],
          thumbToward: [0, -0.45, -0.9],
          elbowToward: [0.2, -0.5, -1],
        },
      },
      {
        anchor: { position: [0.04, 1.04, 0.42] },
        leftLeg: { pin: [-0.105, 0.17, 0.17], arc: 0.04 },
      },
      {
        anchor: { position: [0, 0.91, 0.26] },
        leftLeg: { pin: [-0.105, 0, 0.13] },
        rightLeg: { heelLift: 28 },
        pauseSeconds: 0.2,
      },
      {
        anchor: { position: [-0.04, 0.92, 0.15] },
        rightLeg: { pin: [0.105, 0.16, 0.17], heelLift: 10, arc: 0.04 },
      },
      {
        anchor: { position: [0, 0.92, 0.11] },
        rightLeg: { pin: [0.105, 0, 0.13], heelLift: 0 },
      },
    ],
  },
];

export { EXERCISES };
