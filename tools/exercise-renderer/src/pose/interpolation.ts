import { lerp } from "../geometry/vector";

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

function interpolateValue(start: unknown, end: unknown, t: number): unknown {
  if (typeof start === "number" || typeof end === "number")
    return lerp(Number(start ?? 0), Number(end ?? 0), t);
  if (Array.isArray(start) && Array.isArray(end))
    return start.map((value, index) => interpolateValue(value, end[index], t));
  if (isRecord(start) && isRecord(end))
    return Object.fromEntries(
      Object.keys({ ...start, ...end }).map((key) => [
        key,
        interpolateValue(start[key], end[key], t),
      ])
    );
  return end ?? start;
}

/** Interpolates every number in two structures of the same shape. A missing number counts as 0. */
const interpolateFields = <T>(start: T, end: T, t: number): T =>
  interpolateValue(start, end, t) as T;

export { interpolateFields };
