import {
  CHAIR,
  type Exercise,
  HAND_ON_SEAT_EDGE,
  SEATED,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "seated-knee-extension",
    posture: SEATED,
    camera: { yaw: -74 },
    props: [CHAIR],
    arrows: [
      { landmark: "rightToe", offset: [0, 0.02, 0.02], range: [0.24, 0.78] },
    ],
    keyframes: [
      { arms: HAND_ON_SEAT_EDGE },
      { rightLeg: { knee: 2, flexion: 88, dorsiflexion: 10 } },
    ],
  },
];

export { EXERCISES };
