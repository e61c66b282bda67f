// Resistance bands, straps and towels that run between hands, limbs and fixed points.
import {
  type Frame,
  rotateX,
  toLocal,
  toWorld,
  translateFrame,
} from "../geometry/frame";
import { type RibbonSection, buildRibbon } from "../geometry/parametric-meshes";
import {
  type Vector,
  add,
  createUnitSamples,
  cross,
  dot,
  getDistance,
  lerpVector,
  normalize,
  orthonormalize,
  scale,
  smoothstep,
  subtract,
} from "../geometry/vector";
import { COLORS } from "../palette";
import { type Piece, createSpherePiece } from "./pieces";
import type { BandProp, PathNode, WrapSite } from "./types";
import { resolvePoint } from "../pose/landmarks";
import { SIDES } from "../pose/proportions";
import type { BoneName, Figure } from "../pose/types";

/** An ellipse around a bone's y axis, after the bone's frame is rotated by `pitch`. */
type WrapGeometry = {
  bone: BoneName;
  centre: Vector;
  radii: [x: number, z: number];
  pitch?: number;
};
type Ellipse = { frame: Frame; radii: [x: number, z: number] };
type ResolvedNode = { centre: Vector; ellipse?: Ellipse };
/** A point of the band's centre line. Off a wrap, the width axis is chosen to face the camera. */
type PathPoint = { centre: Vector; widthAxis?: Vector };

const STYLES = {
  band: { color: COLORS.green, halfWidth: 0.021, halfThickness: 0.003 },
  strap: { color: COLORS.coral, halfWidth: 0.015, halfThickness: 0.003 },
  towelStrap: { color: COLORS.towel, halfWidth: 0.026, halfThickness: 0.008 },
};

const WRAP_SITES: [WrapSite, WrapGeometry][] = [
  [
    "waist",
    { bone: "pelvis", centre: [0, 0.07, -0.005], radii: [0.18, 0.125] },
  ],
  ["chest", { bone: "chest", centre: [0, 0, 0.02], radii: [0.17, 0.13] }],
  ["neck", { bone: "neck", centre: [0, 0.055, 0.008], radii: [0.06, 0.06] }],
  ["head", { bone: "head", centre: [0, 0.085, -0.003], radii: [0.084, 0.106] }],
  ...SIDES.flatMap((side): [WrapSite, WrapGeometry][] => [
    [
      `${side}Thigh`,
      {
        bone: `${side}Thigh`,
        centre: [0, -0.335, 0.001],
        radii: [0.07, 0.072],
      },
    ],
    [
      `${side}Knee`,
      { bone: `${side}Thigh`, centre: [0, -0.395, 0], radii: [0.064, 0.066] },
    ],
    [
      `${side}Ankle`,
      {
        bone: `${side}Shank`,
        centre: [0, -0.36, -0.002],
        radii: [0.049, 0.053],
      },
    ],
    [
      `${side}Foot`,
      {
        bone: `${side}Foot`,
        centre: [0, -0.06, 0.095],
        radii: [0.055, 0.036],
        pitch: 90,
      },
    ],
    [
      `${side}Wrist`,
      { bone: `${side}Forearm`, centre: [0, -0.215, 0], radii: [0.026, 0.032] },
    ],
    [
      `${side}Hand`,
      { bone: `${side}Hand`, centre: [0, -0.07, 0], radii: [0.019, 0.046] },
    ],
  ]),
];
const WRAP_GEOMETRIES = Object.fromEntries(WRAP_SITES) as Record<
  WrapSite,
  WrapGeometry
>;

function resolveNode(node: PathNode, figure: Figure): ResolvedNode {
  if (typeof node === "string" || !("around" in node))
    return { centre: resolvePoint(figure, node) };
  const { bone, centre, radii, pitch } = WRAP_GEOMETRIES[node.around];
  const frame = rotateX(translateFrame(figure.bones[bone], centre), pitch);
  return { centre: frame.origin, ellipse: { frame, radii } };
}

/** Returns the half of the ellipse that faces away from `pullOrigin`. */
function traceWrap({ frame, radii }: Ellipse, pullOrigin: Vector): PathPoint[] {
  const [x, , z] = toLocal(frame, pullOrigin);
  const farAngle = Math.atan2(-z / radii[1], -x / radii[0]);
  return createUnitSamples(15).map((t) => {
    const angle = farAngle + (t - 0.5) * Math.PI * 1.1;
    return {
      centre: toWorld(frame, [
        Math.cos(angle) * radii[0],
        0,
        Math.sin(angle) * radii[1],
      ]),
      widthAxis: frame.y,
    };
  });
}

