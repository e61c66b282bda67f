import {
  type Field,
  smoothMax,
  smoothMin,
  transformField,
} from "../geometry/distance-fields";
import type { Frame } from "../geometry/frame";
import { COLORS } from "../palette";
import type { Part } from "../part";
import { buildPosedMesh } from "./posed-mesh";
import { PELVIS, SHANK, THIGH, getFoldOffset } from "./shapes";
import { type SpineFrames, getSpineFrames, warpAlongSpine } from "./spine-warp";
import { SIDES } from "../pose/proportions";
import type { Bones, Side } from "../pose/types";

type LegFrames = Record<`${Side}${"Thigh" | "Shank"}`, Frame>;

const CUFF_HEIGHT = -0.39;
const BAREFOOT_CUFF_HEIGHT = -0.29;
/** Returned instead of the exact distance for points well outside a leg segment. */
const FAR_DISTANCE = 0.08;

const isFarFromSegment = (x: number, y: number, z: number): boolean =>
  x * x + z * z > 0.026 || y < -0.54 || y > 0.14;

function createLegField(
  frames: LegFrames,
  side: Side,
  cuffHeight = CUFF_HEIGHT
): Field {
  const thigh = transformField(
    (x, y, z) => (isFarFromSegment(x, y, z) ? FAR_DISTANCE : THIGH(x, y, z)),
    frames[`${side}Thigh`]
  );
  const shank = transformField((x, y, z) => {
    if (isFarFromSegment(x, y, z)) return FAR_DISTANCE;
    const folds =
      getFoldOffset(x, y, z, cuffHeight + 0.06, 0.09, 0.0028) +
      getFoldOffset(x, y, z, -0.03, 0.07, 0.002);
    return smoothMax(SHANK(x, y, z) + folds, cuffHeight - y, 0.008);
  }, frames[`${side}Shank`]);
  return (x, y, z) => smoothMin(thigh(x, y, z), shank(x, y, z), 0.008);
}

function createTrousersField(
  frames: SpineFrames & LegFrames,
  cuffHeight: number
): Field {
  const pelvis = warpAlongSpine(PELVIS, frames);
  const [leftLeg, rightLeg] = SIDES.map((side) =>
    createLegField(frames, side, cuffHeight)
  );
  return (x, y, z) => {
    const legDistance = Math.min(leftLeg(x, y, z), rightLeg(x, y, z));
    const isNearPelvis = x * x + y * y + z * z < 0.06;
    return isNearPelvis ?
        smoothMin(pelvis(x, y, z), legDistance, 0.026)
      : legDistance;
  };
}

function buildTrousers(
  bones: Bones,
  isBarefoot: boolean,
  cellSize: number
): Part {
  const { leftThigh, leftShank, rightThigh, rightShank } = bones;
  return {
    name: "trousers",
    mesh: buildPosedMesh(createTrousersField, {
      root: bones.pelvis,
      frames: {
        ...getSpineFrames(bones),
        leftThigh,
        leftShank,
        rightThigh,
        rightShank,
      },
      shape: isBarefoot ? BAREFOOT_CUFF_HEIGHT : CUFF_HEIGHT,
      cellSize,
    }),
    color: COLORS.trousers,
  };
}

export { buildTrousers, createLegField };
