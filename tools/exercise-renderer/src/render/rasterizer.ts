// Z-buffer triangle rasterizer.
import type { Camera } from "./camera";
import type { Mesh } from "../geometry/mesh";
import { dot } from "../geometry/vector";

/** `depths` are metres towards the viewer. `partIndices` is -1 where nothing is drawn. */
type SurfaceBuffers = {
  width: number;
  height: number;
  depths: Float32Array;
  partIndices: Int16Array;
  normals: Float32Array;
};

const EMPTY_DEPTH = -1000;
/** Rows of a triangle wider than this are clipped to its edges instead of its bounding box. */
const MAX_UNCLIPPED_SPAN = 16;

function createSurfaceBuffers(
  width: number,
  height: number,
  isDepthOnly = false
): SurfaceBuffers {
  const attributeCount = isDepthOnly ? 0 : width * height;
  return {
    width,
    height,
    depths: new Float32Array(width * height),
    partIndices: new Int16Array(attributeCount),
    normals: new Float32Array(attributeCount * 3),
  };
}

function projectVertices(
  positions: Float32Array,
  camera: Camera,
  width: number,
  height: number
): Float32Array {
  const pixelsPerMetre = height / camera.viewHeight;
  const projected = new Float32Array(positions.length);
  const factors = [pixelsPerMetre, -pixelsPerMetre, 1];
  const centres = [width / 2, height / 2, 0];
  const directions = [camera.x, camera.y, camera.z];
  for (let axis = 0; axis < 3; axis++) {
    const factor = factors[axis];
    const x = directions[axis][0] * factor;
    const y = directions[axis][1] * factor;
    const z = directions[axis][2] * factor;
    const offset =
      centres[axis] - dot(camera.origin, directions[axis]) * factor;
    for (let i = 0; i < positions.length; i += 3)
      projected[i + axis] =
        positions[i] * x + positions[i + 1] * y + positions[i + 2] * z + offset;
  }
  return projected;
}

/** Returns the x at which the edge from a to b crosses row `y`, or `fallback` if it does not. */
function getEdgeX(
  ax: number,
  ay: number,
  bx: number,
  by: number,
  y: number,
  fallback: number
): number {
  const t = (y - ay) / (by - ay);
  return t >= 0 && t <= 1 ? ax + (bx - ax) * t : fallback;
}

function rasterizeMesh(
  { indices, normals: vertexNormals }: Mesh,
  projected: Float32Array,
  partIndex: number,
  { width, height, depths, partIndices, normals }: SurfaceBuffers
): void {
  const isDepthOnly = partIndices.length === 0;
  for (let i = 0; i < indices.length; i += 3) {
    const a = indices[i] * 3;
    const b = indices[i + 1] * 3;
    const c = indices[i + 2] * 3;
    const ax = projected[a];
    const bx = projected[b];
    const cx = projected[c];
    const left = Math.max(0, Math.ceil(Math.min(ax, bx, cx)) | 0);
    const right = Math.min(width - 1, Math.floor(Math.max(ax, bx, cx)) | 0);
    if (left > right) continue;
    const ay = projected[a + 1];
    const by = projected[b + 1];
    const cy = projected[c + 1];
    const top = Math.max(0, Math.ceil(Math.min(ay, by, cy)) | 0);
    const bottom = Math.min(height - 1, Math.floor(Math.max(ay, by, cy)) | 0);
    const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
    if (top > bottom || Math.abs(area) < 1e-9) continue;
    const inverseArea = 1 / area;
    for (let y = top; y <= bottom; y++) {
      let spanLeft = left;
      let spanRight = right;
      if (right - left > MAX_UNCLIPPED_SPAN) {
        spanLeft = Math.max(
          left,
          Math.floor(
            Math.min(
              getEdgeX(ax, ay, bx, by, y, right),
              getEdgeX(bx, by, cx, cy, y, right),
              getEdgeX(cx, cy, ax, ay, y, right)
            )
          ) | 0
        );
        spanRight = Math.min(
          right,
          Math.ceil(
            Math.max(
              getEdgeX(ax, ay, bx, by, y, left),
              getEdgeX(bx, by, cx, cy, y, left),
              getEdgeX(cx, cy, ax, ay, y, left)
            )
          ) | 0
        );
      }
      for (let x = spanLeft; x <= spanRight; x++) {
        const v = ((x - ax) * (cy - ay) - (cx - ax) * (y - ay)) * inverseArea;
        const w = ((bx - ax) * (y - ay) - (x - ax) * (by - ay)) * inverseArea;
        const u = 1 - v - w;
        if (u < -1e-6 || v < -1e-6 || w < -1e-6) continue;
        const pixel = y * width + x;
        const depth =
          u * projected[a + 2] + v * projected[b + 2] + w * projected[c + 2];
        if (depth <= depths[pixel]) continue;
        depths[pixel] = depth;
        if (isDepthOnly) continue;
        partIndices[pixel] = partIndex;
        for (let axis = 0; axis < 3; axis++)
          normals[pixel * 3 + axis] =
            u * vertexNormals[a + axis] +
            v * vertexNormals[b + axis] +
            w * vertexNormals[c + axis];
      }
    }
  }
}

/** Clears `buffers` and draws the meshes into them. */
function rasterizeMeshes(
  meshes: Mesh[],
  camera: Camera,
  buffers: SurfaceBuffers
): void {
  buffers.depths.fill(EMPTY_DEPTH);
  buffers.partIndices.fill(-1);
  for (const [index, mesh] of meshes.entries())
    rasterizeMesh(
      mesh,
      projectVertices(mesh.positions, camera, buffers.width, buffers.height),
      index,
      buffers
    );
}

function renderDepthMap(
  meshes: Mesh[],
  camera: Camera,
  size: number
): Float32Array {
  const buffers = createSurfaceBuffers(size, size, true);
  rasterizeMeshes(meshes, camera, buffers);
  return buffers.depths;
}

export {
  type SurfaceBuffers,
  createSurfaceBuffers,
  rasterizeMeshes,
  renderDepthMap,
};
