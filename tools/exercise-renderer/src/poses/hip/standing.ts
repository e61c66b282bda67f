import {
  type Arrow,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  type Exercise,
  HAND_ON_HIP,
  type Keyframe,
  type Prop,
  STANDING,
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

const ANKLE_BAND: Prop = {
  type: "band",
  path: [{ around: "leftAnkle" }, { around: "rightAnkle" }],
};
const RIGHT_FOOT_FREE: Keyframe = {
  pelvis: { hike: -2 },
  rightLeg: { dorsiflexion: 5 },
};
const BESIDE_CHAIR = extendPosture(
  STANDING,
  HOLDING_CHAIR_ON_LEFT,
  RIGHT_FOOT_FREE
);
const BEHIND_CHAIR = extendPosture(
  STANDING,
  HOLDING_CHAIR_IN_FRONT,
  RIGHT_FOOT_FREE
);
const ABDUCTION_ARROW: Arrow = {
  landmark: "rightAnkle",
  offset: [-0.12, 0.02, 0],
};
const EXTENSION_ARROW: Arrow = {
  landmark: "rightAnkle",
  offset: [0, 0.04, -0.13],
};

const EXERCISES: Exercise[] = [
  {
    id: "standing-hip-abduction",
    posture: BESIDE_CHAIR,
    camera: { yaw: -14 },
    props: [CHAIR_ON_LEFT],
    arrows: [ABDUCTION_ARROW],
    keyframes: [{}, { rightLeg: { abduction: 30, rotation: 0 } }],
  },
  {
    id: "standing-hip-extension",
    posture: BEHIND_CHAIR,
    camera: { yaw: -80 },
    props: [CHAIR_IN_FRONT],
    arrows: [EXTENSION_ARROW],
    keyframes: [{}, { rightLeg: { flexion: -24, knee: 1, dorsiflexion: 14 } }],
  },
  {
    id: "standing-hip-flexion",
    posture: extendPosture(STANDING, TOUCHING_WALL_ON_LEFT, RIGHT_FOOT_FREE, {
      rightArm: HAND_ON_WAIST,
    }),
    camera: { yaw: -70 },
    props: [{ ...WALL_ON_LEFT, width: 1.3 }],
    arrows: [
      { landmark: "rightKnee", offset: [-0.04, 0, 0.14], range: [0.15, 0.9] },
    ],
    keyframes: [{}, { rightLeg: { flexion: 78, knee: 85 } }],
  },
  {
    id: "band-hip-abduction",
    posture: BESIDE_CHAIR,
    camera: { yaw: -14 },
    props: [CHAIR_ON_LEFT, ANKLE_BAND],
    arrows: [ABDUCTION_ARROW],
    keyframes: [{}, { rightLeg: { abduction: 26, rotation: 0 } }],
  },
  {
    id: "band-hip-extension",
    posture: BEHIND_CHAIR,
    camera: { yaw: -76 },
    props: [CHAIR_IN_FRONT, ANKLE_BAND],
    arrows: [EXTENSION_ARROW],
    keyframes: [{}, { rightLeg: { flexion: -23, knee: 1, dorsiflexion: 14 } }],
  },
  {
    id: "band-hip-flexion",
    posture: BESIDE_CHAIR,
    camera: { yaw: -62 },
    props: [CHAIR_ON_LEFT, ANKLE_BAND],
    arrows: [{ landmark: "rightToe", offset: [0, 0.06, 0.1] }],
    keyframes: [{}, { rightLeg: { flexion: 30, knee: 1 } }],
  },
  {
    id: "band-hip-adduction",
    posture: BESIDE_CHAIR,
    camera: { yaw: -10 },
    props: [
      CHAIR_ON_LEFT,
      { type: "post", position: [-0.95, 0, 0.1], height: 0.7 },
      { type: "band", path: [[-0.91, 0.16, 0.1], { around: "rightAnkle" }] },
    ],
    arrows: [
      {
        landmark: "rightAnkle",
        offset: [0.08, -0.06, 0.25],
        range: [0.05, 0.7],
      },
    ],
    skippedChecks: ["hovering"],
    keyframes: [
      { rightLeg: { abduction: 24, flexion: 10, rotation: 0 } },
      { rightLeg: { abduction: -9, flexion: 20, dorsiflexion: -8 } },
    ],
  },
  {
    id: "lateral-band-walk",
    posture: extendPosture(STANDING_PINNED, {
      arms: HAND_ON_HIP,
      pelvis: { pitch: 22 },
      neck: { flexion: -14 },
      legs: { swivel: 8, toeOut: 4 },
    }),
    camera: { yaw: -20 },
    props: [
      {
        type: "band",
        path: [{ around: "leftThigh" }, { around: "rightThigh" }],
      },
    ],
    stills: [0, 0.5],
    arrows: [
      { at: "rightAnkle", offset: [-0.12, 0.08, 0], direction: [-0.32, 0, 0] },
    ],
    keyframes: [
      { anchor: { position: [0, 0.84, -0.1] }, legs: { pin: [0.14, 0, 0] } },
      {
        anchor: { position: [-0.16, 0.82, -0.1] },
        rightLeg: { pin: [-0.46, 0, 0], arc: 0.06 },
        pauseSeconds: 0.1,
      },
      {
        anchor: { position: [-0.32, 0.84, -0.1] },
        leftLeg: { pin: [-0.18, 0, 0], arc: 0.06 },
      },
    ],
  },
  {
    id: "hip-hike",
    posture: extendPosture(STANDING, TOUCHING_WALL_ON_LEFT, {
      anchor: { position: [0.1064, 0.16, 0] },
      rightArm: HAND_ON_HIP,
    }),
    camera: { yaw: -12, pitch: 4 },
    props: [
      WALL_ON_LEFT,
      { type: "step", position: [0.24, 0, 0.05], width: 0.44, depth: 0.5 },
    ],
    arrows: [
      { at: "rightHip", offset: [-0.2, -0.26, 0], direction: [0, 0.26, 0] },
    ],
    keyframes: [{ pelvis: { hike: 14 } }, { pelvis: { hike: -14 } }],
  },
  {
    id: "single-leg-deadlift",
    posture: STANDING,
    camera: { yaw: -80 },
    timing: { seconds: 1.8 },
    arrows: [
      { landmark: "head", offset: [0, 0.04, 0.18], range: [0.05, 0.5] },
      { landmark: "rightAnkle", offset: [0, 0.02, -0.14], range: [0.05, 0.55] },
    ],
    keyframes: [
      {
        leftLeg: { flexion: 7, knee: 13 },
        rightLeg: { flexion: -4, knee: 32, dorsiflexion: 5 },
      },
      {
        pelvis: { pitch: 70 },
        neck: { flexion: -10 },
        leftLeg: { flexion: 86, knee: 20 },
        rightLeg: { flexion: 0, knee: 5 },
        arms: { flexion: 68, abduction: 3, elbow: 5 },
      },
    ],
  },
];

export { EXERCISES };
