import type { Part } from "../part";
import type { SurfaceBuffers } from "./rasterizer";

const DEPTH_GAP = 0.014;
const TAP_COUNT = 8;

/** Finds the samples that occlude another part, or their own part across a depth gap. */
class ContourDetector {
  private readonly outlineGroups: Int16Array;
  private readonly tapOffsets: Int32Array;
  private readonly borderWidth: number;

  constructor(
    parts: Part[],
    private readonly buffers: SurfaceBuffers,
    viewHeight: number
  ) {
    const lineWidth = Math.max(
      1,
      (buffers.height / 540) * (viewHeight < 1 ? 1.35 : 1)
    );
    this.outlineGroups = Int16Array.from(parts, ({ outlineGroup }, index) =>
      outlineGroup ?
        parts.findIndex((other) => other.outlineGroup === outlineGroup)
      : index
    );
    this.tapOffsets = Int32Array.from({ length: TAP_COUNT }, (_, index) => {
      const angle = (index * 2 * Math.PI) / TAP_COUNT;
      return (
        Math.round(Math.sin(angle) * lineWidth) * buffers.width +
        Math.round(Math.cos(angle) * lineWidth)
      );
    });
    this.borderWidth = Math.ceil(lineWidth);
  }

  /** Returns the contour line's coverage of a sample, from 0 to 1. */
  getCoverage(column: number, row: number): number {
    const { width, height, depths, partIndices } = this.buffers;
    const { outlineGroups, tapOffsets, borderWidth } = this;
    if (
      column < borderWidth ||
      row < borderWidth ||
      column >= width - borderWidth ||
      row >= height - borderWidth
    )
      return 0;

    const sample = row * width + column;
    const group = outlineGroups[partIndices[sample]];
    const depth = depths[sample];
    let count = 0;
    for (let i = 0; i < TAP_COUNT; i++) {
      const neighbour = sample + tapOffsets[i];
      const gap = depth - depths[neighbour];
      if (partIndices[neighbour] < 0) count++;
      else if (outlineGroups[partIndices[neighbour]] !== group)
        count +=
          gap > 0.004 ? 1
          : gap > -0.004 ? 0.4
          : 0;
      else if (
        gap > DEPTH_GAP &&
        gap > DEPTH_GAP + 2 * Math.abs(depths[sample - tapOffsets[i]] - depth)
      )
        count++;
    }
    return Math.min(1, count / 2);
  }
}

export { ContourDetector };
