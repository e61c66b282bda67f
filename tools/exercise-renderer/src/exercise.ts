// The description of one exercise's pictures. docs/exercise-renderer.md describes every field.
import type { Vector } from "./geometry/vector";
import type { Keyframe, Landmark, Point } from "./pose/types";
import type { Prop } from "./props/types";

type CameraSettings = {
  yaw: number;
  pitch?: number;
  fit?: Point[];
  padding?: number;
};

type Arrow = (
  | { landmark: Landmark; range?: [number, number]; gain?: number }
  | { at: Point; direction: Vector }
  | { around: Point; axis: Vector; from: Vector; degrees: number }
) & { offset?: Vector; isTwoWay?: boolean };

type Cue =
  | { type: "press"; at: Point; direction: Vector; offset?: Vector }
  | { type: "tighten" | "release"; at: Point; radius?: number; offset?: Vector }
  | { type: "pelvicFloor"; action: "lift" | "release" }
  | { type: "breath"; phase: "in" | "out" }
  | { type: "gaze"; at: Point; endAt?: Point }
  | { type: "trail"; landmark: Landmark }
  | { type: "hold" };

type Timing = {
  playback?: "reverse" | "alternate" | "cycle" | "restart";
  seconds?: number;
  returnSeconds?: number;
  holdSeconds?: number;
  restSeconds?: number;
};

type CheckName =
  | "jointLimits"
  | "floorPenetration"
  | "propPenetration"
  | "selfIntersection"
  | "contactDrift"
  | "sliding"
  | "hovering"
  | "visibleMotion";

type Exercise = {
  /** The exercise's id in the library's YAML files. */
  id: string;
  posture: Keyframe;
  keyframes: Keyframe[];
  camera: CameraSettings;
  props?: Prop[];
  arrows?: Arrow[];
  cues?: Cue[];
  timing?: Timing;
  /** Progress values of the start and end pictures. */
  stills?: [start: number, end: number];
  isBarefoot?: boolean;
  hiddenParts?: string[];
  /** Checks that do not apply, such as `sliding` for a heel slide. */
  skippedChecks?: CheckName[];
};

const getStills = ({
  stills,
  timing,
}: Exercise): [start: number, end: number] =>
  stills ?? [0, timing?.playback === "cycle" ? 0.5 : 1];

export {
  type Arrow,
  type CameraSettings,
  type CheckName,
  type Cue,
  type Exercise,
  type Timing,
  getStills,
};
