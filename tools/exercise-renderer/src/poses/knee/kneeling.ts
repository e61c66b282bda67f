import {
  type Exercise,
  FLAT_HAND,
  KNEELING_MAT,
  QUADRUPED,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "nordic-curl",
    posture: QUADRUPED,
    camera: { yaw: -80, pitch: 12 },
    props: [
      { ...KNEELING_MAT, position: [0, 0, 0.05], length: 2 },
      {
        type: "strap",
        path: [
          [-0.3, 0, -0.62],
          { landmark: "rightAnkle", offset: [-0.04, 0.05, 0.04] },
          { landmark: "leftAnkle", offset: [0.04, 0.05, 0.04] },
          [0.3, 0, -0.62],
        ],
      },
    ],
    stills: [0, 0.5],
    arrows: [
      { landmark: "forehead", offset: [0, 0.05, 0.12], range: [0.05, 0.45] },
    ],
    keyframes: [
      {
        pelvis: { pitch: 0 },
        legs: { flexion: 0 },
        arms: {
          flexion: 15,
          abduction: 12,
          elbow: 105,
          pronation: 80,
          wristExtension: 40,
          hand: FLAT_HAND,
        },
      },
      { pelvis: { pitch: 36 } },
      {
        pelvis: { pitch: 66 },
        arms: {
          palm: [0.24, 0.003, 0.6],
          fingers: [0, 0, 1],
          elbowToward: [0.5, -1, -0.3],
        },
      },
    ],
  },
];

export { EXERCISES };
