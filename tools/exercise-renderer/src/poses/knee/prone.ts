import {
  type Exercise,
  PRONE,
  PRONE_MAT,
  STRETCH_TIMING,
} from "../../authoring";

const EXERCISES: Exercise[] = [
  {
    id: "prone-knee-hang",
    posture: PRONE,
    camera: { yaw: -94, pitch: 9 },
    props: [{ type: "bed", position: [0, 0, 0.36], length: 1.4, height: 0.55 }],
    timing: STRETCH_TIMING,
    arrows: [
      { at: "rightAnkle", offset: [0, -0.16, 0.04], direction: [0, -0.26, 0] },
    ],
    cues: [{ type: "hold" }],
    keyframes: [
      { legs: { knee: 28, dorsiflexion: -25 } },
      { legs: { knee: 0 } },
    ],
  },
  {
    id: "prone-hamstring-curl",
    posture: PRONE,
    camera: { yaw: -92, pitch: 13 },
    props: [PRONE_MAT],
    arrows: [
      { landmark: "rightHeel", offset: [0, 0.05, -0.03], range: [0.1, 0.75] },
    ],
    keyframes: [{}, { rightLeg: { knee: 105, dorsiflexion: -20 } }],
  },
  {
    id: "prone-quad-stretch",
    posture: PRONE,
    camera: { yaw: -92, pitch: 13 },
    props: [
      PRONE_MAT,
      { type: "strap", path: ["rightGrip", { around: "rightAnkle" }] },
    ],
    timing: STRETCH_TIMING,
    arrows: [{ landmark: "rightSole", offset: [0, 0.12, 0.04] }],
    keyframes: [
      {
        rightLeg: { knee: 75, dorsiflexion: -25 },
        rightArm: {
          grasp: [-0.22, 0.27, -0.06],
          elbowToward: [1, 0, -0.6],
          protraction: -0.02,
          elevation: 0,
        },
      },
      { rightLeg: { knee: 128 }, rightArm: { grasp: [-0.24, 0.25, 0.2] } },
    ],
  },
];

export { EXERCISES };
