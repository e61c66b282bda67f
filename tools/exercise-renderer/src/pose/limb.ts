// Kinematics shared by arms and legs. A limb bone extends along its local -y.
import { OTHER_SIDES, SIDE_SIGNS } from "./proportions";
import type { AxialBone, Bones, LimbBone, RelativeBone, Side } from "./types";
import {
  type Frame,
  WORLD_FRAME,
  getHandedness,
  mirrorFrame,
  rotateX,
  rotateY,
  rotateZ,
  slerpFrame,
  toLocalFrame,
  toWorldFrame,
} from "../geometry/frame";
import {
  RADIANS_PER_DEGREE,
  type Vector,
  clamp,
  cross,
  getDistance,
  normalize,
  orthonormalize,
  scale,
  subtract,
} from "../geometry/vector";

type LimbFrames = [upper: Frame, lower: Frame, extremity: Frame];
type BallJoint = { flexion?: number; abduction?: number; rotation?: number };
type TwoBoneChain = {
  root: Frame;
  target: Vector;
  /** World direction in which the middle joint points. */
  pole: Vector;
  lengths: [upper: number, lower: number];
  /** 1 for a knee, which points along local +z, and -1 for an elbow. */
  bendSign: number;
  swivel?: number;
};

const SAME_SIDE_BONES = {
  thigh: "Thigh",
  shank: "Shank",
  foot: "Foot",
} as const;

const rotateBallJoint = (
  frame: Frame,
  { flexion = 0, abduction, rotation }: BallJoint
): Frame => rotateY(rotateZ(rotateX(frame, -flexion), abduction), rotation);

/** Law of cosines: the angle in degrees between sides `a` and `b`. */
const getTriangleAngle = (a: number, b: number, opposite: number): number =>
  Math.acos(clamp((a * a + b * b - opposite * opposite) / (2 * a * b), -1, 1)) /
  RADIANS_PER_DEGREE;

function solveTwoBoneIk({
  root,
  target,
  pole,
  lengths: [upperLength, lowerLength],
  bendSign,
  swivel = 0,
}: TwoBoneChain): { upper: Frame; bend: number } {
  const distance = clamp(
    getDistance(root.origin, target),
    0.08,
    upperLength + lowerLength - 1e-5
  );
  const y = normalize(subtract(root.origin, target));
  const z = orthonormalize(scale(pole, bendSign), y);
  const x = scale(cross(y, z), getHandedness(root));
  const aligned = rotateY({ origin: root.origin, x, y, z }, swivel * bendSign);
  return {
    upper: rotateX(
      aligned,
      -bendSign * getTriangleAngle(upperLength, distance, lowerLength)
    ),
    bend: 180 - getTriangleAngle(upperLength, lowerLength, distance),
  };
}

/** Returns the coordinate system of a limb's positions and directions. */
function getReferenceFrame(
  bones: Bones,
  side: Side,
  relativeTo?: RelativeBone
): Frame {
  if (!relativeTo) return WORLD_FRAME;
  if (relativeTo === "thigh" || relativeTo === "shank" || relativeTo === "foot")
    return bones[`${side}${SAME_SIDE_BONES[relativeTo]}`];
  if (relativeTo.startsWith("other"))
    return bones[
      `${OTHER_SIDES[side]}${relativeTo.replace("other", "") as LimbBone}`
    ];
  return mirrorFrame(bones[relativeTo as AxialBone], SIDE_SIGNS[side]);
}

/** Interpolates the rotation of each joint. */
function blendLimbs(start: LimbFrames, end: LimbFrames, t: number): LimbFrames {
  const upper = slerpFrame(start[0], end[0], t);
  const lower = toWorldFrame(
    upper,
    slerpFrame(
      toLocalFrame(start[0], start[1]),
      toLocalFrame(end[0], end[1]),
      t
    )
  );
  const extremity = toWorldFrame(
    lower,
    slerpFrame(
      toLocalFrame(start[1], start[2]),
      toLocalFrame(end[1], end[2]),
      t
    )
  );
  return [upper, lower, extremity];
}

export {
  type LimbFrames,
  blendLimbs,
  getReferenceFrame,
  rotateBallJoint,
  solveTwoBoneIk,
};
