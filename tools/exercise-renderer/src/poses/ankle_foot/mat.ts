import { LOWER_LEGS, RIGHT_FOOT } from "./views";
import {
  type Arrow,
  type CameraSettings,
  type Exercise,
  LONG_SITTING,
  LONG_SITTING_MAT,
  SUPINE,
  SUPINE_MAT,
  extendPosture,
} from "../../authoring";

const ON_MAT = {
  posture: LONG_SITTING,
  isBarefoot: true,
  props: [LONG_SITTING_MAT],
  skippedChecks: ["sliding"],
} satisfies Partial<Exercise>;
const LEGS_APART = extendPosture(LONG_SITTING, {
  legs: { abduction: 5, dorsiflexion: -12 },
});
const SOLE_VIEW: CameraSettings = {
  yaw: -6,
  pitch: 30,
  fit: LOWER_LEGS,
  padding: 0.08,
};
const TOE_ARROW: Arrow = { landmark: "rightToe", offset: [0, 0.07, 0] };

const EXERCISES: Exercise[] = [
  {
    id: "ankle-pumps",
    ...ON_MAT,
    posture: SUPINE,
    props: [{ ...SUPINE_MAT, length: 2.1 }],
    camera: { yaw: -80, pitch: 14, fit: LOWER_LEGS },
    timing: { seconds: 1.1, holdSeconds: 0.3, restSeconds: 0.3 },
    arrows: [{ ...TOE_ARROW, offset: [0.2, 0.06, 0.04], isTwoWay: true }],
    keyframes: [
      { legs: { dorsiflexion: 18 } },
      { legs: { dorsiflexion: -50 } },
    ],
  },
  {
    id: "ankle-inversion-eversion",
    ...ON_MAT,
    posture: LEGS_APART,
    camera: SOLE_VIEW,
    arrows: [{ ...TOE_ARROW, isTwoWay: true }],
    keyframes: [
      { rightLeg: { inversion: 32 } },
      { rightLeg: { inversion: -22 } },
    ],
  },
  {
    id: "band-ankle-plantar-flexion",
    ...ON_MAT,
    camera: { yaw: -78, pitch: 14 },
    props: [
      { ...LONG_SITTING_MAT, length: 1.35, position: [0, 0, 0.42] },
      {
        type: "band",
        path: ["leftGrip", { around: "rightFoot" }, "rightGrip"],
      },
    ],
    arrows: [{ ...TOE_ARROW, offset: [0, 0.07, 0.07] }],
    keyframes: [
      {
        pelvis: { pitch: -12 },
        leftLeg: { pin: [0.24, 0, 0.66] },
        rightLeg: { dorsiflexion: 14 },
        leftArm: { grasp: [0, 0.36, 0.34], elbowToward: [1, -0.4, 0] },
        rightArm: { grasp: [-0.19, 0.34, 0.34] },
      },
      { rightLeg: { dorsiflexion: -45 } },
    ],
  },
  {
    id: "band-ankle-dorsiflexion",
    ...ON_MAT,
    camera: { yaw: -84, pitch: 16, fit: [...LOWER_LEGS, [-0.11, 0.1, 1.3]] },
    arrows: [{ ...TOE_ARROW, offset: [0, 0.07, 0.01] }],
    props: [
      LONG_SITTING_MAT,
      { type: "post", position: [-0.115, 0, 1.35], height: 0.7 },
      { type: "band", path: [[-0.115, 0.1, 1.305], { around: "rightFoot" }] },
    ],
    keyframes: [
      {
        leftLeg: { abduction: 9, dorsiflexion: -40 },
        rightLeg: { dorsiflexion: -32 },
      },
      { rightLeg: { dorsiflexion: 18 } },
    ],
  },
  {
    id: "band-ankle-inversion",
    ...ON_MAT,
    posture: LEGS_APART,
    camera: { ...SOLE_VIEW, fit: [...LOWER_LEGS, [-0.52, 0.1, 0.92]] },
    arrows: [TOE_ARROW],
    props: [
      LONG_SITTING_MAT,
      { type: "post", position: [-0.56, 0, 0.92], height: 0.7 },
      { type: "band", path: [[-0.515, 0.15, 0.92], { around: "rightFoot" }] },
    ],
    keyframes: [
      { rightLeg: { inversion: -12 } },
      { rightLeg: { inversion: 32 } },
    ],
  },
  {
    id: "band-ankle-eversion",
    ...ON_MAT,
    posture: LEGS_APART,
    camera: SOLE_VIEW,
    arrows: [TOE_ARROW],
    props: [
      LONG_SITTING_MAT,
      { type: "band", path: [{ around: "leftFoot" }, { around: "rightFoot" }] },
    ],
    keyframes: [
      { rightLeg: { inversion: 14 } },
      { rightLeg: { inversion: -26 } },
    ],
  },
  {
    id: "toe-bend-and-straighten",
    ...ON_MAT,
    posture: extendPosture(LONG_SITTING, { leftLeg: { abduction: 30 } }),
    camera: { yaw: 74, pitch: 12, fit: RIGHT_FOOT, padding: 0.05 },
    hiddenParts: ["leftFoot"],
    arrows: [
      {
        landmark: "rightToe",
        offset: [0, 0.045, 0],
        gain: 1.4,
        isTwoWay: true,
      },
    ],
    keyframes: [
      { rightLeg: { toeExtension: -22, toeCurl: 50 } },
      { rightLeg: { toeExtension: 42, toeCurl: 0 } },
    ],
  },
];

export { EXERCISES };
