import {
  ARMS_CROSSED,
  ARM_AT_SIDE,
  CUPPED_HAND,
  type Exercise,
  type Keyframe,
  SEATED,
  STANDING_PINNED,
  extendPosture,
} from "../../authoring";

const CHAIR_RISE = {
  camera: { yaw: -62 },
  props: [{ type: "chair", position: [0, 0, -0.11] }],
  arrows: [
    { at: "neckBase", offset: [0, -0.05, 0.34], direction: [0, 0.36, 0.14] },
  ],
} satisfies Partial<Exercise>;
const FEET_BACK: Keyframe = { legs: { pin: [0.115, 0, 0.28] } };
const LEANING_FORWARD: Keyframe = {
  pelvis: { pitch: 32 },
  spine: { flexion: 10 },
  neck: { flexion: -15 },
};
const UPRIGHT: Keyframe = {
  anchor: { position: [0, 0.917, 0.3] },
  pelvis: { pitch: 0 },
  spine: { flexion: 0 },
  neck: { flexion: 0 },
};

const EXERCISES: Exercise[] = [
  {
    id: "sit-to-stand",
    ...CHAIR_RISE,
    posture: extendPosture(SEATED, ARMS_CROSSED),
    keyframes: [FEET_BACK, LEANING_FORWARD, UPRIGHT],
  },
  {
    id: "assisted-sit-to-stand",
    ...CHAIR_RISE,
    posture: SEATED,
    props: [{ type: "chair", position: [0, 0, -0.06], hasArmrests: true }],
    timing: { seconds: 2.4 },
    keyframes: [
      {
        ...FEET_BACK,
        arms: {
          palm: [0.25, 0.645, 0.1],
          fingers: [0, 0, 1],
          elbowToward: [0.25, -0.5, -1],
          hand: CUPPED_HAND,
        },
      },
      { ...LEANING_FORWARD, pelvis: { pitch: 24 } },
      { anchor: { position: [0, 0.68, 0.01] } },
      { ...UPRIGHT, arms: ARM_AT_SIDE },
    ],
  },
  {
    id: "floor-to-stand",
    posture: STANDING_PINNED,
    camera: { yaw: -84 },
    timing: { playback: "restart", seconds: 3.6 },
    stills: [0.4, 1],
    props: [
      { type: "mat", position: [0, 0, 0.2], length: 1.8, width: 0.8 },
      { type: "chair", position: [0, 0, 0.74], yaw: 180 },
    ],
    arrows: [
      { at: "buttocks", offset: [0, 0.16, -0.14], direction: [0, 0.34, 0.08] },
    ],
    keyframes: [
      {
        anchor: { position: [0, 0.48, 0] },
        pelvis: { pitch: 28 },
        spine: { flexion: 18 },
        neck: { flexion: -18 },
        legs: { pin: [0.09, 0, -0.53], heelLift: 70, toeOut: 0 },
        arms: {
          palm: [0.18, 0.435, 0.59],
          fingers: [0, 0, 1],
          elbowToward: [1, -0.6, 0],
          protraction: 0.03,
        },
      },
      {
        anchor: { position: [0.01, 0.495, 0] },
        pelvis: { hike: -8 },
        rightLeg: { pin: [-0.09, 0.02, -0.1], heelLift: 50 },
      },
      {
        anchor: { position: [0, 0.48, 0] },
        pelvis: { hike: 0 },
        rightLeg: { pin: [-0.08, 0, 0.24], heelLift: 0, arc: 0.03 },
        pauseSeconds: 0.4,
      },
      {
        anchor: { position: [0, 0.76, 0.04] },
        pelvis: { pitch: 58 },
        leftLeg: { heelLift: 45 },
      },
      {
        anchor: { position: [0, 0.86, 0.08] },
        pelvis: { pitch: 68 },
        leftLeg: { pin: [0.09, 0, 0.24], heelLift: 0, arc: 0.07 },
        pauseSeconds: 0.3,
      },
      {
        ...UPRIGHT,
        anchor: { position: [0, 0.92, 0.26] },
        arms: { ...ARM_AT_SIDE, protraction: 0 },
      },
    ],
  },
];

export { EXERCISES };
