import {
  type ArmPose,
  CHAIR,
  type Exercise,
  FLAT_HAND,
  HOOK_LYING,
  type Point,
  RELAXED_HAND,
  SEATED,
  STANDING,
  STRETCH_TIMING,
  SUPINE_MAT,
  UPPER_BODY,
  createGrip,
  createHand,
} from "../../authoring";

const ARM_AND_TRUNK: Point[] = [
  "crown",
  "pelvis",
  "rightFingertip",
  "leftShoulder",
];
const PALM_FORWARD: ArmPose = {
  flexion: 2,
  abduction: 9,
  elbow: 2,
  pronation: -85,
};

const EXERCISES: Exercise[] = [
  {
    id: "elbow-bend",
    posture: STANDING,
    camera: { yaw: -80, fit: ARM_AND_TRUNK, padding: 0.04 },
    arrows: [
      { landmark: "rightFingertip", offset: [0, 0, 0.03], range: [0.2, 0.7] },
    ],
    keyframes: [
      { rightArm: { ...PALM_FORWARD, hand: createGrip(0.1) } },
      { rightArm: { flexion: 8, elbow: 140 } },
    ],
  },
  {
    id: "assisted-elbow-bend",
    posture: SEATED,
    camera: { yaw: -32, fit: UPPER_BODY, padding: 0.05 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [
      {
        landmark: "rightFingertip",
        offset: [0, 0.02, 0.04],
        range: [0.15, 0.8],
      },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 22,
          abduction: 2,
          rotation: -22,
          elbow: 62,
          pronation: -80,
          hand: RELAXED_HAND,
        },
        leftArm: {
          relativeTo: "otherForearm",
          palm: [0.017, -0.215, -0.026],
          normal: [0.8, 0, -0.7],
          elbowToward: [0.6, -1, 0.3],
          protraction: 0.035,
          hand: createGrip(0.55),
        },
      },
      { rightArm: { flexion: 24, abduction: 5, rotation: -2, elbow: 138 } },
    ],
  },
  {
    id: "elbow-extension-stretch",
    posture: HOOK_LYING,
    camera: {
      yaw: -86,
      pitch: 14,
      fit: ["crown", "pelvis", "rightFingertip", "leftKnee"],
    },
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    props: [
      { ...SUPINE_MAT, width: 0.9 },
      {
        type: "towelRoll",
        position: [-0.29, 0, -0.245],
        radius: 0.036,
        length: 0.2,
        yaw: -18,
      },
    ],
    arrows: [
      {
        landmark: "rightFingertip",
        offset: [0, 0.02, 0.03],
        range: [0.15, 0.8],
      },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 9,
          abduction: 20,
          elbow: 85,
          pronation: -85,
          hand: RELAXED_HAND,
        },
      },
      { rightArm: { elbow: 0 } },
    ],
    skippedChecks: ["hovering"],
  },
  {
    id: "forearm-rotation",
    posture: SEATED,
    camera: {
      yaw: 24,
      pitch: 20,
      fit: ["crown", "leftShoulder", "rightElbow", "rightFingertip"],
      padding: 0.04,
    },
    props: [CHAIR],
    arrows: [
      {
        around: "rightPalm",
        axis: [0, 0, -1],
        from: [-0.11, 0.04, 0.03],
        degrees: 140,
        isTwoWay: true,
      },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 4,
          abduction: 7,
          rotation: 8,
          elbow: 92,
          pronation: -88,
          hand: createHand({ thumb: "out" }),
        },
      },
      { rightArm: { pronation: 80 } },
    ],
  },
  {
    id: "ulnar-nerve-glide",
    posture: STANDING,
    camera: { yaw: -6, fit: ARM_AND_TRUNK, padding: 0.05 },
    arrows: [
      { landmark: "rightWrist", offset: [-0.05, 0.12, 0], range: [0.4, 0.8] },
    ],
    timing: { seconds: 2.2 },
    keyframes: [
      {
        rightArm: {
          flexion: 0,
          abduction: 88,
          rotation: 85,
          elbow: 3,
          pronation: 90,
          hand: FLAT_HAND,
        },
      },
      { rightArm: { wristExtension: 60 } },
      { rightArm: { elbow: 70 } },
      { rightArm: { abduction: 94, elbow: 128, wristExtension: 70 } },
    ],
  },
  {
    id: "radial-nerve-glide",
    posture: STANDING,
    camera: { yaw: -70, fit: ARM_AND_TRUNK, padding: 0.05 },
    arrows: [
      { landmark: "rightWrist", offset: [-0.02, -0.08, -0.1], range: [0.5, 1] },
    ],
    keyframes: [
      { rightArm: { abduction: 10, elbow: 2, hand: createGrip(0.12) } },
      { rightArm: { rotation: -45, pronation: 70, wristExtension: -68 } },
      { rightArm: { flexion: -22, abduction: 26, elevation: -0.015 } },
    ],
  },
];

export { EXERCISES };
