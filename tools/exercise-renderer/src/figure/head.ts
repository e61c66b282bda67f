// Rigid head and hair in head coordinates (origin at the top of the neck).
import { getFaceColor } from "./face";
import {
  createCapsule,
  createLoft,
  getEllipsoidDistance,
  interpolateRows,
  smoothMax,
  smoothMin,
} from "../geometry/distance-fields";
import { toLocal } from "../geometry/frame";
import { getCachedMesh, transformMesh } from "../geometry/mesh";
import { buildFieldMesh } from "../geometry/mesher";
import { smoothstep } from "../geometry/vector";
import { COLORS } from "../palette";
import type { Part } from "../part";
import type { Figure } from "../pose/types";

const SKULL = createLoft(
  [
    [-0.075, 0.03, 0.086, -0.01],
    [-0.045, 0.048, 0.092, -0.025],
    [-0.015, 0.062, 0.096, -0.045],
    [0.02, 0.069, 0.094, -0.075],
    [0.048, 0.071, 0.09, -0.09],
    [0.075, 0.073, 0.093, -0.094],
  ],
  0.02,
  0.078,
  0.12
);
const NOSE_BRIDGE = createCapsule(
  [0, 0.054, 0.085],
  [0, 0.017, 0.103],
  0.005,
  0.008
);

function getHeadDistance(signedX: number, y: number, z: number): number {
  const x = Math.abs(signedX);
  const jawPlane = (-0.061 + (0.08 - z) * 0.42 + x * x * 2.5 - y) * 0.92;
  let distance = smoothMax(SKULL(x, y, z), jawPlane, 0.022);
  distance +=
    0.0035 *
    Math.exp(-(((x - 0.029) / 0.02) ** 2) - ((y - 0.047) / 0.012) ** 2) *
    smoothstep(0, 0.05, z);
  const nose = smoothMin(
    NOSE_BRIDGE(x, y, z),
    getEllipsoidDistance(x, y - 0.012, z - 0.095, 0.0155, 0.007, 0.01),
    0.007
  );
  distance = smoothMin(distance, nose, 0.008);
  distance = smoothMin(
    distance,
    getEllipsoidDistance(x, y + 0.016, z - 0.085, 0.022, 0.009, 0.011),
    0.005
  );
  const earZ = z + 0.006 + (y - 0.034) * 0.2;
  const earX = x - 0.0745 + earZ * 0.35;
  const ear = smoothMax(
    getEllipsoidDistance(earX, y - 0.034, earZ, 0.008, 0.027, 0.016),
    -getEllipsoidDistance(
      earX - 0.008,
      y - 0.035,
      earZ - 0.002,
      0.006,
      0.016,
      0.009
    ),
    0.004
  );
  return smoothMin(distance, ear, 0.004);
}

// Rows are [azimuth from the front in degrees, hairline height].
const HAIRLINE = [
  [0, 0.113],
  [35, 0.113],
  [52, 0.098],
  [66, 0.07],
  [75, 0.04],
  [82, 0.042],
  [89, 0.06],
  [102, 0.06],
  [116, 0.025],
  [140, -0.004],
  [180, -0.01],
];

function getHairDistance(x: number, y: number, z: number): number {
  let distance = getEllipsoidDistance(
    x,
    y - 0.074,
    z + 0.005,
    0.078,
    0.09,
    0.1
  );
  distance = smoothMin(distance, SKULL(x, y, z) - 0.0045, 0.004);
  distance = smoothMin(
    distance,
    getEllipsoidDistance(
      x + 0.004,
      y - 0.13 + x * 0.08,
      z - 0.032,
      0.06,
      0.035,
      0.066
    ),
    0.02
  );
  distance +=
    0.0007 *
    Math.sin((x + z * 0.45 - z * z * 2.5) * 330) *
    smoothstep(0.1, 0.135, y);
  const hairline = interpolateRows(
    HAIRLINE,
    1,
    (Math.atan2(Math.abs(x), z) * 180) / Math.PI
  );
  return smoothMax(distance, (hairline - y) * 0.7, 0.008);
}

function buildHead({ bones, pose }: Figure, cellSize: number): Part[] {
  const head = getCachedMesh(["head", cellSize], () =>
    buildFieldMesh(getHeadDistance, [0, 0.08, 0.01], cellSize)
  );
  const hair = getCachedMesh(["hair", cellSize], () =>
    buildFieldMesh(getHairDistance, [0, 0.14, 0], cellSize)
  );
  return [
    {
      name: "head",
      outlineGroup: "neck",
      mesh: transformMesh(head, bones.head),
      color: (point) => getFaceColor(toLocal(bones.head, point), pose.face),
    },
    { name: "hair", mesh: transformMesh(hair, bones.head), color: COLORS.hair },
  ];
}

export { buildHead };
