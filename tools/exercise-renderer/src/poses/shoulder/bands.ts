import {
  type Exercise,
  GRIPPING_HAND,
  STANDING,
  UPPER_BODY,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "band-external-rotation",
    posture: STANDING,
    camera: { yaw: -18, pitch: 10, fit: UPPER_BODY },
    props: [{ type: "band", path: ["leftGrip", "rightGrip"] }],
    arrows: [
      { landmark: "rightGrip", offset: [-0.14, 0.03, 0], range: [0.3, 1] },
      { landmark: "leftGrip", offset: [0.1, 0.03, 0], range: [0.25, 0.95] },
    ],
    keyframes: [
      {
        arms: {
          flexion: 3,
          abduction: 7,
          elbow: 88,
          rotation: -4,
          pronation: 0,
          hand: GRIPPING_HAND,
        },
      },
      { arms: { rotation: 52 } },
    ],
  },
];

export { EXERCISES };
