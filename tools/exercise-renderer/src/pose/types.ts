// Angles are in degrees and positions in metres. docs/exercise-renderer.md describes every field.
import type { HandShape } from "./hand-shape";
import type { Frame } from "../geometry/frame";
import type { Vector } from "../geometry/vector";

type Side = "left" | "right";
type AxialBone =
  "pelvis" | "lumbar" | "abdomen" | "thoracic" | "chest" | "neck" | "head";
type LimbBone =
  "Thigh" | "Shank" | "Foot" | "Toes" | "UpperArm" | "Forearm" | "Hand";
type BoneName = AxialBone | `${Side}${LimbBone}`;
type Bones = Record<BoneName, Frame>;
/** A bone named from the point of view of one limb, so that a pose suits either side. */
type RelativeBone = AxialBone | "thigh" | "shank" | "foot" | `other${LimbBone}`;

type AxialLandmark =
  | "pelvis"
  | "buttocks"
  | "pubis"
  | "belly"
  | "lowerBack"
  | "midBack"
  | "upperBack"
  | "sternum"
  | "neckBase"
  | "head"
  | "crown"
  | "forehead"
  | "eyes"
  | "nose"
  | "mouth"
  | "chin";
type LimbLandmark =
  | "Hip"
  | "Knee"
  | "Ankle"
  | "Sole"
  | "Heel"
  | "Ball"
  | "Toe"
  | "Shoulder"
  | "Elbow"
  | "Wrist"
  | "Palm"
  | "Grip";
type DigitLandmark =
  "ThumbTip" | "IndexTip" | "Fingertip" | "RingTip" | "LittleTip";
type Landmark = AxialLandmark | `${Side}${LimbLandmark | DigitLandmark}`;

/** A world position, or one that follows the figure. */
type Point =
  | Vector
  | Landmark
  | { bone: BoneName; offset?: Vector }
  | { landmark: Landmark; offset?: Vector; x?: number; y?: number; z?: number }
  | { between: [Point, Point]; offset?: Vector };

/** Placeholder for the angle near `initial` that puts `landmark` at `coordinate` on a world axis. */
type Contact = {
  landmark: Landmark;
  initial: number;
  axisIndex: number;
  coordinate: number;
};
type Angle = number | Contact;

type AnchorPose = {
  landmark?: Landmark;
  position?: Vector;
  isLoweredToFeet?: boolean;
};
type PelvisPose<A = Angle> = {
  yaw?: A;
  pitch?: A;
  roll?: A;
  obliquity?: A;
  tilt?: A;
  hike?: A;
};
type SpinePose<A = Angle> = {
  flexion?: A;
  sideBend?: A;
  rotation?: A;
  upperFlexion?: A;
  bellyExpansion?: number;
  ribExpansion?: number;
};
type NeckPose<A = Angle> = {
  flexion?: A;
  sideBend?: A;
  rotation?: A;
  nod?: A;
  retraction?: A;
};
type FacePose = {
  gazeLeft?: number;
  gazeUp?: number;
  convergence?: number;
  eyeClosure?: number;
  mouthOpening?: number;
  lipPursing?: number;
};

type LegPose<A = Angle> = {
  flexion?: A;
  abduction?: A;
  rotation?: A;
  knee?: A;

  pin?: Vector;
  target?: Vector;
  relativeTo?: RelativeBone;
  kneeToward?: Vector;
  swivel?: A;
  arc?: number;

  dorsiflexion?: A;
  inversion?: number;
  isFootFlat?: boolean;
  toeOut?: number;
  heelLift?: A;
  toeLift?: number;
  surfacePitch?: number;

  toeExtension?: number;
  bigToeExtension?: number;
  toeCurl?: number;
  toeSpread?: number;
  archLift?: number;
};

type ArmPose<A = Angle> = {
  flexion?: A;
  abduction?: A;
  rotation?: A;
  elbow?: A;

  palm?: Vector;
  normal?: Vector;
  fingers?: Vector;
  grasp?: Vector;
  thumbToward?: Vector;
  target?: Vector;
  relativeTo?: RelativeBone;
  elbowToward?: Vector;
  swivel?: A;
  arc?: number;

  elevation?: number;
  protraction?: number;
  pronation?: number;
  wristExtension?: A;
  radialDeviation?: number;
  hand?: HandShape;
};

type Pose<A = Angle> = {
  anchor: AnchorPose;
  pelvis: PelvisPose<A>;
  spine: SpinePose<A>;
  neck: NeckPose<A>;
  face: FacePose;
  leftLeg: LegPose<A>;
  rightLeg: LegPose<A>;
  leftArm: ArmPose<A>;
  rightArm: ArmPose<A>;
};

/** Differences from the previous keyframe. `legs` and `arms` describe the left limb and are mirrored to the right. */
type Keyframe = Partial<Pose> & {
  legs?: LegPose;
  arms?: ArmPose;
  pauseSeconds?: number;
};

type Figure = { pose: Pose<number>; bones: Bones };

export {
  type AnchorPose,
  type ArmPose,
  type AxialBone,
  type AxialLandmark,
  type BoneName,
  type Bones,
  type Contact,
  type DigitLandmark,
  type FacePose,
  type Figure,
  type Keyframe,
  type Landmark,
  type LegPose,
  type LimbBone,
  type LimbLandmark,
  type Point,
  type Pose,
  type RelativeBone,
  type Side,
  type SpinePose,
};
