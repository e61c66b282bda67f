import { type Frame, toWorld } from "../geometry/frame";
import {
  type Vector,
  cross,
  normalize,
  orthonormalize,
  scale,
  subtract,
} from "../geometry/vector";
import { type HandShape, getFingerJoints } from "../pose/hand-shape";
import { PALM_OFFSET } from "../pose/proportions";
import type { ArmPose, LimbBone } from "../pose/types";

type FingerContact = {
  relativeTo: `other${LimbBone}`;
  /** Position of the finger's distal joint. */
  position: Vector;
  /** 0 is the index finger. */
  fingerIndex: number;
  normal: Vector;
  fingers: Vector;
  hand: HandShape;
};

/** Positions a hand by one of its fingers, against a bone on the other side of the body. */
function placeFinger({
  position,
  fingerIndex,
  ...arm
}: FingerContact): ArmPose {
  const x = normalize(arm.normal);
  const y = orthonormalize(scale(arm.fingers, -1), x);
  // A hand is left-handed in the coordinates of the other side's bones.
  const frame: Frame = { origin: position, x, y, z: cross(y, x) };
  const distalJoint = getFingerJoints(arm.hand, fingerIndex)[2];
  return { ...arm, palm: toWorld(frame, subtract(PALM_OFFSET, distalJoint)) };
}

export { placeFinger };
