import { type Exercise, SUPINE, SUPINE_MAT } from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "straight-leg-raise",
    posture: SUPINE,
    camera: { yaw: -84, pitch: 15 },
    props: [SUPINE_MAT],
    arrows: [
      { landmark: "rightToe", offset: [0, 0.04, 0.02], range: [0.05, 0.7] },
    ],
    keyframes: [
      { leftLeg: { pin: [0.11, 0, 0.5] } },
      { rightLeg: { flexion: 42, dorsiflexion: 5 } },
    ],
  },
];

export { EXERCISES };
