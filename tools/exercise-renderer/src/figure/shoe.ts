// A trainer and sock in foot coordinates: origin at the ankle, sole at y = -0.085, toes towards +z.
import {
  type Field,
  createCapsule,
  createLoft,
  smoothMax,
  smoothMin,
} from "../geometry/distance-fields";
import { toLocal, toLocalDirection, toWorld } from "../geometry/frame";
import { type Mesh, getCachedMesh, transformMesh } from "../geometry/mesh";
import { buildFieldMesh } from "../geometry/mesher";
import { buildTube } from "../geometry/parametric-meshes";
import { type Vector, smoothstep } from "../geometry/vector";
import { COLORS, type Color } from "../palette";
import type { Part } from "../part";
import { BALL_OFFSET } from "../pose/proportions";
import type { Bones, Side } from "../pose/types";

// The loft runs along z, so rows are [z, halfWidth, topY, bottomY].
const UPPER = createLoft(
  [
    [-0.03, 0.036, -0.005, -0.125],
    [0.03, 0.04, 0, -0.135],
    [0.08, 0.046, -0.02, -0.125],
    [0.125, 0.047, -0.034, -0.11],
    [0.145, 0.045, -0.036, -0.106],
  ],
  0.038,
  0.06,
  0.25
);
const COLLAR = createCapsule(
  [0, -0.05, -0.012],
  [0, -0.005, -0.008],
  0.036,
  0.037
);
const [, BALL_Y, BALL_Z] = BALL_OFFSET;

const getSoleHeight = (z: number): number =>
  -0.085 + 0.012 * smoothstep(0.12, 0.23, z);
const getBendWeight = (distancePastBall: number): number =>
  smoothstep(-0.025, 0.025, distancePastBall);

const getShoeDistance: Field = (x, y, z) => {
  const distance = smoothMin(UPPER(x, z, y), COLLAR(x, y, z), 0.012);
  return smoothMax(
    smoothMax(distance, getSoleHeight(z) - y, 0.006),
    y - 0.002,
    0.006
  );
};

function getShoeColor([x, y, z]: Vector): Color {
  if (y < getSoleHeight(z) + 0.021 - z * 0.035) return COLORS.white;
  const isLace =
    Math.abs(x) < 0.017 && z > 0.04 && z < 0.112 && (z - 0.04) % 0.018 < 0.007;
  return isLace ? COLORS.white : COLORS.shoe;
}

/** Rotates the toe box upwards about the ball of the foot. */
function bendToeBox(mesh: Mesh, radians: number): Mesh {
  const positions = mesh.positions.slice();
  const normals = mesh.normals.slice();
  for (let i = 0; i < positions.length; i += 3) {
    const y = positions[i + 1] - BALL_Y;
    const z = positions[i + 2] - BALL_Z;
    const cosine = Math.cos(radians * getBendWeight(z));
    const sine = Math.sin(radians * getBendWeight(z));
    positions[i + 1] = BALL_Y + y * cosine + z * sine;
    positions[i + 2] = BALL_Z + z * cosine - y * sine;
    normals[i + 1] = mesh.normals[i + 1] * cosine + mesh.normals[i + 2] * sine;
    normals[i + 2] = mesh.normals[i + 2] * cosine - mesh.normals[i + 1] * sine;
  }
  return { positions, normals, indices: mesh.indices };
}

/** Approximate inverse of `bendToeBox` for one point. */
function unbendPoint(point: Vector, radians: number): Vector {
  const y = point[1] - BALL_Y;
  const z = point[2] - BALL_Z;
  const angle =
    radians *
    getBendWeight(z * Math.cos(radians / 2) + y * Math.sin(radians / 2));
  return [
    point[0],
    BALL_Y + y * Math.cos(angle) - z * Math.sin(angle),
    BALL_Z + z * Math.cos(angle) + y * Math.sin(angle),
  ];
}

function buildShoe(bones: Bones, side: Side, cellSize: number): Part[] {
  const foot = bones[`${side}Foot`];
  const shank = bones[`${side}Shank`];
  const [, toeY, toeZ] = toLocalDirection(foot, bones[`${side}Toes`].z);
  const radians = Math.atan2(toeY, toeZ);
  const mesh = getCachedMesh(["shoe", cellSize], () =>
    buildFieldMesh(getShoeDistance, [0, -0.05, 0.03], cellSize)
  );
  const sockPath = [
    toWorld(shank, [0, -0.35, 0]),
    toWorld(shank, [0, -0.4, -0.002]),
    toWorld(foot, [0, -0.025, -0.006]),
  ];
  return [
    {
      name: `${side}Foot`,
      mesh: transformMesh(bendToeBox(mesh, radians), foot),
      color: (point) =>
        getShoeColor(unbendPoint(toLocal(foot, point), radians)),
    },
    {
      name: `${side}Sock`,
      mesh: buildTube(sockPath, 0.031),
      color: COLORS.sock,
    },
  ];
}

export { buildShoe };
