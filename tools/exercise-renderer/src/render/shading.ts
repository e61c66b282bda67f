// Deferred illustration shading: soft tonal ramp, rim light, cast shadows and tinted contour lines.
// Each output pixel averages 2x2 samples.
import { clamp, smoothstep } from "../geometry/vector";
import { COLORS, type Color } from "../palette";
import type { Part } from "../part";
import type { Stage } from "../stage";
import { type SurfaceBuffers, rasterizeMeshes } from "./rasterizer";
import { ContactShadow, LightShadow } from "./shadows";

type Material = {
  color: Part["color"];
  contactShadow: ContactShadow | undefined;
  contourStrength: number;
  ambientLevel: number;
  depthCueStrength: number;
};

const CONTOUR_DEPTH_GAP = 0.014;
const CONTOUR_TAP_COUNT = 8;
const CONTACT_SHADOW_STRENGTH = 0.4;

function createContourOffsets(
  lineWidth: number,
  rowLength: number
): Int32Array {
  return Int32Array.from({ length: CONTOUR_TAP_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / CONTOUR_TAP_COUNT;
    return (
      Math.round(Math.sin(angle) * lineWidth) * rowLength +
      Math.round(Math.cos(angle) * lineWidth)
    );
  });
}

class Shader {
  private readonly materials: Material[];
  private readonly outlineGroups: Int16Array;
  private readonly contourOffsets: Int32Array;
  private readonly borderWidth: number;
  private readonly floorShadow: ContactShadow;
  private readonly lightShadow: LightShadow;
  // Scratch values, reused for every sample.
  private readonly point: [number, number, number] = [0.5, 0.5, 0.5];
  private readonly normal: [number, number, number] = [0.5, 0.5, 0.5];
  private readonly colorSum = new Float64Array(3);

  constructor(
    parts: Part[],
    private readonly stage: Stage,
    private readonly buffers: SurfaceBuffers
  ) {
    const [centreX, floorHeight, centreZ] = stage.floorCentre;
    const casters = parts.filter(
      ({ groundHeight }) => groundHeight !== floorHeight
    );
    const meshesOnBed = casters
      .filter(({ name }) => name !== "bed")
      .map(({ mesh }) => mesh);
    this.floorShadow = new ContactShadow(
      casters.map(({ mesh }) => mesh),
      stage.floorCentre
    );
    this.lightShadow = new LightShadow(
      casters.filter(({ name }) => name !== "wall").map(({ mesh }) => mesh),
      stage.lightCamera
    );
    this.materials = parts.map(({ name, color, isProp, groundHeight }) => ({
      color,
      contactShadow:
        groundHeight === undefined ? undefined
        : groundHeight === floorHeight ? this.floorShadow
        : new ContactShadow(meshesOnBed, [centreX, groundHeight, centreZ]),
      contourStrength:
        groundHeight !== undefined ? 0.16
        : isProp ? 0.3
        : 0.46,
      ambientLevel:
        name === "wall" ? 0.76
        : isProp ? 0.6
        : 0.51,
      depthCueStrength: name === "trousers" ? 0.26 : 0,
    }));
    this.outlineGroups = Int16Array.from(parts, ({ outlineGroup }, index) =>
      outlineGroup ?
        parts.findIndex((other) => other.outlineGroup === outlineGroup)
      : index
    );
    const lineWidth = Math.max(
      1,
      (buffers.height / 540) * (stage.camera.viewHeight < 1 ? 1.35 : 1)
    );
    this.contourOffsets = createContourOffsets(lineWidth, buffers.width);
    this.borderWidth = Math.ceil(lineWidth);
  }

  /** Writes the output row that covers sample rows `row` and `row + 1`. */
  shadeRow(row: number, output: Uint8ClampedArray): void {
    const { width, partIndices } = this.buffers;
    const { colorSum } = this;
    for (let column = 0; column < width; column += 2) {
      const sample = row * width + column;
      colorSum[0] = colorSum[1] = colorSum[2] = 0;
      const isBackground =
        (partIndices[sample] &
          partIndices[sample + 1] &
          partIndices[sample + width] &
          partIndices[sample + width + 1]) <
        0;
      if (isBackground) this.addBackground(column, row, 4);
      else
        for (let index = 0; index < 4; index++)
          this.addSample(column + (index & 1), row + (index >> 1), index);
      const offset = ((row * width) / 4 + column / 2) * 3;
      for (let channel = 0; channel < 3; channel++)
        output[offset + channel] = (colorSum[channel] * 255) / 4;
    }
  }

  private addBackground(column: number, row: number, weight: number): void {
    const { origin, x: right, y: up, z: view, viewHeight } = this.stage.camera;
    const { width, height } = this.buffers;
    const x = ((column - width / 2) * viewHeight) / height;
    const y = ((height / 2 - row) * viewHeight) / height;
    const depth = (this.stage.floorCentre[1] - origin[1] - up[1] * y) / view[1];
    const occlusion = this.floorShadow.getOcclusion(
      origin[0] + right[0] * x + up[0] * y + view[0] * depth,
      origin[2] + right[2] * x + up[2] * y + view[2] * depth
    );
    this.addColor(
      COLORS.background,
      weight * (1 - occlusion * CONTACT_SHADOW_STRENGTH)
    );
  }

