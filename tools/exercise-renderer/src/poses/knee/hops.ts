import { type Exercise, type Keyframe, STANDING_PINNED } from "../../authoring";

/** The figure on its right foot at `z`, with the left knee bent behind it. */
const createCrouch = (z: number): Keyframe => ({
  anchor: { position: [-0.06, 0.8, z - 0.09] },
  pelvis: { pitch: 26 },
  neck: { flexion: -16 },
  rightLeg: { pin: [-0.1, 0, z], heelLift: 0 },
  leftLeg: { flexion: 24, knee: 88, dorsiflexion: -10 },
});
const createToeContact = (z: number, pelvisZ: number): Keyframe => ({
  anchor: { position: [-0.06, 0.96, pelvisZ] },
  pelvis: { pitch: 12 },
  rightLeg: { pin: [-0.1, 0, z], heelLift: 26 },
});

const EXERCISES: Exercise[] = [
  {
    id: "single-leg-hop",
    posture: STANDING_PINNED,
    camera: { yaw: -78 },
    timing: {
      playback: "restart",
      seconds: 1.1,
      holdSeconds: 1.4,
      restSeconds: 0.8,
    },
    stills: [0, 0.5],
    arrows: [
      {
        around: [-0.1, -0.1, 0.3],
        axis: [1, 0, 0],
        from: [0, 0.22, -0.28],
        degrees: 105,
      },
    ],
    keyframes: [
      {
        ...createCrouch(-0.3),
        arms: { flexion: -18, abduction: 14, elbow: 25 },
      },
      { ...createToeContact(-0.3, -0.12), arms: { flexion: 25 } },
      {
        anchor: { position: [-0.06, 1.1, 0.06] },
        rightLeg: { pin: [-0.1, 0.2, 0.04] },
        arms: { flexion: 55 },
      },
      createToeContact(0.36, 0.24),
      createCrouch(0.36),
    ],
  },
];

export { EXERCISES };
