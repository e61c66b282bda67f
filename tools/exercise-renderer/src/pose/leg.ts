import {
  type LimbFrames,
  getReferenceFrame,
  rotateBallJoint,
  solveTwoBoneIk,
} from "./limb";
import { BALL_OFFSET, HIP_OFFSET, LENGTHS, SIDE_SIGNS } from "./proportions";
import type { Figure, LegPose, Side } from "./types";
import {
  type Frame,
  WORLD_FRAME,
  mirrorFrame,
  rotateX,
  rotateY,
  rotateZ,
  setOrigin,
  toWorld,
  toWorldDirection,
  translateFrame,
} from "../geometry/frame";
import { type Vector, ZERO, cross, scale, subtract } from "../geometry/vector";

const HEEL_PIVOT: Vector = [0, -0.075, -0.05];
/** The subtalar axis is oblique, so inversion also turns the forefoot inwards. */
const ADDUCTION_PER_INVERSION = 0.7;

/** Returns the frame of a foot that stands on a surface, at `leg.pin` if there is one. */
function buildSupportedFoot(
  { pose }: Figure,
  leg: LegPose<number>,
  side: Side
): Frame {
  const heading = rotateY(
    setOrigin(WORLD_FRAME, leg.pin ?? ZERO),
    pose.pelvis.yaw
  );
  const surface = mirrorFrame(
    rotateX(heading, -(leg.surfacePitch ?? 0)),
    SIDE_SIGNS[side]
  );
  const sole = rotateZ(rotateY(surface, leg.toeOut), -(leg.inversion ?? 0));
  const flat = translateFrame(sole, [0, LENGTHS.ankleHeight, 0]);
  const pitch = (leg.heelLift ?? 0) - (leg.toeLift ?? 0);
  const pivot = pitch > 0 ? BALL_OFFSET : HEEL_PIVOT;
  return translateFrame(
    rotateX(translateFrame(flat, pivot), pitch),
    scale(pivot, -1)
  );
}

function getAnkleTarget(
  figure: Figure,
  leg: LegPose<number>,
  side: Side
): Vector | undefined {
  if (leg.pin) return buildSupportedFoot(figure, leg, side).origin;
  return (
    leg.target &&
    toWorld(getReferenceFrame(figure.bones, side, leg.relativeTo), leg.target)
  );
}

/** Hip angles exclude pelvic tilt and hike, which leave the direction of the legs unchanged. */
function buildHipFrame({ bones, pose }: Figure, side: Side): Frame {
  const { tilt = 0, hike = 0 } = pose.pelvis;
  const level = rotateZ(rotateX(bones.pelvis, -tilt), -hike);
  const origin = toWorld(
    mirrorFrame(bones.pelvis, SIDE_SIGNS[side]),
    HIP_OFFSET
  );
  return setOrigin(mirrorFrame(level, SIDE_SIGNS[side]), origin);
}

function getKneePole(
  root: Frame,
  target: Vector,
  leg: LegPose<number>,
  side: Side
): Vector {
  if (leg.kneeToward) return toWorldDirection(root, leg.kneeToward);
  return scale(cross(root.x, subtract(root.origin, target)), SIDE_SIGNS[side]);
}

function buildLeg(
  figure: Figure,
  leg: LegPose<number>,
  side: Side
): LimbFrames {
  const root = buildHipFrame(figure, side);
  const target = getAnkleTarget(figure, leg, side);
  const { upper, bend } =
    target ?
      solveTwoBoneIk({
        root,
        target,
        pole: getKneePole(root, target, leg, side),
        lengths: [LENGTHS.thigh, LENGTHS.shank],
        bendSign: 1,
        swivel: leg.swivel,
      })
    : { upper: rotateBallJoint(root, leg), bend: leg.knee ?? 0 };
  const shank = rotateX(translateFrame(upper, [0, -LENGTHS.thigh, 0]), bend);
  const ankle = translateFrame(shank, [0, -LENGTHS.shank, 0]);
  if (leg.pin || leg.isFootFlat)
    return [
      upper,
      shank,
      setOrigin(buildSupportedFoot(figure, leg, side), ankle.origin),
    ];

  const { dorsiflexion = 0, inversion = 0 } = leg;
  const adducted = rotateY(
    rotateX(ankle, -dorsiflexion),
    -inversion * ADDUCTION_PER_INVERSION
  );
  return [upper, shank, rotateZ(adducted, -inversion)];
}

/** The toes of a supported foot stay on the surface as the heel rises. */
function getToeExtension(leg: LegPose<number>): number {
  const pitch =
    leg.pin || leg.isFootFlat ? (leg.heelLift ?? 0) - (leg.toeLift ?? 0) : 0;
  return Math.max(pitch, 0) + (leg.toeExtension ?? 0);
}

export { buildLeg, getAnkleTarget, getToeExtension };
