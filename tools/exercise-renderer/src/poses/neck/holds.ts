import {
  CHAIR,
  type Exercise,
  HAND_BEHIND_HEAD,
  HAND_ON_FOREHEAD,
  HAND_ON_OTHER_SHOULDER,
  HAND_ON_SEAT_EDGE,
  HAND_ON_TEMPLE,
  HEAD_AND_SHOULDERS,
  ISOMETRIC_TIMING,
  type Point,
  SEATED,
  STRETCH_TIMING,
  UPPER_BODY,
  createHand,
} from "../../authoring";

const HEAD_AND_ARMS: Point[] = [
  ...HEAD_AND_SHOULDERS,
  "rightElbow",
  "rightFingertip",
];
const STRETCH = {
  posture: SEATED,
  props: [CHAIR],
  timing: STRETCH_TIMING,
  cues: [{ type: "hold" }],
} satisfies Partial<Exercise>;
const ISOMETRIC = { posture: SEATED, props: [CHAIR], timing: ISOMETRIC_TIMING };

const EXERCISES: Exercise[] = [
  {
    id: "upper-trapezius-stretch",
    ...STRETCH,
    camera: { yaw: 8, pitch: 5, fit: UPPER_BODY, padding: 0.06 },
    arrows: [{ landmark: "crown", offset: [0, 0.12, 0], gain: 1.4 }],
    keyframes: [
      {
        leftArm: HAND_ON_SEAT_EDGE,
        rightArm: {
          relativeTo: "head",
          palm: [0.005, 0.172, 0],
          normal: [0.1, 1, 0],
          fingers: [-1, 0, -0.15],
          elbowToward: [1, 0.2, 0.3],
          hand: createHand({ curl: [32, 24, 12] }),
        },
        neck: { sideBend: 3 },
      },
      { neck: { sideBend: 36 } },
    ],
  },
  {
    id: "levator-scapulae-stretch",
    ...STRETCH,
    camera: { yaw: 22, pitch: 5, fit: UPPER_BODY, padding: 0.06 },
    arrows: [{ landmark: "crown", offset: [-0.02, 0.14, 0], gain: 1.3 }],
    keyframes: [
      {
        leftArm: HAND_ON_SEAT_EDGE,
        rightArm: {
          relativeTo: "head",
          palm: [0.012, 0.165, -0.035],
          normal: [0.15, 1, -0.35],
          fingers: [-0.55, 0, -1],
          elbowToward: [0.7, 0.1, 1],
          hand: createHand({ curl: [28, 22, 12] }),
        },
        neck: { rotation: -42, flexion: 4 },
      },
      { neck: { flexion: 34, sideBend: 24 } },
    ],
  },
  {
    id: "scalene-stretch",
    ...STRETCH,
    camera: { yaw: 14, pitch: 4, fit: HEAD_AND_ARMS, padding: 0.06 },
    arrows: [{ landmark: "crown", offset: [-0.02, 0.05, 0] }],
    keyframes: [
      {
        rightArm: {
          ...HAND_ON_OTHER_SHOULDER,
          palm: [-0.055, 0.1, 0.122],
          normal: [-0.1, 0.4, 1],
          elbowToward: [0.6, -1, 0.6],
        },
      },
      { neck: { sideBend: 30, flexion: -14, nod: -6 } },
    ],
  },
  {
    id: "isometric-neck-flexion",
    ...ISOMETRIC,
    camera: {
      yaw: -78,
      pitch: 4,
      fit: [...HEAD_AND_SHOULDERS, "leftElbow", "leftFingertip"],
    },
    cues: [
      {
        type: "press",
        at: "crown",
        direction: [0, 0, 1],
        offset: [0, 0.06, 0.03],
      },
      { type: "hold" },
    ],
    keyframes: [{ leftArm: HAND_ON_FOREHEAD }, {}],
  },
  {
    id: "isometric-neck-extension",
    ...ISOMETRIC,
    camera: { yaw: -125, pitch: 6, fit: [...HEAD_AND_ARMS, "leftElbow"] },
    cues: [
      {
        type: "press",
        at: "crown",
        direction: [0, 0, -1],
        offset: [0, 0.05, -0.08],
      },
      { type: "hold" },
    ],
    keyframes: [{ arms: HAND_BEHIND_HEAD }, {}],
  },
  {
    id: "isometric-neck-side-bend",
    ...ISOMETRIC,
    camera: { yaw: -4, pitch: 4, fit: HEAD_AND_ARMS },
    cues: [
      {
        type: "press",
        at: "crown",
        direction: [-1, 0, 0],
        offset: [-0.04, 0.055, 0],
      },
      { type: "hold" },
    ],
    keyframes: [
      {
        rightArm: {
          ...HAND_ON_TEMPLE,
          palm: [0.082, 0.09, 0],
          elbowToward: [1, -0.4, 0.25],
        },
      },
      {},
    ],
  },
  {
    id: "isometric-neck-rotation",
    ...ISOMETRIC,
    camera: { yaw: -4, pitch: 10, fit: HEAD_AND_ARMS },
    arrows: [
      {
        around: "crown",
        axis: [0, -1, -0.3],
        from: [0.07, 0, 0.09],
        degrees: 110,
        offset: [0, 0.07, 0],
      },
    ],
    cues: [
      { type: "press", at: "nose", direction: [-1, 0, 0], offset: [0.1, 0, 0] },
      { type: "hold" },
    ],
    keyframes: [
      {
        rightArm: {
          ...HAND_ON_TEMPLE,
          palm: [0.064, 0.005, 0.05],
          normal: [1, -0.15, 0.4],
          elbowToward: [0.6, -1, 0.6],
        },
      },
      {},
    ],
  },
];

export { EXERCISES };
