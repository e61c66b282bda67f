import {
  type Arrow,
  CHAIR_IN_FRONT,
  type Exercise,
  type LegPose,
  STANDING_PINNED,
  STRETCH_TIMING,
  extendPosture,
  holdChairBack,
  placeHandOnWall,
} from "../../authoring";

const BEHIND_CHAIR = extendPosture(STANDING_PINNED, {
  arms: { ...holdChairBack(CHAIR_IN_FRONT, 0.16), elevation: -0.018 },
});
const AT_CHAIR = {
  posture: BEHIND_CHAIR,
  camera: { yaw: -98, pitch: 6 },
  props: [CHAIR_IN_FRONT],
};
const HEEL_UP_ARROW: Arrow = {
  at: "rightHeel",
  direction: [0, 0.22, 0],
  offset: [0, 0.02, -0.13],
};
const HEEL_DOWN_ARROW: Arrow = {
  at: "rightHeel",
  direction: [0, -0.2, 0],
  offset: [0, 0.1, -0.13],
};
const RAISED_LEG: LegPose = {
  flexion: 8,
  abduction: 2,
  knee: 80,
  dorsiflexion: -15,
};

const ON_STEP_EDGE = extendPosture(STANDING_PINNED, {
  anchor: { position: [0, 1.2, 0.06] },
  legs: { pin: [0.1, 0.16, 0], toeOut: 0 },
  arms: placeHandOnWall([0.22, 1.45, 0.47]),
});
const AT_STEP = {
  posture: ON_STEP_EDGE,
  camera: {
    yaw: -95,
    pitch: 4,
    fit: ["rightKnee", "leftToe", "rightHeel", [0, 0.04, 0.47]],
    padding: 0.1,
  },
  props: [
    { type: "step", position: [0, 0, 0.275], depth: 0.39 },
    { type: "wall", position: [0, 0, 0.47], height: 2 },
  ],
} satisfies Partial<Exercise>;
/** The heel is below the step while the ball of the foot stays on its edge. */
const dropHeel = (x: number): LegPose => ({
  pin: [x, 0.108, 0.014],
  heelLift: 0,
  toeLift: 22,
});

const EXERCISES: Exercise[] = [
  {
    id: "standing-heel-raise",
    ...AT_CHAIR,
    arrows: [HEEL_UP_ARROW],
    keyframes: [
      { anchor: { position: [0, 1.05, 0.04] } },
      {
        anchor: { position: [0, 1.05, 0.11] },
        pelvis: { pitch: 3 },
        legs: { heelLift: 38 },
      },
    ],
  },
  {
    id: "single-leg-heel-raise",
    ...AT_CHAIR,
    arrows: [HEEL_UP_ARROW],
    keyframes: [
      { anchor: { position: [-0.05, 1.05, 0.04] }, leftLeg: RAISED_LEG },
      {
        anchor: { position: [-0.05, 1.05, 0.11] },
        pelvis: { pitch: 3 },
        rightLeg: { heelLift: 38 },
      },
    ],
  },
  {
    id: "bent-knee-heel-raise",
    ...AT_CHAIR,
    arrows: [HEEL_UP_ARROW],
    keyframes: [
      { anchor: { position: [0, 0.875, -0.02] }, pelvis: { pitch: 10 } },
      { anchor: { position: [0, 0.94, 0.04] }, legs: { heelLift: 38 } },
    ],
  },
  {
    id: "standing-toe-raise",
    ...AT_CHAIR,
    arrows: [
      { at: "rightToe", direction: [0, 0.2, -0.02], offset: [0, 0.06, 0.02] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0, 0.95, -0.01] },
        pelvis: { pitch: 3 },
        legs: { toeLift: 26 },
      },
    ],
  },
  {
    id: "step-calf-stretch",
    ...AT_STEP,
    timing: STRETCH_TIMING,
    cues: [{ type: "hold" }],
    arrows: [HEEL_DOWN_ARROW],
    keyframes: [{}, { legs: dropHeel(0.1) }],
  },
  {
    id: "eccentric-heel-drop",
    ...AT_STEP,
    arrows: [HEEL_DOWN_ARROW],
    timing: { playback: "cycle", seconds: 4.2 },
    stills: [1 / 7, 4 / 7],
    keyframes: [
      { legs: { heelLift: 34 }, pauseSeconds: 0.3 },
      { leftLeg: RAISED_LEG, pauseSeconds: 0.3 },
      { rightLeg: { heelLift: 17 } },
      { rightLeg: { heelLift: 0 } },
      { rightLeg: dropHeel(-0.1), pauseSeconds: 0.4 },
      { leftLeg: dropHeel(0.1), pauseSeconds: 0.2 },
      { legs: { pin: [0.1, 0.16, 0], toeLift: 0 } },
      { legs: { heelLift: 34 } },
    ],
  },
];

export { EXERCISES };
