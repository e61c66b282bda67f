import { type Exercise, HEAD_AND_SHOULDERS, SEATED } from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "neck-side-bend",
    posture: SEATED,
    camera: { yaw: 6, pitch: 3, fit: HEAD_AND_SHOULDERS },
    arrows: [{ landmark: "crown", offset: [0, 0.06, 0] }],
    keyframes: [{}, { neck: { sideBend: 36 } }],
  },
];

export { EXERCISES };
