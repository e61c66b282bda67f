import {
  type Exercise,
  QUADRUPED,
  QUADRUPED_MAT,
  solveContact,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "cat-cow",
    posture: QUADRUPED,
    camera: { yaw: -84, pitch: 12 },
    props: [QUADRUPED_MAT],
    arrows: [{ landmark: "midBack", offset: [0, 0.09, 0], gain: 1.5 }],
    keyframes: [
      {
        pelvis: { pitch: 104 },
        legs: { flexion: 104 },
        spine: { flexion: solveContact("leftShoulder", -40, 0.508) },
        neck: { flexion: -22 },
      },
      { pelvis: { pitch: 46 }, legs: { flexion: 46 }, neck: { flexion: 22 } },
    ],
  },
];

export { EXERCISES };
