// Builds the clothed figure. Deformable parts are meshed from posed distance fields, so there are no skinning weights.
import type { Part } from "../part";
import { buildBareArm } from "./arm";
import { buildBareFoot } from "./bare-foot";
import { buildHead } from "./head";
import { buildShoe } from "./shoe";
import { buildTrousers } from "./trousers";
import { buildNeck, buildShirt } from "./trunk";
import { SIDES } from "../pose/proportions";
import type { Figure } from "../pose/types";

/** Mesh cell sizes in metres, from the coarsest level to the finest. */
const DETAIL_LEVELS = [
  {
    minPixelSize: 0.0052,
    shirt: 0.016,
    trousers: 0.018,
    neck: 0.012,
    head: 0.007,
    arm: 0.008,
    foot: 0.008,
  },
  {
    minPixelSize: 0.0024,
    shirt: 0.01,
    trousers: 0.012,
    neck: 0.009,
    head: 0.005,
    arm: 0.006,
    foot: 0.006,
  },
  {
    minPixelSize: 0.0012,
    shirt: 0.0075,
    trousers: 0.01,
    neck: 0.007,
    head: 0.004,
    arm: 0.0045,
    foot: 0.004,
  },
  {
    minPixelSize: 0.00075,
    shirt: 0.006,
    trousers: 0.009,
    neck: 0.006,
    head: 0.003,
    arm: 0.0035,
    foot: 0.0035,
  },
  {
    minPixelSize: 0,
    shirt: 0.0045,
    trousers: 0.008,
    neck: 0.005,
    head: 0.003,
    arm: 0.003,
    foot: 0.003,
  },
];

/** `pixelSize` is the width in metres of one image pixel; it selects the mesh resolution. */
function buildBody(
  figure: Figure,
  pixelSize: number,
  isBarefoot = false
): Part[] {
  const cellSizes =
    DETAIL_LEVELS[
      DETAIL_LEVELS.findIndex(({ minPixelSize }) => pixelSize >= minPixelSize)
    ];
  return [
    buildShirt(figure, cellSizes.shirt),
    buildNeck(figure, cellSizes.neck),
    buildTrousers(figure.bones, isBarefoot, cellSizes.trousers),
    ...buildHead(figure, cellSizes.head),
    ...SIDES.map((side) => buildBareArm(figure, side, cellSizes.arm)),
    ...SIDES.flatMap((side) =>
      isBarefoot ?
        buildBareFoot(figure, side, cellSizes.foot)
      : buildShoe(figure.bones, side, cellSizes.foot)
    ),
  ];
}

export { buildBody };
