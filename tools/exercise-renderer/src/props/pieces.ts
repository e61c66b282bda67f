import type { Field } from "../geometry/distance-fields";
import { buildRoundedBox, buildTube } from "../geometry/parametric-meshes";
import type { Vector } from "../geometry/vector";
import { COLORS, type ColorName } from "../palette";
import type { Part } from "../part";

/** One mesh of a prop. */
type Piece = Omit<Part, "name">;

function createBoxField(
  centre: Vector,
  halfSize: Vector,
  radius: number
): Field {
  return (x, y, z) => {
    const dx = Math.abs(x - centre[0]) - halfSize[0] + radius;
    const dy = Math.abs(y - centre[1]) - halfSize[1] + radius;
    const dz = Math.abs(z - centre[2]) - halfSize[2] + radius;
    const outside = Math.sqrt(
      Math.max(dx, 0) ** 2 + Math.max(dy, 0) ** 2 + Math.max(dz, 0) ** 2
    );
    return outside + Math.min(Math.max(dx, dy, dz), 0) - radius;
  };
}

const createBoxPiece = (
  color: ColorName,
  centre: Vector,
  halfSize: Vector,
  radius: number
): Piece => ({
  color: COLORS[color],
  mesh: buildRoundedBox(centre, halfSize, radius),
  collider: createBoxField(centre, halfSize, radius),
});

/** A box whose bottom face is centred on the origin. */
const createBlockPiece = (
  color: ColorName,
  [width, height, depth]: Vector,
  radius: number
): Piece =>
  createBoxPiece(
    color,
    [0, height / 2, 0],
    [width / 2, height / 2, depth / 2],
    radius
  );

const createSpherePiece = (
  color: ColorName,
  centre: Vector,
  radius: number
): Piece => createBoxPiece(color, centre, [radius, radius, radius], radius);

const createTubePiece = (
  color: ColorName,
  points: Vector[],
  startRadius: number,
  endRadius?: number
): Piece => ({
  color: COLORS[color],
  mesh: buildTube(points, startRadius, endRadius),
});

export {
  type Piece,
  createBlockPiece,
  createBoxPiece,
  createSpherePiece,
  createTubePiece,
};
