import {
  CHAIR,
  type Exercise,
  GRIPPING_HAND,
  RELAXED_HAND,
  SEATED,
  STANDING,
  UPPER_BODY,
} from "../../authoring";
import {
  BENT_ARM_AT_SIDE,
  LEANING_ON_TABLE,
  SUPPORT_TABLE,
  createAnchoredBands,
} from "../upper-body-presets";

const EXERCISES: Exercise[] = [
  {
    id: "shoulder-blade-squeeze",
    posture: STANDING,
    camera: { yaw: -152, pitch: 12, fit: UPPER_BODY },
    timing: { seconds: 1, holdSeconds: 1.5 },
    arrows: [
      {
        at: "upperBack",
        direction: [-0.13, 0, 0],
        offset: [0.15, -0.03, -0.11],
      },
      {
        at: "upperBack",
        direction: [0.13, 0, 0],
        offset: [-0.15, -0.03, -0.11],
      },
    ],
    keyframes: [
      {
        spine: { upperFlexion: 4 },
        arms: {
          ...BENT_ARM_AT_SIDE,
          flexion: 6,
          abduction: 11,
          protraction: 0.02,
          hand: RELAXED_HAND,
        },
      },
      {
        spine: { upperFlexion: -5 },
        neck: { flexion: 4 },
        arms: { flexion: -22, elbow: 100, rotation: 12, protraction: -0.04 },
      },
    ],
  },
  {
    id: "band-row",
    posture: STANDING,
    camera: { yaw: -76, fit: [...UPPER_BODY, [0, 1.12, 1]] },
    props: createAnchoredBands([0, 1.12, 1], "leftGrip", "rightGrip"),
    arrows: [
      { at: "rightGrip", direction: [0, 0, -0.3], offset: [0, -0.15, -0.06] },
    ],
    keyframes: [
      {
        arms: {
          ...BENT_ARM_AT_SIDE,
          flexion: 62,
          abduction: 2,
          elbow: 8,
          protraction: 0.02,
        },
      },
      { arms: { flexion: -32, abduction: 10, elbow: 112, protraction: -0.03 } },
    ],
  },
  {
    id: "band-pull-apart",
    posture: STANDING,
    camera: { yaw: -22, pitch: 14, fit: UPPER_BODY },
    props: [{ type: "band", path: ["leftGrip", "rightGrip"] }],
    arrows: [
      { at: "leftGrip", direction: [0.28, 0, -0.06], offset: [0.08, 0, 0] },
      {
        at: "rightGrip",
        direction: [-0.28, 0, -0.06],
        offset: [-0.3, 0.02, 0],
      },
    ],
    keyframes: [
      {
        arms: {
          flexion: 84,
          abduction: 2,
          elbow: 5,
          pronation: 0,
          hand: GRIPPING_HAND,
        },
      },
      { arms: { abduction: 68, protraction: -0.025 } },
    ],
  },
  {
    id: "band-pull-down",
    posture: SEATED,
    camera: { yaw: -60 },
    props: [
      CHAIR,
      ...createAnchoredBands([0, 1.85, 0.75], "leftGrip", "rightGrip"),
    ],
    arrows: [
      {
        at: "leftGrip",
        direction: [0, -0.34, -0.16],
        offset: [0, -0.16, 0.12],
      },
    ],
    keyframes: [
      {
        arms: {
          grasp: [0.24, 1.52, 0.31],
          elbowToward: [0.7, -1, 0],
          pronation: 40,
        },
      },
      { arms: { grasp: [0.32, 1.04, 0.14], protraction: -0.025 } },
    ],
  },
  {
    id: "bent-over-row",
    posture: LEANING_ON_TABLE,
    camera: { yaw: -78, pitch: 10 },
    props: [SUPPORT_TABLE, { type: "dumbbell", side: "right" }],
    arrows: [
      { at: "rightGrip", direction: [0, 0.3, -0.12], offset: [0, 0.04, -0.15] },
    ],
    keyframes: [
      { rightArm: { hand: GRIPPING_HAND } },
      {
        rightArm: {
          flexion: -24,
          abduction: 10,
          elbow: 90,
          protraction: -0.03,
        },
      },
    ],
  },
];

export { EXERCISES };
