// Converts a numeric pose to bone frames.
// World axes: +y is up, +z is the standing figure's front, +x is its left.
import { buildArm } from "./arm";
import { getLandmarkBottom } from "./landmarks";
import { buildLeg, getAnkleTarget, getToeExtension } from "./leg";
import { blendLimbs } from "./limb";
import { BALL_OFFSET, LENGTHS, SIDES, SPINE_OFFSETS } from "./proportions";
import type {
  AxialBone,
  Bones,
  Figure,
  Pose,
  RelativeBone,
  Side,
} from "./types";
import {
  type Frame,
  WORLD_FRAME,
  rotateX,
  rotateY,
  rotateZ,
  setOrigin,
  translateFrame,
} from "../geometry/frame";
import { type Vector, ZERO, add, lerp, subtract } from "../geometry/vector";

/** Limbs whose fields cannot be interpolated, such as angles at the start and a pin at the end. */
type LimbBlend = {
  limbs: string[];
  start: Pose<number>;
  end: Pose<number>;
  t: number;
};

const MAX_LEG_REACH = LENGTHS.thigh + LENGTHS.shank - 0.0005;

const buildSpinalBone = (
  parent: Frame,
  offset: Vector,
  flexion: number,
  sideBend: number,
  rotation: number
): Frame =>
  rotateY(
    rotateZ(rotateX(translateFrame(parent, offset), flexion), sideBend),
    rotation
  );

function buildNeckAndHead(
  chest: Frame,
  pose: Pose<number>
): Record<"neck" | "head", Frame> {
  const {
    flexion = 0,
    sideBend = 0,
    rotation = 0,
    nod = 0,
    retraction = 0,
  } = pose.neck;
  const neck = buildSpinalBone(
    chest,
    [0, 0.21, -0.002],
    flexion * 0.55 - retraction,
    sideBend * 0.55,
    0
  );
  const head = buildSpinalBone(
    neck,
    [0, 0.096, 0.02],
    flexion * 0.45 + retraction,
    sideBend * 0.45,
    rotation
  );
  return { neck, head: rotateX(head, nod) };
}

function buildAxialBones(
  pose: Pose<number>,
  origin: Vector
): Record<AxialBone, Frame> {
  const { yaw, pitch, roll, obliquity = 0, tilt = 0, hike = 0 } = pose.pelvis;
  const {
    flexion = 0,
    sideBend = 0,
    rotation = 0,
    upperFlexion = 0,
    bellyExpansion = 0,
  } = pose.spine;
  const orientation = rotateY(
    rotateX(rotateY(setOrigin(WORLD_FRAME, origin), yaw), pitch),
    roll
  );
  const pelvis = rotateX(rotateZ(orientation, obliquity + hike), tilt);
  // The lower spine overcorrects tilt and hike, which keeps the chest above the hips.
  const lumbar = buildSpinalBone(
    pelvis,
    SPINE_OFFSETS.lumbar,
    flexion * 0.36 - tilt,
    sideBend * 0.36 - hike,
    rotation * 0.36
  );
  const thoracic = buildSpinalBone(
    lumbar,
    SPINE_OFFSETS.thoracic,
    flexion * 0.36 + upperFlexion * 0.4 - tilt * 0.6,
    sideBend * 0.36 - hike * 0.6,
    rotation * 0.36
  );
  const chest = buildSpinalBone(
    thoracic,
    SPINE_OFFSETS.chest,
    flexion * 0.28 + upperFlexion * 0.6 + tilt * 0.6,
    sideBend * 0.28 + hike * 0.6,
    rotation * 0.28
  );
  const abdomen = translateFrame(lumbar, [0, 0, bellyExpansion]);
  return {
    pelvis,
    lumbar,
    abdomen,
    thoracic,
    chest,
    ...buildNeckAndHead(chest, pose),
  };
}

