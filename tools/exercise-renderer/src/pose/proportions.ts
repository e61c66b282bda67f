// Poses contain absolute positions, so changing a proportion requires reviewing every pose.
import type { Side } from "./types";
import type { Vector } from "../geometry/vector";

const SIDES = ["left", "right"] as const;
const SIDE_SIGNS: Record<Side, number> = { left: 1, right: -1 };
const OTHER_SIDES: Record<Side, Side> = { left: "right", right: "left" };

const LENGTHS = {
  thigh: 0.425,
  shank: 0.41,
  upperArm: 0.29,
  forearm: 0.255,
  ankleHeight: 0.085,
};
const SPINE_OFFSETS = {
  lumbar: [0, 0.09, -0.02],
  thoracic: [0, 0.12, 0],
  chest: [0, 0.13, 0],
} as const;
const HIP_OFFSET: Vector = [0.086, 0, 0];
/** The metatarsophalangeal axis in foot coordinates. */
const BALL_OFFSET: Vector = [0, -0.06, 0.125];
/** The point in hand coordinates that touches a flat surface. */
const PALM_OFFSET: Vector = [-0.019, -0.055, 0];
/** The centre of a held handle in hand coordinates. */
const GRIP_OFFSET: Vector = [-0.024, -0.086, 0];

export {
  BALL_OFFSET,
  GRIP_OFFSET,
  HIP_OFFSET,
  LENGTHS,
  OTHER_SIDES,
  PALM_OFFSET,
  SIDES,
  SIDE_SIGNS,
  SPINE_OFFSETS,
};
