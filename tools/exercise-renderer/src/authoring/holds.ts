// Arm presets. Those with `relativeTo` suit `leftArm`, `rightArm` and `arms` alike.
import {
  WORLD_FRAME,
  rotateY,
  setOrigin,
  toWorld,
  toWorldDirection,
} from "../geometry/frame";
import type { Vector } from "../geometry/vector";
import { createGrip, createHand } from "../pose/hand-shape";
import type { ArmPose, Keyframe, Side } from "../pose/types";

const CUPPED_HAND = createHand({ curl: [14, 14, 8], spread: 0.15 });
const HOOKED_HAND = createHand({ curl: [32, 38, 18], spread: 0.1 });

const ARM_AT_SIDE: ArmPose = {
  flexion: -2,
  abduction: 12,
  rotation: 0,
  elbow: 14,
  pronation: 15,
  wristExtension: 0,
  hand: createGrip(0.22),
};
const HAND_ON_HIP: ArmPose = {
  relativeTo: "pelvis",
  palm: [0.162, 0.115, 0.035],
  normal: [1, 0.15, 0.45],
  fingers: [-0.3, -0.75, 0.7],
  elbowToward: [1, 0, -0.55],
  hand: CUPPED_HAND,
};
const HAND_ON_THIGH: ArmPose = {
  relativeTo: "thigh",
  palm: [0.016, -0.25, 0.08],
  normal: [0.2, -0.08, 1],
  elbowToward: [0.35, -0.3, -1],
  hand: CUPPED_HAND,
};
const HAND_ON_BELLY: ArmPose = {
  relativeTo: "abdomen",
  palm: [0.05, 0.06, 0.127],
  normal: [0.2, 0, 1],
  elbowToward: [1, -0.3, 0],
  hand: CUPPED_HAND,
};
const HAND_ON_CHEST: ArmPose = {
  relativeTo: "chest",
  palm: [0.02, 0.04, 0.141],
  normal: [0.1, 0.1, 1],
  elbowToward: [0.8, -1, 0.3],
};
const HAND_ON_RIBS: ArmPose = {
  relativeTo: "thoracic",
  palm: [0.135, 0.03, 0.1],
  normal: [0.8, 0, 0.7],
  fingers: [-0.7, 0, 0.7],
  elbowToward: [1, -0.2, -0.4],
  hand: CUPPED_HAND,
};
const HAND_ON_LOWER_BACK: ArmPose = {
  relativeTo: "pelvis",
  palm: [0.1, 0.1, -0.105],
  normal: [0.5, 0.1, -1],
  fingers: [-0.6, -1, 0],
  elbowToward: [0.8, 0, -1],
};
const HAND_BEHIND_HEAD: ArmPose = {
  relativeTo: "head",
  palm: [0.058, 0.05, -0.08],
  normal: [0.65, -0.1, -0.75],
  fingers: [-1, 0.15, -0.6],
  elbowToward: [1, 0.4, 0.35],
  hand: CUPPED_HAND,
};
const HAND_ON_FOREHEAD: ArmPose = {
  relativeTo: "head",
  palm: [0.005, 0.1, 0.098],
  normal: [0.1, 0.25, 1],
  elbowToward: [0.9, -0.6, 0.6],
  hand: CUPPED_HAND,
};
const HAND_ON_TEMPLE: ArmPose = {
  relativeTo: "head",
  palm: [0.08, 0.075, 0.02],
  normal: [1, 0.05, 0.1],
  elbowToward: [1, -0.6, 0.5],
  hand: CUPPED_HAND,
};
const HAND_ON_OTHER_SHOULDER: ArmPose = {
  relativeTo: "chest",
  palm: [-0.115, 0.135, 0.098],
  normal: [-0.1, 0.55, 1],
  elbowToward: [0.1, -1, 0.8],
  protraction: 0.025,
  hand: CUPPED_HAND,
};
const HAND_ON_OTHER_ELBOW: ArmPose = {
  relativeTo: "otherUpperArm",
  palm: [0.02, -0.25, -0.032],
  normal: [0.5, 0, -0.85],
  elbowToward: [0.4, -1, 0.7],
  protraction: 0.02,
  hand: HOOKED_HAND,
};
/** Holds the instep on the same side, with the knee bent to about 145 degrees. */
const HAND_ON_ANKLE: ArmPose = {
  relativeTo: "foot",
  palm: [0.042, -0.04, 0.05],
  normal: [1, 0.15, 0],
  elevation: -0.02,
  protraction: -0.025,
  hand: HOOKED_HAND,
};
/** Holds the side of the seat of a chair at the origin. Its vectors are for the left hand or for `arms`. */
const HAND_ON_SEAT_EDGE: ArmPose = {
  palm: [0.222, 0.425, -0.02],
  normal: [1, 0, 0],
  hand: HOOKED_HAND,
};

