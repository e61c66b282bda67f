import {
  type Exercise,
  HAND_BEHIND_HEAD,
  HAND_ON_OTHER_ELBOW,
  HOOKED_HAND,
  HOOK_LYING,
  RELAXED_HAND,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  STANDING,
  STANDING_PINNED,
  STRETCH_TIMING,
  SUPINE_MAT,
  UPPER_BODY,
  solveContact,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "cross-body-stretch",
    posture: STANDING,
    camera: { yaw: -10, pitch: 14, fit: UPPER_BODY },
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "rightFingertip", range: [0.15, 1], offset: [0.04, 0.07, 0] },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 86,
          abduction: -22,
          elbow: 6,
          pronation: 30,
          protraction: 0.015,
        },
        leftArm: {
          ...HAND_ON_OTHER_ELBOW,
          palm: [0.036, -0.25, -0.02],
          normal: [1, 0, -0.6],
          elbowToward: [0, -1, 0.5],
        },
      },
      { rightArm: { abduction: -54, protraction: 0.045 } },
    ],
  },
  {
    id: "sleeper-stretch",
    posture: SIDE_LYING,
    camera: { yaw: -100, pitch: 20, fit: UPPER_BODY, padding: 0.14 },
    props: [SIDE_LYING_MAT, SIDE_LYING_PILLOW],
    timing: { ...STRETCH_TIMING, seconds: 2.2 },
    arrows: [
      { landmark: "rightFingertip", range: [0.55, 1], offset: [0, 0, 0.04] },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 85,
          abduction: solveContact("rightElbow"),
          rotation: -88,
          elbow: 90,
          pronation: 0,
          hand: RELAXED_HAND,
        },
        leftArm: {
          flexion: 6,
          abduction: 10,
          rotation: -30,
          elbow: 34,
          protraction: 0.01,
          hand: RELAXED_HAND,
        },
      },
      {
        pauseSeconds: 0.2,
        leftArm: {
          protraction: 0.035,
          relativeTo: "otherForearm",
          palm: [0.026, -0.22, 0],
          normal: [1, 0, 0],
          elbowToward: [1, -0.5, 0],
          hand: HOOKED_HAND,
        },
      },
      { rightArm: { rotation: -135 } },
    ],
  },
  {
    id: "towel-shoulder-stretch",
    posture: STANDING,
    camera: { yaw: -162, fit: UPPER_BODY },
    props: [{ type: "towelStrap", path: ["leftGrip", "rightGrip"] }],
    timing: STRETCH_TIMING,
    arrows: [
      { at: "leftGrip", direction: [0, 0.22, 0], offset: [0.06, 0.08, 0] },
    ],
    keyframes: [
      {
        leftArm: {
          grasp: [0.02, 1.66, -0.16],
          elbowToward: [1, 0.6, 0.3],
          thumbToward: [0, -1, 0],
        },
        rightArm: {
          grasp: [-0.02, 0.98, -0.16],
          elbowToward: [1, -0.3, -0.5],
          thumbToward: [0.5, 1, 0],
          protraction: -0.015,
        },
      },
      {
        leftArm: { grasp: [0.02, 1.85, -0.15] },
        rightArm: { grasp: [0, 1.17, -0.16], elbowToward: [1, -0.8, -0.45] },
      },
    ],
  },
  {
    id: "doorway-external-rotation-stretch",
    posture: STANDING_PINNED,
    camera: { yaw: -136, pitch: 20, fit: UPPER_BODY, padding: 0.16 },
    props: [{ type: "doorway", position: [-0.64, 0, 0.3], width: 0.9 }],
    timing: STRETCH_TIMING,
    arrows: [
      {
        around: "crown",
        axis: [0, 1, 0],
        from: [-0.16, 0.08, 0.16],
        degrees: 185,
      },
    ],
    keyframes: [
      {
        rightArm: {
          palm: [-0.192, 1.12, 0.33],
          normal: [-1, 0, 0],
          elbowToward: [0.1, -1, -0.2],
        },
      },
      {
        anchor: { position: [-0.02, 0.92, -0.07] },
        pelvis: { yaw: 25 },
        leftLeg: { pin: [-0.02, 0, -0.235], arc: 0.04 },
      },
      {
        anchor: { position: [-0.075, 0.92, -0.14] },
        pelvis: { yaw: 50 },
        rightLeg: { pin: [-0.16, 0, -0.07], arc: 0.03 },
      },
    ],
  },
  {
    id: "lying-elbow-opening",
    posture: HOOK_LYING,
    camera: { yaw: -40, pitch: 42, fit: UPPER_BODY, padding: 0.22 },
    props: [{ ...SUPINE_MAT, width: 0.9 }],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "leftElbow", offset: [0.09, 0.07, 0] },
      { landmark: "rightElbow", offset: [-0.11, 0.05, 0] },
    ],
    keyframes: [
      {
        neck: { flexion: solveContact("head", 10, 0.05) },
        arms: {
          ...HAND_BEHIND_HEAD,
          elbowToward: [0.35, 0.2, 1],
          protraction: 0,
        },
      },
      { arms: { elbowToward: [1, 0.4, 0.1] } },
    ],
  },
];

export { EXERCISES };
