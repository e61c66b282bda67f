import { RIGHT_FOOT } from "./views";
import {
  CHAIR,
  type Exercise,
  ISOMETRIC_TIMING,
  SEATED,
  extendPosture,
} from "../../authoring";

/** The right foot is ahead of the left one, so that its inner side is visible. */
const FOOT_FORWARD = extendPosture(SEATED, {
  leftLeg: { pin: [0.3, 0, 0.27] },
  rightLeg: { pin: [-0.125, 0, 0.47], toeOut: 0 },
});
const ON_CHAIR = { posture: FOOT_FORWARD, isBarefoot: true, props: [CHAIR] };

const EXERCISES: Exercise[] = [
  {
    id: "towel-scrunch",
    ...ON_CHAIR,
    camera: {
      yaw: 66,
      pitch: 18,
      fit: [...RIGHT_FOOT, [-0.125, 0, 0.8]],
      padding: 0.05,
    },
    timing: { seconds: 1 },
    props: [
      CHAIR,
      {
        type: "towel",
        position: [-0.125, -0.005, 0.64],
        width: 0.24,
        depth: 0.52,
        wrinkle: 0.001,
        end: { position: [-0.125, -0.005, 0.6], depth: 0.44, wrinkle: 0.022 },
      },
    ],
    arrows: [
      { at: "rightToe", direction: [0, 0, -0.09], offset: [0, 0.045, 0.12] },
    ],
    skippedChecks: ["visibleMotion"],
    keyframes: [
      { rightLeg: { toeLift: 2, toeExtension: 14, toeSpread: 0.4 } },
      {
        rightLeg: {
          toeLift: 7,
          toeExtension: -18,
          toeCurl: 62,
          toeSpread: 0,
          archLift: 0.8,
        },
      },
    ],
  },
  {
    id: "short-foot",
    ...ON_CHAIR,
    camera: { yaw: 82, pitch: 7, fit: RIGHT_FOOT, padding: 0.05 },
    timing: { ...ISOMETRIC_TIMING, seconds: 1 },
    hiddenParts: ["leftFoot"],
    arrows: [
      { at: "rightToe", direction: [0, 0, -0.07], offset: [0, 0.05, 0] },
    ],
    cues: [
      {
        type: "tighten",
        at: "rightSole",
        offset: [0.04, 0.018, 0.045],
        radius: 0.036,
      },
      { type: "hold" },
    ],
    keyframes: [{}, { rightLeg: { archLift: 1 } }],
  },
  {
    id: "big-toe-lift",
    ...ON_CHAIR,
    camera: { yaw: -36, pitch: 12, fit: RIGHT_FOOT, padding: 0.05 },
    arrows: [
      { at: "rightToe", direction: [0, 0.06, -0.01], offset: [0.03, 0.015, 0] },
    ],
    skippedChecks: ["visibleMotion"],
    keyframes: [{}, { rightLeg: { bigToeExtension: 48 } }],
  },
  {
    id: "toe-spread",
    ...ON_CHAIR,
    camera: {
      yaw: 4,
      pitch: 48,
      fit: ["rightToe", "rightAnkle"],
      padding: 0.05,
    },
    timing: { seconds: 1, holdSeconds: 1.8 },
    cues: [{ type: "hold" }],
    skippedChecks: ["visibleMotion"],
    arrows: [
      { at: "rightToe", direction: [0.05, 0, 0], offset: [0.055, 0, 0] },
      { at: "rightToe", direction: [-0.05, 0, 0], offset: [-0.06, 0, -0.02] },
    ],
    keyframes: [{}, { rightLeg: { toeSpread: 1 } }],
  },
  {
    id: "marble-pickup",
    ...ON_CHAIR,
    camera: { yaw: 72, pitch: 8, fit: RIGHT_FOOT, padding: 0.07 },
    hiddenParts: ["leftFoot"],
    props: [
      CHAIR,
      {
        type: "smallBall",
        position: { landmark: "rightToe", offset: [0.034, -0.036, -0.038] },
        radius: 0.016,
      },
    ],
    arrows: [
      { at: "rightToe", direction: [0, 0.09, 0], offset: [0, 0.02, 0.07] },
    ],
    keyframes: [
      {
        rightLeg: { toeLift: 7, toeExtension: -18, toeCurl: 50, archLift: 0.6 },
      },
      { rightLeg: { pin: [-0.125, 0.08, 0.47] } },
    ],
  },
];

export { EXERCISES };
