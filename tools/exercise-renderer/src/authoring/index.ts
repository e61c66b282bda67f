// Everything that a pose file needs.
export type { Arrow, CameraSettings, Cue, Exercise, Timing } from "../exercise";
export type { Vector } from "../geometry/vector";
export { solveContact, solveCoordinate } from "../pose/contacts";
export {
  FIST,
  FLAT_HAND,
  GRIPPING_HAND,
  RELAXED_HAND,
  SPREAD_HAND,
  THUMB_UP_HAND,
  createGrip,
  createHand,
  solveThumb,
} from "../pose/hand-shape";
export { extendPosture } from "../pose/keyframes";
export type {
  ArmPose,
  Keyframe,
  Landmark,
  LegPose,
  Point,
  Side,
} from "../pose/types";
export type { Prop } from "../props/types";
export * from "./hand-placement";
export * from "./holds";
export * from "./postures";
export * from "./scenery";
export * from "./sequences";
