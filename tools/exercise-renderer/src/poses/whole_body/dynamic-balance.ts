import {
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  type Exercise,
  FLAT_HAND,
  type Keyframe,
  STANDING_PINNED,
  extendPosture,
} from "../../authoring";
import {
  HAND_ON_WAIST,
  HOLDING_CHAIR_IN_FRONT,
  HOLDING_CHAIR_ON_LEFT,
  TOUCHING_WALL_ON_LEFT,
  WALL_ON_LEFT,
} from "../leg-presets";

const BESIDE_CHAIR = extendPosture(STANDING_PINNED, HOLDING_CHAIR_ON_LEFT);
const STAR_CENTRE: Keyframe = {
  anchor: { position: [0.06, 0.9, 0] },
  pelvis: { pitch: 4 },
  rightLeg: { pin: [-0.08, 0.1, 0], heelLift: 15 },
};
const JUMP_CROUCH: Keyframe = {
  anchor: { position: [0, 0.7, -0.15] },
  pelvis: { pitch: 34 },
  neck: { flexion: -20 },
  legs: { pin: [0.13, 0, 0], heelLift: 0, swivel: 6 },
  arms: { flexion: -18, abduction: 14, elbow: 25 },
};
const JUMP_TOE_CONTACT: Keyframe = {
  anchor: { position: [0, 0.97, 0.04] },
  pelvis: { pitch: 6 },
  neck: { flexion: -4 },
  legs: { pin: [0.13, 0, 0], heelLift: 32 },
  arms: { flexion: 50 },
};

