import {
  ARMS_CROSSED,
  type Exercise,
  SEATED,
  extendPosture,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "sit-to-stand",
    posture: extendPosture(SEATED, ARMS_CROSSED),
    camera: { yaw: -58 },
    props: [{ type: "chair", position: [0, 0, -0.06] }],
    arrows: [
      { landmark: "neckBase", offset: [0, -0.03, 0.17], range: [0.55, 0.9] },
    ],
    keyframes: [
      { legs: { pin: [0.115, 0, 0.28] } },
      { pelvis: { pitch: 32 }, spine: { flexion: 10 }, neck: { flexion: -15 } },
      {
        anchor: { position: [0, 0.917, 0.3] },
        pelvis: { pitch: 0 },
        spine: { flexion: 0 },
        neck: { flexion: 0 },
      },
    ],
  },
];

export { EXERCISES };
