// Overlay shapes. Screen points are [x, y, 0] in a 720x540 view box.
import { toLocal } from "../geometry/frame";
import {
  type Vector,
  addScaled,
  getDistance,
  lerp,
  normalize,
  subtract,
} from "../geometry/vector";
import { HEX_COLORS } from "../palette";
import type { Camera } from "../render/camera";

const VIEW_BOX = { width: 720, height: 540 };

function projectPoint(camera: Camera, point: Vector): Vector {
  const [x, y] = toLocal(camera, point);
  const unitsPerMetre = VIEW_BOX.height / camera.viewHeight;
  return [
    VIEW_BOX.width / 2 + x * unitsPerMetre,
    VIEW_BOX.height / 2 - y * unitsPerMetre,
    0,
  ];
}

const formatPoints = (points: Vector[]): string =>
  points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");

/** Draws an SVG element twice, so that a background-coloured halo separates it from the figure. */
const formatWithHalo = (
  element: string,
  color: string,
  strokeWidth: number
): string =>
  `<${element} stroke="${HEX_COLORS.background}" stroke-width="${strokeWidth + 3.5}"/><${element} stroke="${color}" stroke-width="${strokeWidth}"/>`;

type ArrowStyle = { color?: string; size?: number; isTwoWay?: boolean };

/** Returns the outline of a shaft along `points` with a head at the last point. */
function traceArrowOutline(
  points: Vector[],
  size: number,
  tailHalfWidth: number
): Vector[] {
  const headLength = 21 * size;
  const tip = points[points.length - 1];
  const lastShaftIndex = points.findLastIndex(
    (point) => getDistance(point, tip) > headLength + 3
  );
  const shaft = points.slice(0, Math.max(lastShaftIndex, 0) + 1);
  shaft.push(
    addScaled(
      tip,
      normalize(subtract(shaft[shaft.length - 1], tip)),
      headLength
    )
  );
  const [leftEdge, rightEdge] = [size, -size].map((factor) =>
    shaft.flatMap((point, index) => {
      const [x, y] = normalize(
        subtract(shaft[index + 1] ?? tip, shaft[index - 1] ?? point)
      );
      const halfWidths = [lerp(tailHalfWidth, 4.2, index / (shaft.length - 1))];
      if (index === shaft.length - 1) halfWidths.push(12);
      return halfWidths.map((halfWidth) =>
        addScaled(point, [-y, x, 0], factor * halfWidth)
      );
    })
  );
  return [...leftEdge, tip, ...rightEdge.toReversed()];
}

function formatArrow(
  points: Vector[],
  { color = HEX_COLORS.amber, size = 1, isTwoWay }: ArrowStyle = {}
): string {
  const middleIndex = points.length >> 1;
  const outline =
    isTwoWay ?
      [
        points.slice(middleIndex),
        points.slice(0, middleIndex + 1).toReversed(),
      ].flatMap((half) => traceArrowOutline(half, size, 3.4))
    : traceArrowOutline(points, size, 2);
  return formatWithHalo(
    `polygon points="${formatPoints(outline)}" fill="${color}"`,
    color,
    1.5
  );
}

export { VIEW_BOX, formatArrow, formatPoints, formatWithHalo, projectPoint };
