import {
  FLAT_HAND,
  type HandShape,
  getFingerJoints,
  getThumbJoints,
} from "./hand-shape";
import {
  BALL_OFFSET,
  GRIP_OFFSET,
  LENGTHS,
  PALM_OFFSET,
  SIDES,
} from "./proportions";
import type {
  AxialBone,
  AxialLandmark,
  BoneName,
  DigitLandmark,
  Figure,
  Landmark,
  LimbBone,
  LimbLandmark,
  Point,
} from "./types";
import { toWorld } from "../geometry/frame";
import { type Vector, ZERO, add, lerpVector } from "../geometry/vector";

/** A sphere on a bone. Its radius is the distance from its centre to a surface that it rests on. */
type Sphere<Bone> = [
  bone: Bone,
  centre: Vector | ((hand: HandShape) => Vector),
  radius: number,
];

const AXIAL_SPHERES: Record<AxialLandmark, Sphere<AxialBone>> = {
  pelvis: ["pelvis", ZERO, 0],
  buttocks: ["pelvis", [0, 0, -0.025], 0.092],
  pubis: ["pelvis", [0, 0.01, 0.01], 0.09],
  belly: ["abdomen", [0, 0.07, 0.13], 0],
  lowerBack: ["lumbar", [0, 0.07, -0.087], 0],
  midBack: ["thoracic", [0, 0.03, -0.09], 0],
  upperBack: ["chest", [0, 0.1, 0], 0.098],
  sternum: ["chest", [0, 0.05, 0.04], 0.092],
  neckBase: ["neck", ZERO, 0],
  head: ["head", [0, 0.07, -0.005], 0.094],
  crown: ["head", [0, 0.17, 0], 0],
  forehead: ["head", [0, 0.09, 0.095], 0],
  eyes: ["head", [0, 0.047, 0.095], 0],
  nose: ["head", [0, 0.014, 0.11], 0],
  mouth: ["head", [0, -0.016, 0.098], 0],
  chin: ["head", [0, -0.055, 0.085], 0],
};

const LIMB_SPHERES: Record<LimbLandmark | DigitLandmark, Sphere<LimbBone>> = {
  Hip: ["Thigh", ZERO, 0.082],
  Knee: ["Shank", ZERO, 0.054],
  Ankle: ["Foot", ZERO, 0.04],
  Sole: ["Foot", [0, -LENGTHS.ankleHeight, 0], 0],
  Heel: ["Foot", [0, -0.056, -0.04], 0.03],
  Ball: ["Foot", BALL_OFFSET, 0.025],
  Toe: ["Toes", [0, 0.002, 0.055], 0.025],
  Shoulder: ["UpperArm", ZERO, 0.05],
  Elbow: ["Forearm", ZERO, 0.036],
  Wrist: ["Hand", ZERO, 0.022],
  Palm: ["Hand", PALM_OFFSET, 0],
  Grip: ["Hand", GRIP_OFFSET, 0],
  ThumbTip: ["Hand", (hand) => getThumbJoints(hand.thumb)[3], 0.009],
  IndexTip: ["Hand", (hand) => getFingerJoints(hand, 0)[3], 0.008],
  Fingertip: ["Hand", (hand) => getFingerJoints(hand, 1)[3], 0.008],
  RingTip: ["Hand", (hand) => getFingerJoints(hand, 2)[3], 0.008],
  LittleTip: ["Hand", (hand) => getFingerJoints(hand, 3)[3], 0.007],
};

const SPHERES = Object.fromEntries([
  ...Object.entries(AXIAL_SPHERES),
  ...SIDES.flatMap((side) =>
    Object.entries(LIMB_SPHERES).map(([name, [bone, centre, radius]]) => [
      side + name,
      [side + bone, centre, radius],
    ])
  ),
]) as Record<Landmark, Sphere<BoneName>>;

const LANDMARKS = Object.keys(SPHERES) as Landmark[];

function getLandmarkCentre(
  { bones, pose }: Figure,
  landmark: Landmark
): Vector {
  if (!(landmark in SPHERES)) throw new Error(`Unknown landmark "${landmark}"`);
  const [bone, centre] = SPHERES[landmark];
  if (typeof centre !== "function") return toWorld(bones[bone], centre);
  const arm = bone === "leftHand" ? pose.leftArm : pose.rightArm;
  return toWorld(bones[bone], centre(arm.hand ?? FLAT_HAND));
}

const getLandmarkBottom = (figure: Figure, landmark: Landmark): Vector =>
  add(getLandmarkCentre(figure, landmark), [0, -SPHERES[landmark][2], 0]);

function resolvePoint(figure: Figure, point: Point): Vector {
  if (typeof point === "string") return getLandmarkCentre(figure, point);
  if ("bone" in point)
    return toWorld(figure.bones[point.bone], point.offset ?? ZERO);
  if ("between" in point) {
    const [first, second] = point.between.map((end) =>
      resolvePoint(figure, end)
    );
    return add(lerpVector(first, second, 0.5), point.offset ?? ZERO);
  }
  if ("landmark" in point) {
    const [x, y, z] = add(
      getLandmarkCentre(figure, point.landmark),
      point.offset ?? ZERO
    );
    return [point.x ?? x, point.y ?? y, point.z ?? z];
  }
  return point;
}

export { LANDMARKS, getLandmarkBottom, getLandmarkCentre, resolvePoint };
