import {
  ARM_AT_SIDE,
  CHAIR,
  type Exercise,
  FLAT_HAND,
  HOOK_LYING,
  SEATED,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  createCircle,
  extendPosture,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "forward-arm-raise",
    posture: STANDING,
    camera: { yaw: -58, fit: UPPER_BODY },
    timing: { seconds: 1.8 },
    arrows: [{ landmark: "leftFingertip", range: [0.12, 0.75] }],
    keyframes: [
      { leftArm: { flexion: 4, elbow: 4, pronation: 0, hand: FLAT_HAND } },
      { leftArm: { flexion: 152 } },
    ],
  },
  {
    id: "side-arm-raise",
    posture: STANDING,
    camera: { yaw: -6, fit: UPPER_BODY },
    timing: { seconds: 1.8 },
    arrows: [{ landmark: "rightFingertip", range: [0.1, 0.68] }],
    keyframes: [
      {
        rightArm: {
          flexion: 0,
          abduction: 11,
          rotation: 50,
          elbow: 4,
          pronation: -35,
          hand: FLAT_HAND,
        },
      },
      { rightArm: { abduction: 155, rotation: 80, pronation: -5 } },
    ],
  },
  {
    id: "shoulder-shrug",
    posture: STANDING,
    camera: { yaw: -8, pitch: 4, fit: ["crown", "leftElbow", "rightElbow"] },
    timing: { seconds: 1 },
    arrows: [
      { at: "leftShoulder", direction: [0, 0.15, 0], offset: [0.03, 0.09, 0] },
      {
        at: "rightShoulder",
        direction: [0, 0.15, 0],
        offset: [-0.03, 0.09, 0],
      },
    ],
    keyframes: [
      { arms: { elevation: -0.008 } },
      { arms: { elevation: 0.058 } },
    ],
  },
  {
    id: "shoulder-rolls",
    posture: extendPosture(SEATED, { arms: { ...ARM_AT_SIDE, abduction: 14 } }),
    camera: { yaw: -62, fit: ["crown", "pelvis"] },
    props: [CHAIR],
    timing: { playback: "cycle", seconds: 2.4 },
    stills: [0, 0.55],
    arrows: [
      {
        around: "rightShoulder",
        axis: [-1, 0, 0],
        from: [0, -0.09, 0.07],
        degrees: 280,
        offset: [-0.06, 0.01, 0],
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      arms: { elevation: 0.022 - 0.03 * cosine, protraction: 0.035 * sine },
    })),
  },
  {
    id: "hand-behind-back-reach",
    posture: STANDING,
    camera: { yaw: -164, fit: UPPER_BODY },
    arrows: [
      {
        at: "lowerBack",
        direction: [0, 0.26, 0],
        offset: [0.02, -0.08, -0.06],
      },
    ],
    keyframes: [
      {
        rightArm: {
          relativeTo: "pelvis",
          palm: [0.09, -0.01, -0.155],
          normal: [-0.2, 0, 1],
          elbowToward: [1, -0.2, -0.5],
          protraction: -0.015,
        },
      },
      {
        rightArm: {
          relativeTo: "pelvis",
          palm: [0.02, 0.27, -0.155],
          normal: [0, 0, 1],
          elbowToward: [1, -0.8, -0.45],
        },
      },
    ],
  },
  {
    id: "lying-arm-circles",
    posture: HOOK_LYING,
    camera: { yaw: -80, pitch: 22 },
    props: [SUPINE_MAT],
    timing: { playback: "cycle", seconds: 2 },
    arrows: [
      {
        around: "rightShoulder",
        axis: [0, 1, 0],
        from: [0.17, 0, 0],
        degrees: 310,
        offset: [0, 0.82, 0],
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      rightArm: {
        flexion: 90 - 10 * cosine,
        abduction: 2 + 10 * sine,
        elbow: 2,
        protraction: 0,
      },
    })),
  },
  {
    id: "side-lying-arm-raise",
    posture: SIDE_LYING,
    camera: { yaw: -86, pitch: 16 },
    props: [SIDE_LYING_MAT, SIDE_LYING_PILLOW],
    arrows: [{ landmark: "leftFingertip", range: [0.12, 0.8] }],
    keyframes: [
      {
        leftArm: {
          flexion: 0,
          abduction: 5,
          rotation: 45,
          elbow: 3,
          pronation: -35,
          protraction: 0,
        },
      },
      { leftArm: { abduction: 88, rotation: 70, pronation: -20 } },
    ],
  },
];

export { EXERCISES };
