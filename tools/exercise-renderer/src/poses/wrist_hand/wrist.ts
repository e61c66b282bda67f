import {
  ELBOW_ON_TABLE,
  FRONT_TABLE,
  HAND_OVER_EDGE,
  LEFT_HAND,
  PARTS_BEHIND_HAND,
  SIDE_TABLE,
} from "./setups";
import {
  type Exercise,
  GRIPPING_HAND,
  type Point,
  type Prop,
  createCircle,
  createGrip,
  createHand,
  extendPosture,
} from "../../authoring";

const FOREARM: Point[] = [
  { bone: "leftForearm", offset: [0, -0.04, 0] },
  "leftFingertip",
  "leftGrip",
];
const TOWEL_UNDER_WRIST: Prop = {
  type: "towelRoll",
  position: [0.29, 0.78, 0.358],
  radius: 0.022,
  length: 0.17,
};
const DUMBBELL: Prop = { type: "dumbbell", side: "left" };
const OVER_EDGE = { posture: HAND_OVER_EDGE, hiddenParts: ["rightArm"] };
const DART_GRIP = createHand({
  index: [42, 42, 15],
  middle: [48, 48, 18],
  ring: [60, 80, 40],
  little: [62, 85, 45],
  spread: 0,
  thumbTouches: "index",
});

const EXERCISES: Exercise[] = [
  {
    id: "wrist-extension",
    ...OVER_EDGE,
    camera: { yaw: -84, pitch: 14, fit: FOREARM, padding: 0.05 },
    props: [SIDE_TABLE, TOWEL_UNDER_WRIST],
    arrows: [
      { landmark: "leftFingertip", offset: [0, 0, 0.025], range: [0.15, 0.85] },
    ],
    keyframes: [
      {
        leftArm: {
          elbow: 48,
          pronation: 80,
          wristExtension: -35,
          hand: createGrip(0.1),
        },
      },
      { leftArm: { wristExtension: 52 } },
    ],
  },
  {
    id: "wrist-flexion",
    ...OVER_EDGE,
    camera: { yaw: 80, pitch: 14, fit: FOREARM, padding: 0.05 },
    props: [SIDE_TABLE, TOWEL_UNDER_WRIST],
    arrows: [
      { landmark: "leftFingertip", offset: [0, 0, 0.025], range: [0.15, 0.85] },
    ],
    keyframes: [
      {
        leftArm: {
          elbow: 48,
          pronation: -92,
          wristExtension: 35,
          hand: createGrip(0.1),
        },
      },
      { leftArm: { wristExtension: -52 } },
    ],
  },
  {
    id: "wrist-side-to-side",
    posture: HAND_OVER_EDGE,
    hiddenParts: PARTS_BEHIND_HAND,
    camera: { yaw: 180, pitch: 68, fit: LEFT_HAND, padding: 0.06 },
    props: [
      {
        type: "table",
        position: [0.22, 0, 0.46],
        height: 0.78,
        width: 1.1,
        depth: 0.7,
        hasPaleTop: true,
      },
    ],
    arrows: [
      { landmark: "leftFingertip", offset: [0, 0, 0.035], isTwoWay: true },
    ],
    keyframes: [
      {
        leftArm: {
          pronation: 82,
          radialDeviation: 20,
          hand: createHand({ spread: 0.05 }),
        },
      },
      { leftArm: { radialDeviation: -32 } },
    ],
  },
  {
    id: "wrist-circles",
    posture: extendPosture(ELBOW_ON_TABLE, {
      leftArm: { hand: GRIPPING_HAND },
    }),
    camera: {
      yaw: -55,
      pitch: 20,
      fit: ["leftElbow", "leftGrip", "crown"],
      padding: 0.06,
    },
    props: [FRONT_TABLE],
    timing: { playback: "cycle", seconds: 2.2 },
    arrows: [
      {
        around: "leftWrist",
        axis: [0, 1, 0],
        from: [-0.085, 0, 0],
        degrees: 300,
        offset: [0, 0.17, 0.02],
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      leftArm: { wristExtension: 48 * cosine, radialDeviation: 24 * sine - 4 },
    })),
  },
  {
    id: "dart-throwers-motion",
    posture: ELBOW_ON_TABLE,
    camera: {
      yaw: -62,
      pitch: 8,
      fit: ["leftElbow", "leftFingertip", "crown"],
      padding: 0.06,
    },
    props: [FRONT_TABLE],
    arrows: [{ landmark: "leftIndexTip", offset: [0, 0.05, 0.05] }],
    keyframes: [
      {
        leftArm: {
          thumbToward: [-1, 0, -0.6],
          wristExtension: 45,
          radialDeviation: 16,
          hand: DART_GRIP,
        },
      },
      { leftArm: { wristExtension: -35, radialDeviation: -22 } },
    ],
  },
  {
    id: "dumbbell-wrist-extension",
    ...OVER_EDGE,
    camera: { yaw: -66, pitch: 16, fit: FOREARM },
    props: [SIDE_TABLE, DUMBBELL],
    arrows: [{ landmark: "leftGrip", offset: [0, 0.02, 0.1], gain: 1.2 }],
    keyframes: [
      { leftArm: { pronation: 80, wristExtension: -32, hand: GRIPPING_HAND } },
      { leftArm: { wristExtension: 55 } },
    ],
  },
  {
    id: "dumbbell-wrist-flexion",
    ...OVER_EDGE,
    camera: { yaw: 66, pitch: 20, fit: FOREARM },
    props: [SIDE_TABLE, DUMBBELL],
    arrows: [{ landmark: "leftGrip", offset: [0, 0, 0.1], gain: 1.2 }],
    keyframes: [
      { leftArm: { pronation: -94, wristExtension: 40, hand: GRIPPING_HAND } },
      { leftArm: { wristExtension: -45 } },
    ],
  },
  {
    id: "dumbbell-radial-deviation",
    ...OVER_EDGE,
    camera: { yaw: -80, pitch: 12, fit: FOREARM },
    props: [SIDE_TABLE, DUMBBELL],
    arrows: [{ landmark: "leftGrip", offset: [0, 0.01, 0.1], gain: 1.8 }],
    keyframes: [
      {
        leftArm: {
          pronation: -8,
          radialDeviation: -26,
          wristExtension: 10,
          hand: GRIPPING_HAND,
        },
      },
      { leftArm: { radialDeviation: 22 } },
    ],
  },
];

export { EXERCISES };
