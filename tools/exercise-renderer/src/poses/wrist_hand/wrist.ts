import { type Exercise, SEATED } from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "wrist-extension",
    posture: SEATED,
    camera: { yaw: -84, pitch: 14, fit: ["leftElbow", "leftFingertip"] },
    hiddenParts: ["rightArm"],
    props: [
      {
        type: "table",
        position: [0.335, 0, 0.015],
        height: 0.772,
        width: 0.32,
        depth: 0.8,
      },
      {
        type: "towelRoll",
        position: [0.28, 0.772, 0.375],
        radius: 0.024,
        length: 0.19,
      },
    ],
    arrows: [
      { landmark: "leftFingertip", offset: [0, 0, 0.025], range: [0.15, 0.85] },
    ],
    keyframes: [
      {
        leftArm: {
          flexion: 48,
          abduction: 14,
          rotation: -8,
          elbow: 46,
          pronation: 80,
          wristExtension: -30,
        },
      },
      { leftArm: { wristExtension: 54 } },
    ],
  },
];

export { EXERCISES };
