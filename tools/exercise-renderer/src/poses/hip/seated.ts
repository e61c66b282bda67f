import {
  CHAIR,
  type Exercise,
  HAND_ON_SEAT_EDGE,
  type Keyframe,
  SEATED,
  extendPosture,
} from "../../authoring";

const FOOT_OFF_FLOOR: Keyframe = {
  arms: HAND_ON_SEAT_EDGE,
  rightLeg: { flexion: 90, abduction: 5, knee: 80, dorsiflexion: 0 },
};

const EXERCISES: Exercise[] = [
  {
    id: "seated-march",
    posture: SEATED,
    camera: { yaw: -58 },
    props: [CHAIR],
    timing: {
      playback: "alternate",
      seconds: 0.9,
      holdSeconds: 0.2,
      restSeconds: 0.2,
    },
    arrows: [
      { at: "rightKnee", offset: [0, 0.1, 0.03], direction: [0, 0.24, -0.03] },
    ],
    keyframes: [
      { arms: HAND_ON_SEAT_EDGE },
      { rightLeg: { pin: [-0.125, 0.2, 0.35] } },
    ],
  },
  {
    id: "seated-hip-internal-rotation",
    posture: SEATED,
    camera: { yaw: -10 },
    props: [CHAIR],
    arrows: [{ landmark: "rightAnkle", offset: [-0.12, 0, 0.1], gain: 1.1 }],
    skippedChecks: ["hovering"],
    keyframes: [FOOT_OFF_FLOOR, { rightLeg: { rotation: -35 } }],
  },
  {
    id: "seated-hip-external-rotation",
    posture: extendPosture(SEATED, { leftLeg: { pin: [0.19, 0, 0.24] } }),
    camera: { yaw: -10 },
    props: [CHAIR],
    arrows: [{ landmark: "rightAnkle", offset: [0.08, 0.04, 0.15] }],
    skippedChecks: ["hovering"],
    keyframes: [FOOT_OFF_FLOOR, { rightLeg: { rotation: 42 } }],
  },
  {
    id: "seated-band-hip-abduction",
    posture: SEATED,
    camera: { yaw: -14, pitch: 18 },
    props: [
      CHAIR,
      {
        type: "band",
        path: [{ around: "leftThigh" }, { around: "rightThigh" }],
      },
    ],
    arrows: [
      { at: "leftKnee", offset: [0.1, 0, 0], direction: [0.22, 0, 0] },
      { at: "rightKnee", offset: [-0.1, 0, 0], direction: [-0.22, 0, 0] },
    ],
    keyframes: [
      { arms: HAND_ON_SEAT_EDGE, legs: { swivel: -3 } },
      { legs: { swivel: 26 } },
    ],
  },
];

export { EXERCISES };
