import {
  type Exercise,
  HAND_ON_HIP,
  HAND_ON_LOWER_BACK,
  STANDING_PINNED,
  UPPER_BODY,
  extendPosture,
  solveCoordinate,
} from "../../authoring";
import { HAND_ON_WAIST, placeHandOnThigh } from "../upper-body-presets";

const FEET_APART = extendPosture(STANDING_PINNED, {
  legs: { pin: [0.14, 0, 0] },
});
const RIGHT_SHOULDER_ON_WALL = solveCoordinate("rightShoulder", 0, "x", -0.325);

const EXERCISES: Exercise[] = [
  {
    id: "standing-back-extension",
    posture: FEET_APART,
    camera: { yaw: -100 },
    arrows: [{ landmark: "crown", offset: [0, 0.06, -0.06] }],
    keyframes: [
      { arms: HAND_ON_LOWER_BACK },
      {
        anchor: { position: [0, 0.92, 0.11] },
        pelvis: { pitch: -9 },
        spine: { flexion: -28 },
        neck: { flexion: 8 },
      },
    ],
  },
  {
    id: "standing-side-bend",
    posture: STANDING_PINNED,
    camera: { yaw: -4 },
    arrows: [{ landmark: "crown", offset: [-0.06, 0.06, 0] }],
    keyframes: [
      { arms: { abduction: 6, elbow: 6, pronation: 0 } },
      {
        anchor: { position: [0.02, 0.92, 0.02] },
        spine: { sideBend: 32 },
        rightArm: { abduction: 26 },
        leftArm: {
          flexion: 0,
          abduction: 3,
          rotation: -70,
          elbow: 26,
          pronation: -60,
        },
      },
    ],
  },
  {
    id: "standing-forward-bend",
    posture: FEET_APART,
    camera: { yaw: -78 },
    timing: { seconds: 2 },
    arrows: [
      { landmark: "crown", range: [0.14, 0.7], offset: [0, 0.03, 0.05] },
    ],
    keyframes: [
      { arms: placeHandOnThigh(0.085) },
      {
        anchor: { position: [0, 0.918, -0.04] },
        pelvis: { pitch: 22 },
        spine: { flexion: 38 },
        neck: { flexion: 22 },
        arms: { ...placeHandOnThigh(0.22), protraction: 0.02 },
      },
      {
        anchor: { position: [0, 0.91, -0.1] },
        pelvis: { pitch: 54 },
        spine: { flexion: 60 },
        neck: { flexion: 15 },
        arms: { ...placeHandOnThigh(0.46), protraction: 0.03 },
      },
    ],
  },
  {
    id: "wall-side-glide",
    posture: extendPosture(STANDING_PINNED, { legs: { pin: [0.065, 0, 0] } }),
    camera: { yaw: 5 },
    props: [{ type: "wall", position: [-0.385, 0, 0], yaw: -90 }],
    arrows: [{ at: "leftHip", direction: [-0.28, 0, 0], offset: [0.42, 0, 0] }],
    keyframes: [
      {
        anchor: { position: [-0.06, 0.92, 0.02] },
        pelvis: { obliquity: 7 },
        spine: { sideBend: RIGHT_SHOULDER_ON_WALL },
        neck: { sideBend: -10 },
        leftArm: HAND_ON_HIP,
        rightArm: { flexion: 20, abduction: 13, rotation: -35, elbow: 95 },
      },
      {
        anchor: { position: [-0.18, 0.92, 0.02] },
        pelvis: { obliquity: 3 },
        neck: { sideBend: 8 },
        rightArm: { flexion: 30, abduction: -8 },
      },
    ],
  },
  {
    id: "hip-hinge",
    posture: FEET_APART,
    camera: { yaw: -82 },
    arrows: [
      { landmark: "crown", range: [0.2, 0.85], offset: [0, 0.03, 0.06] },
      { at: "buttocks", direction: [0, 0, -0.24], offset: [0, 0, -0.15] },
    ],
    keyframes: [
      { anchor: { position: [0, 0.912, 0.02] }, arms: HAND_ON_WAIST },
      { anchor: { position: [0, 0.88, -0.15] }, pelvis: { pitch: 58 } },
    ],
  },
  {
    id: "standing-trunk-rotation",
    posture: FEET_APART,
    camera: { yaw: 0, pitch: 14, fit: [...UPPER_BODY, "leftKnee"] },
    timing: { playback: "alternate", seconds: 1.2 },
    arrows: [
      {
        around: "upperBack",
        axis: [0, 1, 0],
        from: [-0.34, -0.02, 0.1],
        degrees: 147,
        isTwoWay: true,
      },
    ],
    keyframes: [
      { arms: HAND_ON_HIP },
      { spine: { rotation: 42 }, neck: { rotation: 15 } },
    ],
  },
];

export { EXERCISES };
