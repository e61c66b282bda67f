import {
  CHAIR_ON_LEFT,
  type Exercise,
  HAND_ON_HIP,
  STANDING,
  holdChairBack,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "standing-hip-abduction",
    posture: STANDING,
    camera: { yaw: -14 },
    props: [CHAIR_ON_LEFT],
    arrows: [
      { landmark: "rightAnkle", offset: [-0.12, 0.02, 0], range: [0.05, 0.85] },
    ],
    keyframes: [
      {
        leftArm: holdChairBack(CHAIR_ON_LEFT),
        rightArm: HAND_ON_HIP,
        rightLeg: { dorsiflexion: 3 },
      },
      { rightLeg: { abduction: 32, rotation: 0 } },
    ],
  },
];

export { EXERCISES };