function tracePath(nodes: ResolvedNode[]): PathPoint[] {
  const points: PathPoint[] = [];
  for (const [index, { centre, ellipse }] of nodes.entries()) {
    const previous = nodes[(index + nodes.length - 1) % nodes.length].centre;
    const next = nodes[(index + 1) % nodes.length].centre;
    const arc =
      ellipse ?
        traceWrap(ellipse, lerpVector(previous, next, 0.5))
      : [{ centre }];
    // The arc is entered from the side that the band comes from, so that its two strands do not cross.
    const chord = subtract(arc[arc.length - 1].centre, arc[0].centre);
    const travel = subtract(next, points.at(-1)?.centre ?? previous);
    points.push(...(dot(chord, travel) < 0 ? arc.toReversed() : arc));
  }
  const isLoop = nodes[0].ellipse ?? nodes[nodes.length - 1].ellipse;
  return isLoop ? [...points, points[0]] : points;
}

/** Returns the sections strictly between two path points. The band narrows where it is held or tied. */
function createSpanSections(
  start: PathPoint,
  end: PathPoint,
  halfWidth: number,
  viewDirection: Vector
): RibbonSection[] {
  const length = getDistance(start.centre, end.centre);
  const tangent = normalize(subtract(end.centre, start.centre));
  const facingAxis = normalize(cross(tangent, viewDirection));
  if (start.widthAxis && end.widthAxis) return [];
  return createUnitSamples(14)
    .filter((t) => !(start.widthAxis && t < 0.1) && !(end.widthAxis && t > 0.9))
    .map((t) => {
      const distanceToKnot = Math.min(
        start.widthAxis ? 1 : t * length,
        end.widthAxis ? 1 : (1 - t) * length
      );
      return {
        centre: lerpVector(start.centre, end.centre, t),
        widthAxis: facingAxis,
        halfWidth:
          halfWidth * (0.4 + 0.35 * smoothstep(0.01, 0.09, distanceToKnot)),
      };
    });
}

function createSections(
  points: PathPoint[],
  halfWidth: number,
  viewDirection: Vector
): RibbonSection[] {
  const sections = points.flatMap((point, index) => [
    ...(index > 0 ?
      createSpanSections(points[index - 1], point, halfWidth, viewDirection)
    : []),
    ...(point.widthAxis ?
      [{ centre: point.centre, widthAxis: point.widthAxis, halfWidth }]
    : []),
  ]);
  // Opposite width axes in adjacent sections would twist the ribbon.
  for (let index = 1; index < sections.length; index++) {
    if (dot(sections[index].widthAxis, sections[index - 1].widthAxis) < 0)
      sections[index].widthAxis = scale(sections[index].widthAxis, -1);
  }
  return sections;
}

/** The loose end that hangs from a fist. */
function createTailSections(
  grip: Vector,
  halfWidth: number,
  viewDirection: Vector
): RibbonSection[] {
  const widthAxis = orthonormalize(cross([0, 1, 0], viewDirection), [0, 1, 0]);
  return [
    { centre: grip, widthAxis, halfWidth: 0.004 },
    { centre: add(grip, [0, -0.11, 0]), widthAxis, halfWidth },
  ];
}

function buildBand(
  { type, path }: BandProp,
  figure: Figure,
  viewDirection: Vector
): Piece[] {
  const { color, halfWidth, halfThickness } = STYLES[type];
  const nodes = path.map((node) => resolveNode(node, figure));
  const ribbons = [createSections(tracePath(nodes), halfWidth, viewDirection)];
  const anchors: Piece[] = [];
  for (const [index, node] of path.entries()) {
    if (node === "leftGrip" || node === "rightGrip")
      ribbons.push(
        createTailSections(nodes[index].centre, halfWidth, viewDirection)
      );
    if (Array.isArray(node))
      anchors.push({
        ...createSpherePiece("metal", nodes[index].centre, 0.02),
        isSoft: true,
      });
  }
  return [
    ...ribbons.map((sections) => ({
      color,
      mesh: buildRibbon(sections, halfThickness),
    })),
    ...anchors,
  ];
}

export { buildBand };
