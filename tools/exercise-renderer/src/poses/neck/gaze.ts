import {
  type ArmPose,
  CHAIR,
  type Cue,
  type Exercise,
  HAND_ON_BELLY,
  HEAD_AND_SHOULDERS,
  type Point,
  SEATED,
  THUMB_UP_HAND,
} from "../../authoring";

const SITTING = { posture: SEATED, props: [CHAIR] };
const FACE_AND_THUMB: Point[] = [
  ...HEAD_AND_SHOULDERS,
  "leftThumbTip",
  "leftGrip",
];
const GAZE_AT_THUMB: Cue[] = [{ type: "gaze", at: "leftThumbTip" }];

/** A raised thumb near eye level, `outward` from the midline and `forward` of the chest. */
const raiseThumb = (outward: number, forward: number): ArmPose => ({
  relativeTo: "chest",
  grasp: [outward, 0.275, forward],
  thumbToward: [0, 1, 0],
  elbowToward: [0.6, -1, 0],
  radialDeviation: -15,
  protraction: 0.02,
  hand: THUMB_UP_HAND,
});

const EXERCISES: Exercise[] = [
  {
    id: "gaze-stabilization-horizontal",
    ...SITTING,
    camera: { yaw: -28, pitch: 6, fit: FACE_AND_THUMB, padding: 0.05 },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 0.8, holdSeconds: 0.1, restSeconds: 0.1 },
    arrows: [
      {
        around: "crown",
        axis: [0, 1, 0.3],
        from: [-0.12, 0, 0.01],
        degrees: 120,
        offset: [0, 0.07, 0],
        isTwoWay: true,
      },
    ],
    keyframes: [
      {
        leftArm: raiseThumb(0, 0.61),
        neck: { rotation: -28 },
        face: { gazeLeft: 30 },
      },
      { neck: { rotation: 24 }, face: { gazeLeft: -26 } },
    ],
  },
  {
    id: "gaze-stabilization-vertical",
    ...SITTING,
    camera: { yaw: -42, pitch: 4, fit: FACE_AND_THUMB, padding: 0.05 },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 0.8, holdSeconds: 0.1, restSeconds: 0.1 },
    arrows: [
      {
        around: "head",
        axis: [1, 0, 0],
        from: [0, 0.16, 0.1],
        degrees: 50,
        offset: [0.05, 0.01, 0.03],
        isTwoWay: true,
      },
    ],
    keyframes: [
      {
        leftArm: raiseThumb(0, 0.61),
        neck: { flexion: -10, nod: -12 },
        face: { gazeUp: -22 },
      },
      { neck: { flexion: 10, nod: 12 }, face: { gazeUp: 20 } },
    ],
  },
  {
    id: "smooth-pursuit",
    ...SITTING,
    camera: { yaw: 0, pitch: 6, fit: FACE_AND_THUMB, padding: 0.05 },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 2, holdSeconds: 0.2, restSeconds: 0.2 },
    arrows: [
      {
        at: "leftGrip",
        direction: [-0.32, 0, 0],
        offset: [-0.06, -0.06, 0],
        isTwoWay: true,
      },
    ],
    keyframes: [
      { leftArm: raiseThumb(0.25, 0.52), face: { gazeLeft: 32 } },
      { leftArm: raiseThumb(-0.19, 0.48), face: { gazeLeft: -32 } },
    ],
  },
  {
    id: "eye-saccades",
    ...SITTING,
    camera: {
      yaw: 0,
      pitch: 6,
      fit: [...FACE_AND_THUMB, "rightGrip"],
      padding: 0.06,
    },
    cues: [{ type: "gaze", at: "leftThumbTip", endAt: "rightThumbTip" }],
    timing: { seconds: 0.15, holdSeconds: 1, restSeconds: 1 },
    keyframes: [
      { arms: raiseThumb(0.21, 0.54), face: { gazeLeft: 32 } },
      { face: { gazeLeft: -32 } },
    ],
  },
  {
    id: "head-and-eye-tracking",
    ...SITTING,
    camera: {
      yaw: 0,
      pitch: 12,
      fit: [...FACE_AND_THUMB, "pelvis"],
      padding: 0.06,
    },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 1.8, holdSeconds: 0.2, restSeconds: 0.2 },
    arrows: [
      {
        around: "crown",
        axis: [0, 1, 0.2],
        from: [-0.17, 0, 0.08],
        degrees: 130,
        offset: [0, 0.11, 0],
        isTwoWay: true,
      },
    ],
    keyframes: [
      {
        leftArm: raiseThumb(0, 0.61),
        rightArm: HAND_ON_BELLY,
        spine: { rotation: 34 },
      },
      { spine: { rotation: -34 } },
    ],
  },
  {
    id: "eye-convergence",
    ...SITTING,
    camera: { yaw: -52, pitch: 4, fit: FACE_AND_THUMB, padding: 0.05 },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 2 },
    arrows: [
      { landmark: "leftThumbTip", offset: [0, 0.06, 0], range: [0, 0.7] },
    ],
    keyframes: [
      { leftArm: raiseThumb(0, 0.61) },
      {
        leftArm: { ...raiseThumb(-0.01, 0.29), radialDeviation: -28 },
        face: { convergence: 18 },
      },
    ],
  },
  {
    id: "gaze-stabilization-moving-target",
    ...SITTING,
    camera: { yaw: 0, pitch: 6, fit: FACE_AND_THUMB, padding: 0.07 },
    cues: GAZE_AT_THUMB,
    timing: { seconds: 1, holdSeconds: 0.1, restSeconds: 0.1 },
    arrows: [
      {
        around: "crown",
        axis: [0, 1, 0.3],
        from: [-0.1, 0, 0.05],
        degrees: 120,
        offset: [0, 0.07, 0],
      },
      { at: "leftGrip", direction: [-0.26, 0, 0], offset: [-0.06, -0.06, 0] },
    ],
    keyframes: [
      {
        leftArm: raiseThumb(0.19, 0.54),
        neck: { rotation: -16 },
        face: { gazeLeft: 36 },
      },
      {
        leftArm: raiseThumb(-0.17, 0.5),
        neck: { rotation: 16 },
        face: { gazeLeft: -36 },
      },
    ],
  },
];

export { EXERCISES };
