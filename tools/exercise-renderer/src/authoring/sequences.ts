// Keyframe generators for movements that follow a curve or take steps.
import {
  type Vector,
  add,
  createUnitSamples,
  lerp,
  lerpVector,
  smoothstep,
} from "../geometry/vector";
import { OTHER_SIDES, SIDE_SIGNS } from "../pose/proportions";
import type { Keyframe, LegPose, Side } from "../pose/types";

type FootPositions = Record<Side, Vector>;
type Step = [side: Side, pin: Vector];
type Gait = {
  /** Height in metres of the swinging foot above its straight path. */
  clearance?: number;
  /** Height of the pelvis above the feet. It is lowered wherever a leg could not reach. */
  pelvisHeight?: number;
  /** Heel lift of the rear foot in degrees per metre of stride; the front foot lands on its heel. */
  footRoll?: number;
  /** Shoulder flexion in degrees per metre of stride. At 0 the arms keep the posture's pose. */
  armSwing?: number;
};

const KEYFRAMES_PER_STEP = 8;

/** Calls `createKeyframe` with `segmentCount + 1` evenly spaced values from 0 to 1. */
const sampleKeyframes = (
  segmentCount: number,
  createKeyframe: (t: number) => Keyframe
): Keyframe[] =>
  createUnitSamples(segmentCount + 1).map((t) => createKeyframe(t));

/** One full turn, for `playback: "cycle"`. */
const createCircle = (
  createKeyframe: (cosine: number, sine: number) => Keyframe
): Keyframe[] =>
  sampleKeyframes(24, (t) =>
    createKeyframe(Math.cos(2 * Math.PI * t), Math.sin(2 * Math.PI * t))
  );

function createStepKeyframe(
  start: FootPositions,
  [swingSide, destination]: Step,
  t: number,
  gait: Gait
): Keyframe {
  const {
    clearance = 0.06,
    pelvisHeight = 0.915,
    footRoll = 0,
    armSwing = 0,
  } = gait;
  const stance = start[OTHER_SIDES[swingSide]];
  const swing = lerpVector(
    start[swingSide],
    destination,
    smoothstep(0.05, 0.95, t)
  );
  const swingPhase = Math.sin(Math.PI * t);
  const [x, y, z] = lerpVector(stance, swing, 0.5);
  // The pelvis shifts over the stance foot while the other foot is in the air.
  const keyframe: Keyframe = {
    anchor: {
      position: [
        lerp(x, stance[0], 0.35 * swingPhase),
        y + pelvisHeight,
        z + 0.03,
      ],
    },
  };
  const leftLead = (swing[2] - stance[2]) * SIDE_SIGNS[swingSide];
  for (const side of [swingSide, OTHER_SIDES[swingSide]]) {
    const lead = leftLead * SIDE_SIGNS[side];
    const leg: LegPose = {
      pin:
        side === swingSide ?
          add(swing, [0, clearance * swingPhase, 0])
        : stance,
    };
    keyframe[`${side}Leg`] =
      footRoll === 0 ? leg : (
        {
          ...leg,
          heelLift: footRoll * Math.max(-lead, 0),
          toeLift: 0.7 * footRoll * Math.max(lead, 0),
        }
      );
    if (armSwing !== 0)
      keyframe[`${side}Arm`] = {
        flexion: -armSwing * lead,
        elbow: 18 + 0.6 * armSwing * Math.max(-lead, 0),
      };
  }
  return keyframe;
}

/** Keyframes for STANDING_PINNED that move one foot at a time. Step n of N ends at progress n / N. */
function createSteps(
  start: FootPositions,
  steps: Step[],
  gait: Gait = {}
): Keyframe[] {
  const keyframes = [createStepKeyframe(start, steps[0], 0, gait)];
  const feet = { ...start };
  for (const step of steps) {
    keyframes.push(
      ...sampleKeyframes(KEYFRAMES_PER_STEP, (t) =>
        createStepKeyframe(feet, step, t, gait)
      ).slice(1)
    );
    feet[step[0]] = step[1];
  }
  return keyframes;
}

export { createCircle, createSteps, sampleKeyframes };
