import {
  type ArmPose,
  CHAIR,
  CUPPED_HAND,
  type Exercise,
  HALF_KNEELING,
  HAND_ON_CHEST,
  HAND_ON_HIP,
  HEAD_ON_PILLOW,
  HOOKED_HAND,
  HOOK_LYING,
  KNEELING_MAT,
  LONG_SITTING,
  type LegPose,
  SEATED,
  STANDING_PINNED,
  STRETCH_TIMING,
  SUPINE,
  SUPINE_MAT,
  SUPINE_PILLOW,
  extendPosture,
  holdKnee,
  holdThigh,
} from "../../authoring";
import {
  HAND_ON_WAIST,
  HOOK_LYING_MAT,
  TOUCHING_WALL_ON_LEFT,
  WALL_ON_LEFT,
} from "../leg-presets";

const ANKLE_ON_OTHER_THIGH: LegPose = {
  relativeTo: "otherThigh",
  target: [0.03, -0.34, 0.112],
  kneeToward: [1, 0, 0.45],
  dorsiflexion: 0,
};
const HAND_ON_INNER_SHIN: ArmPose = {
  normal: [-1, 0, 0],
  elbowToward: [1, 0, -0.6],
  hand: CUPPED_HAND,
};

const EXERCISES: Exercise[] = [
  {
    id: "kneeling-hip-flexor-stretch",
    posture: HALF_KNEELING,
    camera: { yaw: -80 },
    props: [{ ...KNEELING_MAT, position: [0, 0, 0.08] }],
    timing: STRETCH_TIMING,
    arrows: [{ at: "buttocks", offset: [0, 0, -0.4], direction: [0, 0, 0.25] }],
    keyframes: [
      { arms: HAND_ON_WAIST, leftLeg: { pin: [0.12, 0, 0.56] } },
      { pelvis: { tilt: -5 }, rightLeg: { flexion: -22 } },
    ],
  },
  {
    id: "bed-edge-hip-flexor-stretch",
    posture: extendPosture(SUPINE, HEAD_ON_PILLOW, holdKnee("left")),
    camera: { yaw: -80, pitch: 12 },
    props: [
      { type: "bed", position: [0, 0, -0.52], length: 1.2, height: 0.62 },
      SUPINE_PILLOW,
    ],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "rightKnee", offset: [0, -0.12, 0.3], range: [0.45, 1] },
    ],
    keyframes: [
      {
        leftLeg: { flexion: 120, knee: 120 },
        rightLeg: { flexion: 85, knee: 100 },
      },
      { rightLeg: { flexion: -10, knee: 62 } },
    ],
  },
  {
    id: "figure-four-stretch",
    posture: HOOK_LYING,
    camera: { yaw: -52, pitch: 28 },
    props: [HOOK_LYING_MAT],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "leftKnee", offset: [0, 0.3, -0.06] }],
    keyframes: [
      { rightLeg: ANKLE_ON_OTHER_THIGH, rightArm: HAND_ON_CHEST },
      {
        ...holdThigh("left"),
        rightArm: {
          relativeTo: "otherThigh",
          palm: [-0.078, -0.22, 0],
          normal: [-1, 0, 0],
          elbowToward: [0.4, 0.3, 1],
          protraction: 0.03,
          hand: HOOKED_HAND,
        },
        leftLeg: { flexion: 102, abduction: 0, knee: 95, dorsiflexion: -10 },
      },
    ],
  },
  {
    id: "seated-figure-four-stretch",
    posture: SEATED,
    camera: { yaw: -42, pitch: 12 },
    props: [CHAIR],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "head", offset: [0, 0.02, 0.2] }],
    keyframes: [
      {
        rightLeg: { ...ANKLE_ON_OTHER_THIGH, kneeToward: [1, 0.1, 0.45] },
        rightArm: {
          ...HAND_ON_INNER_SHIN,
          relativeTo: "shank",
          palm: [-0.066, -0.05, 0],
          fingers: [0, 0, 1],
        },
        leftArm: {
          ...HAND_ON_INNER_SHIN,
          relativeTo: "otherShank",
          palm: [-0.048, -0.34, 0],
          fingers: [0, 0.4, 1],
        },
      },
      {
        pelvis: { pitch: 22 },
        spine: { flexion: 4 },
        neck: { flexion: -8 },
        rightLeg: { kneeToward: [1, 0.26, 0.38] },
      },
    ],
  },
  {
    id: "piriformis-stretch",
    posture: extendPosture(SUPINE, holdKnee("right")),
    camera: { yaw: -20, pitch: 54 },
    props: [SUPINE_MAT],
    timing: STRETCH_TIMING,
    arrows: [
      {
        at: "rightKnee",
        offset: [0.1, 0, 0.16],
        direction: [0.26, -0.06, -0.1],
      },
    ],
    keyframes: [
      {
        leftArm: { relativeTo: "otherShank", palm: [-0.062, -0.07, 0.03] },
        rightLeg: { flexion: 114, abduction: 3, knee: 110 },
      },
      { rightLeg: { flexion: 122, abduction: -24, rotation: 4 } },
    ],
  },
  {
    id: "butterfly-stretch",
    posture: LONG_SITTING,
    camera: { yaw: -20, pitch: 22 },
    props: [{ type: "mat", position: [0, 0, 0.14], length: 1.15, width: 1.2 }],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "leftKnee", offset: [0.13, 0.02, 0], gain: 1.3 },
      { landmark: "rightKnee", offset: [-0.13, 0.02, 0], gain: 1.3 },
    ],
    keyframes: [
      {
        legs: {
          target: [0.09, 0.075, 0.4],
          swivel: 38,
          dorsiflexion: -16,
          inversion: 9,
        },
      },
      {
        legs: {
          target: [0.095, 0.055, 0.4],
          swivel: 70,
          dorsiflexion: -17,
          inversion: 9,
        },
      },
    ],
  },
  {
    id: "standing-adductor-stretch",
    posture: STANDING_PINNED,
    camera: { yaw: -10 },
    timing: STRETCH_TIMING,
    arrows: [
      { at: "leftHip", offset: [0.2, -0.04, 0], direction: [0.26, -0.06, 0] },
    ],
    keyframes: [
      {
        arms: HAND_ON_HIP,
        anchor: { position: [0, 0.85, 0] },
        legs: { pin: [0.43, 0, 0], toeOut: 15 },
      },
      {
        anchor: { position: [0.19, 0.725, -0.06] },
        pelvis: { pitch: 14 },
        neck: { flexion: -10 },
        leftLeg: { swivel: 22 },
      },
    ],
  },
  {
    id: "standing-iliotibial-band-stretch",
    posture: extendPosture(STANDING_PINNED, TOUCHING_WALL_ON_LEFT),
    camera: { yaw: -14 },
    props: [WALL_ON_LEFT],
    timing: STRETCH_TIMING,
    arrows: [{ at: "leftHip", offset: [0.12, 0, 0], direction: [0.22, 0, 0] }],
    keyframes: [
      {
        anchor: { position: [0.02, 0.92, 0.02] },
        rightArm: HAND_ON_HIP,
        leftLeg: { pin: [-0.1, 0, -0.14], toeOut: 0 },
        rightLeg: { pin: [0.06, 0, 0.14], toeOut: 0 },
      },
      {
        anchor: { position: [0.14, 0.92, 0.02] },
        pelvis: { obliquity: 3 },
        spine: { sideBend: 22 },
      },
    ],
  },
];

export { EXERCISES };
