import {
  type Exercise,
  type Keyframe,
  type LegPose,
  STANDING_PINNED,
  extendPosture,
  sampleKeyframes,
} from "../../authoring";
import { RADIANS_PER_DEGREE, clamp } from "../../geometry/vector";

/** A position on the floor, and a heading in degrees from +z towards +x. */
type PathPoint = { x: number; z: number; heading: number };

const KEYFRAMES_PER_STEP = 6;
const FOOT_OFFSET = 0.11;
const FOOT_CLEARANCE = 0.06;

/** Steps along a path whose parameter runs from 0 to 1. The left foot moves first. */
function createPathSteps(
  stepCount: number,
  getPathPoint: (t: number) => PathPoint
): Keyframe[] {
  return sampleKeyframes(stepCount * KEYFRAMES_PER_STEP, (t) => {
    const [left, right] = [0, 1].map((delay) => {
      // A foot swings during the first half of its two-step cycle and rests during the second.
      const cycleStart = 2 * Math.floor((t * stepCount - delay) / 2) + delay;
      const swing = Math.min(t * stepCount - cycleStart, 1);
      const stepPosition = cycleStart + 0.5 - Math.cos(Math.PI * swing);
      return {
        ...getPathPoint(stepPosition / stepCount),
        y: FOOT_CLEARANCE * Math.sin(Math.PI * swing),
      };
    });
    const yaw = (left.heading + right.heading) / 2;
    const placeFoot = (
      { x, y, z, heading }: typeof left,
      sign: number
    ): LegPose => ({
      pin: [
        x + sign * FOOT_OFFSET * Math.cos(heading * RADIANS_PER_DEGREE),
        y,
        z - sign * FOOT_OFFSET * Math.sin(heading * RADIANS_PER_DEGREE),
      ],
      toeOut: sign * (heading - yaw),
    });
    return {
      anchor: {
        position: [(left.x + right.x) / 2, 0.915, (left.z + right.z) / 2],
      },
      pelvis: { yaw },
      leftLeg: placeFoot(left, 1),
      rightLeg: placeFoot(right, -1),
    };
  });
}

function getFigureOfEightPoint(t: number): PathPoint {
  const angle = 2 * Math.PI * t;
  const [halfLength, halfWidth] = [1.5, 0.66];
  const direction = Math.atan2(
    halfLength * Math.cos(angle),
    -2 * halfWidth * Math.cos(2 * angle)
  );
  return {
    x: halfLength * Math.sin(angle),
    z: -halfWidth * Math.sin(2 * angle),
    heading: direction / RADIANS_PER_DEGREE,
  };
}

/** The heading is constant for half a step at each end, so that the feet start and finish parallel. */
const getHalfTurnPoint = (t: number): PathPoint => ({
  x: 0,
  z: 0,
  heading: 180 * clamp((t - 0.0625) / 0.875, 0, 1),
});

const EXERCISES: Exercise[] = [
  {
    id: "turning-on-the-spot",
    posture: extendPosture(STANDING_PINNED, { arms: { abduction: 12 } }),
    camera: { yaw: 40, pitch: 16 },
    timing: { seconds: 3.4 },
    arrows: [
      {
        around: [0, 0.02, 0],
        axis: [0, 1, 0],
        from: [-0.2, 0, 0.42],
        degrees: 160,
      },
    ],
    keyframes: createPathSteps(8, getHalfTurnPoint),
  },
  {
    id: "figure-of-eight-walk",
    posture: extendPosture(STANDING_PINNED, { arms: { abduction: 12 } }),
    camera: { yaw: 0, pitch: 36 },
    timing: { playback: "cycle", seconds: 11 },
    stills: [0.012, 0.3],
    props: [
      { type: "chair", position: [0.88, 0, 0] },
      { type: "chair", position: [-0.88, 0, 0] },
    ],
    arrows: [
      {
        around: [0.88, 0, 0],
        axis: [0, -1, 0],
        from: [0.36, 0, -0.54],
        degrees: 205,
      },
      {
        around: [-0.88, 0, 0],
        axis: [0, 1, 0],
        from: [-0.36, 0, -0.54],
        degrees: 205,
      },
    ],
    keyframes: createPathSteps(22, getFigureOfEightPoint),
  },
];

export { EXERCISES };
