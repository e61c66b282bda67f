import {
  type LimbFrames,
  getReferenceFrame,
  rotateBallJoint,
  solveTwoBoneIk,
} from "./limb";
import { GRIP_OFFSET, LENGTHS, PALM_OFFSET, SIDE_SIGNS } from "./proportions";
import type { ArmPose, Bones, Figure, Side } from "./types";
import {
  type Frame,
  mirrorFrame,
  rotateX,
  rotateY,
  rotateZ,
  toLocalDirection,
  toWorld,
  toWorldDirection,
  translateFrame,
} from "../geometry/frame";
import {
  RADIANS_PER_DEGREE,
  UP,
  type Vector,
  ZERO,
  addScaled,
  cross,
  dot,
  getDistance,
  normalize,
  orthonormalize,
  scale,
  smoothstep,
  subtract,
} from "../geometry/vector";

type Arm = ArmPose<number>;
/** The world `position` that the point `handOffset` of the hand must reach. */
type HandGoal = { position: Vector; handOffset: Vector };

const MAX_ITERATION_COUNT = 14;
const CONVERGENCE_DISTANCE = 0.0002;

function getHandGoal(bones: Bones, arm: Arm, side: Side): HandGoal | undefined {
  const position = arm.palm ?? arm.grasp ?? arm.target;
  if (!position) return undefined;
  return {
    position: toWorld(getReferenceFrame(bones, side, arm.relativeTo), position),
    handOffset:
      arm.palm ? PALM_OFFSET
      : arm.grasp ? GRIP_OFFSET
      : ZERO,
  };
}

/** Scapulohumeral rhythm: the joint centre moves up and medially as the upper arm is raised. */
function buildShoulderFrame(chest: Frame, arm: Arm, upperArm: Frame): Frame {
  const scapularRotation = smoothstep(0.1, -1, dot(upperArm.y, chest.y));
  return translateFrame(chest, [
    0.172 - 0.032 * scapularRotation,
    0.138 + 0.012 * scapularRotation + (arm.elevation ?? 0),
    0.005 + (arm.protraction ?? 0),
  ]);
}

/** By default the elbow points down in a forward reach, and follows the shortest rotation from there. */
function getElbowPole(root: Frame, wrist: Vector, arm: Arm): Vector {
  if (arm.elbowToward) return toWorldDirection(root, arm.elbowToward);
  const [x, y, z] = toLocalDirection(
    root,
    normalize(subtract(wrist, root.origin))
  );
  const factor = y / (1.001 + z);
  return toWorldDirection(root, [x * factor, y * factor - 1, y]);
}

function getPronation(elbow: Frame, reference: Frame, arm: Arm): number {
  if (!arm.thumbToward) return arm.pronation ?? 0;
  const [x, , z] = toLocalDirection(
    elbow,
    toWorldDirection(reference, arm.thumbToward)
  );
  return Math.atan2(-x, z) / RADIANS_PER_DEGREE;
}

function buildLowerArm(
  upper: Frame,
  bend: number,
  reference: Frame,
  arm: Arm,
  side: Side
): LimbFrames {
  const elbow = rotateX(
    translateFrame(upper, [0, -LENGTHS.upperArm, 0]),
    -bend
  );
  if (!arm.palm) {
    const forearm = rotateY(elbow, -getPronation(elbow, reference, arm));
    const wrist = translateFrame(forearm, [0, -LENGTHS.forearm, 0]);
    return [
      upper,
      forearm,
      rotateX(rotateZ(wrist, arm.wristExtension), -(arm.radialDeviation ?? 0)),
    ];
  }
  const x = normalize(toWorldDirection(reference, arm.normal ?? UP));
  const y = orthonormalize(
    arm.fingers ? scale(toWorldDirection(reference, arm.fingers), -1) : elbow.y,
    x
  );
  const hand = {
    origin: toWorld(elbow, [0, -LENGTHS.forearm, 0]),
    x,
    y,
    z: scale(cross(x, y), SIDE_SIGNS[side]),
  };
  const z = orthonormalize(hand.z, elbow.y);
  const forearm = {
    origin: elbow.origin,
    x: scale(cross(elbow.y, z), SIDE_SIGNS[side]),
    y: elbow.y,
    z,
  };
  return [upper, forearm, hand];
}

function buildArm({ bones }: Figure, arm: Arm, side: Side): LimbFrames {
  const chest = mirrorFrame(bones.chest, SIDE_SIGNS[side]);
  const reference = getReferenceFrame(bones, side, arm.relativeTo);
  const goal = getHandGoal(bones, arm, side);
  if (!goal) {
    const root = buildShoulderFrame(chest, arm, rotateBallJoint(chest, arm));
    return buildLowerArm(
      rotateBallJoint(root, arm),
      arm.elbow ?? 0,
      reference,
      arm,
      side
    );
  }

  // The shoulder position and the hand orientation both depend on the solution, so it is iterated.
  let frames: LimbFrames = [chest, chest, chest];
  let target = goal.position;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const root = buildShoulderFrame(chest, arm, frames[0]);
    const { upper, bend } = solveTwoBoneIk({
      root,
      target,
      pole: getElbowPole(root, target, arm),
      lengths: [LENGTHS.upperArm, LENGTHS.forearm],
      bendSign: -1,
      swivel: arm.swivel,
    });
    frames = buildLowerArm(upper, bend, reference, arm, side);
    const nextTarget = subtract(
      goal.position,
      toWorldDirection(frames[2], goal.handOffset)
    );
    if (iteration > 1 && getDistance(nextTarget, target) < CONVERGENCE_DISTANCE)
      break;
    target = addScaled(
      target,
      subtract(nextTarget, target),
      iteration === 0 ? 1 : 0.8
    );
  }
  return frames;
}

export { buildArm, getHandGoal };
