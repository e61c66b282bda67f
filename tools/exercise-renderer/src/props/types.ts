import type { Vector } from "../geometry/vector";
import type { Point, Side } from "../pose/types";

type WrapSite =
  | "waist"
  | "chest"
  | "neck"
  | "head"
  | `${Side}${"Thigh" | "Knee" | "Ankle" | "Foot" | "Wrist" | "Hand"}`;
type PathNode = Point | { around: WrapSite };

/** Rigid props, which stand on `position` unless stated otherwise. */
type RigidShape =
  | { type: "mat"; length?: number; width?: number }
  | { type: "bed"; length?: number; width?: number; height?: number }
  | { type: "chair"; hasArmrests?: boolean }
  | {
      type: "table";
      hasPaleTop?: boolean;
      height?: number;
      width?: number;
      depth?: number;
    }
  | { type: "wall"; width?: number; height?: number }
  | { type: "doorway"; width?: number }
  | { type: "post"; height?: number }
  | { type: "step"; height?: number; width?: number; depth?: number }
  | { type: "balancePad" }
  | { type: "pillow"; height?: number; width?: number; depth?: number }
  | {
      type: "towel";
      height?: number;
      width?: number;
      depth?: number;
      wrinkle?: number;
    }
  | { type: "towelRoll" | "foamRoller"; radius?: number; length?: number }
  | { type: "smallBall" | "exerciseBall" | "putty"; radius?: number }
  | { type: "card" | "pulley" }
  | { type: "walkingFrame" | "walkingStick" | "crutch" | "crutchCuff" }
  | { type: "floorLine"; length?: number };

type RigidProp = RigidShape & {
  position?: Point;
  yaw?: number;
  pitch?: number;
  roll?: number;
};
type BandProp = { type: "band" | "strap" | "towelStrap"; path: PathNode[] };
type HeldProp =
  | {
      type: "stick" | "rail";
      from: Point;
      to: Point;
      overhang?: number;
      length?: number;
    }
  | { type: "dumbbell"; side: Side; shift?: number }
  | { type: "ankleWeight" | "rubberBand"; side: Side };

/** Values that a prop reaches at the last keyframe. */
type PropChange = {
  position?: Vector;
  radius?: number;
  depth?: number;
  wrinkle?: number;
};
type Prop = (RigidProp & { end?: PropChange }) | BandProp | HeldProp;

export {
  type BandProp,
  type HeldProp,
  type PathNode,
  type Prop,
  type RigidProp,
  type RigidShape,
  type WrapSite,
};
