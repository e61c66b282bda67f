import sharp, { type Sharp } from "sharp";

import { getStills } from "../exercise";
import { drawOverlay, formatOverlay } from "../overlay/overlay";
import { type Moment, buildScene } from "../scene";
import type { Stage } from "../stage";
import { ASPECT_RATIO } from "./camera";
import { type SurfaceBuffers, createSurfaceBuffers } from "./rasterizer";
import { shadeParts } from "./shading";

// Commands are parallelized by process, so each one keeps to a single thread.
sharp.concurrency(1);

/** Renders one exercise at one size. A pose that recurs, as on the way back, is drawn once. */
class FrameRenderer {
  readonly height: number;
  private readonly buffers: SurfaceBuffers;
  private readonly cache = new Map<string, Uint8ClampedArray>();

  constructor(
    private readonly stage: Stage,
    readonly width: number,
    private readonly meshDensity = 1
  ) {
    this.height = Math.round(width / ASPECT_RATIO);
    this.buffers = createSurfaceBuffers(width * 2, this.height * 2);
  }

  /** Returns RGB bytes. */
  async renderPixels(moment: Moment): Promise<Uint8ClampedArray> {
    const sceneKey = `${moment.progress} ${moment.isMirrored ?? false}`;
    const scene = this.cache.get(sceneKey) ?? this.shadeScene(moment);
    this.cache.set(sceneKey, scene);
    const overlay = formatOverlay(this.stage, moment);
    const frame =
      this.cache.get(sceneKey + overlay) ??
      (await drawOverlay(scene, overlay, this.width, this.height));
    this.cache.set(sceneKey + overlay, frame);
    return frame;
  }

  async renderImage(moment: Moment): Promise<Sharp> {
    return sharp(await this.renderPixels(moment), {
      raw: { width: this.width, height: this.height, channels: 3 },
    });
  }

  async renderStills(): Promise<[start: Sharp, end: Sharp]> {
    const [start, end] = getStills(this.stage.exercise);
    // The start picture shows the state that the return movement ends in, such as breathing out.
    return [
      await this.renderImage({ progress: start, isReturning: true }),
      await this.renderImage({ progress: end }),
    ];
  }

  private shadeScene(moment: Moment): Uint8ClampedArray {
    const { exercise, motion, camera } = this.stage;
    const pixelSize = camera.viewHeight / this.height / this.meshDensity;
    return shadeParts(
      buildScene(exercise, motion, moment, pixelSize).parts,
      this.stage,
      this.buffers
    );
  }
}

export { FrameRenderer };
