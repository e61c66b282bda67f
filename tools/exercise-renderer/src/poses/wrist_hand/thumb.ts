import {
  ELBOW_ON_TABLE,
  FRONT_TABLE,
  LEFT_HAND,
  PALM_VIEW,
  PARTS_BEHIND_HAND,
  THUMB_SIDE_VIEW,
  restForearm,
} from "./setups";
import { type Exercise, createHand, solveThumb } from "../../authoring";

const OPEN_HAND = createHand({ spread: 0.35, thumb: "out" });
const OPPOSITIONS = [
  createHand({ curl: [8, 8, 5], index: [42, 55, 32], thumbTouches: "index" }),
  createHand({ curl: [8, 8, 5], middle: [48, 58, 32], thumbTouches: "middle" }),
  createHand({ curl: [8, 8, 5], ring: [52, 58, 32], thumbTouches: "ring" }),
  createHand({
    curl: [8, 8, 5],
    little: [60, 45, 28],
    spread: 0,
    thumbTouches: "little",
  }),
];
const LOOSE_CURL = [60, 78, 40] as const;

const RAISED_HAND = { posture: ELBOW_ON_TABLE, hiddenParts: PARTS_BEHIND_HAND };
const HAND_ON_ITS_SIDE = {
  posture: restForearm(0.04, [1, 0, 0.25]),
  props: [FRONT_TABLE],
  hiddenParts: PARTS_BEHIND_HAND,
};

const EXERCISES: Exercise[] = [
  {
    id: "thumb-opposition",
    ...RAISED_HAND,
    camera: { ...THUMB_SIDE_VIEW, yaw: -38 },
    timing: { playback: "cycle", seconds: 3.6 },
    stills: [0, 7 / 8],
    arrows: [
      {
        at: "leftThumbTip",
        direction: [0.02, 0.04, 0.025],
        offset: [-0.005, 0.02, 0],
      },
    ],
    keyframes: [
      { leftArm: { hand: OPEN_HAND }, pauseSeconds: 0.6 },
      ...OPPOSITIONS.flatMap((hand) => [
        { leftArm: { hand }, pauseSeconds: 0.6 },
        { leftArm: { hand: OPEN_HAND }, pauseSeconds: 0.2 },
      ]),
    ],
  },
  {
    id: "thumb-across-palm",
    ...RAISED_HAND,
    camera: PALM_VIEW,
    timing: { seconds: 1.4 },
    arrows: [
      {
        at: "leftThumbTip",
        direction: [0.1, 0.005, 0],
        offset: [0, 0.025, 0.04],
      },
    ],
    keyframes: [
      { leftArm: { hand: OPEN_HAND } },
      { leftArm: { hand: createHand({ spread: 0.35, thumb: "wrap" }) } },
      { leftArm: { hand: createHand({ spread: 0.35, thumb: "across" }) } },
    ],
  },
  {
    id: "thumb-abduction",
    ...HAND_ON_ITS_SIDE,
    camera: { yaw: -150, pitch: 62, fit: LEFT_HAND, padding: 0.04 },
    arrows: [{ landmark: "leftThumbTip", offset: [-0.02, 0, 0.01] }],
    keyframes: [
      { leftArm: { hand: createHand({ spread: 0, thumb: "beside" }) } },
      { leftArm: { hand: createHand({ spread: 0, thumb: "forward" }) } },
    ],
  },
  {
    id: "thumb-tip-bend",
    ...HAND_ON_ITS_SIDE,
    camera: { yaw: -100, pitch: 18, fit: LEFT_HAND, padding: 0.05 },
    arrows: [
      { landmark: "leftThumbTip", offset: [0, 0.012, 0.025], gain: 1.6 },
    ],
    keyframes: [
      {
        leftArm: {
          hand: createHand({ curl: [12, 12, 6], spread: 0, thumb: "out" }),
        },
      },
      {
        leftArm: {
          hand: createHand({ curl: [12, 12, 6], spread: 0, thumb: "tipBent" }),
        },
      },
    ],
  },
  {
    id: "thumb-extension",
    ...HAND_ON_ITS_SIDE,
    camera: { yaw: -92, pitch: 16, fit: LEFT_HAND, padding: 0.05 },
    arrows: [{ landmark: "leftThumbTip", offset: [0, 0.018, 0.015] }],
    keyframes: [
      {
        leftArm: {
          hand: createHand({
            curl: LOOSE_CURL,
            spread: 0,
            thumb: solveThumb([-0.032, -0.105, 0.047]),
          }),
        },
      },
      {
        leftArm: {
          hand: createHand({ curl: LOOSE_CURL, spread: 0, thumb: "out" }),
        },
      },
    ],
  },
  {
    id: "putty-pinch",
    ...RAISED_HAND,
    camera: { ...THUMB_SIDE_VIEW, yaw: -72 },
    props: [
      {
        type: "putty",
        position: {
          between: ["leftThumbTip", "leftIndexTip"],
          offset: [0.008, 0, 0.004],
        },
        radius: 0.021,
        end: { radius: 0.014 },
      },
    ],
    arrows: [
      {
        at: "leftIndexTip",
        direction: [0, -0.035, 0],
        offset: [0, 0.035, 0.035],
      },
      {
        at: "leftThumbTip",
        direction: [0, 0.035, 0],
        offset: [0, -0.03, 0.04],
      },
    ],
    keyframes: [
      {
        leftArm: {
          wristExtension: 25,
          hand: createHand({
            curl: [28, 42, 25],
            spread: -0.1,
            thumb: solveThumb([-0.072, -0.078, 0.028]),
          }),
        },
      },
      {
        leftArm: {
          hand: createHand({
            curl: [42, 50, 28],
            spread: -0.1,
            thumb: solveThumb([-0.068, -0.086, 0.028]),
          }),
        },
      },
    ],
  },
  {
    id: "putty-key-pinch",
    ...HAND_ON_ITS_SIDE,
    camera: { yaw: -68, pitch: 16, fit: LEFT_HAND, padding: 0.05 },
    props: [
      FRONT_TABLE,
      {
        type: "putty",
        position: {
          between: [
            "leftThumbTip",
            { bone: "leftHand", offset: [-0.034, -0.104, 0.029] },
          ],
        },
        radius: 0.019,
        end: { radius: 0.014 },
      },
    ],
    arrows: [
      {
        at: "leftThumbTip",
        direction: [0, -0.04, 0],
        offset: [0, 0.058, 0.004],
      },
    ],
    keyframes: [
      {
        leftArm: {
          hand: createHand({
            curl: LOOSE_CURL,
            spread: 0,
            thumb: solveThumb([-0.03, -0.092, 0.078]),
          }),
        },
      },
      {
        leftArm: {
          hand: createHand({
            curl: LOOSE_CURL,
            spread: 0,
            thumb: solveThumb([-0.034, -0.105, 0.051]),
          }),
        },
      },
    ],
  },
];

export { EXERCISES };
