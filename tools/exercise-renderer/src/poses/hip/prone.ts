import {
  type Exercise,
  PRONE,
  PRONE_MAT,
  QUADRUPED,
  QUADRUPED_MAT,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "prone-hip-extension",
    posture: PRONE,
    camera: { yaw: -92, pitch: 13 },
    props: [PRONE_MAT],
    arrows: [{ landmark: "rightAnkle", offset: [0, 0.14, 0], gain: 1.2 }],
    keyframes: [{}, { rightLeg: { flexion: -17, knee: 1, dorsiflexion: -45 } }],
  },
  {
    id: "prone-bent-knee-hip-extension",
    posture: PRONE,
    camera: { yaw: -92, pitch: 11 },
    props: [PRONE_MAT],
    arrows: [
      { at: "rightSole", offset: [0, 0.05, -0.04], direction: [0, 0.22, 0] },
    ],
    keyframes: [
      { rightLeg: { knee: 92, dorsiflexion: -5 } },
      { rightLeg: { flexion: -19, knee: 80 } },
    ],
  },
  {
    id: "prone-hip-rotation",
    posture: PRONE,
    camera: { yaw: -170, pitch: 26 },
    props: [PRONE_MAT],
    timing: { seconds: 1.8 },
    arrows: [
      { landmark: "rightSole", offset: [-0.06, 0.02, 0], range: [0.14, 1] },
    ],
    keyframes: [
      { rightLeg: { knee: 90, rotation: 30, dorsiflexion: -10 } },
      { rightLeg: { rotation: -36 } },
    ],
  },
  {
    id: "quadruped-rock-back",
    posture: QUADRUPED,
    camera: { yaw: -84, pitch: 12 },
    props: [QUADRUPED_MAT],
    arrows: [{ landmark: "buttocks", offset: [0, 0.12, -0.1] }],
    keyframes: [{}, { pelvis: { pitch: 80 }, legs: { flexion: 122 } }],
  },
  {
    id: "donkey-kick",
    posture: QUADRUPED,
    camera: { yaw: -84, pitch: 12 },
    props: [QUADRUPED_MAT],
    arrows: [
      { landmark: "rightAnkle", offset: [0, 0.03, -0.06], range: [0.25, 0.8] },
    ],
    keyframes: [{}, { rightLeg: { flexion: -6, knee: 90, dorsiflexion: -5 } }],
  },
  {
    id: "fire-hydrant",
    posture: QUADRUPED,
    camera: { yaw: -24, pitch: 12 },
    props: [QUADRUPED_MAT],
    arrows: [
      { landmark: "rightKnee", offset: [-0.12, 0.04, 0.05], range: [0.15, 1] },
    ],
    keyframes: [{}, { rightLeg: { abduction: 58, knee: 92 } }],
  },
];

export { EXERCISES };
