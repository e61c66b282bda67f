import {
  RADIANS_PER_DEGREE,
  type Vector,
  add,
  addScaled,
  cross,
  dot,
  getLength,
  normalize,
  rotateAboutAxis,
  scale,
  subtract,
} from "./vector";

/** An orthonormal coordinate system. Frames on the figure's right side are left-handed. */
type Frame = { origin: Vector; x: Vector; y: Vector; z: Vector };

const WORLD_FRAME: Frame = {
  origin: [0, 0, 0],
  x: [1, 0, 0],
  y: [0, 1, 0],
  z: [0, 0, 1],
};

function rotateTowards(from: Vector, to: Vector, degrees: number): Vector {
  const radians = degrees * RADIANS_PER_DEGREE;
  return addScaled(scale(from, Math.cos(radians)), to, Math.sin(radians));
}

const rotateX = ({ origin, x, y, z }: Frame, degrees = 0): Frame => ({
  origin,
  x,
  y: rotateTowards(y, z, degrees),
  z: rotateTowards(z, y, -degrees),
});
const rotateY = ({ origin, x, y, z }: Frame, degrees = 0): Frame => ({
  origin,
  x: rotateTowards(x, z, -degrees),
  y,
  z: rotateTowards(z, x, degrees),
});
const rotateZ = ({ origin, x, y, z }: Frame, degrees = 0): Frame => ({
  origin,
  x: rotateTowards(x, y, degrees),
  y: rotateTowards(y, x, -degrees),
  z,
});

const toWorldDirection = (frame: Frame, local: Vector): Vector =>
  addScaled(
    addScaled(scale(frame.x, local[0]), frame.y, local[1]),
    frame.z,
    local[2]
  );
const toWorld = (frame: Frame, local: Vector): Vector =>
  add(frame.origin, toWorldDirection(frame, local));
const toLocalDirection = (frame: Frame, direction: Vector): Vector => [
  dot(direction, frame.x),
  dot(direction, frame.y),
  dot(direction, frame.z),
];
const toLocal = (frame: Frame, point: Vector): Vector =>
  toLocalDirection(frame, subtract(point, frame.origin));

const setOrigin = ({ x, y, z }: Frame, origin: Vector): Frame => ({
  origin,
  x,
  y,
  z,
});
const translateFrame = (frame: Frame, localOffset: Vector): Frame =>
  setOrigin(frame, toWorld(frame, localOffset));
/** Right-side frames use sign -1, so local +x is lateral on both sides of the body. */
const mirrorFrame = ({ origin, x, y, z }: Frame, sign: number): Frame => ({
  origin,
  x: scale(x, sign),
  y,
  z,
});
const getHandedness = (frame: Frame): number =>
  Math.sign(dot(cross(frame.x, frame.y), frame.z));

const toLocalFrame = (parent: Frame, frame: Frame): Frame => ({
  origin: toLocal(parent, frame.origin),
  x: toLocalDirection(parent, frame.x),
  y: toLocalDirection(parent, frame.y),
  z: toLocalDirection(parent, frame.z),
});
const toWorldFrame = (parent: Frame, local: Frame): Frame => ({
  origin: toWorld(parent, local.origin),
  x: toWorldDirection(parent, local.x),
  y: toWorldDirection(parent, local.y),
  z: toWorldDirection(parent, local.z),
});

/** Interpolates two frames of equal handedness along the shortest rotation. */
function slerpFrame(start: Frame, end: Frame, t: number): Frame {
  const scaledAxis = add(
    add(cross(start.x, end.x), cross(start.y, end.y)),
    cross(start.z, end.z)
  );
  const trace = dot(start.x, end.x) + dot(start.y, end.y) + dot(start.z, end.z);
  const radians = t * Math.atan2(getLength(scaledAxis), trace - 1);
  const axis = normalize(scaledAxis);
  return {
    origin: addScaled(start.origin, subtract(end.origin, start.origin), t),
    x: rotateAboutAxis(start.x, axis, radians),
    y: rotateAboutAxis(start.y, axis, radians),
    z: rotateAboutAxis(start.z, axis, radians),
  };
}

export {
  type Frame,
  WORLD_FRAME,
  getHandedness,
  mirrorFrame,
  rotateX,
  rotateY,
  rotateZ,
  setOrigin,
  slerpFrame,
  toLocal,
  toLocalDirection,
  toLocalFrame,
  toWorld,
  toWorldDirection,
  toWorldFrame,
  translateFrame,
};
