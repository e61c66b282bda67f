import {
  type Exercise,
  GRIPPING_HAND,
  HOOK_LYING,
  type Prop,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  sampleKeyframes,
} from "../../authoring";
import { BENT_ARM_AT_SIDE } from "../upper-body-presets";

const STICK: Prop = { type: "stick", from: "leftGrip", to: "rightGrip" };
/** The right hand covers the end of the stick, and the left hand pushes. */
const PUSHED_STICK: Prop = {
  type: "stick",
  from: "rightGrip",
  to: "leftGrip",
  overhang: 0.03,
  length: 0.9,
};

const EXERCISES: Exercise[] = [
  {
    id: "stick-shoulder-flexion",
    posture: HOOK_LYING,
    camera: { yaw: -66, pitch: 24 },
    props: [SUPINE_MAT, STICK],
    timing: { seconds: 2 },
    arrows: [
      { landmark: "rightGrip", range: [0.2, 0.8], offset: [0.2, 0.04, 0] },
    ],
    keyframes: [
      {
        arms: {
          flexion: 24,
          abduction: 6,
          elbow: 4,
          pronation: 88,
          protraction: -0.01,
          hand: GRIPPING_HAND,
        },
      },
      { arms: { flexion: 158 } },
    ],
  },
  {
    id: "stick-external-rotation",
    posture: STANDING,
    camera: { yaw: -8, pitch: 16, fit: UPPER_BODY, padding: 0.12 },
    props: [{ ...PUSHED_STICK, length: 0.68 }],
    arrows: [{ landmark: "rightGrip", offset: [-0.09, 0.03, 0] }],
    keyframes: [
      {
        rightArm: BENT_ARM_AT_SIDE,
        leftArm: {
          grasp: [0.22, 1.1, 0.34],
          thumbToward: [-1, 0, 0],
          elbowToward: [0.25, -1, -0.3],
        },
      },
      {
        rightArm: { rotation: 48 },
        leftArm: {
          grasp: [-0.035, 1.1, 0.32],
          radialDeviation: -22,
          elbowToward: [1, -0.8, 0.1],
          protraction: 0.02,
        },
      },
    ],
  },
  {
    id: "stick-shoulder-abduction",
    posture: STANDING,
    camera: { yaw: -6, fit: UPPER_BODY, padding: 0.12 },
    props: [PUSHED_STICK],
    arrows: [
      { landmark: "rightGrip", range: [0.15, 0.85], offset: [-0.08, 0, 0] },
    ],
    keyframes: sampleKeyframes(10, (t) => {
      const radians = 0.4 + 1.45 * t;
      return {
        rightArm: {
          grasp: [
            -0.17 - 0.59 * Math.sin(radians),
            1.4 - 0.59 * Math.cos(radians),
            0.19,
          ],
          elbowToward: [0, -1, -0.5],
          pronation: -30,
        },
        leftArm: {
          grasp: [
            0.3 - 0.8 * t + 0.37 * t * t,
            0.86 + 0.2 * t + 0.12 * t * t,
            0.2 + 0.04 * t,
          ],
          thumbToward: [-1, 0.6 * t, 0],
          elbowToward: [0.7, -0.6, -0.5 + t],
          protraction: 0.03 * t,
        },
      };
    }),
  },
  {
    id: "stick-shoulder-extension",
    posture: STANDING,
    camera: { yaw: -118, fit: UPPER_BODY, padding: 0.14 },
    props: [STICK],
    arrows: [{ landmark: "leftGrip", offset: [0, -0.02, -0.18] }],
    keyframes: [
      {
        arms: {
          flexion: -14,
          abduction: 8,
          elbow: 3,
          pronation: 88,
          hand: GRIPPING_HAND,
        },
      },
      { arms: { flexion: -46, protraction: -0.015 } },
    ],
  },
  {
    id: "stick-behind-back-lift",
    posture: STANDING,
    camera: { yaw: -158, fit: UPPER_BODY, padding: 0.12 },
    props: [STICK],
    arrows: [{ landmark: "rightGrip", offset: [-0.32, 0.03, 0] }],
    keyframes: [
      {
        arms: {
          grasp: [0.17, 0.83, -0.16],
          elbowToward: [0.8, 0, -1],
          thumbToward: [-1, 0, 0],
          protraction: -0.015,
        },
      },
      { arms: { grasp: [0.17, 1.06, -0.14], radialDeviation: -20 } },
    ],
  },
];

export { EXERCISES };
