import {
  createBed,
  createChair,
  createDoorway,
  createMat,
  createTable,
  createWall,
} from "./furniture";
import {
  type Piece,
  createBlockPiece,
  createBoxPiece,
  createSpherePiece,
  createTubePiece,
} from "./pieces";
import { createRoll, createTowel } from "./soft-props";
import type { RigidProp, RigidShape } from "./types";
import {
  createCrutch,
  createCrutchCuff,
  createWalkingFrame,
  createWalkingStick,
} from "./walking-aids";
import { transformField } from "../geometry/distance-fields";
import {
  type Frame,
  WORLD_FRAME,
  rotateX,
  rotateY,
  rotateZ,
  setOrigin,
} from "../geometry/frame";
import { transformMesh } from "../geometry/mesh";
import { ZERO } from "../geometry/vector";
import { resolvePoint } from "../pose/landmarks";
import type { Figure } from "../pose/types";

const markSoft = (piece: Piece): Piece[] => [{ ...piece, isSoft: true }];

/** A gaze target: a card centred on the origin, with a cross on both faces. */
const createCard = (): Piece[] =>
  [
    createBoxPiece("white", ZERO, [0.042, 0.055, 0.002], 0.0018),
    ...[-0.02, 0.02].map((x) =>
      createTubePiece(
        "coral",
        [
          [x, -0.008, 0],
          [-x, 0.036, 0],
        ],
        0.0045
      )
    ),
  ].flatMap(markSoft);

function createPieces(shape: RigidShape): Piece[] {
  switch (shape.type) {
    case "mat":
      return createMat(shape);
    case "bed":
      return createBed(shape);
    case "chair":
      return createChair(shape);
    case "table":
      return createTable(shape);
    case "wall":
      return createWall(shape);
    case "doorway":
      return createDoorway(shape);
    case "post":
      return [
        createBlockPiece("wood", [0.07, shape.height ?? 1.9, 0.07], 0.008),
      ];
    case "step":
      return [
        createBlockPiece(
          "mat",
          [shape.width ?? 0.72, shape.height ?? 0.16, shape.depth ?? 0.36],
          0.015
        ),
      ];
    case "balancePad":
      return markSoft(createBlockPiece("foam", [0.5, 0.06, 0.42], 0.024));
    case "pillow": {
      const { width = 0.4, height = 0.1, depth = 0.27 } = shape;
      return markSoft(
        createBlockPiece(
          "pillow",
          [width, height, depth],
          Math.min(width, height, depth) * 0.48
        )
      );
    }
    case "towel":
      return createTowel(shape);
    case "towelRoll":
      return [createRoll("towel", shape.radius ?? 0.055, shape.length ?? 0.36)];
    case "foamRoller":
      return [createRoll("foam", shape.radius ?? 0.075, shape.length ?? 0.6)];
    case "smallBall":
      return markSoft(createSpherePiece("coral", ZERO, shape.radius ?? 0.09));
    case "exerciseBall":
      return markSoft(createSpherePiece("foam", ZERO, shape.radius ?? 0.28));
    case "putty":
      return markSoft(createSpherePiece("green", ZERO, shape.radius ?? 0.02));
    case "pulley":
      return markSoft(
        createTubePiece(
          "metal",
          [
            [0, 0, -0.012],
            [0, 0, 0.012],
          ],
          0.045
        )
      );
    case "card":
      return createCard();
    case "walkingFrame":
      return createWalkingFrame();
    case "walkingStick":
      return createWalkingStick();
    case "crutch":
      return createCrutch();
    case "crutchCuff":
      return createCrutchCuff();
    case "floorLine":
      return markSoft({
        ...createBoxPiece(
          "mat",
          [0, -0.002, 0],
          [0.025, 0.002, (shape.length ?? 1.8) / 2],
          0.001
        ),
        groundHeight: 0,
      });
  }
}

/** A prop that is positioned on a bone also takes the bone's orientation. */
function getPropFrame(
  { position = ZERO, yaw, pitch, roll }: RigidProp,
  figure: Figure
): Frame {
  const orientation =
    typeof position === "object" && "bone" in position ?
      figure.bones[position.bone]
    : WORLD_FRAME;
  return rotateZ(
    rotateX(
      rotateY(setOrigin(orientation, resolvePoint(figure, position)), yaw),
      pitch
    ),
    roll
  );
}

function buildRigidProp(prop: RigidProp, figure: Figure): Piece[] {
  const frame = getPropFrame(prop, figure);
  return createPieces(prop).map((piece) => ({
    ...piece,
    mesh: transformMesh(piece.mesh, frame),
    collider: piece.collider && transformField(piece.collider, frame),
    groundHeight:
      piece.groundHeight === undefined ? undefined : frame.origin[1],
  }));
}

export { buildRigidProp };
