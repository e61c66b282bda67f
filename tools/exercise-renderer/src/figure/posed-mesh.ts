import type { Field } from "../geometry/distance-fields";
import { type Frame, toLocalFrame } from "../geometry/frame";
import { type Mesh, getCachedMesh, transformMesh } from "../geometry/mesh";
import { buildFieldMesh } from "../geometry/mesher";
import { ZERO } from "../geometry/vector";

type PosedMeshOptions<Name extends string, Shape> = {
  /** A frame whose origin is inside the surface. */
  root: Frame;
  frames: Record<Name, Frame>;
  shape: Shape;
  cellSize: number;
};

/**
 * Meshes a deformable part in the coordinates of `root`. The mesh is reused for as long as
 * the part only moves rigidly, which is the case for most parts in most exercises.
 */
function buildPosedMesh<Name extends string, Shape>(
  createField: (frames: Record<Name, Frame>, shape: Shape) => Field,
  { root, frames, shape, cellSize }: PosedMeshOptions<Name, Shape>
): Mesh {
  const localFrames = Object.fromEntries(
    Object.entries<Frame>(frames).map(([name, frame]) => [
      name,
      toLocalFrame(root, frame),
    ])
  ) as Record<Name, Frame>;
  const mesh = getCachedMesh(
    [createField.name, localFrames, shape, cellSize * 1000],
    () => buildFieldMesh(createField(localFrames, shape), ZERO, cellSize)
  );
  return transformMesh(mesh, root);
}

export { buildPosedMesh };
