// Surface nets with flood fill: only grid cells on the surface are evaluated.
// Grid indices wrap at 256, so a surface must span fewer than 256 cells on each axis.
import type { Field } from "./distance-fields";
import { type Mesh, createMesh } from "./mesh";
import { type Vector, clamp } from "./vector";

// Shared scratch grids, in which 0 means unset. Each build clears the entries that it wrote.
const samples = new Float32Array(1 << 24);
const vertexNumbers = new Int32Array(1 << 24);
const corners = new Float64Array(8);

/** Groups cells in 4x4x4 blocks for memory locality. */
const getGridIndex = (i: number, j: number, k: number): number =>
  ((i & 252) << 16) |
  ((j & 252) << 10) |
  ((k & 252) << 4) |
  ((i & 3) << 4) |
  ((j & 3) << 2) |
  (k & 3);

class SurfaceNet {
  private readonly sampledIndices: number[] = [];
  private readonly cells: number[] = [];
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly indices: number[] = [];

  constructor(
    private readonly field: Field,
    private readonly cellSize: number
  ) {}

  buildMesh(seedI: number, j: number, k: number): Mesh {
    const { cells } = this;
    let i = seedI;
    while (this.getSample(i + 1, j, k) < 0) i++;
    this.getVertex(i, j, k);
    for (let offset = 0; offset < cells.length; offset += 3)
      this.visitCell(
        offset / 3,
        cells[offset],
        cells[offset + 1],
        cells[offset + 2]
      );

    for (const index of this.sampledIndices) samples[index] = 0;
    for (let offset = 0; offset < cells.length; offset += 3)
      vertexNumbers[
        getGridIndex(cells[offset], cells[offset + 1], cells[offset + 2])
      ] = 0;
    return createMesh(this.positions, this.normals, this.indices);
  }

  private getSample(i: number, j: number, k: number): number {
    const index = getGridIndex(i, j, k);
    if (samples[index] === 0) {
      samples[index] =
        this.field(i * this.cellSize, j * this.cellSize, k * this.cellSize) ||
        1e-9;
      this.sampledIndices.push(index);
    }
    return samples[index];
  }

  /** Returns the cell's vertex index and queues the cell on first use. */
  private getVertex(i: number, j: number, k: number): number {
    const index = getGridIndex(i, j, k);
    vertexNumbers[index] ||= this.cells.push(i, j, k) / 3;
    return vertexNumbers[index] - 1;
  }

  /** Joins the four cells around the edge that leaves the cell's first corner along `axisBit`. */
  private addQuad(
    vertex: number,
    i: number,
    j: number,
    k: number,
    axisBit: number
  ): void {
    const di = axisBit === 1 ? 0 : 1;
    const dk = axisBit === 4 ? 0 : 1;
    const first = this.getVertex(i - di, j - (1 - di), k);
    const opposite = this.getVertex(i - di, axisBit === 2 ? j : j - 1, k - dk);
    const last = this.getVertex(i, j - (1 - dk), k - dk);
    this.indices.push(vertex, first, opposite, vertex, opposite, last);
  }

  private visitCell(vertex: number, i: number, j: number, k: number): void {
    for (let corner = 0; corner < 8; corner++)
      corners[corner] = this.getSample(
        i + (corner & 1),
        j + ((corner >> 1) & 1),
        k + (corner >> 2)
      );
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let crossingCount = 0;
    for (let corner = 0; corner < 8; corner++) {
      for (let bit = 1; bit < 8; bit <<= 1) {
        if (corner & bit || corners[corner] < 0 === corners[corner | bit] < 0)
          continue;
        const t = corners[corner] / (corners[corner] - corners[corner | bit]);
        const di = corner & 1;
        const dj = (corner >> 1) & 1;
        const dk = corner >> 2;
        sumX += bit === 1 ? t : di;
        sumY += bit === 2 ? t : dj;
        sumZ += bit === 4 ? t : dk;
        crossingCount++;
        if (corner === 0) this.addQuad(vertex, i, j, k, bit);
        else this.getVertex(i + di, j + dj, k + dk);
      }
    }
    this.addVertex(
      (i + sumX / crossingCount) * this.cellSize,
      (j + sumY / crossingCount) * this.cellSize,
      (k + sumZ / crossingCount) * this.cellSize
    );
  }

  private addVertex(x: number, y: number, z: number): void {
    const { field, cellSize } = this;
    const step = cellSize * 0.25;
    const a = field(x + step, y - step, z - step);
    const b = field(x - step, y - step, z + step);
    const c = field(x - step, y + step, z - step);
    const d = field(x + step, y + step, z + step);
    const nx = a - b - c + d;
    const ny = c + d - a - b;
    const nz = b + d - a - c;
    const length = Math.sqrt(nx * nx + ny * ny + nz * nz) || 1;
    // One Newton step moves the vertex onto the surface, which removes grid aliasing along hems.
    const correction =
      clamp(((a + b + c + d) * step) / length, -cellSize / 2, cellSize / 2) /
      length;
    this.positions.push(
      x - nx * correction,
      y - ny * correction,
      z - nz * correction
    );
    this.normals.push(nx / length, ny / length, nz / length);
  }
}

/** Meshes the connected surface around `interiorPoint`. */
function buildFieldMesh(
  field: Field,
  interiorPoint: Vector,
  cellSize: number
): Mesh {
  const [i, j, k] = interiorPoint.map(
    (value) => Math.round(value / cellSize) | 0
  );
  if (!(field(i * cellSize, j * cellSize, k * cellSize) < 0))
    throw new Error(
      `interiorPoint [${interiorPoint.join(", ")}] is outside the field`
    );
  return new SurfaceNet(field, cellSize).buildMesh(i, j, k);
}

export { buildFieldMesh };
