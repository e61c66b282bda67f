import type { Field } from "./geometry/distance-fields";
import type { Mesh } from "./geometry/mesh";
import type { Vector } from "./geometry/vector";
import type { Color } from "./palette";

/** A drawable piece of the figure or of a prop, in world coordinates. */
type Part = {
  name: string;
  mesh: Mesh;
  color: Color | ((point: Vector) => Color);
  /** No contour is drawn between parts of one group. */
  outlineGroup?: string;
  isProp?: boolean;
  /** Set on a mat or mattress: the height of the surface that receives contact shadows. */
  groundHeight?: number;
  /** Set on a rigid prop that the figure must not enter. */
  collider?: Field;
  /** Set on a soft prop, which supports the figure but may be compressed. */
  isSoft?: boolean;
};

export { type Part };
