import {
  type Cue,
  type Exercise,
  HEAD_ON_PILLOW,
  HOOKED_HAND,
  HOOK_LYING,
  STRETCH_TIMING,
  SUPINE,
  SUPINE_PILLOW,
  extendPosture,
} from "../../authoring";
import { HAND_BESIDE_NAVEL, HOOK_LYING_MAT } from "../leg-presets";

const RELEASE_CUE: Cue = { type: "pelvicFloor", action: "release" };

const EXERCISES: Exercise[] = [
  {
    id: "pelvic-floor-relaxation",
    posture: extendPosture(HOOK_LYING, HEAD_ON_PILLOW),
    camera: { yaw: -62, pitch: 36 },
    props: [{ ...HOOK_LYING_MAT, width: 0.85 }, SUPINE_PILLOW],
    cues: [RELEASE_CUE, { type: "breath", phase: "in" }],
    timing: { seconds: 2.2, holdSeconds: 1.5 },
    keyframes: [
      { arms: HAND_BESIDE_NAVEL, legs: { pin: [0.06, 0, 0.5], toeOut: 2 } },
      {
        spine: { bellyExpansion: 0.03 },
        legs: { pin: [0.06, 0.012, 0.5], swivel: 46, inversion: 22 },
      },
    ],
  },
  {
    id: "happy-baby",
    posture: SUPINE,
    camera: { yaw: -142, pitch: 30 },
    props: [{ type: "mat", position: [0, 0, -0.25], length: 1.45, width: 0.8 }],
    timing: STRETCH_TIMING,
    arrows: [
      { landmark: "rightKnee", offset: [-0.22, 0.08, 0], gain: 1.3 },
      { landmark: "leftKnee", offset: [0.22, 0.08, 0], gain: 1.3 },
    ],
    keyframes: [
      {
        legs: { flexion: 112, abduction: 5, knee: 105, dorsiflexion: -10 },
        arms: {
          relativeTo: "shank",
          palm: [0.066, -0.06, 0.02],
          normal: [1, 0.1, 0.1],
          elbowToward: [1, -0.1, -0.5],
          protraction: 0.02,
          hand: HOOKED_HAND,
        },
      },
      { legs: { flexion: 130, abduction: 25, knee: 92 } },
    ],
  },
];

export { EXERCISES };
