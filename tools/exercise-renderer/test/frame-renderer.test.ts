import assert from "node:assert/strict";
import test from "node:test";

import { createExercise } from "./fixtures";
import { FrameRenderer } from "../src/render/frame-renderer";
import { createStage } from "../src/stage";

async function renderPixel(column: number, row: number) {
  const renderer = new FrameRenderer(
    createStage(createExercise({ camera: { yaw: 0 } })),
    80
  );
  const pixels = await renderer.renderPixels({ progress: 0 });
  const offset = (row * 80 + column) * 3;
  return [...pixels.slice(offset, offset + 3)];
}

test("the corner of a frame has the background colour", async () => {
  assert.deepEqual(await renderPixel(0, 0), [243, 239, 233]);
});

test("the chest of a standing figure is drawn in blue", async () => {
  const [red, , blue] = await renderPixel(40, 20);
  assert.ok(blue > 2 * red, `red is ${red} and blue is ${blue}`);
});
