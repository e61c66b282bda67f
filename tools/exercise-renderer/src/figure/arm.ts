// The bare arm and hand.
import {
  type Field,
  createCapsule,
  createLoft,
  createUnion,
  smoothMin,
  transformField,
} from "../geometry/distance-fields";
import type { Frame } from "../geometry/frame";
import type { Vector } from "../geometry/vector";
import { COLORS } from "../palette";
import type { Part } from "../part";
import { buildPosedMesh } from "./posed-mesh";
import { FOREARM, UPPER_ARM } from "./shapes";
import {
  FINGERS,
  FLAT_HAND,
  type HandShape,
  getFingerJoints,
  getThumbJoints,
} from "../pose/hand-shape";
import type { Figure, Side } from "../pose/types";

const PALM = createLoft(
  [
    [-0.085, 0.012, 0.04, -0.039],
    [-0.05, 0.015, 0.039, -0.04],
    [-0.028, 0.017, 0.033, -0.034],
    [-0.012, 0.016, 0.027, -0.027],
  ],
  0.016,
  0.018,
  0.3
);
const THUMB_RADII = [0.018, 0.013, 0.0105, 0.009];
const FINGER_TAPER = [1.05, 0.96, 0.87, 0.78];

const createPhalanges = (joints: Vector[], radii: number[]): Field[] =>
  joints
    .slice(1)
    .map((joint, index) =>
      createCapsule(joints[index], joint, radii[index], radii[index + 1])
    );

function createHandField(shape: HandShape): Field {
  const fingers = createUnion(
    FINGERS.flatMap(({ radius }, index) =>
      createPhalanges(
        getFingerJoints(shape, index),
        FINGER_TAPER.map((taper) => taper * radius)
      )
    )
  );
  const thumb = createUnion(
    createPhalanges(getThumbJoints(shape.thumb), THUMB_RADII)
  );
  return (x, y, z) => {
    if (y > 0.05 || x > 0.1) return 1;
    const palmDistance = PALM(x, y, z);
    const fingerDistance = y < -0.025 ? fingers(x, y, z) : 1;
    return Math.min(
      smoothMin(palmDistance, fingerDistance, 0.007),
      smoothMin(palmDistance, thumb(x, y, z), 0.01)
    );
  };
}

function createArmField(
  frames: Record<"upperArm" | "forearm" | "hand", Frame>,
  shape: HandShape
): Field {
  const upperArm = transformField(UPPER_ARM, frames.upperArm);
  const forearm = transformField(FOREARM, frames.forearm);
  const hand = transformField(createHandField(shape), frames.hand);
  return (x, y, z) =>
    smoothMin(
      smoothMin(upperArm(x, y, z), forearm(x, y, z), 0.006),
      hand(x, y, z),
      0.012
    );
}

function buildBareArm(
  { bones, pose }: Figure,
  side: Side,
  cellSize: number
): Part {
  const frames = {
    upperArm: bones[`${side}UpperArm`],
    forearm: bones[`${side}Forearm`],
    hand: bones[`${side}Hand`],
  };
  return {
    name: `${side}Arm`,
    // Meshing in hand coordinates keeps the fingers from shimmering between video frames.
    mesh: buildPosedMesh(createArmField, {
      root: frames.hand,
      frames,
      shape: pose[`${side}Arm`].hand ?? FLAT_HAND,
      cellSize,
    }),
    color: COLORS.skin,
  };
}

export { buildBareArm };
