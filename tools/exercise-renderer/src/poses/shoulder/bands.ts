import {
  type ArmPose,
  type Exercise,
  GRIPPING_HAND,
  type Prop,
  STANDING,
  type Side,
  UPPER_BODY,
  sampleKeyframes,
} from "../../authoring";
import { BENT_ARM_AT_SIDE, createAnchoredBands } from "../upper-body-presets";

/** A band from under the given foot to the right hand. */
const createBandUnderFoot = (side: Side): Prop => ({
  type: "band",
  path: [
    {
      bone: `${side}Foot`,
      offset: [side === "right" ? 0.04 : -0.04, -0.078, 0.11],
    },
    "rightGrip",
  ],
});

const STRAIGHT_GRIPPING_ARM: ArmPose = {
  elbow: 5,
  pronation: 0,
  hand: GRIPPING_HAND,
};

const EXERCISES: Exercise[] = [
  {
    id: "band-external-rotation",
    posture: STANDING,
    camera: { yaw: -18, pitch: 10, fit: UPPER_BODY },
    props: [{ type: "band", path: ["leftGrip", "rightGrip"] }],
    arrows: [
      { landmark: "rightGrip", offset: [-0.14, 0.03, 0], range: [0.3, 1] },
      { landmark: "leftGrip", offset: [0.1, 0.03, 0], range: [0.25, 0.95] },
    ],
    keyframes: [
      { arms: { ...BENT_ARM_AT_SIDE, rotation: -4 } },
      { arms: { rotation: 52 } },
    ],
  },
  {
    id: "anchored-band-external-rotation",
    posture: STANDING,
    camera: { yaw: -8, pitch: 16, fit: [...UPPER_BODY, [0.62, 1.1, 0.3]] },
    props: createAnchoredBands([0.62, 1.1, 0.3], "rightGrip"),
    arrows: [
      { landmark: "rightGrip", offset: [-0.04, -0.09, 0], range: [0.25, 1] },
    ],
    keyframes: [
      {
        rightArm: { ...BENT_ARM_AT_SIDE, flexion: 8, elbow: 84, rotation: -48 },
      },
      { rightArm: { flexion: 2, elbow: 88, rotation: 48 } },
    ],
  },
  {
    id: "band-internal-rotation",
    posture: STANDING,
    camera: { yaw: -4, pitch: 16, fit: [...UPPER_BODY, [-0.9, 1.1, 0.26]] },
    props: createAnchoredBands([-0.9, 1.1, 0.26], "rightGrip"),
    arrows: [
      { landmark: "rightGrip", offset: [0.04, -0.09, 0], range: [0.1, 0.85] },
    ],
    keyframes: [
      { rightArm: { ...BENT_ARM_AT_SIDE, rotation: 40 } },
      { rightArm: { flexion: 8, elbow: 84, rotation: -52 } },
    ],
  },
  {
    id: "band-shoulder-extension",
    posture: STANDING,
    camera: { yaw: -72, fit: [...UPPER_BODY, [0, 1.3, 1]] },
    props: createAnchoredBands([0, 1.3, 1], "leftGrip", "rightGrip"),
    arrows: [
      { landmark: "rightGrip", offset: [0, -0.14, 0.06], range: [0.05, 0.6] },
    ],
    keyframes: [
      { arms: { ...STRAIGHT_GRIPPING_ARM, flexion: 58, abduction: 3 } },
      { arms: { flexion: -12, abduction: 10, protraction: -0.02 } },
    ],
  },
  {
    id: "band-shoulder-flexion",
    posture: STANDING,
    camera: { yaw: -68 },
    props: [createBandUnderFoot("right")],
    arrows: [
      { landmark: "rightGrip", offset: [0, 0, 0.08], range: [0.2, 0.95] },
    ],
    keyframes: [
      { rightArm: { ...STRAIGHT_GRIPPING_ARM, flexion: 8 } },
      { rightArm: { flexion: 88 } },
    ],
  },
  {
    id: "band-shoulder-abduction",
    posture: STANDING,
    camera: { yaw: -12 },
    props: [createBandUnderFoot("right")],
    arrows: [
      { landmark: "rightGrip", offset: [-0.08, 0, 0], range: [0.12, 0.95] },
    ],
    keyframes: [
      { rightArm: { ...STRAIGHT_GRIPPING_ARM, flexion: 5, abduction: 12 } },
      { rightArm: { abduction: 88, rotation: 30 } },
    ],
  },
  {
    id: "band-shoulder-adduction",
    posture: STANDING,
    camera: { yaw: -4, fit: [...UPPER_BODY, [-1.12, 1.85, 0.05]] },
    props: createAnchoredBands([-1.12, 1.85, 0.05], "rightGrip"),
    arrows: [
      { landmark: "rightGrip", offset: [-0.05, -0.05, 0], range: [0.2, 0.88] },
    ],
    keyframes: [
      { rightArm: { ...STRAIGHT_GRIPPING_ARM, flexion: 3, abduction: 82 } },
      { rightArm: { abduction: 11 } },
    ],
  },
  {
    id: "band-diagonal-lift",
    posture: STANDING,
    camera: { yaw: -6 },
    props: [createBandUnderFoot("left")],
    arrows: [{ at: [-0.27, 1.25, 0.4], direction: [-0.36, 0.5, 0] }],
    keyframes: sampleKeyframes(10, (t) => ({
      spine: { rotation: 16 * (1 - t) },
      rightArm: {
        flexion: 32 + 125 * t,
        abduction: -15 + 55 * t,
        rotation: -35 + 35 * t,
        elbow: 14,
        pronation: 45 - 45 * t,
        protraction: 0.035 * (1 - t),
        hand: GRIPPING_HAND,
      },
    })),
  },
  {
    id: "band-external-rotation-raised",
    posture: STANDING,
    camera: { yaw: -42, pitch: 18, fit: [...UPPER_BODY, [-0.42, 1.25, 1.15]] },
    props: createAnchoredBands([-0.42, 1.25, 1.15], "rightGrip"),
    arrows: [
      { landmark: "rightGrip", offset: [-0.08, 0.08, -0.02], range: [0.2, 1] },
    ],
    keyframes: [
      { rightArm: { ...BENT_ARM_AT_SIDE, flexion: 0, abduction: 86 } },
      { rightArm: { rotation: 86 } },
    ],
  },
];

export { EXERCISES };
