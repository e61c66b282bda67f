import sharp, { type OverlayOptions, type Sharp } from "sharp";

import type { LibraryEntry } from "./selection";
import { ASPECT_RATIO } from "../render/camera";

type SheetCell = {
  entry: LibraryEntry;
  tiles: Sharp[];
  failedChecks: string[];
};
type SheetLayout = {
  tileWidth: number;
  columnCount: number;
  rowCount: number;
  captionHeight: number;
};

const GAP = 8;

const escapeMarkup = (text: string): string =>
  text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

function formatCaption({ entry, failedChecks }: SheetCell): string {
  const details = escapeMarkup([entry.position, ...entry.equipment].join(", "));
  const failures = `<span foreground="#C62828">${failedChecks.join(" ")}</span>`;
  return `<b>${escapeMarkup(entry.id)}</b> (${details}) ${failures}\n${escapeMarkup(entry.steps.en.join(" "))}`;
}

async function writeContactSheet(
  cells: SheetCell[],
  { tileWidth, columnCount, captionHeight }: SheetLayout,
  outputPath: string
): Promise<void> {
  const tileHeight = Math.round(tileWidth / ASPECT_RATIO);
  const cellWidth = cells[0].tiles.length * (tileWidth + 1) + GAP;
  const cellHeight = tileHeight + captionHeight;
  const layers: OverlayOptions[] = [];
  for (const [index, cell] of cells.entries()) {
    const left = (index % columnCount) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    for (const [tileIndex, tile] of cell.tiles.entries()) {
      const input = await tile
        .resize(tileWidth)
        .png({ compressionLevel: 0 })
        .toBuffer();
      layers.push({ input, left: left + tileIndex * (tileWidth + 1), top });
    }
    const text = {
      text: formatCaption(cell),
      font: "sans 11",
      width: cellWidth - GAP,
      rgba: true,
    };
    layers.push({ input: { text }, left: left + 2, top: top + tileHeight + 3 });
  }
  const width = cellWidth * Math.min(columnCount, cells.length);
  const height = cellHeight * Math.ceil(cells.length / columnCount);
  await sharp({ create: { width, height, channels: 3, background: "#FFFFFF" } })
    .composite(layers)
    .png({ compressionLevel: 2 })
    .toFile(outputPath);
}

export { type SheetCell, type SheetLayout, writeContactSheet };
