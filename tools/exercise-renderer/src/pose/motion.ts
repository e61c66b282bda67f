// Solves an exercise's keyframes and the poses between them.
import {
  type Constraint,
  extractConstraints,
  solveConstraints,
} from "./contacts";
import { interpolateFields } from "./interpolation";
import {
  EMPTY_POSE,
  POSITION_FIELDS,
  applyKeyframe,
  getControlMode,
} from "./keyframes";
import { getLandmarkBottom } from "./landmarks";
import type {
  AnchorPose,
  ArmPose,
  Bones,
  Figure,
  Keyframe,
  LegPose,
} from "./types";
import type { Frame } from "../geometry/frame";
import {
  add,
  clamp,
  lerp,
  lerpVector,
  negateX,
  scale,
} from "../geometry/vector";

type Solution = Figure & { constraints: Constraint[]; blendedLimbs: string[] };
/** Returns the figure at `progress`: 0 is the first keyframe and 1 the last. */
type Motion = (progress: number) => Solution;

const LIMBS = ["leftLeg", "rightLeg", "leftArm", "rightArm"] as const;

function solveKeyframes(posture: Keyframe, keyframes: Keyframe[]): Solution[] {
  const solutions: Solution[] = [];
  let source = applyKeyframe(EMPTY_POSE, posture);
  for (const keyframe of keyframes) {
    source = applyKeyframe(source, keyframe);
    const previous = solutions.at(-1);
    const { landmark, position } = source.anchor;
    // A new anchor landmark without a position stays where the previous keyframe left it.
    if (previous && landmark && !position)
      source.anchor = {
        ...source.anchor,
        position: getLandmarkBottom(previous, landmark),
      };
    const { pose, constraints } = extractConstraints(source);
    solutions.push({
      ...solveConstraints(pose, constraints),
      constraints,
      blendedLimbs: [],
    });
  }
  return solutions;
}

function interpolateAnchor(
  start: Solution,
  end: Solution,
  t: number
): AnchorPose {
  const { landmark = "pelvis" } = end.pose.anchor;
  return {
    ...end.pose.anchor,
    position: lerpVector(
      getLandmarkBottom(start, landmark),
      getLandmarkBottom(end, landmark),
      t
    ),
  };
}

/** A contact holds during a transition only if both of its keyframes have it. */
function interpolateConstraints(
  start: Solution,
  end: Solution,
  t: number
): Constraint[] {
  return end.constraints.flatMap((constraint) => {
    const match = start.constraints.find(
      ({ group, field, landmark }) =>
        group === constraint.group &&
        field === constraint.field &&
        landmark === constraint.landmark
    );
    return match ?
        [
          {
            ...constraint,
            coordinate: lerp(match.coordinate, constraint.coordinate, t),
          },
        ]
      : [];
  });
}

function raiseLimbPosition(limb: ArmPose & LegPose, height: number): void {
  for (const field of POSITION_FIELDS) {
    if (limb[field]) limb[field] = add(limb[field], [0, height, 0]);
  }
}

function solveTransition(start: Solution, end: Solution, t: number): Solution {
  const pose = {
    ...interpolateFields(start.pose, end.pose, t),
    anchor: interpolateAnchor(start, end, t),
  };
  for (const limb of LIMBS)
    raiseLimbPosition(
      pose[limb],
      (end.pose[limb].arc ?? 0) * Math.sin(Math.PI * t)
    );
  const limbs: string[] = LIMBS.filter(
    (limb) =>
      getControlMode(start.pose[limb]) !== getControlMode(end.pose[limb])
  );
  const constraints = interpolateConstraints(start, end, t).filter(
    ({ group }) => !limbs.includes(group)
  );
  const figure = solveConstraints(pose, constraints, {
    limbs,
    start: start.pose,
    end: end.pose,
    t,
  });
  return { ...figure, constraints, blendedLimbs: limbs };
}

function createMotion(posture: Keyframe, keyframes: Keyframe[]): Motion {
  if (keyframes.length < 2)
    throw new Error(
      `keyframes must have at least 2 entries, received ${keyframes.length}`
    );
  const solutions = solveKeyframes(posture, keyframes);
  const cache = new Map(solutions.entries());
  return (progress) => {
    const position = clamp(progress, 0, 1) * (solutions.length - 1);
    const index = Math.floor(position);
    const solution =
      cache.get(position) ??
      solveTransition(solutions[index], solutions[index + 1], position - index);
    cache.set(position, solution);
    return solution;
  };
}

/** Reflects the figure in the plane x = 0, so that its other side performs the movement. */
function mirrorFigure({ pose, bones }: Figure): Figure {
  const entries = Object.entries(bones).map(
    ([name, { origin, x, y, z }]): [string, Frame] => {
      const otherName = name.replace(/^(left|right)/, (side) =>
        side === "left" ? "right" : "left"
      );
      // An axial bone keeps its handedness.
      const sign = otherName === name ? -1 : 1;
      return [
        otherName,
        {
          origin: negateX(origin),
          x: scale(negateX(x), sign),
          y: negateX(y),
          z: negateX(z),
        },
      ];
    }
  );
  return {
    bones: Object.fromEntries(entries) as Bones,
    pose: {
      ...pose,
      face: { ...pose.face, gazeLeft: -(pose.face.gazeLeft ?? 0) },
      leftLeg: pose.rightLeg,
      rightLeg: pose.leftLeg,
      leftArm: pose.rightArm,
      rightArm: pose.leftArm,
    },
  };
}

export { type Motion, createMotion, mirrorFigure };
