import {
  type ArmPose,
  CHAIR,
  type Exercise,
  HOOK_LYING,
  type Prop,
  SEATED,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  claspHands,
  createCircle,
  placeHandOnWall,
  sampleKeyframes,
} from "../../authoring";
import {
  LEANING_ON_TABLE,
  SUPPORT_TABLE,
  placeHandOnThigh,
} from "../upper-body-presets";

const TOWEL_UNDER_HAND: Prop = {
  type: "towel",
  position: { landmark: "rightGrip", y: 0.72 },
  width: 0.24,
  depth: 0.24,
};

/** Clasped hands at arm's length, raised by `degrees` of shoulder flexion. */
function raiseClaspedHands(degrees: number): ArmPose {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return {
    ...claspHands(0.14 - 0.55 * cosine, 0.55 * sine),
    elbowToward: [1, -0.4 * sine, -0.2 * cosine],
    protraction: 0.015,
  };
}

const EXERCISES: Exercise[] = [
  {
    id: "shoulder-pendulum",
    posture: LEANING_ON_TABLE,
    camera: { yaw: -72, pitch: 16 },
    props: [SUPPORT_TABLE],
    timing: { playback: "cycle", seconds: 2 },
    arrows: [
      {
        around: [-0.24, 0.36, 0.33],
        axis: [0, 1, 0],
        from: [0.16, 0, -0.05],
        degrees: 310,
      },
    ],
    keyframes: createCircle((cosine, sine) => ({
      anchor: { position: [-0.01 * sine, 0.885, -0.08 - 0.015 * cosine] },
      rightArm: { flexion: 62 - 11 * cosine, abduction: 5 + 11 * sine },
    })),
  },
  {
    id: "table-slide-forward",
    posture: SEATED,
    camera: { yaw: -80, pitch: 14 },
    props: [
      CHAIR,
      { type: "table", position: [0, 0, 0.62], depth: 0.76 },
      TOWEL_UNDER_HAND,
    ],
    arrows: [{ landmark: "rightPalm", offset: [0, 0.22, 0.04] }],
    keyframes: [
      {
        rightArm: { palm: [-0.2, 0.73, 0.37], fingers: [0, 0, 1], swivel: 15 },
      },
      {
        pelvis: { pitch: 24 },
        spine: { flexion: 18 },
        neck: { flexion: -8 },
        rightArm: { palm: [-0.2, 0.73, 0.78], elevation: 0.015 },
      },
    ],
  },
  {
    id: "table-slide-sideways",
    posture: SEATED,
    camera: { yaw: -6, pitch: 14 },
    props: [
      CHAIR,
      { type: "table", position: [-0.74, 0, 0.06], width: 0.7 },
      TOWEL_UNDER_HAND,
    ],
    arrows: [{ landmark: "rightPalm", offset: [-0.1, 0.14, 0] }],
    keyframes: [
      {
        leftArm: { ...placeHandOnThigh(0.2), elbowToward: [1, 0, -0.3] },
        rightArm: { palm: [-0.54, 0.73, 0.12], elbowToward: [0.3, -1, -0.9] },
      },
      {
        pelvis: { obliquity: 3 },
        spine: { sideBend: 24 },
        neck: { sideBend: -8 },
        rightArm: { palm: [-0.83, 0.73, 0.12] },
      },
    ],
  },
  {
    id: "lying-assisted-arm-raise",
    posture: HOOK_LYING,
    camera: { yaw: -78, pitch: 18 },
    props: [SUPINE_MAT],
    arrows: [
      { landmark: "rightGrip", range: [0.2, 0.85], offset: [0, 0.04, 0] },
    ],
    keyframes: sampleKeyframes(12, (t) => ({
      arms: raiseClaspedHands(28 + 128 * t),
    })),
  },
  {
    id: "shoulder-pulley",
    posture: SEATED,
    camera: { yaw: -12, fit: [...UPPER_BODY, [0, 2.02, 0.1]] },
    props: [
      CHAIR,
      { type: "doorway", position: [0, 0, 0.06], width: 0.95 },
      { type: "pulley", position: [0, 1.93, 0.1] },
      { type: "strap", path: [[0.035, 1.93, 0.1], "leftGrip"] },
      { type: "strap", path: [[-0.035, 1.93, 0.1], "rightGrip"] },
    ],
    timing: { seconds: 1.8 },
    arrows: [
      { at: "rightGrip", direction: [0, 0.36, 0], offset: [-0.14, 0.1, 0] },
      { at: "leftGrip", direction: [0, -0.36, 0], offset: [0.11, -0.08, 0] },
    ],
    keyframes: [
      {
        leftArm: { grasp: [0.18, 1.5, 0.24] },
        rightArm: { grasp: [-0.2, 0.95, 0.34] },
      },
      {
        leftArm: { grasp: [0.2, 0.88, 0.32] },
        rightArm: { grasp: [-0.18, 1.58, 0.2] },
      },
    ],
  },
  {
    id: "wall-climb-forward",
    posture: STANDING,
    camera: { yaw: -108, fit: UPPER_BODY },
    props: [{ type: "wall", position: [0, 0, 0.38], height: 2.2 }],
    timing: { seconds: 2 },
    arrows: [
      {
        at: "rightFingertip",
        direction: [0, 0.36, 0],
        offset: [0, 0.07, -0.02],
      },
    ],
    keyframes: [
      { rightArm: placeHandOnWall([-0.2, 1.34, 0.38]) },
      { rightArm: { palm: [-0.2, 1.87, 0.38] } },
    ],
  },
  {
    id: "wall-climb-sideways",
    posture: STANDING,
    camera: { yaw: 16, fit: UPPER_BODY },
    props: [{ type: "wall", position: [-0.57, 0, 0], yaw: -90, height: 2.2 }],
    timing: { seconds: 2 },
    arrows: [
      {
        at: "rightFingertip",
        direction: [0, 0.34, 0],
        offset: [0.02, 0.07, 0],
      },
    ],
    keyframes: [
      { rightArm: placeHandOnWall([-0.57, 1.34, 0.1], [1, 0, 0]) },
      { rightArm: { palm: [-0.57, 1.81, 0.1] } },
    ],
  },
];

export { EXERCISES };
