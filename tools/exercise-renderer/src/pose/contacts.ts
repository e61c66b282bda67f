// Finds the angles that an author left to the solver.
import { isFieldActive } from "./keyframes";
import { getLandmarkBottom } from "./landmarks";
import { type LimbBlend, buildFigure } from "./skeleton";
import type { Contact, Figure, Landmark, Pose } from "./types";
import { clamp } from "../geometry/vector";

/** A contact together with the pose field that it controls. */
type Constraint = Contact & { group: keyof Pose; field: string };

const MAX_ITERATION_COUNT = 28;
const TOLERANCE_METRES = 0.0002;
const PROBE_DEGREES = 0.2;
const MAX_STEP_DEGREES = 10;

/** The angle near `initial` that rests `landmark` on a surface at `height`. */
const solveContact = (
  landmark: Landmark,
  initial = 0,
  height = 0
): Contact => ({ landmark, initial, axisIndex: 1, coordinate: height });

/** The angle near `initial` that puts the centre of `landmark` at `coordinate` on a horizontal axis. */
const solveCoordinate = (
  landmark: Landmark,
  initial: number,
  axis: "x" | "z",
  coordinate: number
): Contact => ({
  landmark,
  initial,
  axisIndex: axis === "x" ? 0 : 2,
  coordinate,
});

const isContact = (value: unknown): value is Contact =>
  typeof value === "object" && value !== null && "axisIndex" in value;

const getAngles = (pose: Pose, { group }: Constraint): Record<string, number> =>
  pose[group] as Record<string, number>;

const getContactError = (
  figure: Figure,
  { landmark, axisIndex, coordinate }: Contact
): number => getLandmarkBottom(figure, landmark)[axisIndex] - coordinate;

/** Returns the pose's constraints, and a copy in which each one is replaced by its initial angle. */
function extractConstraints(source: Pose): {
  pose: Pose<number>;
  constraints: Constraint[];
} {
  const groups = Object.keys(source) as (keyof Pose)[];
  const constraints = groups.flatMap((group) =>
    Object.entries(source[group]).flatMap(([field, value]) =>
      isContact(value) ? [{ ...value, group, field }] : []
    )
  );
  const pose = Object.fromEntries(
    groups.map((group) => [group, { ...source[group] }])
  ) as Pose<number>;
  for (const constraint of constraints)
    getAngles(pose, constraint)[constraint.field] = constraint.initial;
  return {
    pose,
    constraints: constraints.filter(({ group, field }) =>
      isFieldActive(source[group], field)
    ),
  };
}

/** Adjusts the constrained angles of `pose` in place, by Newton's method on one angle at a time. */
function solveConstraints(
  pose: Pose<number>,
  constraints: Constraint[],
  blend?: LimbBlend
): Figure {
  let figure = buildFigure(pose, blend);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    for (const constraint of constraints) {
      const error = getContactError(figure, constraint);
      if (Math.abs(error) < TOLERANCE_METRES) continue;
      const angles = getAngles(pose, constraint);
      angles[constraint.field] += PROBE_DEGREES;
      const slope =
        (getContactError(buildFigure(pose, blend), constraint) - error) /
        PROBE_DEGREES;
      // The step limit shrinks so that an unreachable contact settles instead of oscillating.
      const maxStep = MAX_STEP_DEGREES * (1 - iteration / MAX_ITERATION_COUNT);
      angles[constraint.field] -=
        PROBE_DEGREES + clamp(error / (slope || 1), -maxStep, maxStep);
      figure = buildFigure(pose, blend);
    }
  }
  return figure;
}

export {
  type Constraint,
  extractConstraints,
  getContactError,
  solveConstraints,
  solveContact,
  solveCoordinate,
};
