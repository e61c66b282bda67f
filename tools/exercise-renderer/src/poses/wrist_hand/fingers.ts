import {
  ELBOW_ON_TABLE,
  FRONT_TABLE,
  LEFT_HAND,
  PARTS_BEHIND_HAND,
  THUMB_SIDE_VIEW,
  restForearm,
} from "./setups";
import {
  type Arrow,
  type Exercise,
  FIST,
  ISOMETRIC_TIMING,
  type Keyframe,
  SPREAD_HAND,
  createHand,
  placeFinger,
  solveThumb,
} from "../../authoring";

const STRAIGHT_HAND = createHand({ curl: [0, 0, 0], spread: 0.1 });
const HOOK_FIST = createHand({ curl: [0, 98, 72], spread: 0 });
const BENT_KNUCKLES = createHand({ curl: [82, 0, 0], spread: 0 });
const STRAIGHT_FIST = createHand({ curl: [88, 102, 0], spread: 0 });

const RAISED_HAND = {
  posture: ELBOW_ON_TABLE,
  camera: THUMB_SIDE_VIEW,
  hiddenParts: PARTS_BEHIND_HAND,
};
const HAND_ON_TABLE = {
  posture: restForearm(0, [0, 1, 0.1]),
  props: [FRONT_TABLE],
  hiddenParts: PARTS_BEHIND_HAND,
};
const PALM_UP = {
  posture: restForearm(0.036, [0, -1, -0.07], 0.08),
  props: [FRONT_TABLE],
};
const BLOCKING = {
  ...PALM_UP,
  camera: {
    yaw: 80,
    pitch: 15,
    fit: ["leftFingertip", "leftWrist", "rightGrip"],
    padding: 0.035,
  },
  hiddenParts: ["trousers"],
} satisfies Partial<Exercise>;
const CURL_ARROW: Arrow = {
  landmark: "leftFingertip",
  offset: [0, 0.01, 0.035],
  range: [0.08, 0.6],
};

/** The right index finger presses on the left one at `distance` from the wrist. */
const blockIndexFinger = (distance: number): Keyframe => ({
  leftArm: { hand: STRAIGHT_HAND },
  rightArm: {
    ...placeFinger({
      relativeTo: "otherHand",
      position: [-0.024, 0.011 - distance, 0.017],
      fingerIndex: 0,
      normal: [-1, -0.1, 0.45],
      fingers: [0.45, -0.9, 1],
      hand: createHand({
        curl: [85, 100, 60],
        index: [3, 3, 3],
        spread: 0,
        thumb: "across",
      }),
    }),
    elbowToward: [1, -0.5, 0],
    protraction: 0.03,
  },
});

