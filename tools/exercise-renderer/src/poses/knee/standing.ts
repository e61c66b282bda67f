import {
  ARMS_CROSSED,
  type ArmPose,
  type Arrow,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  type Exercise,
  HAND_ON_ANKLE,
  STANDING,
  STANDING_PINNED,
  extendPosture,
  holdChairBack,
} from "../../authoring";
import {
  HAND_ON_WAIST,
  HOLDING_CHAIR_IN_FRONT,
  HOLDING_CHAIR_ON_LEFT,
} from "../leg-presets";

const ARMS_FORWARD: ArmPose = {
  flexion: 112,
  abduction: 2,
  elbow: 5,
  pronation: 80,
};
const LOWERING_ARROW: Arrow = { landmark: "buttocks", offset: [0, 0, -0.2] };

const EXERCISES: Exercise[] = [
  {
    id: "standing-hamstring-curl",
    posture: extendPosture(STANDING, HOLDING_CHAIR_IN_FRONT),
    camera: { yaw: -80 },
    props: [CHAIR_IN_FRONT],
    arrows: [
      { landmark: "rightHeel", offset: [0, 0.02, -0.08], range: [0.12, 0.8] },
    ],
    keyframes: [
      { pelvis: { hike: -3 }, rightLeg: { dorsiflexion: 8 } },
      { rightLeg: { flexion: -3, knee: 95, dorsiflexion: 0 } },
    ],
  },
  {
    id: "band-terminal-knee-extension",
    posture: STANDING_PINNED,
    camera: { yaw: -86 },
    props: [
      { type: "post", position: [-0.1, 0, 0.85], height: 0.9 },
      { type: "band", path: [[-0.1, 0.52, 0.81], { around: "rightKnee" }] },
    ],
    arrows: [
      { at: "rightKnee", offset: [0, 0, -0.22], direction: [0, 0, -0.26] },
    ],
    keyframes: [
      {
        anchor: { position: [0, 0.885, 0] },
        arms: HAND_ON_WAIST,
        leftLeg: { pin: [0.11, 0, -0.23] },
        rightLeg: { pin: [-0.1, 0, 0.02], toeOut: 2 },
      },
      { anchor: { position: [0, 0.92, 0] }, leftLeg: { heelLift: 12 } },
    ],
  },
  {
    id: "mini-squat",
    posture: extendPosture(STANDING_PINNED, HOLDING_CHAIR_IN_FRONT),
    camera: { yaw: -78 },
    props: [CHAIR_IN_FRONT],
    arrows: [{ ...LOWERING_ARROW, gain: 1.6 }],
    keyframes: [
      {},
      {
        anchor: { position: [0, 0.8, -0.12] },
        pelvis: { pitch: 24 },
        neck: { flexion: -14 },
      },
    ],
  },
  {
    id: "squat",
    posture: STANDING_PINNED,
    camera: { yaw: -62 },
    arrows: [LOWERING_ARROW],
    timing: { seconds: 1.6 },
    keyframes: [
      { legs: { pin: [0.17, 0, 0], toeOut: 12, swivel: 10 } },
      {
        anchor: { position: [0, 0.58, -0.2] },
        pelvis: { pitch: 36 },
        neck: { flexion: -22 },
        arms: { ...ARMS_FORWARD, flexion: 122 },
      },
    ],
  },
  {
    id: "wall-squat",
    posture: STANDING_PINNED,
    camera: { yaw: -72 },
    props: [{ type: "wall", position: [0, 0, -0.12], yaw: 180 }],
    timing: { holdSeconds: 1.5 },
    arrows: [{ at: "belly", offset: [0, 0.15, 0.22], direction: [0, -0.3, 0] }],
    keyframes: [
      {
        ...ARMS_CROSSED,
        anchor: { position: [0, 0.83, 0] },
        legs: { pin: [0.13, 0, 0.38] },
      },
      { anchor: { position: [0, 0.62, 0] } },
    ],
  },
  {
    id: "single-leg-squat",
    posture: extendPosture(STANDING_PINNED, HOLDING_CHAIR_ON_LEFT),
    camera: { yaw: -58 },
    props: [CHAIR_ON_LEFT],
    arrows: [{ ...LOWERING_ARROW, offset: [-0.1, -0.06, -0.26], gain: 1.7 }],
    keyframes: [
      {
        leftArm: { elbowToward: [0.2, -1, -0.5] },
        anchor: { position: [0.06, 0.92, 0.02] },
        rightLeg: { flexion: 2, knee: 70, dorsiflexion: -10 },
      },
      {
        anchor: { position: [0.06, 0.81, -0.08] },
        pelvis: { pitch: 22 },
        neck: { flexion: -12 },
        rightLeg: { flexion: 22, knee: 85 },
      },
    ],
  },
  {
    id: "split-squat",
    posture: extendPosture(STANDING_PINNED, HOLDING_CHAIR_ON_LEFT),
    camera: { yaw: -68 },
    props: [CHAIR_ON_LEFT],
    arrows: [{ ...LOWERING_ARROW, offset: [0, 0.1, -0.34], gain: 1.2 }],
    keyframes: [
      {
        leftArm: { elbowToward: [0.1, -1, -0.4], fingers: [1, 0, 0.8] },
        anchor: { position: [0, 0.84, 0] },
        rightLeg: { pin: [-0.11, 0, 0.36], toeOut: 2 },
        leftLeg: { pin: [0.1, 0, -0.5], toeOut: 0, heelLift: 35 },
      },
      { anchor: { position: [0, 0.59, -0.02] }, leftLeg: { heelLift: 62 } },
    ],
  },
  {
    id: "forward-lunge",
    posture: extendPosture(STANDING_PINNED, {
      arms: HAND_ON_WAIST,
      legs: { toeOut: 2 },
    }),
    camera: { yaw: -76 },
    timing: { seconds: 1.7 },
    arrows: [
      { landmark: "rightToe", offset: [0, 0.1, 0.06], range: [0.03, 0.38] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0, 0.86, 0.4] },
        rightLeg: { pin: [-0.105, 0, 0.84], arc: 0.12 },
        leftLeg: { heelLift: 25 },
      },
      { anchor: { position: [0, 0.58, 0.47] }, leftLeg: { heelLift: 62 } },
    ],
  },
  {
    id: "reverse-lunge",
    posture: extendPosture(STANDING_PINNED, {
      arms: HAND_ON_WAIST,
      legs: { toeOut: 2 },
    }),
    camera: { yaw: -76 },
    timing: { seconds: 1.7 },
    arrows: [
      { at: "leftHeel", offset: [0, 0.12, -0.1], direction: [0, 0, -0.4] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0, 0.86, -0.27] },
        pelvis: { pitch: 8 },
        leftLeg: { pin: [0.105, 0, -0.84], heelLift: 45, arc: 0.1 },
      },
      { anchor: { position: [0, 0.58, -0.37] }, leftLeg: { heelLift: 62 } },
    ],
  },
  {
    id: "side-lunge",
    posture: STANDING_PINNED,
    camera: { yaw: -26 },
    timing: { seconds: 1.7 },
    arrows: [
      { landmark: "rightAnkle", offset: [-0.12, 0.04, 0], range: [0.03, 0.38] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [-0.32, 0.86, 0] },
        rightLeg: { pin: [-0.72, 0, 0], arc: 0.09 },
        arms: { flexion: 35 },
      },
      {
        anchor: { position: [-0.53, 0.67, -0.18] },
        pelvis: { pitch: 32 },
        neck: { flexion: -20 },
        rightLeg: { swivel: 8 },
        arms: ARMS_FORWARD,
      },
    ],
  },
  {
    id: "standing-quad-stretch",
    posture: STANDING,
    camera: { yaw: -84 },
    props: [CHAIR_IN_FRONT],
    timing: { seconds: 2, holdSeconds: 2.5 },
    arrows: [
      { landmark: "rightToe", offset: [0, 0.02, -0.1], range: [0.1, 0.85] },
    ],
    keyframes: [
      {
        leftArm: holdChairBack(CHAIR_IN_FRONT, 0.15),
        rightArm: { flexion: -22, abduction: 10 },
        rightLeg: { flexion: 4, knee: 85, dorsiflexion: -25 },
      },
      {
        rightArm: HAND_ON_ANKLE,
        rightLeg: { flexion: -6, knee: 143, dorsiflexion: -45 },
      },
    ],
  },
];

export { EXERCISES };
