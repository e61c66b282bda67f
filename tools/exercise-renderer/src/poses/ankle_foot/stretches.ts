import {
  type Exercise,
  STANDING,
  STRETCH_TIMING,
  placeHandOnWall,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "wall-calf-stretch",
    posture: STANDING,
    camera: { yaw: -106 },
    props: [{ type: "wall", position: [0, 0, 0.62] }],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "buttocks", offset: [0, 0.12, -0.38], gain: 2.2 }],
    keyframes: [
      {
        anchor: { landmark: "rightSole", position: [-0.1, 0, -0.22] },
        pelvis: { pitch: 6 },
        rightLeg: { flexion: -11.5, knee: 0, toeOut: 0 },
        leftLeg: { pin: [0.1, 0, 0.26] },
        arms: placeHandOnWall([0.21, 1.39, 0.62]),
      },
      {
        pelvis: { pitch: 15 },
        rightLeg: { flexion: -11 },
        neck: { flexion: -6 },
      },
    ],
  },
];

export { EXERCISES };
