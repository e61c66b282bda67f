import {
  type ArmPose,
  CHAIR,
  type Exercise,
  FLAT_HAND,
  type Point,
  SEATED,
  STANDING,
  STRETCH_TIMING,
  UPPER_BODY,
  createHand,
  placeFinger,
} from "../../authoring";

const OUTSTRETCHED_ARMS: Point[] = [
  "crown",
  "midBack",
  "rightShoulder",
  "rightElbow",
  "rightFingertip",
  "leftElbow",
];
const FORWARD_REACH: ArmPose = {
  flexion: 78,
  abduction: -20,
  elbow: 0,
  pronation: 90,
  protraction: -0.015,
  hand: FLAT_HAND,
};
const PULLING_HAND = createHand({
  curl: [38, 30, 10],
  spread: 0,
  thumb: "beside",
});

const EXERCISES: Exercise[] = [
  {
    id: "wrist-flexor-stretch",
    posture: STANDING,
    camera: { yaw: -68, pitch: 8, fit: OUTSTRETCHED_ARMS, padding: 0.05 },
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      {
        at: "rightFingertip",
        direction: [0, 0.02, -0.14],
        offset: [0, 0.07, 0.03],
      },
    ],
    keyframes: [
      {
        rightArm: { ...FORWARD_REACH, flexion: 83, wristExtension: 55 },
        leftArm: {
          ...placeFinger({
            relativeTo: "otherHand",
            position: [-0.022, -0.15, -0.02],
            fingerIndex: 1,
            normal: [-0.6, -0.1, 1],
            fingers: [-1, -0.8, -0.6],
            hand: PULLING_HAND,
          }),
          protraction: 0.045,
          elbowToward: [1, -0.7, 0],
        },
      },
      { rightArm: { wristExtension: 84 } },
    ],
  },
  {
    id: "wrist-extensor-stretch",
    posture: STANDING,
    camera: { yaw: -60, pitch: 8, fit: OUTSTRETCHED_ARMS, padding: 0.05 },
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      {
        at: "rightFingertip",
        direction: [0, -0.02, -0.14],
        offset: [0, -0.06, 0.02],
      },
    ],
    keyframes: [
      {
        rightArm: { ...FORWARD_REACH, flexion: 86, wristExtension: -42 },
        leftArm: {
          ...placeFinger({
            relativeTo: "otherHand",
            position: [0.025, -0.075, -0.02],
            fingerIndex: 1,
            normal: [0.6, 0, 1],
            fingers: [1, -0.15, -0.6],
            hand: PULLING_HAND,
          }),
          protraction: 0.045,
          elbowToward: [1, -0.7, 0],
        },
      },
      { rightArm: { wristExtension: -80 } },
    ],
  },
  {
    id: "prayer-stretch",
    posture: SEATED,
    camera: { yaw: -10, fit: UPPER_BODY, padding: 0.04 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      {
        at: "leftWrist",
        direction: [0, -0.14, 0],
        offset: [-0.015, -0.08, 0.02],
      },
    ],
    keyframes: [
      {
        arms: {
          relativeTo: "chest",
          palm: [-0.005, 0.11, 0.29],
          normal: [1, 0, 0],
          fingers: [0, 1, 0.3],
          elbowToward: [0.9, -1, 0.1],
          hand: createHand({ spread: 0, thumb: "beside" }),
        },
      },
      {
        arms: {
          relativeTo: "chest",
          palm: [-0.005, -0.035, 0.25],
          elbowToward: [1, -0.45, 0.2],
        },
      },
    ],
  },
  {
    id: "median-nerve-glide",
    posture: STANDING,
    camera: {
      yaw: -6,
      fit: ["crown", "pelvis", "rightFingertip", "leftShoulder"],
      padding: 0.05,
    },
    arrows: [
      {
        landmark: "rightFingertip",
        offset: [-0.03, 0.03, 0],
        range: [0.06, 0.42],
      },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 0,
          abduction: 76,
          rotation: 85,
          elbow: 95,
          pronation: -88,
          wristExtension: 25,
          hand: FLAT_HAND,
        },
      },
      { rightArm: { elbow: 3, wristExtension: 10 } },
      { rightArm: { wristExtension: 65 } },
    ],
  },
  {
    id: "reverse-prayer-stretch",
    posture: SEATED,
    camera: { yaw: -10, fit: UPPER_BODY, padding: 0.04 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      { at: "leftElbow", direction: [0, -0.13, 0], offset: [0, -0.08, 0] },
      { at: "rightElbow", direction: [0, -0.13, 0], offset: [0, -0.08, 0] },
    ],
    keyframes: [
      {
        arms: {
          relativeTo: "chest",
          palm: [0.031, -0.06, 0.29],
          normal: [-1, 0, 0],
          fingers: [0, -1, 0.3],
          elbowToward: [1, 0.5, 0],
          hand: createHand({ spread: 0, thumb: "beside" }),
        },
      },
      {
        arms: {
          relativeTo: "chest",
          palm: [0.031, -0.06, 0.29],
          elbowToward: [1, 0.03, 0],
        },
      },
    ],
  },
];

export { EXERCISES };