const EXERCISES: Exercise[] = [
  {
    id: "side-weight-shift",
    posture: extendPosture(STANDING_PINNED, HOLDING_CHAIR_IN_FRONT),
    camera: { yaw: -170 },
    props: [CHAIR_IN_FRONT],
    arrows: [{ at: "rightHip", offset: [-0.3, 0, 0], direction: [-0.3, 0, 0] }],
    keyframes: [
      {
        arms: { elbowToward: [1, 0, 0.1], protraction: 0.02 },
        anchor: { position: [0.12, 0.92, 0] },
        legs: { pin: [0.22, 0, 0] },
      },
      { anchor: { position: [-0.12, 0.92, 0] } },
    ],
  },
  {
    id: "forward-weight-shift",
    posture: BESIDE_CHAIR,
    camera: { yaw: -72 },
    props: [CHAIR_ON_LEFT],
    arrows: [
      { at: "belly", offset: [-0.1, 0.04, 0.14], direction: [0, 0, 0.3] },
    ],
    keyframes: [
      {
        anchor: { position: [0.02, 0.91, -0.05] },
        rightLeg: { pin: [-0.1, 0, 0.27], toeLift: 22 },
        leftLeg: { pin: [0.1, 0, -0.12] },
      },
      {
        anchor: { position: [-0.01, 0.91, 0.24] },
        rightLeg: { toeLift: 0 },
        leftLeg: { heelLift: 30 },
      },
    ],
  },
  {
    id: "standing-forward-reach",
    posture: BESIDE_CHAIR,
    camera: { yaw: -68 },
    props: [CHAIR_ON_LEFT],
    arrows: [
      { at: "rightFingertip", offset: [0, 0, 0.06], direction: [0, 0, 0.26] },
    ],
    keyframes: [
      {
        rightArm: {
          flexion: 90,
          abduction: 0,
          elbow: 3,
          pronation: 60,
          hand: FLAT_HAND,
        },
      },
      {
        anchor: { position: [0, 0.92, -0.01] },
        pelvis: { pitch: 28 },
        neck: { flexion: -18 },
        rightArm: { flexion: 122, protraction: 0.03 },
      },
    ],
  },
  {
    id: "backward-step",
    posture: BESIDE_CHAIR,
    camera: { yaw: -68 },
    props: [CHAIR_ON_LEFT],
    timing: { seconds: 1 },
    arrows: [{ landmark: "rightHeel", offset: [0, 0.06, -0.08] }],
    keyframes: [
      {
        anchor: { position: [0.03, 0.92, 0.22] },
        leftLeg: { pin: [0.13, 0, 0.2] },
        rightLeg: { pin: [-0.08, 0, 0.2] },
      },
      {
        anchor: { position: [0.03, 0.88, -0.06] },
        pelvis: { pitch: 5 },
        rightLeg: { pin: [-0.08, 0, -0.22], arc: 0.07 },
      },
    ],
  },
  {
    id: "star-reach",
    posture: extendPosture(STANDING_PINNED, { arms: HAND_ON_WAIST }),
    camera: { yaw: -48, pitch: 18 },
    stills: [1 / 6, 0.5],
    timing: { playback: "cycle", seconds: 4.2 },
    props: [
      { type: "floorLine", position: [-0.07, 0, 0.05], length: 1.5 },
      { type: "floorLine", position: [-0.45, 0, 0.12], length: 0.76, yaw: 90 },
    ],
    arrows: [
      {
        around: [0, 0.02, 0.1],
        axis: [0, -1, 0],
        from: [-0.28, 0, 0.66],
        degrees: 140,
      },
    ],
    keyframes: [
      STAR_CENTRE,
      {
        anchor: { position: [0.06, 0.83, -0.02] },
        rightLeg: { pin: [-0.07, 0, 0.4] },
        pauseSeconds: 0.2,
      },
      STAR_CENTRE,
      {
        anchor: { position: [0.05, 0.8, -0.06] },
        pelvis: { pitch: 16 },
        rightLeg: { pin: [-0.52, 0, 0], heelLift: 30 },
        pauseSeconds: 0.2,
      },
      STAR_CENTRE,
      {
        anchor: { position: [0.06, 0.82, -0.06] },
        pelvis: { pitch: 26 },
        rightLeg: { pin: [-0.07, 0, -0.65], heelLift: 55 },
        pauseSeconds: 0.2,
      },
      STAR_CENTRE,
    ],
  },
  {
    id: "step-tap",
    posture: extendPosture(STANDING_PINNED, TOUCHING_WALL_ON_LEFT),
    camera: { yaw: -62 },
    props: [WALL_ON_LEFT, { type: "step", position: [0, 0, 0.52] }],
    stills: [0, 0.25],
    timing: { playback: "cycle", seconds: 3 },
    arrows: [{ landmark: "rightToe", offset: [0, 0.1, 0.04] }],
    keyframes: [
      {},
      {
        anchor: { position: [0.04, 0.92, 0.02] },
        rightLeg: { pin: [-0.105, 0.16, 0.28], heelLift: 10, arc: 0.16 },
        pauseSeconds: 0.1,
      },
      {
        anchor: { position: [0, 0.92, 0.02] },
        rightLeg: { pin: [-0.105, 0, 0], heelLift: 0, arc: 0.16 },
        pauseSeconds: 0.1,
      },
      {
        anchor: { position: [-0.02, 0.92, 0.02] },
        leftLeg: { pin: [0.105, 0.16, 0.28], heelLift: 10, arc: 0.16 },
        pauseSeconds: 0.1,
      },
      {
        anchor: { position: [0, 0.92, 0.02] },
        leftLeg: { pin: [0.105, 0, 0], heelLift: 0, arc: 0.16 },
      },
    ],
  },
  {
    id: "marching-on-the-spot",
    posture: STANDING_PINNED,
    camera: { yaw: -62 },
    timing: {
      playback: "alternate",
      seconds: 0.6,
      holdSeconds: 0,
      restSeconds: 0,
    },
    arrows: [
      { landmark: "rightKnee", offset: [0, 0.04, 0.2], range: [0.1, 1] },
    ],
    keyframes: [
      {},
      {
        anchor: { position: [0.04, 0.92, 0.02] },
        rightLeg: { pin: [-0.08, 0.31, 0.33], heelLift: 12, toeExtension: -12 },
        leftArm: { flexion: 32, elbow: 70 },
        rightArm: { flexion: -30, elbow: 45 },
      },
    ],
  },
  {
    id: "squat-jump",
    posture: STANDING_PINNED,
    camera: { yaw: -58 },
    timing: { playback: "cycle", seconds: 1.2 },
    arrows: [
      { at: "buttocks", offset: [0, 0.3, -0.36], direction: [0, 0.5, 0] },
    ],
    keyframes: [
      { ...JUMP_CROUCH, pauseSeconds: 0.7 },
      JUMP_TOE_CONTACT,
      {
        anchor: { position: [0, 1.18, 0.05] },
        pelvis: { pitch: 0 },
        legs: { pin: [0.13, 0.21, 0] },
        arms: { flexion: 85 },
      },
      JUMP_TOE_CONTACT,
      JUMP_CROUCH,
    ],
  },
];

export { EXERCISES };
