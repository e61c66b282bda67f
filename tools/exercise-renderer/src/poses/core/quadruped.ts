import { type Exercise, QUADRUPED, QUADRUPED_MAT } from "../../authoring";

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
];

export { EXERCISES };