const EXERCISES: Exercise[] = [
  {
    id: "tendon-glides",
    ...RAISED_HAND,
    timing: { playback: "cycle", seconds: 3.6 },
    stills: [0, 1 / 6],
    camera: { ...THUMB_SIDE_VIEW, yaw: -44 },
    arrows: [
      { ...CURL_ARROW, offset: [0.025, 0.01, 0.035], range: [0.01, 0.12] },
    ],
    keyframes: [
      STRAIGHT_HAND,
      HOOK_FIST,
      STRAIGHT_HAND,
      BENT_KNUCKLES,
      STRAIGHT_FIST,
      FIST,
      STRAIGHT_HAND,
    ].map((hand) => ({ leftArm: { hand }, pauseSeconds: 0.7 })),
  },
  {
    id: "full-fist",
    ...RAISED_HAND,
    camera: { ...THUMB_SIDE_VIEW, yaw: -35 },
    arrows: [{ ...CURL_ARROW, offset: [0.04, 0.01, 0.035] }],
    keyframes: [
      { leftArm: { hand: STRAIGHT_HAND } },
      { leftArm: { hand: FIST, wristExtension: 12 } },
    ],
  },
  {
    id: "hook-fist",
    ...RAISED_HAND,
    arrows: [CURL_ARROW],
    keyframes: [
      { leftArm: { hand: STRAIGHT_HAND } },
      { leftArm: { hand: HOOK_FIST } },
    ],
  },
  {
    id: "knuckle-bend",
    ...RAISED_HAND,
    arrows: [CURL_ARROW],
    keyframes: [
      { leftArm: { hand: STRAIGHT_HAND } },
      { leftArm: { hand: BENT_KNUCKLES } },
    ],
  },
  {
    id: "straight-fist",
    ...RAISED_HAND,
    arrows: [CURL_ARROW],
    keyframes: [
      { leftArm: { hand: STRAIGHT_HAND } },
      { leftArm: { hand: STRAIGHT_FIST } },
    ],
  },
  {
    id: "finger-spread",
    ...HAND_ON_TABLE,
    camera: { yaw: 150, pitch: 65, fit: LEFT_HAND, padding: 0.035 },
    arrows: [
      {
        at: "leftIndexTip",
        direction: [-0.045, 0, -0.015],
        offset: [-0.018, 0, 0],
      },
      {
        at: "leftLittleTip",
        direction: [0.045, 0, -0.01],
        offset: [0.018, 0, 0],
      },
    ],
    keyframes: [
      {
        leftArm: {
          hand: createHand({ curl: [0, 0, 0], spread: 0, thumb: "beside" }),
        },
      },
      { leftArm: { hand: SPREAD_HAND } },
    ],
  },
  {
    id: "finger-lift",
    ...HAND_ON_TABLE,
    camera: { yaw: -62, pitch: 22, fit: LEFT_HAND, padding: 0.04 },
    timing: { playback: "cycle", seconds: 3.2 },
    stills: [0, 1 / 8],
    arrows: [
      {
        at: "leftIndexTip",
        direction: [0, 0.055, -0.008],
        offset: [0, 0.014, 0],
      },
    ],
    keyframes: [
      { leftArm: { hand: STRAIGHT_HAND }, pauseSeconds: 0.6 },
      ...["index", "middle", "ring", "little"].flatMap((finger) => [
        {
          leftArm: {
            hand: createHand({
              curl: [0, 0, 0],
              spread: 0.1,
              [finger]: [-32, 0, 0],
            }),
          },
          pauseSeconds: 0.6,
        },
        { leftArm: { hand: STRAIGHT_HAND }, pauseSeconds: 0.2 },
      ]),
    ],
  },
  {
    id: "fingertip-blocking",
    ...BLOCKING,
    arrows: [
      { landmark: "leftIndexTip", offset: [-0.01, 0.03, 0.03], gain: 2.2 },
    ],
    keyframes: [
      blockIndexFinger(0.131),
      {
        leftArm: {
          hand: createHand({ curl: [0, 0, 0], spread: 0.1, index: [0, 0, 72] }),
        },
      },
    ],
  },
  {
    id: "middle-joint-blocking",
    ...BLOCKING,
    arrows: [{ landmark: "leftIndexTip", offset: [-0.01, 0.02, 0.03] }],
    keyframes: [
      blockIndexFinger(0.106),
      {
        leftArm: {
          hand: createHand({ curl: [0, 0, 0], spread: 0.1, index: [0, 85, 8] }),
        },
      },
    ],
  },
  {
    id: "hand-ball-squeeze",
    ...PALM_UP,
    camera: { yaw: 40, pitch: 35, fit: LEFT_HAND, padding: 0.04 },
    hiddenParts: PARTS_BEHIND_HAND,
    timing: ISOMETRIC_TIMING,
    cues: [{ type: "hold" }],
    props: [
      FRONT_TABLE,
      {
        type: "smallBall",
        position: { bone: "leftHand", offset: [-0.038, -0.078, 0.002] },
        radius: 0.031,
        end: { radius: 0.028 },
      },
    ],
    arrows: [{ landmark: "leftFingertip", offset: [-0.02, 0.025, 0.02] }],
    keyframes: [
      { leftArm: { hand: createHand({ curl: [18, 25, 15], spread: 0.3 }) } },
      {
        leftArm: {
          hand: createHand({
            curl: [52, 64, 44],
            spread: 0.1,
            thumb: solveThumb([-0.062, -0.075, 0.027]),
          }),
        },
      },
    ],
  },
  {
    id: "rubber-band-finger-extension",
    ...RAISED_HAND,
    camera: { ...THUMB_SIDE_VIEW, yaw: -42 },
    props: [{ type: "rubberBand", side: "left" }],
    arrows: [{ landmark: "leftFingertip", offset: [0.02, 0.02, 0.03] }],
    keyframes: [
      {
        leftArm: {
          wristExtension: 25,
          hand: createHand({
            curl: [58, 24, 10],
            spread: -0.25,
            thumbTouches: "index",
          }),
        },
      },
      {
        leftArm: {
          hand: createHand({
            curl: [18, 12, 6],
            spread: 0.9,
            thumb: solveThumb([-0.05, -0.07, 0.085]),
          }),
        },
      },
    ],
  },
];

export { EXERCISES };
