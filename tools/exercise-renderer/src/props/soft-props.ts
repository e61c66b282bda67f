import { type Field, smoothMax } from "../geometry/distance-fields";
import { getCachedMesh } from "../geometry/mesh";
import { buildFieldMesh } from "../geometry/mesher";
import { type RibbonSection, buildRibbon } from "../geometry/parametric-meshes";
import { createUnitSamples, smoothstep } from "../geometry/vector";
import { COLORS } from "../palette";
import { type Piece, createBlockPiece } from "./pieces";

/** A cylinder along x that rests on the origin. `spiralDepth` embosses a rolled layer on both ends. */
function createRollField(
  radius: number,
  length: number,
  spiralDepth: number
): Field {
  return (x, y, z) => {
    const distance = Math.sqrt((y - radius) ** 2 + z * z);
    const spiral =
      radius *
      spiralDepth *
      Math.sin((distance / radius) * 17 + Math.atan2(y - radius, z));
    return smoothMax(
      distance - radius,
      Math.abs(x) - length / 2 + spiral,
      radius * 0.2
    );
  };
}

function createRoll(
  color: "towel" | "foam",
  radius: number,
  length: number
): Piece {
  const field = createRollField(radius, length, color === "towel" ? 0.05 : 0);
  const cellSize = Math.max(
    radius / (color === "towel" ? 12 : 8),
    length / 200
  );
  const mesh = getCachedMesh([color, radius, length], () =>
    buildFieldMesh(field, [0, radius, 0], cellSize)
  );
  return { color: COLORS[color], mesh, collider: field, isSoft: true };
}

/** `wrinkle` is the height in metres of folds gathered in the half of the towel towards +z. */
function createTowel({
  width = 0.3,
  height = 0.008,
  depth = 0.3,
  wrinkle = 0,
}): Piece[] {
  const flatTowel = {
    ...createBlockPiece("towel", [width, height, depth], height * 0.45),
    isSoft: true,
    outlineGroup: "towel",
  };
  if (wrinkle === 0) return [flatTowel];
  const sections = createUnitSamples(120).map((t): RibbonSection => {
    const fold =
      smoothstep(0.56, 0.62, t) *
      smoothstep(1.05, 0.6, t) *
      Math.sin(t * 34) ** 2;
    return {
      centre: [0, height / 2 + wrinkle * fold, (t - 0.5) * depth],
      widthAxis: [1, 0, 0],
      halfWidth: width / 2,
    };
  });
  return [
    flatTowel,
    {
      color: COLORS.towel,
      mesh: buildRibbon(sections, height / 2),
      outlineGroup: "towel",
    },
  ];
}

export { createRoll, createTowel };
