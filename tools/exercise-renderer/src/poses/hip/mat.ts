import {
  type Exercise,
  HOOK_LYING,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  SUPINE_MAT,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "glute-bridge",
    posture: HOOK_LYING,
    camera: { yaw: -82, pitch: 15 },
    props: [{ ...SUPINE_MAT, position: [0, 0, -0.04], length: 1.72 }],
    arrows: [{ landmark: "buttocks", offset: [0, 0.24, -0.06] }],
    keyframes: [
      {},
      {
        pelvis: { pitch: -118 },
        spine: { flexion: 5 },
        arms: { protraction: -0.01, elevation: -0.005 },
      },
    ],
  },
  {
    id: "clamshell",
    posture: SIDE_LYING,
    camera: { yaw: -70, pitch: 24 },
    props: [SIDE_LYING_MAT, SIDE_LYING_PILLOW],
    arrows: [{ landmark: "leftKnee", offset: [0, 0.17, 0.12] }],
    keyframes: [{}, { leftLeg: { swivel: 60 } }],
  },
];

export { EXERCISES };
