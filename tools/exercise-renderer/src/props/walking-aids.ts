import { type Piece, createTubePiece } from "./pieces";
import type { Vector } from "../geometry/vector";

/** Height of a walking aid's handle above its tips. */
const HANDLE_HEIGHT = 0.87;

const createHandle = (x: number): Piece =>
  createTubePiece(
    "green",
    [
      [x, 0, -0.075],
      [x, 0, 0.075],
    ],
    0.015
  );

/** A tube along `path` that continues to a rubber tip at `x`, `z`. */
const createShaft = (path: Vector[], x: number, z: number): Piece[] => [
  createTubePiece("metal", [...path, [x, 0.04 - HANDLE_HEIGHT, z]], 0.012),
  createTubePiece(
    "trousers",
    [
      [x, 0.05 - HANDLE_HEIGHT, z],
      [x, 0.005 - HANDLE_HEIGHT, z],
    ],
    0.018
  ),
];

const createWalkingStick = (): Piece[] => [
  createHandle(0),
  ...createShaft([[0, 0, 0.02]], 0, 0.02),
];

/** The part of an elbow crutch from the handle down. */
const createCrutch = (): Piece[] => [
  createHandle(0),
  ...createShaft([[0, 0, -0.075]], 0, 0.04),
];

/** A ring around the y axis that is open towards +z. */
function createCrutchCuff(): Piece[] {
  const angles = Array.from({ length: 13 }, (_, index) => 0.44 + 0.45 * index);
  return [-0.012, 0, 0.012].map((y) =>
    createTubePiece(
      "green",
      angles.map((angle) => [
        0.048 * Math.sin(angle),
        y,
        0.048 * Math.cos(angle),
      ]),
      0.009
    )
  );
}

const createWalkingFrame = (): Piece[] => [
  ...[-0.27, 0.27].flatMap((x) => [
    createHandle(x),
    ...createShaft(
      [
        [x, 0, 0],
        [x, 0, -0.09],
        [x, -0.012, -0.12],
        [x, -0.05, -0.135],
      ],
      x,
      -0.2
    ),
    ...createShaft(
      [
        [x, 0, 0],
        [x, 0, 0.16],
        [x, -0.012, 0.19],
        [x, -0.05, 0.205],
      ],
      x,
      0.28
    ),
    createTubePiece(
      "metal",
      [
        [x, -0.45, -0.168],
        [x, -0.45, 0.243],
      ],
      0.01
    ),
  ]),
  createTubePiece(
    "metal",
    [
      [-0.27, -0.1, 0.21],
      [0.27, -0.1, 0.21],
    ],
    0.012
  ),
  createTubePiece(
    "metal",
    [
      [-0.27, -0.35, 0.234],
      [0.27, -0.35, 0.234],
    ],
    0.01
  ),
];

export {
  HANDLE_HEIGHT,
  createCrutch,
  createCrutchCuff,
  createWalkingFrame,
  createWalkingStick,
};
