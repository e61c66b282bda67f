import { spawn } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";

import { lerp } from "../geometry/vector";
import type { Stage } from "../stage";
import { FrameRenderer } from "./frame-renderer";
import { FRAME_RATE, createTimeline } from "./timeline";

const VIDEO_WIDTH = 720;
const DISSOLVE_FRAME_COUNT = 5;
const ENCODER_OPTIONS = [
  "-vf scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p",
  "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1",
  "-c:v libx264 -preset medium -tune animation -crf 25 -g 600 -threads 1 -filter_threads 1",
  "-movflags +faststart -f mp4",
].join(" ");

/** A one-way movement dissolves into its first frame, so that the loop has no jump. */
function createDissolve(
  from: Uint8ClampedArray,
  to: Uint8ClampedArray
): Uint8ClampedArray[] {
  return Array.from({ length: DISSOLVE_FRAME_COUNT }, (_, frameIndex) =>
    from.map((value, index) =>
      lerp(value, to[index], (frameIndex + 1) / (DISSOLVE_FRAME_COUNT + 1))
    )
  );
}

async function encodeVideo(
  frames: Uint8ClampedArray[],
  size: string,
  outputPath: string
): Promise<void> {
  const options = `-y -v error -f rawvideo -pix_fmt rgb24 -s ${size} -r ${FRAME_RATE} -i - ${ENCODER_OPTIONS}`;
  const encoder = spawn("ffmpeg", [...options.split(" "), outputPath], {
    stdio: ["pipe", "inherit", "inherit"],
  });
  await Promise.all([
    once(encoder, "close"),
    pipeline(
      frames.map((frame) => Buffer.from(frame.buffer)),
      encoder.stdin
    ),
  ]);
  if (encoder.exitCode !== 0)
    throw new Error(
      `ffmpeg exited with code ${encoder.exitCode} for outputPath ${outputPath}`
    );
}

/** Writes a looping H.264 video. */
async function writeVideo(stage: Stage, outputPath: string): Promise<void> {
  const renderer = new FrameRenderer(stage, VIDEO_WIDTH);
  const frames: Uint8ClampedArray[] = [];
  for (const moment of createTimeline(stage.exercise))
    frames.push(await renderer.renderPixels(moment));
  if (stage.exercise.timing?.playback === "restart")
    frames.push(...createDissolve(frames[frames.length - 1], frames[0]));
  await encodeVideo(frames, `${renderer.width}x${renderer.height}`, outputPath);
}

export { writeVideo };
