import { type Piece, createBoxPiece, createTubePiece } from "./pieces";

function createLegs(
  width: number,
  depth: number,
  bottom: number,
  top: number,
  radius: number
): Piece[] {
  const inset = radius * 2.4;
  return [inset - width / 2, width / 2 - inset].flatMap((x) =>
    [inset - depth / 2, depth / 2 - inset].map((z) =>
      createTubePiece(
        "wood",
        [
          [x, bottom, z],
          [x, top, z],
        ],
        radius * 0.72,
        radius
      )
    )
  );
}

/** The top surface is at y = 0. */
const createMat = ({ length = 1.9, width = 0.68 }): Piece[] => [
  {
    ...createBoxPiece(
      "mat",
      [0, -0.009, 0],
      [width / 2, 0.009, length / 2],
      0.008
    ),
    groundHeight: 0,
    isSoft: true,
  },
];

const BED_HEIGHT = 0.44;

/** The top surface is at y = 0 and the floor at y = -height. */
const createBed = ({
  length = 2,
  width = 0.9,
  height = BED_HEIGHT,
}): Piece[] => [
  {
    ...createBoxPiece(
      "mattress",
      [0, -0.07, 0],
      [width / 2, 0.07, length / 2],
      0.04
    ),
    groundHeight: 0,
  },
  createBoxPiece(
    "wood",
    [0, -0.165, 0],
    [width / 2 - 0.01, 0.035, length / 2 - 0.01],
    0.01
  ),
  ...createLegs(width, length, -height, -0.18, 0.03),
];

function createChair({ hasArmrests = false }): Piece[] {
  const armrests = [-0.25, 0.25].flatMap((x) => [
    createBoxPiece("wood", [x, 0.625, -0.02], [0.024, 0.015, 0.21], 0.012),
    createTubePiece(
      "wood",
      [
        [x * 0.78, 0.37, 0.15],
        [x, 0.42, 0.15],
        [x, 0.62, 0.15],
      ],
      0.014
    ),
    createTubePiece(
      "wood",
      [
        [x * 0.74, 0.62, -0.214],
        [x, 0.62, -0.21],
      ],
      0.012
    ),
  ]);
  return [
    createBoxPiece("cushion", [0, 0.412, 0], [0.215, 0.02, 0.205], 0.018),
    createBoxPiece("wood", [0, 0.375, 0], [0.2, 0.02, 0.19], 0.006),
    createBoxPiece("wood", [0, 0.83, -0.243], [0.215, 0.06, 0.019], 0.017),
    ...[-0.185, 0.185].flatMap((x) => [
      createTubePiece(
        "wood",
        [
          [x * 1.06, 0, 0.19],
          [x, 0.39, 0.17],
        ],
        0.013,
        0.019
      ),
      createTubePiece(
        "wood",
        [
          [x * 1.06, 0, -0.24],
          [x, 0.3, -0.195],
          [x, 0.42, -0.19],
          [x, 0.54, -0.2],
          [x, 0.79, -0.245],
        ],
        0.015,
        0.016
      ),
    ]),
    ...(hasArmrests ? armrests : []),
  ];
}

const createTable = ({
  height = 0.72,
  width = 0.8,
  depth = 0.6,
  hasPaleTop = false,
}): Piece[] => [
  createBoxPiece(
    hasPaleTop ? "mattress" : "wood",
    [0, height - 0.015, 0],
    [width / 2, 0.015, depth / 2],
    0.006
  ),
  ...createLegs(width, depth, 0, height - 0.02, 0.018),
];

/** The wall's face is the plane z = 0 and looks towards -z. */
const createWall = ({ width = 1, height = 1.9 }): Piece[] => [
  createBoxPiece(
    "wall",
    [0, height / 2, 0.03],
    [width / 2, height / 2, 0.03],
    0.004
  ),
];

/** The frame's face is the plane z = 0 and looks towards -z. `width` is that of the opening. */
const createDoorway = ({ width = 0.8 }): Piece[] => [
  ...[-1, 1].map((sign) =>
    createBoxPiece(
      "wood",
      [sign * (width / 2 + 0.055), 1, 0.04],
      [0.055, 1, 0.04],
      0.006
    )
  ),
  createBoxPiece(
    "wood",
    [0, 2.045, 0.04],
    [width / 2 + 0.11, 0.05, 0.04],
    0.006
  ),
];

export {
  BED_HEIGHT,
  createBed,
  createChair,
  createDoorway,
  createMat,
  createTable,
  createWall,
};
