// Facial features, painted on the head in head coordinates.
import { type Vector, clamp, lerpVector } from "../geometry/vector";
import { COLORS, type Color } from "../palette";
import type { FacePose } from "../pose/types";

const IRIS_SHIFT_PER_DEGREE = 0.0002;
const LIP_COLOR = lerpVector(COLORS.skin, COLORS.lips, 0.6);
const MOUTH_COLOR = lerpVector(COLORS.lips, COLORS.hair, 0.55);

function isOnEyebrow(x: number, y: number): boolean {
  const u = (Math.abs(x) - 0.033) / 0.02;
  return (
    Math.abs(u) < 1 &&
    Math.abs(y - 0.068 + 0.0035 * u * u + 0.0016 * u) <
      0.0026 * Math.sqrt(1 - u * u) * (1 - 0.35 * u)
  );
}

function getEyeColor(
  x: number,
  y: number,
  { gazeLeft = 0, gazeUp = 0, convergence = 0, eyeClosure = 0 }: FacePose
): Color | undefined {
  const arc = 1 - ((Math.abs(x) - 0.031) / 0.0142) ** 2;
  const height = y - 0.046;
  const lowerLid = -0.0042 * arc;
  const upperLid = (0.0066 - 0.0104 * eyeClosure) * arc;
  if (arc > -0.12 && Math.abs(height - upperLid) < 0.0011) return COLORS.hair;
  if (height >= upperLid || height <= lowerLid) return undefined;
  const irisX =
    Math.sign(x) * 0.0305 +
    clamp(gazeLeft - Math.sign(x) * convergence, -45, 45) *
      IRIS_SHIFT_PER_DEGREE;
  const irisY = 0.0014 + clamp(gazeUp, -30, 30) * IRIS_SHIFT_PER_DEGREE * 0.75;
  return Math.hypot(x - irisX, height - irisY) < 0.0058 ?
      COLORS.hair
    : COLORS.eyeWhite;
}

function getMouthColor(
  x: number,
  y: number,
  { mouthOpening = 0, lipPursing = 0 }: FacePose
): Color | undefined {
  const arc =
    1 - (x / (0.0245 - 0.013 * lipPursing - 0.005 * mouthOpening)) ** 2;
  if (arc <= 0) return undefined;
  const smile = 1 - Math.max(lipPursing, mouthOpening);
  const halfGap = (0.009 * mouthOpening + 0.0022 * lipPursing) * Math.sqrt(arc);
  const height = y + 0.0164 + 0.005 * mouthOpening - 0.0052 * (1 - arc) * smile;
  if (Math.abs(height) < 0.0008 + halfGap) return MOUTH_COLOR;
  return height < halfGap + 0.004 * arc && height > -halfGap - 0.006 * arc ?
      LIP_COLOR
    : undefined;
}

function getFaceColor([x, y, z]: Vector, face: FacePose): Color {
  if (z < 0.05) return COLORS.skin;
  if (isOnEyebrow(x, y)) return COLORS.hair;
  return getEyeColor(x, y, face) ?? getMouthColor(x, y, face) ?? COLORS.skin;
}

export { getFaceColor };
