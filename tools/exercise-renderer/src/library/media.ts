// Writes an exercise's media files and records which pose they were rendered from.
import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Exercise } from "../exercise";
import { FrameRenderer } from "../render/frame-renderer";
import { writeVideo } from "../render/video";
import type { Stage } from "../stage";
import { OUTPUT_DIRECTORY } from "./paths";

const HASH_FILE_NAME = "pose.sha256";
/** The hash is moved into place last, so an interrupted render is repeated. */
const FILE_NAMES = [
  "start.webp",
  "end.webp",
  "thumbnail.webp",
  "video.mp4",
  HASH_FILE_NAME,
];
const STILL_WIDTH = 960;
/** Stills are drawn larger and reduced, which smooths their edges and refines their meshes. */
const STILL_RENDER_WIDTH = 1440;
const THUMBNAIL_WIDTH = 320;
const WEBP_OPTIONS = { quality: 86, smartSubsample: true };

/** Sorts keys and rounds numbers, so that field order and floating-point noise do not change a hash. */
function normalizeValue(_: string, value: unknown): unknown {
  if (typeof value === "number") return Math.round(value * 1e5);
  if (typeof value !== "object" || value === null || Array.isArray(value))
    return value;
  return Object.fromEntries(
    Object.entries(value).toSorted(([a], [b]) => (a < b ? -1 : 1))
  );
}

/** Covers the pose data, including the postures and presets that it uses, but not the renderer's code. */
const getPoseHash = (exercise: Exercise): string =>
  createHash("sha256")
    .update(
      JSON.stringify({ ...exercise, skippedChecks: undefined }, normalizeValue)
    )
    .digest("hex");

function isMediaCurrent(exercise: Exercise, mediaDirectory: string): boolean {
  const directory = path.join(mediaDirectory, exercise.id);
  return (
    FILE_NAMES.every((name) => existsSync(path.join(directory, name))) &&
    readFileSync(path.join(directory, HASH_FILE_NAME), "utf8").trim() ===
      getPoseHash(exercise)
  );
}

async function writeFiles(stage: Stage, directory: string): Promise<void> {
  const [start, end] = await new FrameRenderer(
    stage,
    STILL_RENDER_WIDTH
  ).renderStills();
  await start
    .resize(STILL_WIDTH)
    .webp(WEBP_OPTIONS)
    .toFile(path.join(directory, "start.webp"));
  await end
    .clone()
    .resize(STILL_WIDTH)
    .webp(WEBP_OPTIONS)
    .toFile(path.join(directory, "end.webp"));
  await end
    .resize(THUMBNAIL_WIDTH)
    .webp(WEBP_OPTIONS)
    .toFile(path.join(directory, "thumbnail.webp"));
  await writeVideo(stage, path.join(directory, "video.mp4"));
  await writeFile(
    path.join(directory, HASH_FILE_NAME),
    `${getPoseHash(stage.exercise)}\n`
  );
}

/** Renders into a temporary directory and renames, so that no reader or parallel run sees a partial file. */
async function writeMedia(stage: Stage, mediaDirectory: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(
    path.join(OUTPUT_DIRECTORY, "render-")
  );
  try {
    await writeFiles(stage, temporaryDirectory);
    const directory = path.join(mediaDirectory, stage.exercise.id);
    await mkdir(directory, { recursive: true });
    for (const name of FILE_NAMES)
      await rename(
        path.join(temporaryDirectory, name),
        path.join(directory, name)
      );
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

export { getPoseHash, isMediaCurrent, writeMedia };
