import {
  type Frame,
  WORLD_FRAME,
  rotateX,
  rotateY,
  toWorld,
} from "../geometry/frame";
import type { Vector } from "../geometry/vector";

/** Orthographic camera: x is right, y is up and z points at the viewer. `viewHeight` is in metres. */
type Camera = Frame & { viewHeight: number };
type FitOptions = {
  aspectRatio: number;
  horizontalScale?: number;
  verticalScale?: number;
  padding?: number;
};

const ASPECT_RATIO = 4 / 3;

/** yaw 0 views the standing figure's front and -90 its right side. A positive pitch looks down. */
const getCameraOrientation = (yaw: number, pitch = 8): Frame =>
  rotateX(rotateY(WORLD_FRAME, yaw), -pitch);

function getProjectedRange(
  positionArrays: ArrayLike<number>[],
  [x, y, z]: Vector
): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const positions of positionArrays) {
    for (let i = 0; i < positions.length; i += 3) {
      const value =
        positions[i] * x + positions[i + 1] * y + positions[i + 2] * z;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return [min, max];
}

/** Centres the camera on all positions, each given as consecutive x, y, z values. */
function fitCamera(
  orientation: Frame,
  positionArrays: ArrayLike<number>[],
  {
    aspectRatio,
    horizontalScale = 1,
    verticalScale = 1,
    padding = 0,
  }: FitOptions
): Camera {
  const [left, right] = getProjectedRange(positionArrays, orientation.x);
  const [bottom, top] = getProjectedRange(positionArrays, orientation.y);
  return {
    ...orientation,
    origin: toWorld(orientation, [(left + right) / 2, (bottom + top) / 2, 0]),
    viewHeight: Math.max(
      (top - bottom) * verticalScale + 2 * padding,
      ((right - left) * horizontalScale + 2 * padding) / aspectRatio
    ),
  };
}

export { ASPECT_RATIO, type Camera, fitCamera, getCameraOrientation };
