import { getStills } from "../exercise";
import { toLocal, toWorld } from "../geometry/frame";
import { createUnitSamples, getDistance } from "../geometry/vector";
import { getHandGoal } from "../pose/arm";
import { getContactError } from "../pose/contacts";
import {
  LANDMARKS,
  getLandmarkBottom,
  getLandmarkCentre,
} from "../pose/landmarks";
import { getAnkleTarget } from "../pose/leg";
import { SIDES } from "../pose/proportions";
import type { Stage } from "../stage";
import { JOINT_LIMITS, measureJointAngles } from "./joint-angles";
import { type Measurement, measureDistance } from "./measurement";

const PROGRESS_SAMPLES = createUnitSamples(25);
const MIN_DISPLACEMENT_PERCENT = 4;

export function* checkJointLimits({ motion }: Stage): Iterable<Measurement> {
  for (const { side, joint, degrees } of PROGRESS_SAMPLES.flatMap((progress) =>
    measureJointAngles(motion(progress).bones)
  )) {
    const [min, max] = JOINT_LIMITS[joint];
    yield {
      subject: `${side} ${joint} below ${min} by`,
      value: min - degrees,
      tolerance: 0.5,
      unit: "deg",
    };
    yield {
      subject: `${side} ${joint} above ${max} by`,
      value: degrees - max,
      tolerance: 0.5,
      unit: "deg",
    };
  }
}

export function* checkContactDrift({ motion }: Stage): Iterable<Measurement> {
  for (const solution of PROGRESS_SAMPLES.map(motion)) {
    const { pose, bones, constraints, blendedLimbs } = solution;
    for (const side of SIDES) {
      const ankleTarget = getAnkleTarget(solution, pose[`${side}Leg`], side);
      if (ankleTarget && !blendedLimbs.includes(`${side}Leg`))
        yield measureDistance(
          `${side}Leg misses its position by`,
          getDistance(bones[`${side}Foot`].origin, ankleTarget),
          8
        );
      const goal = getHandGoal(bones, pose[`${side}Arm`], side);
      if (goal && !blendedLimbs.includes(`${side}Arm`))
        yield measureDistance(
          `${side}Arm misses its position by`,
          getDistance(
            toWorld(bones[`${side}Hand`], goal.handOffset),
            goal.position
          ),
          8
        );
    }
    for (const constraint of constraints)
      yield measureDistance(
        `${constraint.landmark} misses its contact by`,
        Math.abs(getContactError(solution, constraint)),
        8
      );
  }
}

export function* checkSliding({ motion }: Stage): Iterable<Measurement> {
  for (const landmark of LANDMARKS) {
    const path = PROGRESS_SAMPLES.map((progress) =>
      getLandmarkBottom(motion(progress), landmark)
    );
    if (path.every(([, y]) => Math.abs(y) < 0.008))
      yield measureDistance(
        landmark,
        Math.max(...path.map((point) => getDistance(point, path[0]))),
        30
      );
  }
}

/** An exercise without a cue must differ visibly between its start and end pictures. */
export function* checkVisibleMotion({
  exercise,
  motion,
  camera,
}: Stage): Iterable<Measurement> {
  if (exercise.cues?.some(({ type }) => type !== "hold")) return;
  const displacements = LANDMARKS.map((landmark) => {
    const [start, end] = getStills(exercise).map((progress) =>
      toLocal(camera, getLandmarkCentre(motion(progress), landmark))
    );
    return (
      (100 * Math.hypot(end[0] - start[0], end[1] - start[1])) /
      camera.viewHeight
    );
  });
  yield {
    subject: `largest displacement is below ${MIN_DISPLACEMENT_PERCENT}% of the view height by`,
    value: MIN_DISPLACEMENT_PERCENT - Math.max(...displacements),
    tolerance: 0,
    unit: "%",
  };
}
