import {
  type Exercise,
  QUADRUPED,
  QUADRUPED_MAT,
  STRETCH_TIMING,
  solveContact,
  solveCoordinate,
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
  {
    id: "childs-pose",
    posture: QUADRUPED,
    camera: { yaw: -84, pitch: 12 },
    props: [QUADRUPED_MAT],
    timing: { ...STRETCH_TIMING, seconds: 2 },
    arrows: [{ landmark: "buttocks", offset: [0, 0.12, -0.12] }],
    keyframes: [
      {
        pelvis: { pitch: 85 },
        legs: { flexion: 85 },
        arms: { palm: [0.2, 0.003, 0.45], elbowToward: [1, -0.5, 0.3] },
      },
      {
        pelvis: { pitch: 78 },
        legs: { flexion: 134 },
        spine: { flexion: 40 },
        neck: { flexion: -12 },
        arms: { elevation: 0.025 },
      },
    ],
  },
  {
    id: "tail-wag",
    posture: QUADRUPED,
    camera: { yaw: -100, pitch: 74 },
    props: [QUADRUPED_MAT],
    timing: { playback: "alternate", seconds: 1.2 },
    arrows: [
      {
        around: "midBack",
        axis: [0, -1, 0],
        from: [0.27, 0, 0.64],
        degrees: 46,
        isTwoWay: true,
      },
    ],
    keyframes: [
      {},
      {
        pelvis: { pitch: 83.5, obliquity: -16 },
        spine: { sideBend: 36 },
        neck: { sideBend: 28 },
        leftLeg: { flexion: 83.5, rotation: -16 },
        rightLeg: {
          rotation: 16,
          flexion: solveCoordinate("rightKnee", 81, "z", -0.25),
        },
      },
    ],
  },
];

export { EXERCISES };
