import {
  type ArmPose,
  type Exercise,
  SEATED,
  STANDING_PINNED,
  UPPER_BODY,
  extendPosture,
  sampleKeyframes,
} from "../../authoring";
import { HAND_ON_WAIST, createAnchoredBands } from "../upper-body-presets";

const WIDE_STANCE = extendPosture(STANDING_PINNED, {
  anchor: { position: [0, 0.9, 0.01] },
  legs: { pin: [0.2, 0, 0] },
});

/** Both fists side by side at `[0, up, forward]` in chest coordinates. */
const graspWithBothHands = (up: number, forward: number): ArmPose => ({
  relativeTo: "chest",
  grasp: [0.022, up, forward],
  elbowToward: [1, -0.8, 0],
  pronation: 0,
  protraction: 0.025,
});

const EXERCISES: Exercise[] = [
  {
    id: "pallof-press",
    posture: WIDE_STANCE,
    camera: { yaw: -50, pitch: 10, fit: [...UPPER_BODY, [-0.9, 1.27, 0.25]] },
    props: createAnchoredBands([-0.9, 1.27, 0.25], "rightGrip"),
    timing: { holdSeconds: 1.2 },
    arrows: [
      { at: "rightGrip", direction: [0, 0, 0.36], offset: [0, -0.1, 0.1] },
    ],
    keyframes: [
      { arms: graspWithBothHands(0.01, 0.25) },
      { arms: graspWithBothHands(0.06, 0.625) },
    ],
  },
  {
    id: "band-wood-chop",
    posture: WIDE_STANCE,
    camera: { yaw: 0 },
    props: createAnchoredBands([0.95, 1.9, 0.45], "leftGrip"),
    timing: { seconds: 1.6 },
    arrows: [{ at: [0.36, 1.4, 0.5], direction: [-0.72, -0.55, 0] }],
    keyframes: sampleKeyframes(10, (t) => {
      const radians = 2.05 - 1.1 * t;
      return {
        pelvis: { roll: 15 - 30 * t },
        spine: { rotation: 32 - 64 * t, flexion: 12 * t },
        arms: graspWithBothHands(
          0.14 - 0.58 * Math.cos(radians),
          0.025 + 0.58 * Math.sin(radians)
        ),
      };
    }),
  },
  {
    id: "exercise-ball-march",
    posture: extendPosture(SEATED, {
      anchor: { position: [0, 0.62, 0.03] },
      legs: { pin: [0.15, 0, 0.44] },
      arms: HAND_ON_WAIST,
    }),
    camera: { yaw: -56 },
    props: [{ type: "exerciseBall", position: [0, 0.28, 0] }],
    timing: { playback: "alternate", seconds: 1.1 },
    arrows: [
      { at: "leftKnee", direction: [0, 0.22, 0], offset: [0, -0.12, 0.17] },
    ],
    keyframes: [{}, { leftLeg: { flexion: 96, knee: 95, dorsiflexion: -5 } }],
  },
];

export { EXERCISES };
