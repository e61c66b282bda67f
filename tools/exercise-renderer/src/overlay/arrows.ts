import { type Arrow, type Exercise, getStills } from "../exercise";
import {
  RADIANS_PER_DEGREE,
  type Vector,
  ZERO,
  add,
  addScaled,
  createUnitSamples,
  lerp,
  normalize,
  rotateAboutAxis,
  subtract,
} from "../geometry/vector";
import { getLandmarkCentre, resolvePoint } from "../pose/landmarks";
import type { Motion } from "../pose/motion";

type ArrowPath = { points: Vector[]; isTwoWay?: boolean };

const SAMPLES = createUnitSamples(25);

function traceArrow(
  arrow: Arrow,
  motion: Motion,
  [start, end]: [number, number]
): Vector[] {
  if ("at" in arrow)
    return SAMPLES.map((t) =>
      addScaled(resolvePoint(motion(start), arrow.at), arrow.direction, t)
    );
  if ("around" in arrow) {
    const centre = resolvePoint(motion(start), arrow.around);
    return SAMPLES.map((t) =>
      add(
        centre,
        rotateAboutAxis(
          arrow.from,
          normalize(arrow.axis),
          t * arrow.degrees * RADIANS_PER_DEGREE
        )
      )
    );
  }
  const {
    landmark,
    range = [lerp(start, end, 0.05), lerp(start, end, 0.95)],
    gain = 1,
  } = arrow;
  const points = SAMPLES.map((t) =>
    getLandmarkCentre(motion(lerp(range[0], range[1], t)), landmark)
  );
  const midpoint = points[points.length >> 1];
  return points.map((point) =>
    addScaled(midpoint, subtract(point, midpoint), gain)
  );
}

/** Returns one world-space polyline per motion arrow. */
const traceArrows = (exercise: Exercise, motion: Motion): ArrowPath[] =>
  (exercise.arrows ?? []).map((arrow) => ({
    points: traceArrow(arrow, motion, getStills(exercise)).map((point) =>
      add(point, arrow.offset ?? ZERO)
    ),
    isTwoWay: arrow.isTwoWay,
  }));

export { type ArrowPath, traceArrows };
