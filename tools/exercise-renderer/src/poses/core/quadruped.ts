import {
  type Exercise,
  QUADRUPED,
  QUADRUPED_MAT,
  extendPosture,
  solveContact,
} from "../../authoring";
import { TUCKED_TOES } from "../upper-body-presets";

const EXERCISES: Exercise[] = [
  {
    id: "bird-dog",
    posture: QUADRUPED,
    camera: { yaw: -80, pitch: 12 },
    props: [QUADRUPED_MAT],
    timing: { playback: "alternate" },
    arrows: [
      {
        landmark: "rightAnkle",
        offset: [-0.05, 0.08, -0.08],
        range: [0.35, 0.9],
      },
      { landmark: "leftFingertip", offset: [0, 0, 0.04], range: [0.3, 0.85] },
    ],
    keyframes: [
      {},
      {
        leftArm: {
          flexion: 170,
          abduction: 6,
          pronation: 40,
          elevation: 0.025,
        },
        rightLeg: { flexion: -8, knee: 0, dorsiflexion: -20 },
      },
    ],
  },
  {
    id: "quadruped-arm-raise",
    posture: QUADRUPED,
    camera: { yaw: -68, pitch: 12 },
    props: [QUADRUPED_MAT],
    timing: { playback: "alternate", seconds: 1.2 },
    arrows: [
      { landmark: "leftFingertip", offset: [0, 0, 0.04], range: [0.25, 0.85] },
    ],
    keyframes: [
      {},
      {
        leftArm: {
          flexion: 170,
          abduction: 6,
          pronation: 40,
          elevation: 0.025,
        },
      },
    ],
  },
  {
    id: "knee-hover",
    posture: extendPosture(QUADRUPED, {
      pelvis: { pitch: solveContact("leftShoulder", 82, 0.512) },
      legs: TUCKED_TOES,
    }),
    camera: { yaw: -86, pitch: 6 },
    props: [QUADRUPED_MAT],
    timing: { seconds: 1, holdSeconds: 2.5 },
    arrows: [
      { at: "rightKnee", direction: [0, 0.18, 0], offset: [0, 0, 0.15] },
    ],
    keyframes: [
      {},
      {
        anchor: { landmark: "leftToe" },
        legs: { flexion: 90, knee: 102, dorsiflexion: 12 },
      },
    ],
  },
];

export { EXERCISES };
