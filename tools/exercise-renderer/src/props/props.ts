import { type Vector, ZERO } from "../geometry/vector";
import type { Part } from "../part";
import { buildBand } from "./bands";
import { BED_HEIGHT } from "./furniture";
import { buildHeldProp } from "./held-props";
import type { Piece } from "./pieces";
import { buildRigidProp } from "./rigid-props";
import type { Prop } from "./types";
import { interpolateFields } from "../pose/interpolation";
import { resolvePoint } from "../pose/landmarks";
import type { Figure } from "../pose/types";

function buildPieces(
  prop: Prop,
  figure: Figure,
  progress: number,
  viewDirection: Vector
): Piece[] {
  if ("path" in prop) return buildBand(prop, figure, viewDirection);
  if ("side" in prop || "from" in prop) return buildHeldProp(prop, figure);
  return buildRigidProp(
    interpolateFields(prop, { ...prop, ...prop.end }, progress),
    figure
  );
}

const buildProps = (
  props: Prop[],
  figure: Figure,
  progress: number,
  viewDirection: Vector
): Part[] =>
  props.flatMap((prop) =>
    buildPieces(prop, figure, progress, viewDirection).map((piece) => ({
      ...piece,
      name: prop.type,
      isProp: true,
    }))
  );

/** The floor is at y = 0 unless there is a bed, whose position is that of its top surface. */
function getFloorHeight(props: Prop[], figure: Figure): number {
  const bed = props.find((prop) => prop.type === "bed");
  return bed ?
      resolvePoint(figure, bed.position ?? ZERO)[1] - (bed.height ?? BED_HEIGHT)
    : 0;
}

export { buildProps, getFloorHeight };