/** A limb that is positioned relative to the other side is built second. */
const getBuildOrder = (leftLimb: {
  relativeTo?: RelativeBone;
}): readonly Side[] =>
  leftLimb.relativeTo?.startsWith("other") ? ["right", "left"] : SIDES;

function addLegBones(figure: Figure, side: Side, blend?: LimbBlend): void {
  const limb = `${side}Leg` as const;
  const isBlended = blend?.limbs.includes(limb);
  const [thigh, shank, foot] =
    blend && isBlended ?
      blendLimbs(
        buildLeg(figure, blend.start[limb], side),
        buildLeg(figure, blend.end[limb], side),
        blend.t
      )
    : buildLeg(figure, figure.pose[limb], side);
  const toeExtension =
    blend && isBlended ?
      lerp(
        getToeExtension(blend.start[limb]),
        getToeExtension(blend.end[limb]),
        blend.t
      )
    : getToeExtension(figure.pose[limb]);
  figure.bones[`${side}Thigh`] = thigh;
  figure.bones[`${side}Shank`] = shank;
  figure.bones[`${side}Foot`] = foot;
  figure.bones[`${side}Toes`] = rotateX(
    translateFrame(foot, BALL_OFFSET),
    -toeExtension
  );
}

function addArmBones(figure: Figure, side: Side, blend?: LimbBlend): void {
  const limb = `${side}Arm` as const;
  const [upperArm, forearm, hand] =
    blend?.limbs.includes(limb) ?
      blendLimbs(
        buildArm(figure, blend.start[limb], side),
        buildArm(figure, blend.end[limb], side),
        blend.t
      )
    : buildArm(figure, figure.pose[limb], side);
  figure.bones[`${side}UpperArm`] = upperArm;
  figure.bones[`${side}Forearm`] = forearm;
  figure.bones[`${side}Hand`] = hand;
}

function buildFigureAt(
  pose: Pose<number>,
  origin: Vector,
  blend?: LimbBlend
): Figure {
  // The limb bones are added below: legs first, because a hand can be positioned relative to a leg.
  const figure = { pose, bones: buildAxialBones(pose, origin) as Bones };
  for (const side of getBuildOrder(pose.leftLeg))
    addLegBones(figure, side, blend);
  for (const side of getBuildOrder(pose.leftArm))
    addArmBones(figure, side, blend);
  return figure;
}

/** Returns how far the hip must descend for the leg to reach its pin. */
function getRequiredDescent(
  figure: Figure,
  side: Side,
  blend?: LimbBlend
): number {
  const limb = `${side}Leg` as const;
  const weightedPoses: [Pose<number>, number][] =
    blend?.limbs.includes(limb) ?
      [
        [blend.start, 1 - blend.t],
        [blend.end, blend.t],
      ]
    : [[figure.pose, 1]];
  let descent = 0;
  for (const [pose, weight] of weightedPoses) {
    const target = pose[limb].pin && getAnkleTarget(figure, pose[limb], side);
    if (!target) continue;
    const [x, y, z] = subtract(figure.bones[`${side}Thigh`].origin, target);
    descent +=
      weight *
      Math.max(
        0,
        y - Math.sqrt(Math.max(0, MAX_LEG_REACH ** 2 - x * x - z * z))
      );
  }
  return descent;
}

/** Builds the figure with the bottom of its anchor landmark at the anchor position. */
function buildFigure(pose: Pose<number>, blend?: LimbBlend): Figure {
  const { landmark = "pelvis", position = ZERO, isLoweredToFeet } = pose.anchor;
  const origin =
    landmark === "pelvis" ? position : (
      subtract(
        position,
        getLandmarkBottom(buildFigureAt(pose, ZERO, blend), landmark)
      )
    );
  const figure = buildFigureAt(pose, origin, blend);
  if (!isLoweredToFeet) return figure;
  const descent = Math.max(
    ...SIDES.map((side) => getRequiredDescent(figure, side, blend))
  );
  return buildFigureAt(pose, add(origin, [0, -descent, 0]), blend);
}

export { type LimbBlend, buildFigure };
