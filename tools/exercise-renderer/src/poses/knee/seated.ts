import {
  CHAIR,
  type Exercise,
  HAND_ON_SEAT_EDGE,
  HAND_ON_THIGH,
  SEATED,
  STRETCH_TIMING,
  extendPosture,
  solveContact,
} from "../../authoring";

const HOLDING_SEAT = extendPosture(SEATED, { arms: HAND_ON_SEAT_EDGE });
const KNEE_EXTENSION = {
  posture: HOLDING_SEAT,
  camera: { yaw: -74 },
  arrows: [
    { landmark: "rightToe", offset: [0, 0.02, 0.02], range: [0.24, 0.78] },
  ],
  keyframes: [{}, { rightLeg: { knee: 2, flexion: 88, dorsiflexion: 10 } }],
} satisfies Partial<Exercise>;

const EXERCISES: Exercise[] = [
  { id: "seated-knee-extension", ...KNEE_EXTENSION, props: [CHAIR] },
  {
    id: "weighted-knee-extension",
    ...KNEE_EXTENSION,
    props: [CHAIR, { type: "ankleWeight", side: "right" }],
  },
  {
    id: "band-knee-extension",
    ...KNEE_EXTENSION,
    props: [
      CHAIR,
      { type: "band", path: [[-0.19, 0.12, -0.19], { around: "rightAnkle" }] },
    ],
  },
  {
    id: "seated-knee-flexion",
    posture: HOLDING_SEAT,
    camera: { yaw: -80 },
    props: [CHAIR],
    skippedChecks: ["sliding"],
    timing: { holdSeconds: 1.2 },
    arrows: [
      { at: "rightSole", offset: [-0.3, 0, 0.08], direction: [0, 0, -0.3] },
    ],
    keyframes: [
      { rightLeg: { pin: [-0.1, 0, 0.52], toeOut: 0 } },
      { rightLeg: { pin: [-0.1, 0, 0.1], heelLift: 22 } },
    ],
  },
  {
    id: "assisted-seated-knee-flexion",
    posture: HOLDING_SEAT,
    camera: { yaw: -48 },
    props: [CHAIR],
    skippedChecks: ["sliding"],
    timing: STRETCH_TIMING,
    arrows: [
      {
        at: "leftAnkle",
        offset: [0, 0.14, 0.38],
        direction: [0, -0.03, -0.27],
      },
    ],
    keyframes: [
      {
        rightLeg: { pin: [-0.03, 0, 0.42], toeOut: -8 },
        leftLeg: {
          relativeTo: "otherShank",
          target: [0.05, -0.36, 0.1],
          swivel: 14,
          dorsiflexion: -5,
        },
      },
      {
        rightLeg: { pin: [-0.03, 0, 0.11], heelLift: 22 },
        leftLeg: { dorsiflexion: 12 },
      },
    ],
  },
  {
    id: "seated-knee-extension-stretch",
    posture: HOLDING_SEAT,
    camera: { yaw: -84 },
    props: [CHAIR, { type: "chair", position: [-0.08, 0, 0.93], yaw: 180 }],
    timing: STRETCH_TIMING,
    arrows: [
      { at: "rightKnee", offset: [0, 0.34, 0], direction: [0, -0.24, 0] },
    ],
    cues: [{ type: "hold" }],
    keyframes: [
      {
        leftLeg: { pin: [0.14, 0, 0.32] },
        rightLeg: {
          flexion: solveContact("rightHeel", 98, 0.43),
          abduction: 1,
          knee: 28,
          dorsiflexion: -8,
        },
      },
      { rightLeg: { knee: 0 } },
    ],
  },
  {
    id: "band-hamstring-curl",
    posture: HOLDING_SEAT,
    camera: { yaw: -80 },
    skippedChecks: ["sliding"],
    props: [
      CHAIR,
      { type: "post", position: [-0.11, 0, 1.2], height: 0.7 },
      { type: "band", path: [[-0.11, 0.26, 1.16], { around: "rightAnkle" }] },
    ],
    arrows: [
      { at: "rightSole", offset: [-0.3, 0, 0], direction: [0, 0, -0.32] },
    ],
    keyframes: [
      { rightLeg: { pin: [-0.11, 0, 0.58], toeOut: 0 } },
      { rightLeg: { pin: [-0.11, 0, 0.2], heelLift: 10 } },
    ],
  },
  {
    id: "seated-hamstring-stretch",
    posture: SEATED,
    camera: { yaw: -78 },
    props: [{ type: "chair", position: [0, 0, -0.12] }],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "head", offset: [0, 0.02, 0.2] }],
    keyframes: [
      {
        anchor: { position: [0, 0.53, 0.04] },
        leftLeg: { pin: [0.14, 0, 0.42] },
        rightLeg: {
          flexion: solveContact("rightHeel", 58),
          knee: 1,
          dorsiflexion: 2,
        },
        arms: { ...HAND_ON_THIGH, palm: [0.016, -0.2, 0.085] },
      },
      {
        pelvis: { pitch: 27 },
        neck: { flexion: -10 },
        arms: { ...HAND_ON_THIGH, palm: [0.016, -0.3, 0.076] },
      },
    ],
  },
];

export { EXERCISES };
