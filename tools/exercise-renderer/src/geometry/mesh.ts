import type { Frame } from "./frame";
import { type Vector, ZERO } from "./vector";

type Mesh = {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
};

const MAX_CACHED_MESH_COUNT = 80;
const CACHE_KEY_PRECISION = 2000;
const meshCache = new Map<string, Mesh>();

const createMesh = (
  positions: number[],
  normals: number[],
  indices: number[]
): Mesh => ({
  positions: new Float32Array(positions),
  normals: new Float32Array(normals),
  indices: new Uint32Array(indices),
});

function transformVectors(
  source: Float32Array,
  frame: Frame,
  origin: Vector
): Float32Array {
  const result = new Float32Array(source.length);
  for (let axis = 0; axis < 3; axis++) {
    const x = frame.x[axis];
    const y = frame.y[axis];
    const z = frame.z[axis];
    const translation = origin[axis];
    for (let i = 0; i < source.length; i += 3)
      result[i + axis] =
        translation + source[i] * x + source[i + 1] * y + source[i + 2] * z;
  }
  return result;
}

const transformMesh = (mesh: Mesh, frame: Frame): Mesh => ({
  positions: transformVectors(mesh.positions, frame, frame.origin),
  normals: transformVectors(mesh.normals, frame, ZERO),
  indices: mesh.indices,
});

/** Least-recently-used cache. `inputs` must hold every value that `buildMesh` depends on; numbers are compared to 0.0005. */
function getCachedMesh(inputs: unknown[], buildMesh: () => Mesh): Mesh {
  const key = JSON.stringify(inputs, (_, value: unknown) =>
    typeof value === "number" ? Math.round(value * CACHE_KEY_PRECISION) : value
  );
  const mesh = meshCache.get(key) ?? buildMesh();
  meshCache.delete(key);
  meshCache.set(key, mesh);
  if (meshCache.size > MAX_CACHED_MESH_COUNT) {
    const [oldestKey] = meshCache.keys();
    meshCache.delete(oldestKey);
  }
  return mesh;
}

export { type Mesh, createMesh, getCachedMesh, transformMesh };
