import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { pressButton } from "./controls";
import { test } from "./fixtures";

/** Encodes a silent portrait video, in the container that `fileName` implies, and returns its path. */
async function createVideoFile(fileName, seconds) {
  const path = test.info().outputPath(fileName);
  const source = `testsrc=duration=${seconds}:size=180x320:rate=5`;
  await promisify(execFile)("ffmpeg", [
    "-y",
    "-f",
    "lavfi",
    "-i",
    source,
    "-pix_fmt",
    "yuv420p",
    path,
  ]);
  return path;
}

/** Presses `buttonName`, which opens the media picker, and picks `files`. */
async function pickFiles(page, buttonName, files) {
  const pendingChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await pendingChooser).setFiles(files);
}

export { createVideoFile, pickFiles };
