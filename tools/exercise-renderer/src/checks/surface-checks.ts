import { createLegField } from "../figure/trousers";
import { createTorsoField } from "../figure/trunk";
import {
  type Field,
  createCapsule,
  getEllipsoidDistance,
  transformField,
} from "../geometry/distance-fields";
import { ZERO } from "../geometry/vector";
import type { Part } from "../part";
import { SIDES } from "../pose/proportions";
import type { Figure } from "../pose/types";
import type { Scene } from "../scene";
import type { Stage } from "../stage";
import { type Measurement, measureDistance } from "./measurement";

const VERTEX_STRIDE = 5;
/** A limb that stays farther than this from every support is taken to be raised on purpose. */
const MAX_HOVER_METRES = 0.06;
const PLATFORM_NAMES = ["bed", "step", "balancePad", "table"];

const getBodyParts = ({ parts }: Scene): Part[] =>
  parts.filter(({ isProp }) => !isProp);

/** Returns the smallest signed distance from the part's surface to the field's. */
function getClearance({ mesh: { positions } }: Part, field: Field): number {
  let min = Infinity;
  for (let i = 0; i < positions.length; i += 3 * VERTEX_STRIDE)
    min = Math.min(
      min,
      field(positions[i], positions[i + 1], positions[i + 2])
    );
  return min;
}

const createFloorField =
  ({ floorCentre }: Stage): Field =>
  (_, y) =>
    y - floorCentre[1];

export function* checkFloorPenetration(stage: Stage): Iterable<Measurement> {
  for (const part of stage.sampleScenes.flatMap(getBodyParts))
    yield measureDistance(
      part.name,
      -getClearance(part, createFloorField(stage)),
      part.name === "shirt" ? 32 : 18
    );
}

export function* checkPropPenetration({
  sampleScenes,
}: Stage): Iterable<Measurement> {
  for (const scene of sampleScenes) {
    for (const { name, collider, isSoft } of scene.parts) {
      if (!collider || isSoft) continue;
      for (const part of getBodyParts(scene))
        yield measureDistance(
          `${part.name} in ${name}`,
          -getClearance(part, collider),
          part.name === "shirt" || name === "bed" ? 32 : 18
        );
    }
  }
}

export function* checkSelfIntersection({
  sampleScenes,
}: Stage): Iterable<Measurement> {
  for (const { figure, parts } of sampleScenes) {
    const fields = {
      torso: createTorsoField(figure.bones, figure.pose.spine),
      head: transformField(
        (x, y, z) => getEllipsoidDistance(x, y - 0.05, z, 0.072, 0.11, 0.094),
        figure.bones.head
      ),
      leftLeg: createLegField(figure.bones, "left"),
      rightLeg: createLegField(figure.bones, "right"),
    };
    const obstacles: Partial<Record<string, (keyof typeof fields)[]>> = {
      leftArm: ["torso", "head", "leftLeg", "rightLeg"],
      rightArm: ["torso", "head", "leftLeg", "rightLeg"],
      leftFoot: ["rightLeg"],
      rightFoot: ["leftLeg"],
    };
    for (const part of parts) {
      for (const name of obstacles[part.name] ?? [])
        yield measureDistance(
          `${part.name} in ${name}`,
          -getClearance(part, fields[name]),
          name === "torso" ? 40 : 20
        );
    }
  }
}

/** Returns the surfaces of the figure itself that a part may rest on. */
function createBodySupports({ bones }: Figure, partName: string): Field[] {
  const hands = SIDES.filter((side) => partName !== `${side}Arm`).map((side) =>
    transformField(
      createCapsule(ZERO, [0, -0.17, 0], 0.035),
      bones[`${side}Hand`]
    )
  );
  const legs = SIDES.filter((side) => partName !== `${side}Foot`).flatMap(
    (side) => [
      createLegField(bones, side),
      transformField(
        createCapsule([0, -0.04, -0.02], [0, -0.05, 0.15], 0.05),
        bones[`${side}Foot`]
      ),
    ]
  );
  return [...hands, ...legs];
}

function getSupportGap(part: Part, scene: Scene, floor: Field): number {
  const supports = [
    ...scene.parts.flatMap(({ collider }) => collider ?? []),
    ...createBodySupports(scene.figure, part.name),
  ];
  const isHoldingBody = SIDES.some(
    (side) =>
      part.name === `${side}Arm` && scene.figure.pose[`${side}Arm`].relativeTo
  );
  if (
    isHoldingBody ||
    supports.some((support) => getClearance(part, support) < 0.012)
  )
    return 0;
  const platforms = scene.parts
    .filter(({ name }) => PLATFORM_NAMES.includes(name))
    .flatMap(({ collider }) => collider ?? []);
  return Math.min(
    ...[floor, ...platforms].map((surface) => getClearance(part, surface))
  );
}

/** Reports a part that stays just above the floor or a platform without ever touching anything. */
export function* checkHovering(stage: Stage): Iterable<Measurement> {
  for (const names of [
    ["leftArm"],
    ["rightArm"],
    ["leftFoot"],
    ["rightFoot"],
    ["head", "hair"],
  ]) {
    const gaps = stage.sampleScenes.flatMap((scene) =>
      scene.parts
        .filter(({ name }) => names.includes(name))
        .map((part) => getSupportGap(part, scene, createFloorField(stage)))
    );
    const gap = Math.min(...gaps);
    if (gap < MAX_HOVER_METRES) yield measureDistance(names[0], gap, 12);
  }
}
