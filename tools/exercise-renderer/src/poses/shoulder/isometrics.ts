import {
  type Exercise,
  FIST,
  ISOMETRIC_TIMING,
  type Prop,
  STANDING,
  UPPER_BODY,
  extendPosture,
} from "../../authoring";
import { BENT_ARM_AT_SIDE } from "../upper-body-presets";

const FOLDED_TOWEL = {
  type: "towel",
  width: 0.15,
  depth: 0.15,
  height: 0.04,
} satisfies Prop;
const WALL_ON_RIGHT: Prop = {
  type: "wall",
  position: [-0.325, 0, 0],
  yaw: -90,
};
const STANDING_WITH_BENT_ARM = extendPosture(STANDING, {
  rightArm: { ...BENT_ARM_AT_SIDE, hand: FIST },
});

const EXERCISES: Exercise[] = [
  {
    id: "isometric-shoulder-flexion",
    posture: STANDING_WITH_BENT_ARM,
    camera: { yaw: -100, fit: UPPER_BODY },
    props: [
      { type: "wall", position: [0, 0, 0.405] },
      { ...FOLDED_TOWEL, position: [-0.2, 1.11, 0.405], pitch: -90 },
    ],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightGrip",
        direction: [0, 0, 1],
        offset: [0, 0.14, 0.03],
      },
    ],
    keyframes: [{}, { rightArm: { flexion: 3.5, elbow: 86.5 } }],
  },
  {
    id: "isometric-shoulder-extension",
    posture: STANDING_WITH_BENT_ARM,
    camera: { yaw: -76, fit: UPPER_BODY },
    props: [
      { type: "wall", position: [0, 0, -0.15], yaw: 180 },
      { ...FOLDED_TOWEL, position: [-0.22, 1.14, -0.15], pitch: 90 },
    ],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightElbow",
        direction: [0, 0, -1],
        offset: [0, -0.11, -0.06],
      },
    ],
    keyframes: [
      { rightArm: { flexion: -18, elbow: 100 } },
      { rightArm: { flexion: -19.5 } },
    ],
  },
  {
    id: "isometric-shoulder-abduction",
    posture: STANDING_WITH_BENT_ARM,
    camera: { yaw: 8, pitch: 12, fit: UPPER_BODY },
    props: [
      WALL_ON_RIGHT,
      { ...FOLDED_TOWEL, position: [-0.325, 1.14, 0.02], roll: -90 },
    ],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightElbow",
        direction: [-1, 0, 0],
        offset: [-0.08, -0.12, 0],
      },
    ],
    keyframes: [
      { rightArm: { abduction: 16.5, rotation: -42 } },
      { rightArm: { abduction: 18 } },
    ],
  },
  {
    id: "isometric-external-rotation",
    posture: STANDING_WITH_BENT_ARM,
    camera: { yaw: 20, pitch: 16, fit: UPPER_BODY },
    props: [
      WALL_ON_RIGHT,
      { ...FOLDED_TOWEL, position: [-0.325, 1.12, 0.3], roll: -90 },
    ],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightWrist",
        direction: [-1, 0, 0],
        offset: [-0.07, -0.14, 0.03],
      },
    ],
    keyframes: [
      { rightArm: { rotation: 11, wristExtension: -8 } },
      { rightArm: { rotation: 13 } },
    ],
  },
  {
    id: "isometric-internal-rotation",
    posture: STANDING,
    camera: { yaw: -142, pitch: 14, fit: UPPER_BODY, padding: 0.2 },
    props: [{ type: "doorway", position: [-0.64, 0, 0.3], width: 0.9 }],
    timing: ISOMETRIC_TIMING,
    cues: [
      {
        type: "press",
        at: "rightPalm",
        direction: [1, 0, 0],
        offset: [0, 0.2, 0],
      },
    ],
    keyframes: [
      {
        rightArm: {
          palm: [-0.196, 1.12, 0.33],
          normal: [-1, 0, 0],
          elbowToward: [0.1, -1, -0.2],
        },
      },
      { rightArm: { palm: [-0.191, 1.12, 0.33] } },
    ],
  },
];

export { EXERCISES };
