import type { CheckName } from "../exercise";
import type { Stage } from "../stage";
import type { Measurement } from "./measurement";
import {
  checkContactDrift,
  checkJointLimits,
  checkSliding,
  checkVisibleMotion,
} from "./skeleton-checks";
import {
  checkFloorPenetration,
  checkHovering,
  checkPropPenetration,
  checkSelfIntersection,
} from "./surface-checks";

type Violation = Measurement & { check: CheckName };

const CHECKS: Record<CheckName, (stage: Stage) => Iterable<Measurement>> = {
  jointLimits: checkJointLimits,
  floorPenetration: checkFloorPenetration,
  propPenetration: checkPropPenetration,
  selfIntersection: checkSelfIntersection,
  contactDrift: checkContactDrift,
  sliding: checkSliding,
  hovering: checkHovering,
  visibleMotion: checkVisibleMotion,
};

/** Returns the largest violation of each check and subject. */
function validateStage(stage: Stage): Violation[] {
  const violations = new Map<string, Violation>();
  for (const check of Object.keys(CHECKS) as CheckName[]) {
    if (stage.exercise.skippedChecks?.includes(check)) continue;
    for (const measurement of CHECKS[check](stage)) {
      const key = `${check} ${measurement.subject}`;
      // The negated comparison also reports NaN.
      if (
        !(
          measurement.value <=
          (violations.get(key)?.value ?? measurement.tolerance)
        )
      )
        violations.set(key, { ...measurement, check });
    }
  }
  return [...violations.values()];
}

function formatReport(id: string, violations: Violation[]): string {
  const lines = violations.map(
    ({ check, subject, value, unit }) =>
      `\n  ${check}: ${subject} ${value.toFixed(0)} ${unit}`
  );
  return `${violations.length > 0 ? "FAIL" : "PASS"} ${id}${lines.join("")}`;
}

export { formatReport, validateStage };
