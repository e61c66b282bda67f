/** [x, y, z] in metres. */
type Vector = readonly [number, number, number];

const RADIANS_PER_DEGREE = Math.PI / 180;
const ZERO: Vector = [0, 0, 0];
const UP: Vector = [0, 1, 0];

const add = (a: Vector, b: Vector): Vector => [
  a[0] + b[0],
  a[1] + b[1],
  a[2] + b[2],
];
const subtract = (a: Vector, b: Vector): Vector => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2],
];
const scale = (a: Vector, factor: number): Vector => [
  a[0] * factor,
  a[1] * factor,
  a[2] * factor,
];
const addScaled = (a: Vector, b: Vector, factor: number): Vector => [
  a[0] + b[0] * factor,
  a[1] + b[1] * factor,
  a[2] + b[2] * factor,
];
const dot = (a: Vector, b: Vector): number =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const negateX = (a: Vector): Vector => [-a[0], a[1], a[2]];
const getLength = (a: Vector): number => Math.sqrt(dot(a, a));
const getDistance = (a: Vector, b: Vector): number => getLength(subtract(a, b));
const normalize = (a: Vector): Vector => scale(a, 1 / (getLength(a) || 1));
/** Returns the unit vector nearest to `a` that is perpendicular to the unit vector `axis`. */
const orthonormalize = (a: Vector, axis: Vector): Vector =>
  normalize(addScaled(a, axis, -dot(a, axis)));

const clamp = (value: number, min: number, max: number): number =>
  value < min ? min
  : value > max ? max
  : value;
const lerp = (a: number, b: number, t: number): number => a + (b - a) * t;
const lerpVector = (a: Vector, b: Vector, t: number): Vector => [
  lerp(a[0], b[0], t),
  lerp(a[1], b[1], t),
  lerp(a[2], b[2], t),
];

function smoothstep(start: number, end: number, value: number): number {
  const t = clamp((value - start) / (end - start), 0, 1);
  return t * t * (3 - 2 * t);
}

/** Rodrigues' rotation of `a` about the unit vector `axis`. */
function rotateAboutAxis(a: Vector, axis: Vector, radians: number): Vector {
  const cosine = Math.cos(radians);
  const planar = addScaled(scale(a, cosine), cross(axis, a), Math.sin(radians));
  return addScaled(planar, axis, dot(axis, a) * (1 - cosine));
}

/** Returns `count` evenly spaced values from 0 to 1 inclusive. */
const createUnitSamples = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index / (count - 1));

export {
  RADIANS_PER_DEGREE,
  UP,
  type Vector,
  ZERO,
  add,
  addScaled,
  clamp,
  createUnitSamples,
  cross,
  dot,
  getDistance,
  getLength,
  lerp,
  lerpVector,
  negateX,
  normalize,
  orthonormalize,
  rotateAboutAxis,
  scale,
  smoothstep,
  subtract,
};
