// Converts an exercise's timing to one moment per video frame.
import type { Exercise } from "../exercise";
import { lerp, smoothstep } from "../geometry/vector";
import type { Moment } from "../scene";

const FRAME_RATE = 20;

const getFrameCount = (seconds: number): number =>
  Math.round(seconds * FRAME_RATE);
const repeatMoment = (moment: Moment, seconds: number): Moment[] =>
  Array<Moment>(getFrameCount(seconds)).fill(moment);

/** Runs from progress 0 up to but excluding 1, easing in and out of each pause. */
function createForwardMoments(
  { keyframes }: Exercise,
  seconds: number,
  isContinuous: boolean
): Moment[] {
  const lastIndex = keyframes.length - 1;
  const stopIndices = [...keyframes.keys()].filter(
    (index) =>
      index === 0 ||
      index === lastIndex ||
      keyframes[index].pauseSeconds !== undefined
  );
  const isEased = !isContinuous || stopIndices.length > 2;
  return stopIndices.slice(1).flatMap((endIndex, stopNumber) => {
    const startIndex = stopIndices[stopNumber];
    const frameCount = Math.max(
      1,
      getFrameCount((seconds * (endIndex - startIndex)) / lastIndex)
    );
    const movement = Array.from({ length: frameCount }, (_, index) => {
      const t = isEased ? smoothstep(0, frameCount, index) : index / frameCount;
      return { progress: lerp(startIndex, endIndex, t) / lastIndex };
    });
    return [
      ...repeatMoment(movement[0], keyframes[startIndex].pauseSeconds ?? 0),
      ...movement,
    ];
  });
}

function createTimeline(exercise: Exercise): Moment[] {
  const defaultSeconds = exercise.keyframes.length > 2 ? 2 : 1.4;
  const {
    playback = "reverse",
    seconds = defaultSeconds,
    returnSeconds = seconds,
    holdSeconds = 0.6,
    restSeconds = 0.6,
  } = exercise.timing ?? {};
  const forward = createForwardMoments(exercise, seconds, playback === "cycle");
  if (playback === "cycle") return forward;

  const outbound = [
    ...repeatMoment({ progress: 0, isReturning: true }, restSeconds),
    ...forward,
    { progress: 1 },
    ...repeatMoment({ progress: 1 }, holdSeconds),
  ];
  if (playback === "restart") return outbound;

  const inbound = createForwardMoments(
    exercise,
    returnSeconds,
    false
  ).toReversed();
  const repetition = [
    ...outbound,
    ...inbound.map((moment) => ({ ...moment, isReturning: true })),
  ];
  if (playback === "reverse") return repetition;
  return [
    ...repetition,
    ...repetition.map((moment) => ({ ...moment, isMirrored: true })),
  ];
}

export { FRAME_RATE, createTimeline };