  private addColor(color: Color, factor: number): void {
    for (let channel = 0; channel < 3; channel++)
      this.colorSum[channel] += color[channel] * factor;
  }

  private addSample(column: number, row: number, sampleIndex: number): void {
    const { width, height, depths, partIndices, normals } = this.buffers;
    const sample = row * width + column;
    if (partIndices[sample] < 0) return this.addBackground(column, row, 1);

    const { point, normal, borderWidth } = this;
    const { origin, x: right, y: up, z: view, viewHeight } = this.stage.camera;
    const x = ((column - width / 2) * viewHeight) / height;
    const y = ((height / 2 - row) * viewHeight) / height;
    for (let axis = 0; axis < 3; axis++) {
      point[axis] =
        origin[axis] +
        right[axis] * x +
        up[axis] * y +
        view[axis] * depths[sample];
      normal[axis] = normals[sample * 3 + axis];
    }
    const material = this.materials[partIndices[sample]];
    const isInterior =
      column >= borderWidth &&
      row >= borderWidth &&
      column < width - borderWidth &&
      row < height - borderWidth;
    const contour = isInterior ? this.getContourCoverage(sample) : 0;
    const color =
      typeof material.color === "function" ?
        material.color(point)
      : material.color;
    if (!material.contactShadow)
      return this.addLitColor(material, color, contour, sampleIndex);

    const occlusion =
      material.contactShadow.getOcclusion(point[0], point[2]) *
      Math.max(normal[1], 0);
    this.addColor(
      color,
      (0.8 + 0.2 * normal[1]) *
        (1 - contour * material.contourStrength) *
        (1 - occlusion * CONTACT_SHADOW_STRENGTH)
    );
  }

  private addLitColor(
    material: Material,
    color: Color,
    contour: number,
    sampleIndex: number
  ): void {
    const { point, normal } = this;
    const { y: up, z: view } = this.stage.camera;
    const light = this.stage.lightCamera.z;
    const incidence =
      normal[0] * light[0] + normal[1] * light[1] + normal[2] * light[2];
    const facing =
      normal[0] * view[0] + normal[1] * view[1] + normal[2] * view[2];
    const upward = normal[0] * up[0] + normal[1] * up[1] + normal[2] * up[2];
    const visibility =
      1 - 0.7 * this.lightShadow.getOcclusion(point, normal, sampleIndex);
    const diffuse =
      (0.6 * smoothstep(-0.3, 0.95, incidence) +
        0.4 * smoothstep(0.15, 0.5, incidence)) *
      visibility;
    const rim = smoothstep(0.6, 0.05, facing) * (0.6 + 0.4 * upward);
    const sheen =
      (0.07 * smoothstep(0.5, 1, incidence) * visibility + 0.06 * rim) *
      (1 - contour);
    const maxChannel = Math.max(color[0], color[1], color[2]);
    // In lateral views the near leg is lightened and the far leg darkened.
    const depthCue =
      1 +
      material.depthCueStrength *
        (1 - maxChannel) *
        clamp(point[0] * view[0] * 14, -1, 1);
    const factor = (1 - contour * material.contourStrength) * depthCue;
    for (let channel = 0; channel < 3; channel++) {
      // Weak channels darken more than the dominant one, so shadows gain saturation.
      const shadowLevel =
        material.ambientLevel + (0.22 * color[channel]) / maxChannel;
      this.colorSum[channel] +=
        (color[channel] * (shadowLevel + (1.01 - shadowLevel) * diffuse) +
          sheen) *
        factor;
    }
  }

  /** Returns coverage from 0 to 1: the sample occludes another part, or its own part across a depth gap. */
  private getContourCoverage(sample: number): number {
    const { depths, partIndices } = this.buffers;
    const { outlineGroups, contourOffsets } = this;
    const group = outlineGroups[partIndices[sample]];
    const depth = depths[sample];
    let count = 0;
    for (let i = 0; i < CONTOUR_TAP_COUNT; i++) {
      const neighbour = sample + contourOffsets[i];
      const gap = depth - depths[neighbour];
      if (partIndices[neighbour] < 0) count++;
      else if (outlineGroups[partIndices[neighbour]] !== group)
        count +=
          gap > 0.004 ? 1
          : gap > -0.004 ? 0.4
          : 0;
      else if (
        gap > CONTOUR_DEPTH_GAP &&
        gap >
          CONTOUR_DEPTH_GAP +
            2 * Math.abs(depths[sample - contourOffsets[i]] - depth)
      )
        count++;
    }
    return Math.min(1, count / 2);
  }
}

/** Returns RGB bytes at half the width and height of `buffers`. */
function shadeParts(
  parts: Part[],
  stage: Stage,
  buffers: SurfaceBuffers
): Uint8ClampedArray {
  rasterizeMeshes(
    parts.map(({ mesh }) => mesh),
    stage.camera,
    buffers
  );
  const shader = new Shader(parts, stage, buffers);
  const output = new Uint8ClampedArray(
    ((buffers.width * buffers.height) / 4) * 3
  );
  for (let row = 0; row < buffers.height; row += 2)
    shader.shadeRow(row, output);
  return output;
}

export { shadeParts };
