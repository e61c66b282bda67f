// Measures joint angles from bone frames, so that solved limbs are validated as well as authored angles.
import { type Frame, toLocalDirection } from "../geometry/frame";
import {
  RADIANS_PER_DEGREE,
  type Vector,
  clamp,
  dot,
  scale,
} from "../geometry/vector";
import { SIDES, SIDE_SIGNS } from "../pose/proportions";
import type { Bones, Side } from "../pose/types";

type Joint = keyof typeof JOINT_LIMITS;
type JointAngle = { side: Side | "axial"; joint: Joint; degrees: number };

/** Inclusive [min, max] in degrees. They catch authoring mistakes and are not clinical norms. */
const JOINT_LIMITS = {
  spineFlexion: [-55, 80],
  spineSideBend: [-38, 38],
  neckFlexion: [-60, 58],
  neckSideBend: [-45, 45],
  hipFlexion: [-30, 140],
  hipAbduction: [-35, 60],
  kneeFlexion: [-5, 155],
  ankleDorsiflexion: [-72, 40],
  ankleInversion: [-35, 40],
  shoulderElevation: [0, 180],
  elbowFlexion: [-3, 155],
  wristExtension: [-85, 98],
  wristDeviation: [-45, 45],
} as const;

const getArcTangent = (y: number, x: number): number =>
  Math.atan2(y, x) / RADIANS_PER_DEGREE;
const getArcSine = (value: number): number =>
  Math.asin(clamp(value, -1, 1)) / RADIANS_PER_DEGREE;
const getLimbDirection = (parent: Frame, child: Frame): Vector =>
  toLocalDirection(parent, scale(child.y, -1));

function measureAxialAngles({
  pelvis,
  chest,
  head,
}: Bones): Partial<Record<Joint, number>> {
  const spine = toLocalDirection(pelvis, chest.y);
  const neck = toLocalDirection(chest, head.y);
  return {
    spineFlexion: getArcTangent(spine[2], spine[1]),
    spineSideBend: getArcSine(-spine[0]),
    neckFlexion: getArcTangent(neck[2], neck[1]),
    neckSideBend: getArcSine(-neck[0]),
  };
}

function measureLimbAngles(
  bones: Bones,
  side: Side
): Partial<Record<Joint, number>> {
  const thigh = getLimbDirection(bones.pelvis, bones[`${side}Thigh`]);
  const shank = getLimbDirection(bones[`${side}Thigh`], bones[`${side}Shank`]);
  const foot = getLimbDirection(bones[`${side}Shank`], bones[`${side}Foot`]);
  const forearm = getLimbDirection(
    bones[`${side}UpperArm`],
    bones[`${side}Forearm`]
  );
  const hand = getLimbDirection(bones[`${side}Forearm`], bones[`${side}Hand`]);
  return {
    hipFlexion: getArcTangent(thigh[2], -thigh[1]),
    hipAbduction: getArcSine(thigh[0] * SIDE_SIGNS[side]),
    kneeFlexion: getArcTangent(-shank[2], -shank[1]),
    ankleDorsiflexion: getArcTangent(foot[2], -foot[1]),
    ankleInversion: getArcSine(-foot[0]),
    shoulderElevation:
      90 - getArcSine(dot(bones.chest.y, bones[`${side}UpperArm`].y)),
    elbowFlexion: getArcTangent(forearm[2], -forearm[1]),
    wristExtension: getArcTangent(hand[0], -hand[1]),
    wristDeviation: getArcSine(
      dot(bones[`${side}Forearm`].y, bones[`${side}Hand`].z)
    ),
  };
}

const measureJointAngles = (bones: Bones): JointAngle[] =>
  (["axial", ...SIDES] as const).flatMap((side) => {
    const angles =
      side === "axial" ?
        measureAxialAngles(bones)
      : measureLimbAngles(bones, side);
    return Object.entries(angles).map(([joint, degrees]) => ({
      side,
      joint: joint as Joint,
      degrees,
    }));
  });

export { JOINT_LIMITS, measureJointAngles };
