// A bare foot and lower shin in foot coordinates: +x is lateral and the sole is at y = -0.085.
import {
  type Field,
  createCapsule,
  createLoft,
  createUnion,
  getEllipsoidDistance,
  smoothMax,
  smoothMin,
  transformField,
} from "../geometry/distance-fields";
import {
  type Frame,
  rotateX,
  rotateY,
  setOrigin,
  toWorld,
  translateFrame,
} from "../geometry/frame";
import { COLORS } from "../palette";
import type { Part } from "../part";
import { buildPosedMesh } from "./posed-mesh";
import type { Figure, Side } from "../pose/types";

type FootShape = {
  bigToeExtension: number;
  toeCurl: number;
  toeSpread: number;
  archLift: number;
};

// The loft runs along z, so rows are [z, halfWidth, topY, bottomY].
const FOOT = createLoft(
  [
    [-0.03, 0.03, -0.02, -0.088],
    [0.02, 0.033, -0.003, -0.09],
    [0.07, 0.04, -0.028, -0.089],
    [0.105, 0.046, -0.047, -0.088],
    [0.13, 0.044, -0.058, -0.086],
  ],
  0.034,
  0.018,
  0.3
);
const SHIN = createLoft(
  [
    [-0.41, 0.027, 0.03, -0.034],
    [-0.36, 0.026, 0.028, -0.033],
    [-0.3, 0.033, 0.033, -0.041],
    [-0.26, 0.038, 0.035, -0.047],
  ],
  0.03,
  0.01
);
const ANKLE_BONES = createCapsule(
  [-0.019, -0.408, 0],
  [0.02, -0.418, -0.007],
  0.014
);
// From the big toe to the little toe.
const TOES = [
  {
    base: [-0.03, -0.07, 0.128],
    length: 0.052,
    radius: 0.0138,
    spreadDegrees: -17,
  },
  {
    base: [-0.007, -0.073, 0.134],
    length: 0.048,
    radius: 0.0092,
    spreadDegrees: -2,
  },
  {
    base: [0.009, -0.074, 0.131],
    length: 0.044,
    radius: 0.0086,
    spreadDegrees: 10,
  },
  {
    base: [0.024, -0.075, 0.125],
    length: 0.04,
    radius: 0.0082,
    spreadDegrees: 21,
  },
  {
    base: [0.037, -0.076, 0.116],
    length: 0.035,
    radius: 0.008,
    spreadDegrees: 36,
  },
] as const;
/** Fraction by which a fully raised arch shortens the foot. */
const ARCH_SHORTENING = 0.07;

function createToesField(
  toes: Frame,
  { bigToeExtension, toeCurl, toeSpread }: FootShape
): Field {
  const phalanges = TOES.flatMap(
    ({ base, length, radius, spreadDegrees }, index) => {
      const extension = index === 0 ? bigToeExtension : 0;
      const proximal = rotateY(
        rotateX(setOrigin(toes, base), 2 - extension + toeCurl * 0.3),
        index * 1.5 + spreadDegrees * toeSpread
      );
      const distal = rotateX(
        translateFrame(proximal, [0, 0, length * 0.56]),
        toeCurl
      );
      return [
        createCapsule(base, distal.origin, radius, radius * 0.92),
        createCapsule(
          distal.origin,
          toWorld(distal, [0, 0, length * 0.44]),
          radius * 0.92,
          radius * 0.98
        ),
      ];
    }
  );
  return createUnion(phalanges);
}

function createBareFootField(
  frames: Record<"shank" | "toes", Frame>,
  shape: FootShape
): Field {
  const shin = transformField(
    (x, y, z) => smoothMin(SHIN(x, y, z), ANKLE_BONES(x, y, z), 0.008),
    frames.shank
  );
  const toes = createToesField(frames.toes, shape);
  const { archLift } = shape;
  return (x, y, z) => {
    const restZ = z > 0 ? z * (1 + ARCH_SHORTENING * archLift) : z;
    const restY =
      y - 0.012 * archLift * Math.exp(-(((restZ - 0.05) / 0.042) ** 2));
    const arch = getEllipsoidDistance(
      x + 0.04,
      restY + 0.092,
      restZ - 0.045,
      0.036,
      0.022,
      0.056
    );
    const body = smoothMax(
      FOOT(x, restZ + Math.max(x, 0) * restZ * 2, restY),
      -arch,
      0.012
    );
    const foot =
      restZ > 0.08 ? smoothMin(body, toes(x, restY, restZ), 0.007) : body;
    return smoothMin(foot, shin(x, y, z), 0.02);
  };
}

function buildBareFoot(
  { bones, pose }: Figure,
  side: Side,
  cellSize: number
): Part {
  const {
    bigToeExtension = 0,
    toeCurl = 0,
    toeSpread = 0,
    archLift = 0,
  } = pose[`${side}Leg`];
  return {
    name: `${side}Foot`,
    mesh: buildPosedMesh(createBareFootField, {
      root: bones[`${side}Foot`],
      frames: { shank: bones[`${side}Shank`], toes: bones[`${side}Toes`] },
      shape: { bigToeExtension, toeCurl, toeSpread, archLift },
      cellSize,
    }),
    color: COLORS.skin,
  };
}

export { buildBareFoot };
