// Base postures. Editing one changes the hash of every exercise that uses it.
import { HAND_ON_THIGH } from "./holds";
import { solveContact } from "../pose/contacts";
import { FLAT_HAND, createGrip } from "../pose/hand-shape";
import { extendPosture } from "../pose/keyframes";
import type { LegPose, Side } from "../pose/types";

/** The legs are driven by angles and the left sole is fixed. */
const STANDING = extendPosture({
  anchor: { landmark: "leftSole", position: [0.1064, 0, 0] },
  legs: {
    flexion: 0,
    abduction: 1.5,
    knee: 3,
    rotation: 4,
    isFootFlat: true,
    toeOut: 8,
  },
  arms: { flexion: -2, abduction: 8, elbow: 14, pronation: 15 },
});

/** Both feet are pinned, and `anchor.position` moves the pelvis. */
const STANDING_PINNED = extendPosture(STANDING, {
  anchor: {
    landmark: "pelvis",
    position: [0, 0.92, 0.02],
    isLoweredToFeet: true,
  },
  legs: { pin: [0.105, 0, 0] },
});

/** Sits on a chair at the origin, with pinned feet. */
const SEATED = extendPosture(
  {
    anchor: { landmark: "pelvis", position: [0, 0.53, -0.04] },
    legs: { flexion: 85, abduction: 5, knee: 91, isFootFlat: true, toeOut: 5 },
    arms: { flexion: -4, abduction: 13, elbow: 18, pronation: 10 },
  },
  { legs: { pin: [0.125, 0, 0.35] }, arms: HAND_ON_THIGH }
);

/** A straight leg whose heel rests on a surface at `height`, for supine and long sitting. */
const restLegOnHeel = (
  side: Side,
  initialFlexion = 0,
  height = 0
): LegPose => ({
  flexion: solveContact(`${side}Heel`, initialFlexion, height),
  abduction: 2,
  knee: 2,
  dorsiflexion: -14,
});

/** The head is towards -z, and the hips are at z = 0. */
const SUPINE = extendPosture({
  anchor: { landmark: "upperBack", position: [0, 0, -0.44] },
  pelvis: { pitch: solveContact("buttocks", -90) },
  neck: { flexion: solveContact("head") },
  arms: {
    palm: [0.255, 0.003, 0.11],
    fingers: [0, 0, 1],
    protraction: -0.03,
    elbowToward: [1, 0, -0.05],
  },
  leftLeg: restLegOnHeel("left"),
  rightLeg: restLegOnHeel("right"),
});

const HOOK_LYING = extendPosture(SUPINE, {
  legs: { pin: [0.11, 0, 0.49], toeOut: 5 },
});

/** The head is towards +z and rests on the hands. The hips are at z = 0. */
const PRONE = extendPosture({
  anchor: { landmark: "pubis", position: [0, 0, 0] },
  pelvis: { pitch: 88.5 },
  neck: { flexion: -16, nod: 18 },
  legs: { abduction: 2, dorsiflexion: -62 },
  leftLeg: {
    flexion: solveContact("leftKnee", 4),
    knee: solveContact("leftToe", 8),
  },
  rightLeg: {
    flexion: solveContact("rightKnee", 4),
    knee: solveContact("rightToe", 8),
  },
  arms: { protraction: 0.02, elevation: 0.015 },
  leftArm: {
    palm: [0.025, 0, 0.73],
    elbowToward: [1, 0, 0],
    swivel: solveContact("leftElbow"),
  },
  rightArm: {
    palm: [-0.025, 0.024, 0.73],
    elbowToward: [1, 0, 0],
    swivel: solveContact("rightElbow"),
  },
});

/** Prone with the chest raised on the forearms. */
const PRONE_ON_ELBOWS = extendPosture(PRONE, {
  pelvis: { pitch: 80 },
  spine: { flexion: solveContact("leftElbow", -35) },
  neck: { flexion: 0, nod: 0 },
  arms: {
    flexion: 48,
    abduction: 2,
    elbow: 88,
    pronation: 88,
    wristExtension: 2,
    elevation: 0,
    protraction: 0.01,
    hand: FLAT_HAND,
  },
});

/** Lies on the right side with bent knees, facing -x, with the head towards -z on SIDE_LYING_PILLOW. */
const SIDE_LYING = extendPosture({
  anchor: { landmark: "rightHip", position: [0, 0, 0] },
  pelvis: { pitch: -90, roll: -90, obliquity: solveContact("rightShoulder") },
  neck: { sideBend: solveContact("head", 0, 0.115) },
  rightArm: {
    target: [-0.32, 0.04, -0.66],
    swivel: solveContact("rightElbow"),
    pronation: -70,
    protraction: 0.03,
    hand: createGrip(0.25),
  },
  leftArm: {
    palm: [-0.335, 0, -0.3],
    fingers: [-1, 0, -0.7],
    elbowToward: [1, -0.8, 0.5],
    protraction: 0.035,
  },
  rightLeg: { target: [0, 0.05, 0.6], swivel: 1 },
  leftLeg: { target: [0, 0.145, 0.6], swivel: -6 },
});

/** The head is towards +z. */
const QUADRUPED = extendPosture({
  anchor: { landmark: "leftKnee", position: [0.0934, 0, -0.25] },
  pelvis: { pitch: 81.5 },
  neck: { flexion: -5 },
  legs: { flexion: 81.5, abduction: 1, dorsiflexion: -60 },
  leftLeg: { knee: solveContact("leftToe", 92) },
  rightLeg: { knee: solveContact("rightToe", 92) },
  arms: { palm: [0.185, 0.003, 0.295], fingers: [0, 0, 1] },
});

/** Upright on both knees, which are at z = 0. */
const KNEELING = extendPosture(STANDING, {
  anchor: { landmark: "rightKnee", position: [-0.1008, 0, 0] },
  legs: { flexion: 0, abduction: 2, rotation: 0, dorsiflexion: -60 },
  leftLeg: { knee: solveContact("leftToe", 92) },
  rightLeg: { knee: solveContact("rightToe", 92) },
});

/** On the right knee, with the left foot pinned in front. */
const HALF_KNEELING = extendPosture(KNEELING, {
  leftLeg: { pin: [0.12, 0, 0.46], toeOut: 3 },
});

/** Sits at the origin with straight legs, propped on the hands. */
const LONG_SITTING = extendPosture({
  anchor: { landmark: "buttocks", position: [0, 0, 0] },
  pelvis: { pitch: -24 },
  spine: { flexion: 16 },
  neck: { flexion: 10 },
  leftLeg: restLegOnHeel("left", 62),
  rightLeg: restLegOnHeel("right", 62),
  arms: { palm: [0.27, 0, -0.24], fingers: [1, 0, -0.5], elevation: -0.016 },
});

export {
  HALF_KNEELING,
  HOOK_LYING,
  LONG_SITTING,
  PRONE,
  PRONE_ON_ELBOWS,
  QUADRUPED,
  SEATED,
  SIDE_LYING,
  STANDING,
  STANDING_PINNED,
  SUPINE,
};
