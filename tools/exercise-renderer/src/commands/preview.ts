// Writes contact sheets of the selected exercises beside their English steps, and prints the pose checks.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import sharp, { type Sharp } from "sharp";

import { formatReport, validateStage } from "../checks/validate";
import { createUnitSamples } from "../geometry/vector";
import {
  type SheetCell,
  type SheetLayout,
  writeContactSheet,
} from "../library/contact-sheet";
import { MEDIA_DIRECTORY, OUTPUT_DIRECTORY } from "../library/paths";
import { type SelectedExercise, selectExercises } from "../library/selection";
import { FrameRenderer } from "../render/frame-renderer";
import { createStage } from "../stage";

const LAYOUTS = {
  standard: { tileWidth: 288, columnCount: 2, rowCount: 4, captionHeight: 62 },
  large: { tileWidth: 520, columnCount: 1, rowCount: 3, captionHeight: 44 },
  motion: { tileWidth: 240, columnCount: 1, rowCount: 4, captionHeight: 44 },
} satisfies Record<string, SheetLayout>;
const MOTION_TILE_COUNT = 6;

const { values: options, positionals: selectors } = parseArgs({
  allowPositionals: true,
  options: {
    large: { type: "boolean" },
    motion: { type: "boolean" },
    rendered: { type: "boolean" },
    name: { type: "string" },
  },
});
const layout =
  options.motion ? LAYOUTS.motion
  : options.large ? LAYOUTS.large
  : LAYOUTS.standard;

async function createCell({
  exercise,
  entry,
}: SelectedExercise): Promise<SheetCell> {
  if (options.rendered) {
    const tiles = ["start.webp", "end.webp"].map((name) =>
      sharp(path.join(MEDIA_DIRECTORY, entry.id, name))
    );
    return { entry, tiles, failedChecks: [] };
  }
  const stage = createStage(exercise);
  const violations = validateStage(stage);
  console.log(formatReport(exercise.id, violations));
  const renderer = new FrameRenderer(
    stage,
    layout.tileWidth,
    options.large ? 1 : 0.7
  );
  const tiles: Sharp[] =
    options.motion ?
      await Promise.all(
        createUnitSamples(MOTION_TILE_COUNT).map((progress) =>
          renderer.renderImage({ progress })
        )
      )
    : await renderer.renderStills();
  return {
    entry,
    tiles,
    failedChecks: [...new Set(violations.map(({ check }) => check))],
  };
}

const selection = await selectExercises(selectors);
const sheetName = options.name ?? (selectors[0] ?? "library").replace("/", "-");
const cellsPerSheet = layout.columnCount * layout.rowCount;
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (let offset = 0; offset < selection.length; offset += cellsPerSheet) {
  const cells: SheetCell[] = [];
  for (const selected of selection.slice(offset, offset + cellsPerSheet))
    cells.push(await createCell(selected));
  const outputPath = path.join(
    OUTPUT_DIRECTORY,
    `${sheetName}-${offset / cellsPerSheet + 1}.png`
  );
  await writeContactSheet(cells, layout, outputPath);
  console.log(outputPath);
}
