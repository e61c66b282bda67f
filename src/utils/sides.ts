import type { Direction } from "@/i18n/language";

import { getEndEdge, getStartEdge } from "./text-direction";

/** Orders left and right so that each appears on its own side of a row laid out in `direction`. */
function getOrderedSides(direction: Direction): ("left" | "right")[] {
  return [getStartEdge(direction), getEndEdge(direction)];
}

export { getOrderedSides };
