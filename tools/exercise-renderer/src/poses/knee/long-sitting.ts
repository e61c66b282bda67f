import {
  type Exercise,
  ISOMETRIC_TIMING,
  LONG_SITTING,
  LONG_SITTING_MAT,
  extendPosture,
  solveContact,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "quad-set",
    posture: LONG_SITTING,
    camera: { yaw: -86, pitch: 9 },
    timing: ISOMETRIC_TIMING,
    props: [
      LONG_SITTING_MAT,
      {
        type: "towelRoll",
        position: [-0.13, 0, 0.44],
        length: 0.26,
        radius: 0.04,
        end: { radius: 0.022 },
      },
    ],
    cues: [
      {
        type: "press",
        at: "rightKnee",
        direction: [0, -1, 0],
        offset: [0, 0.07, 0],
      },
      { type: "hold" },
    ],
    skippedChecks: ["sliding"],
    keyframes: [
      { rightLeg: { knee: 16 } },
      { rightLeg: { knee: 4, dorsiflexion: 12 } },
    ],
  },
  {
    id: "assisted-heel-slide",
    posture: extendPosture(LONG_SITTING, { pelvis: { pitch: -14 } }),
    camera: { yaw: -80, pitch: 12 },
    timing: { seconds: 1.8, holdSeconds: 1.2 },
    skippedChecks: ["sliding"],
    props: [
      LONG_SITTING_MAT,
      {
        type: "strap",
        path: ["leftGrip", { around: "rightFoot" }, "rightGrip"],
      },
    ],
    arrows: [
      { at: "rightHeel", offset: [-0.2, -0.02, 0], direction: [0, 0, -0.34] },
    ],
    keyframes: [
      {
        leftArm: { grasp: [0.06, 0.33, 0.42], elbowToward: [0.8, -1, -0.4] },
        rightArm: { grasp: [-0.23, 0.33, 0.42] },
      },
      {
        leftArm: { grasp: [0.09, 0.4, 0.18] },
        rightArm: { grasp: [-0.24, 0.4, 0.18] },
        rightLeg: {
          flexion: solveContact("rightHeel", 120),
          knee: 100,
          dorsiflexion: -5,
        },
      },
    ],
  },
];

export { EXERCISES };
