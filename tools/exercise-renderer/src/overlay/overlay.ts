import sharp from "sharp";

import { getStills } from "../exercise";
import { clamp, smoothstep } from "../geometry/vector";
import { type Moment, getFigure } from "../scene";
import type { Stage } from "../stage";
import { formatCue } from "./cues";
import { VIEW_BOX, formatArrow, projectPoint } from "./svg";

/** Returns the SVG elements of the arrows and cues, or an empty string. Arrows fade out as the movement starts. */
function formatOverlay(stage: Stage, moment: Moment): string {
  const { exercise, camera, arrowPaths } = stage;
  const [start, end] = getStills(exercise);
  const travel = (moment.progress - start) / (end - start);
  const context = {
    motion: stage.motion,
    progress: moment.progress,
    figure: getFigure(stage.motion, moment),
    camera,
    effort: clamp(travel, 0, 1),
    isReturning: moment.isReturning ?? false,
  };
  const cues = (exercise.cues ?? [])
    .map((cue) => formatCue(cue, context))
    .join("");
  const arrowOpacity =
    moment.isMirrored ? 0 : 1 - smoothstep(0, 0.25, Math.abs(travel));
  if (arrowOpacity === 0 || arrowPaths.length === 0) return cues;
  const arrows = arrowPaths.map(({ points, isTwoWay }) =>
    formatArrow(
      points.map((point) => projectPoint(camera, point)),
      { isTwoWay }
    )
  );
  return `<g opacity="${arrowOpacity.toFixed(2)}">${arrows.join("")}</g>${cues}`;
}

/** Returns a copy of the RGB `pixels` with the SVG `elements` drawn over it. */
async function drawOverlay(
  pixels: Uint8ClampedArray,
  elements: string,
  width: number,
  height: number
): Promise<Uint8ClampedArray> {
  if (elements === "") return pixels;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}" fill="none" stroke-linejoin="round" stroke-linecap="round">${elements}</svg>`;
  const overlay = await sharp(Buffer.from(svg)).raw().toBuffer();
  const result = pixels.slice();
  for (let pixel = 0; pixel < width * height; pixel++) {
    const alpha = overlay[pixel * 4 + 3] / 255;
    if (alpha === 0) continue;
    for (let channel = 0; channel < 3; channel++)
      result[pixel * 3 + channel] +=
        (overlay[pixel * 4 + channel] - pixels[pixel * 3 + channel]) * alpha;
  }
  return result;
}

export { drawOverlay, formatOverlay };
