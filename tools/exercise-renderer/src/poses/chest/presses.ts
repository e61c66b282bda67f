import {
  type Exercise,
  HOOK_LYING,
  QUADRUPED,
  STANDING,
  SUPINE_MAT,
  UPPER_BODY,
  placeHandOnWall,
  solveContact,
} from "../../authoring";
import { DUMBBELLS, STRIDE_STANCE } from "../upper-body-presets";

const EXERCISES: Exercise[] = [
  {
    id: "wall-push-up",
    posture: STANDING,
    camera: { yaw: -102 },
    props: [{ type: "wall", position: [0, 0, 0.74] }],
    arrows: [
      {
        at: "upperBack",
        direction: [0, -0.04, 0.28],
        offset: [0, 0.04, -0.46],
      },
    ],
    keyframes: [
      {
        pelvis: { pitch: 7.8 },
        arms: { ...placeHandOnWall([0.24, 1.39, 0.74]), swivel: 25 },
      },
      { pelvis: { pitch: 18 }, neck: { flexion: -6 } },
    ],
  },
  {
    id: "knee-push-up",
    posture: QUADRUPED,
    camera: { yaw: -78, pitch: 12 },
    props: [{ type: "mat", length: 1.9, width: 0.78 }],
    arrows: [
      {
        at: "upperBack",
        direction: [0, -0.22, 0.05],
        offset: [0, 0.36, -0.16],
      },
    ],
    keyframes: [
      {
        pelvis: { pitch: solveContact("leftShoulder", 58, 0.508) },
        legs: { flexion: 6 },
        arms: { palm: [0.25, 0.003, 0.57], elbowToward: [0.6, -1, -0.5] },
      },
      { pelvis: { pitch: solveContact("leftShoulder", 78, 0.22) } },
    ],
  },
  {
    id: "band-chest-press",
    posture: STRIDE_STANCE,
    camera: { yaw: -108, pitch: 14, fit: UPPER_BODY },
    props: [
      { type: "band", path: ["leftGrip", { around: "chest" }, "rightGrip"] },
    ],
    arrows: [{ landmark: "rightGrip", offset: [0, 0, 0.09], range: [0, 0.8] }],
    keyframes: [
      {
        arms: {
          grasp: [0.27, 1.24, 0.25],
          elbowToward: [0.6, -0.7, -0.6],
          pronation: 30,
        },
      },
      { arms: { grasp: [0.26, 1.28, 0.64], protraction: 0.02 } },
    ],
  },
  {
    id: "dumbbell-floor-press",
    posture: HOOK_LYING,
    camera: { yaw: -74, pitch: 12 },
    props: [{ ...SUPINE_MAT, width: 1 }, ...DUMBBELLS],
    arrows: [
      { at: "leftGrip", direction: [0, 0.24, 0], offset: [0, 0.08, 0] },
      { at: "rightGrip", direction: [0, 0.24, 0], offset: [0, 0.13, 0] },
    ],
    keyframes: [
      {
        arms: {
          grasp: [0.41, 0.376, -0.32],
          elbowToward: [0.82, -0.55, -0.3],
          thumbToward: [-1, 0, -0.3],
        },
      },
      { arms: { grasp: [0.2, 0.732, -0.44], protraction: 0 } },
    ],
  },
];

export { EXERCISES };