const ARMS_CROSSED: Keyframe = {
  arms: {
    abduction: 2,
    pronation: 0,
    protraction: 0.015,
    hand: createGrip(0.12),
  },
  leftArm: { flexion: 27, rotation: -68, elbow: 124, wristExtension: -14 },
  rightArm: { flexion: 37, rotation: -73, elbow: 118, wristExtension: -32 },
};

/** Both hands joined at `[0, up, forward]` in chest coordinates. */
const claspHands = (up: number, forward: number): ArmPose => ({
  relativeTo: "chest",
  palm: [0.004, up, forward],
  normal: [1, 0, 0],
  elbowToward: [0.8, -1, 0],
  protraction: 0.02,
  hand: createHand({ curl: [45, 60, 25], spread: 0.3, thumb: "beside" }),
});

function holdLegWithBothHands(
  side: Side,
  near: ArmPose,
  far: ArmPose
): Keyframe {
  const arms: ArmPose = {
    elbowToward: [1, -0.3, -0.4],
    protraction: 0.02,
    hand: HOOKED_HAND,
  };
  const [leftArm, rightArm] = side === "left" ? [near, far] : [far, near];
  return {
    leftArm: { ...arms, ...leftArm },
    rightArm: { ...arms, ...rightArm },
  };
}

/** Both hands around the top of one shin. */
const holdKnee = (side: Side): Keyframe =>
  holdLegWithBothHands(
    side,
    { relativeTo: "shank", palm: [0.052, -0.07, 0.025], normal: [1, 0, 0.5] },
    {
      relativeTo: "otherShank",
      palm: [-0.052, -0.07, 0.025],
      normal: [-1, 0, 0.5],
    }
  );

/** Both hands behind one thigh. */
const holdThigh = (side: Side): Keyframe =>
  holdLegWithBothHands(
    side,
    { relativeTo: "thigh", palm: [0.068, -0.27, -0.026], normal: [1, 0, -0.4] },
    {
      relativeTo: "otherThigh",
      palm: [-0.068, -0.27, -0.026],
      normal: [-1, 0, -0.4],
    }
  );

/** A hand on top of a chair's backrest, reaching from behind it. `x` runs along the backrest from -0.18 to 0.18. */
function holdChairBack(
  chair: { position: Vector; yaw?: number },
  x = 0
): ArmPose {
  const frame = rotateY(setOrigin(WORLD_FRAME, chair.position), chair.yaw);
  return {
    palm: toWorld(frame, [x, 0.892, -0.258]),
    normal: toWorldDirection(frame, [0, 1, 0.1]),
    elbowToward: [0.3, -0.3, -1],
    hand: HOOKED_HAND,
  };
}

/** A flat hand, fingers up, on a wall whose face looks along `normal`. */
const placeHandOnWall = (
  palm: Vector,
  normal: Vector = [0, 0, -1]
): ArmPose => ({ palm, normal, fingers: [0, 1, 0], swivel: 12 });

export {
  ARMS_CROSSED,
  ARM_AT_SIDE,
  CUPPED_HAND,
  HAND_BEHIND_HEAD,
  HAND_ON_ANKLE,
  HAND_ON_BELLY,
  HAND_ON_CHEST,
  HAND_ON_FOREHEAD,
  HAND_ON_HIP,
  HAND_ON_LOWER_BACK,
  HAND_ON_OTHER_ELBOW,
  HAND_ON_OTHER_SHOULDER,
  HAND_ON_RIBS,
  HAND_ON_SEAT_EDGE,
  HAND_ON_TEMPLE,
  HAND_ON_THIGH,
  HOOKED_HAND,
  claspHands,
  holdChairBack,
  holdKnee,
  holdThigh,
  placeHandOnWall,
};
