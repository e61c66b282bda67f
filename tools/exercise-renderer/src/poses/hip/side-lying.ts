import {
  type Exercise,
  SIDE_LYING,
  SIDE_LYING_MAT,
  SIDE_LYING_PILLOW,
  solveContact,
} from "../../authoring";

const SIDE_LYING_SCENE = {
  posture: SIDE_LYING,
  camera: { yaw: -70, pitch: 24 },
  props: [SIDE_LYING_MAT, SIDE_LYING_PILLOW],
};

const EXERCISES: Exercise[] = [
  {
    id: "clamshell",
    ...SIDE_LYING_SCENE,
    arrows: [{ landmark: "leftKnee", offset: [0, 0.17, 0.12] }],
    keyframes: [{}, { leftLeg: { swivel: 60 } }],
  },
  {
    id: "band-clamshell",
    ...SIDE_LYING_SCENE,
    props: [
      ...SIDE_LYING_SCENE.props,
      {
        type: "band",
        path: [{ around: "leftThigh" }, { around: "rightThigh" }],
      },
    ],
    arrows: [{ landmark: "leftKnee", offset: [0, 0.17, 0.12] }],
    keyframes: [{}, { leftLeg: { swivel: 50 } }],
  },
  {
    id: "reverse-clamshell",
    ...SIDE_LYING_SCENE,
    camera: { yaw: -58, pitch: 20 },
    arrows: [{ landmark: "leftAnkle", offset: [0, 0.12, 0.08] }],
    keyframes: [
      { leftLeg: { flexion: 45, abduction: -9, rotation: 0, knee: 88 } },
      { leftLeg: { rotation: -38 } },
    ],
  },
  {
    id: "side-lying-hip-abduction",
    ...SIDE_LYING_SCENE,
    camera: { yaw: -80, pitch: 18 },
    arrows: [
      { landmark: "leftAnkle", offset: [0, 0.1, 0.04], range: [0.05, 0.75] },
    ],
    keyframes: [
      {
        rightLeg: { target: [0.14, 0.05, 0.58] },
        leftLeg: { flexion: 0, abduction: -6.4, knee: 2, dorsiflexion: 0 },
      },
      { leftLeg: { abduction: 36 } },
    ],
  },
  {
    id: "side-lying-hip-adduction",
    ...SIDE_LYING_SCENE,
    camera: { yaw: -76, pitch: 16 },
    arrows: [{ landmark: "rightAnkle", offset: [0, 0.13, 0.04], gain: 1.2 }],
    keyframes: [
      {
        rightLeg: {
          flexion: 0,
          abduction: solveContact("rightAnkle", -8, 0.012),
          knee: 2,
          dorsiflexion: 0,
        },
        leftLeg: {
          pin: [-0.24, 0, 0.42],
          kneeToward: [1, 0.2, 0.5],
          toeOut: -25,
        },
      },
      { rightLeg: { abduction: -23 } },
    ],
  },
];

export { EXERCISES };
