import { type Field, smoothMax } from "../geometry/distance-fields";
import { type Frame, toWorld, translateFrame } from "../geometry/frame";
import { getCachedMesh, transformMesh } from "../geometry/mesh";
import { buildFieldMesh } from "../geometry/mesher";
import {
  type Vector,
  ZERO,
  add,
  addScaled,
  getDistance,
  lerpVector,
  normalize,
  scale,
  subtract,
} from "../geometry/vector";
import { COLORS } from "../palette";
import { type Piece, createTubePiece } from "./pieces";
import type { HeldProp } from "./types";
import {
  FLAT_HAND,
  type HandShape,
  getFingerJoints,
  getThumbJoints,
} from "../pose/hand-shape";
import { resolvePoint } from "../pose/landmarks";
import { GRIP_OFFSET } from "../pose/proportions";
import type { Figure } from "../pose/types";

const getDumbbellHeadDistance: Field = (x, y, z) => {
  const hexagon =
    smoothMax(Math.abs(x), Math.abs(x) * 0.5 + Math.abs(y) * 0.866, 0.004) -
    0.029;
  return smoothMax(hexagon, Math.abs(z) - 0.021, 0.007);
};

const getAnkleWeightDistance: Field = (x, y, z) => {
  const pocketDepth = 0.003 * Math.cos(8 * Math.atan2(x, z));
  return smoothMax(
    Math.sqrt(x * x + z * z) - 0.067 + pocketDepth,
    Math.abs(y) - 0.042,
    0.02
  );
};

function createDumbbell(grip: Frame): Piece[] {
  const head = getCachedMesh(["dumbbell"], () =>
    buildFieldMesh(getDumbbellHeadDistance, ZERO, 0.003)
  );
  return [
    createTubePiece(
      "green",
      [toWorld(grip, [0, 0, -0.06]), toWorld(grip, [0, 0, 0.065])],
      0.013
    ),
    ...[-0.074, 0.08].map((z) => ({
      color: COLORS.green,
      mesh: transformMesh(head, translateFrame(grip, [0, 0, z])),
    })),
  ];
}

function createAnkleWeight(shank: Frame): Piece {
  const mesh = getCachedMesh(["ankleWeight"], () =>
    buildFieldMesh(getAnkleWeightDistance, ZERO, 0.005)
  );
  return {
    color: COLORS.green,
    mesh: transformMesh(mesh, translateFrame(shank, [0, -0.345, 0])),
  };
}

/** A loop around the outside of the distal joints of the thumb and all four fingers. */
function createRubberBand(hand: Frame, shape: HandShape): Piece {
  const digits = [
    getThumbJoints(shape.thumb),
    ...[0, 1, 2, 3].map((index) => getFingerJoints(shape, index)),
  ];
  const supports = digits.map((joints) =>
    lerpVector(joints[2], joints[3], 0.25)
  );
  const centre = scale(supports.reduce(add), 1 / supports.length);
  const loop = supports.flatMap((support, index): Vector[] => {
    const outward = normalize(subtract(support, centre));
    const along = normalize(
      subtract(supports[(index + 1) % 5], supports[(index + 4) % 5])
    );
    return [-1, 0, 1].map((step) =>
      addScaled(support, normalize(addScaled(outward, along, step)), 0.0105)
    );
  });
  return createTubePiece(
    "green",
    [...loop, loop[0]].map((point) => toWorld(hand, point)),
    0.0026
  );
}

function buildHeldProp(prop: HeldProp, figure: Figure): Piece[] {
  const { bones, pose } = figure;
  switch (prop.type) {
    case "stick":
    case "rail": {
      const from = resolvePoint(figure, prop.from);
      const to = resolvePoint(figure, prop.to);
      const {
        overhang = prop.type === "stick" ? 0.18 : 0,
        length = getDistance(from, to) + 2 * overhang,
      } = prop;
      const direction = normalize(subtract(to, from));
      const ends = [-overhang, length - overhang].map((distance) =>
        addScaled(from, direction, distance)
      );
      return [
        createTubePiece(
          prop.type === "stick" ? "darkWood" : "metal",
          ends,
          prop.type === "stick" ? 0.013 : 0.016
        ),
      ];
    }
    case "dumbbell":
      return createDumbbell(
        translateFrame(
          bones[`${prop.side}Hand`],
          add(GRIP_OFFSET, [0, 0, prop.shift ?? 0])
        )
      );
    case "ankleWeight":
      return [createAnkleWeight(bones[`${prop.side}Shank`])];
    case "rubberBand":
      return [
        createRubberBand(
          bones[`${prop.side}Hand`],
          pose[`${prop.side}Arm`].hand ?? FLAT_HAND
        ),
      ];
  }
}

export { buildHeldProp };
