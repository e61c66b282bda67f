import {
  type Exercise,
  ISOMETRIC_TIMING,
  type Keyframe,
  LONG_SITTING,
  LONG_SITTING_MAT,
  createHand,
  extendPosture,
  solveContact,
} from "../../authoring";

const KNEECAP_HAND = createHand({ curl: [22, 22, 10], spread: 0 });

/** Fingertips on both edges of the right kneecap, shifted by `x` and `z` metres. */
const holdKneecap = (x: number, z: number): Keyframe => ({
  leftArm: { palm: [x - 0.02, 0.235, z + 0.39], normal: [1, 0, 0] },
  rightArm: { palm: [x - 0.18, 0.235, z + 0.39], normal: [-1, 0, 0] },
});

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
  {
    id: "patellar-glide",
    posture: extendPosture(LONG_SITTING, {
      pelvis: { pitch: 2 },
      spine: { flexion: 26 },
      arms: {
        fingers: [0, -1, 0.5],
        elbowToward: [1, 0, -0.5],
        protraction: 0.03,
        hand: KNEECAP_HAND,
      },
      leftLeg: { abduction: 14 },
    }),
    camera: {
      yaw: -24,
      pitch: 32,
      fit: ["leftElbow", "rightElbow", "rightHeel", "buttocks"],
      padding: 0.06,
    },
    props: [LONG_SITTING_MAT],
    timing: { playback: "cycle", seconds: 2.4 },
    stills: [0, 1 / 6],
    arrows: [
      {
        at: "rightKnee",
        offset: [-0.13, 0.06, 0.13],
        direction: [0.26, 0, 0],
        isTwoWay: true,
      },
    ],
    skippedChecks: ["visibleMotion"],
    keyframes: [
      holdKneecap(-0.015, 0),
      holdKneecap(0.015, 0),
      holdKneecap(0, 0),
      holdKneecap(0, 0.018),
      holdKneecap(0, -0.018),
      holdKneecap(0, 0),
      holdKneecap(-0.015, 0),
    ].map((keyframe) => ({ ...keyframe, pauseSeconds: 0.3 })),
  },
];

export { EXERCISES };
