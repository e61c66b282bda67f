// The shirt and the neck.
import {
  type Field,
  createCapsule,
  getEllipsoidDistance,
  smoothMax,
  smoothMin,
  transformField,
} from "../geometry/distance-fields";
import { type Frame, setOrigin, toWorld } from "../geometry/frame";
import { smoothstep } from "../geometry/vector";
import { COLORS } from "../palette";
import type { Part } from "../part";
import { buildPosedMesh } from "./posed-mesh";
import { SLEEVE, createTorsoShape, getFoldOffset } from "./shapes";
import { type SpineFrames, getSpineFrames, warpAlongSpine } from "./spine-warp";
import { SIDES, SIDE_SIGNS } from "../pose/proportions";
import type { Figure, Side, SpinePose } from "../pose/types";

type TrunkFrames = SpineFrames & Record<`${Side}UpperArm`, Frame>;
type Expansion = Pick<SpinePose, "bellyExpansion" | "ribExpansion">;

const HEM_HEIGHT = 0.05;
const SLEEVE_LENGTH = 0.165;

const getNecklineDistance: Field = (x, y, z) =>
  getEllipsoidDistance(x, y - 0.225, z - 0.02, 0.069, 0.075, 0.082);
const getSleeveDistance: Field = (x, y, z) =>
  smoothMax(SLEEVE(x, y, z), -SLEEVE_LENGTH - y, 0.007);
// The blend radius decreases distally so the sleeve does not fuse with the side of the torso.
const getSleeveBlendRadius: Field = (_, y) =>
  0.002 + 0.018 * smoothstep(-0.1, -0.02, y);

function createTorsoField(
  frames: SpineFrames,
  { bellyExpansion = 0, ribExpansion = 0 }: Expansion
): Field {
  const torso = createTorsoShape(bellyExpansion, ribExpansion);
  return warpAlongSpine(
    (x, y, z) =>
      smoothMax(
        torso(x, y, z) + getFoldOffset(x * 0.6, y * 0.7, z, 0.1, 0.11, 0.0022),
        HEM_HEIGHT - y,
        0.008
      ),
    frames
  );
}

function createTrunkField(frames: TrunkFrames, expansion: Expansion): Field {
  const torso = createTorsoField(frames, expansion);
  const [left, right] = SIDES.map((side) => {
    const shoulder = setOrigin(frames.chest, frames[`${side}UpperArm`].origin);
    return createCapsule(
      toWorld(frames.chest, [SIDE_SIGNS[side] * 0.02, 0.178, -0.016]),
      toWorld(shoulder, [SIDE_SIGNS[side] * -0.018, -0.003, 0]),
      0.052,
      0.045
    );
  });
  return (x, y, z) =>
    smoothMin(torso(x, y, z), Math.min(left(x, y, z), right(x, y, z)), 0.035);
}

function createShirtField(frames: TrunkFrames, expansion: Expansion): Field {
  const trunk = createTrunkField(frames, expansion);
  const neckline = transformField(getNecklineDistance, frames.chest);
  const sleeves = SIDES.map((side) => ({
    centre: toWorld(frames[`${side}UpperArm`], [0, -0.065, 0]),
    getDistance: transformField(getSleeveDistance, frames[`${side}UpperArm`]),
    getBlendRadius: transformField(
      getSleeveBlendRadius,
      frames[`${side}UpperArm`]
    ),
  }));
  return (x, y, z) => {
    const trunkDistance = smoothMax(trunk(x, y, z), -neckline(x, y, z), 0.008);
    let distance = trunkDistance;
    for (const { centre, getDistance, getBlendRadius } of sleeves) {
      const isNearSleeve =
        (x - centre[0]) ** 2 + (y - centre[1]) ** 2 + (z - centre[2]) ** 2 <
        0.02;
      if (isNearSleeve)
        distance = Math.min(
          distance,
          smoothMin(
            trunkDistance,
            getDistance(x, y, z),
            getBlendRadius(x, y, z)
          )
        );
    }
    return distance;
  };
}

function createNeckField(
  frames: TrunkFrames & Record<"neck" | "head", Frame>,
  expansion: Expansion
): Field {
  const trunk = createTrunkField(frames, expansion);
  const neck = createCapsule(
    toWorld(frames.neck, [0, -0.01, 0.002]),
    toWorld(frames.head, [0, 0.01, -0.008]),
    0.052,
    0.048
  );
  return (x, y, z) => {
    const neckDistance = neck(x, y, z);
    return Math.max(
      smoothMin(trunk(x, y, z) + 0.007, neckDistance, 0.018),
      neckDistance - 0.05
    );
  };
}

function buildShirt({ bones, pose }: Figure, cellSize: number): Part {
  const { chest, leftUpperArm, rightUpperArm } = bones;
  const { bellyExpansion = 0, ribExpansion = 0 } = pose.spine;
  const neckline = transformField(getNecklineDistance, chest);
  return {
    name: "shirt",
    mesh: buildPosedMesh(createShirtField, {
      root: chest,
      frames: { ...getSpineFrames(bones), leftUpperArm, rightUpperArm },
      shape: { bellyExpansion, ribExpansion },
      cellSize,
    }),
    color: (point) =>
      neckline(point[0], point[1], point[2]) < 0.016 ?
        COLORS.shirtTrim
      : COLORS.shirt,
  };
}

function buildNeck({ bones }: Figure, cellSize: number): Part {
  const { chest, neck, head } = bones;
  // Only the shoulders' positions shape the neck, so their rotations are left out of the cache key.
  const frames = {
    ...getSpineFrames(bones),
    neck,
    head,
    leftUpperArm: setOrigin(chest, bones.leftUpperArm.origin),
    rightUpperArm: setOrigin(chest, bones.rightUpperArm.origin),
  };
  return {
    name: "neck",
    outlineGroup: "neck",
    mesh: buildPosedMesh(createNeckField, {
      root: setOrigin(chest, neck.origin),
      frames,
      shape: {},
      cellSize,
    }),
    color: COLORS.skin,
  };
}

export { buildNeck, buildShirt, createTorsoField };
