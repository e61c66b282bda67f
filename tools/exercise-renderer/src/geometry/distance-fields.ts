import type { Frame } from "./frame";
import { type Vector, clamp } from "./vector";

/** Signed distance in metres, negative inside the surface. */
type Field = (x: number, y: number, z: number) => number;
type Rows = readonly (readonly number[])[];

function smoothMin(a: number, b: number, radius: number): number {
  const overlap = radius - Math.abs(a - b);
  return (
    (a < b ? a : b) - (overlap > 0 ? (overlap * overlap) / (4 * radius) : 0)
  );
}

const smoothMax = (a: number, b: number, radius: number): number =>
  -smoothMin(-a, -b, radius);

function getEllipsoidDistance(
  x: number,
  y: number,
  z: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number
): number {
  const u = x / radiusX;
  const v = y / radiusY;
  const w = z / radiusZ;
  const du = u / radiusX;
  const dv = v / radiusY;
  const dw = w / radiusZ;
  const level = Math.sqrt(u * u + v * v + w * w) + 1e-9;
  return (
    (level * (level - 1)) / (Math.sqrt(du * du + dv * dv + dw * dw) + 1e-8)
  );
}

function createCapsule(
  [startX, startY, startZ]: Vector,
  end: Vector,
  startRadius: number,
  endRadius = startRadius
): Field {
  const axisX = end[0] - startX;
  const axisY = end[1] - startY;
  const axisZ = end[2] - startZ;
  const inverseSquaredLength =
    1 / (axisX * axisX + axisY * axisY + axisZ * axisZ);
  return (x, y, z) => {
    const projection =
      (x - startX) * axisX + (y - startY) * axisY + (z - startZ) * axisZ;
    const t = clamp(projection * inverseSquaredLength, 0, 1);
    const dx = x - startX - axisX * t;
    const dy = y - startY - axisY * t;
    const dz = z - startZ - axisZ * t;
    return (
      Math.sqrt(dx * dx + dy * dy + dz * dz) -
      startRadius -
      (endRadius - startRadius) * t
    );
  };
}

function createUnion(fields: Field[]): Field {
  return (x, y, z) => {
    let distance = 1;
    for (let index = 0; index < fields.length; index++)
      distance = Math.min(distance, fields[index](x, y, z));
    return distance;
  };
}

function getRowSlope(rows: Rows, column: number, index: number): number {
  if (index === 0 || index === rows.length - 1) return 0;
  return (
    (rows[index + 1][column] - rows[index - 1][column]) /
    (rows[index + 1][0] - rows[index - 1][0])
  );
}

/** Cubic Hermite interpolation of `column` over rows sorted by column 0, with zero slope at both ends. */
function interpolateRows(rows: Rows, column: number, position: number): number {
  let index = 0;
  while (index < rows.length - 2 && position > rows[index + 1][0]) index++;
  const span = rows[index + 1][0] - rows[index][0];
  const t = clamp((position - rows[index][0]) / span, 0, 1);
  const s = 1 - t;
  const start =
    (1 + 2 * t) * rows[index][column] +
    t * span * getRowSlope(rows, column, index);
  const end =
    (1 + 2 * s) * rows[index + 1][column] -
    s * span * getRowSlope(rows, column, index + 1);
  return s * s * start + t * t * end;
}

const LOFT_SAMPLE_COUNT = 255;

/** Lofts cross-sections [y, halfWidth, frontZ, backZ] (ascending y) and closes both ends with ellipsoidal caps. */
function createLoft(
  rows: Rows,
  bottomCap: number,
  topCap: number,
  squareness = 0
): Field {
  const bottom = rows[0][0];
  const top = rows[rows.length - 1][0];
  const table = Float64Array.from(
    { length: (LOFT_SAMPLE_COUNT + 2) * 3 },
    (_, index) =>
      interpolateRows(
        rows,
        (index % 3) + 1,
        bottom + ((top - bottom) * Math.floor(index / 3)) / LOFT_SAMPLE_COUNT
      )
  );
  return (x, y, z) => {
    const position =
      clamp((y - bottom) / (top - bottom), 0, 1) * LOFT_SAMPLE_COUNT;
    const index = (position | 0) * 3;
    const t = position - (position | 0);
    const halfWidth = table[index] + (table[index + 3] - table[index]) * t;
    const front = table[index + 1] + (table[index + 4] - table[index + 1]) * t;
    const back = table[index + 2] + (table[index + 5] - table[index + 2]) * t;
    const halfDepth = (front - back) / 2;
    const centredZ = z - (front + back) / 2;
    const overshoot =
      y > top ? y - top
      : y < bottom ? bottom - y
      : 0;
    const u = (x * x) / (halfWidth * halfWidth);
    const v = (centredZ * centredZ) / (halfDepth * halfDepth);
    const factor = 1 - (squareness * u * v) / ((u + v) * (u + v) + 0.05);
    return getEllipsoidDistance(
      x * factor,
      overshoot,
      centredZ * factor,
      halfWidth,
      y > top ? topCap : bottomCap,
      halfDepth
    );
  };
}

/** Converts a field defined in `frame` coordinates to the coordinates of the frame's parent. */
function transformField(field: Field, frame: Frame): Field {
  const [ox, oy, oz] = frame.origin;
  const [xx, xy, xz] = frame.x;
  const [yx, yy, yz] = frame.y;
  const [zx, zy, zz] = frame.z;
  return (x, y, z) => {
    const dx = x - ox;
    const dy = y - oy;
    const dz = z - oz;
    return field(
      dx * xx + dy * xy + dz * xz,
      dx * yx + dy * yy + dz * yz,
      dx * zx + dy * zy + dz * zz
    );
  };
}

export {
  type Field,
  createCapsule,
  createLoft,
  createUnion,
  getEllipsoidDistance,
  interpolateRows,
  smoothMax,
  smoothMin,
  transformField,
};
