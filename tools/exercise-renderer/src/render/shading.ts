// Deferred illustration shading: soft tonal ramp, rim light, cast shadows and tinted contour lines.
// Each output pixel averages 2x2 samples.
import { toWorld } from "../geometry/frame";
import { addScaled, clamp, scale, smoothstep } from "../geometry/vector";
import { COLORS, type Color } from "../palette";
import type { Part } from "../part";
import type { Stage } from "../stage";
import { ContourDetector } from "./contours";
import { type SurfaceBuffers, rasterizeMeshes } from "./rasterizer";
import { ContactShadow, LightShadow } from "./shadows";

type Material = {
  color: Part["color"];
  contactShadow: ContactShadow | undefined;
  contourStrength: number;
  ambientLevel: number;
  depthCueStrength: number;
};

const CONTACT_SHADOW_STRENGTH = 0.4;
const MAX_SMOOTH_DIFFERENCE = 0.006;

class Shader {
  private readonly materials: Material[];
  private readonly contours: ContourDetector;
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
    this.contours = new ContourDetector(
      parts,
      buffers,
      stage.camera.viewHeight
    );
  }

  /** Writes the output row that covers sample rows `row` and `row + 1`. */
  shadeRow(row: number, output: Uint8ClampedArray): void {
    const { width, height, partIndices } = this.buffers;
    const { camera, floorCentre } = this.stage;
    const { colorSum, floorShadow } = this;
    const [red, green, blue] = COLORS.background;
    const sampleSize = camera.viewHeight / height;
    const rowStart = toWorld(camera, [
      (-width / 2) * sampleSize,
      (height / 2 - row) * sampleSize,
      0,
    ]);
    const [floorX, , floorZ] = addScaled(
      rowStart,
      camera.z,
      (floorCentre[1] - rowStart[1]) / camera.z[1]
    );
    const [stepX, , stepZ] = scale(camera.x, sampleSize);
    for (let column = 0; column < width; column += 2) {
      const sample = row * width + column;
      // The sign bit of a part index is set where a sample shows the background.
      const backgroundCount =
        (partIndices[sample] >>> 31) +
        (partIndices[sample + 1] >>> 31) +
        (partIndices[sample + width] >>> 31) +
        (partIndices[sample + width + 1] >>> 31);
      const floorWeight =
        backgroundCount *
        (1 -
          CONTACT_SHADOW_STRENGTH *
            floorShadow.getOcclusion(
              floorX + stepX * column,
              floorZ + stepZ * column
            ));
      colorSum[0] = red * floorWeight;
      colorSum[1] = green * floorWeight;
      colorSum[2] = blue * floorWeight;
      const sampleCount =
        backgroundCount === 4 ? 4 : (
          this.addSamples(column, row, backgroundCount === 0)
        );
      const offset = (((row * width) >> 2) + (column >> 1)) * 3;
      for (let channel = 0; channel < 3; channel++)
        output[offset + channel] = (colorSum[channel] * 255) / sampleCount;
    }
  }

  /** Returns the number of samples in the sum: 2 where a covered pixel's diagonal samples agree, otherwise 4. */
  private addSamples(column: number, row: number, isCovered: boolean): number {
    const { colorSum } = this;
    this.addSample(column, row, 0);
    const firstRed = colorSum[0];
    this.addSample(column + 1, row + 1, 2);
    if (
      isCovered &&
      Math.abs(colorSum[0] - 2 * firstRed) < MAX_SMOOTH_DIFFERENCE
    )
      return 2;
    this.addSample(column + 1, row, 1);
    this.addSample(column, row + 1, 3);
    return 4;
  }

  private addColor(color: Color, factor: number): void {
    for (let channel = 0; channel < 3; channel++)
      this.colorSum[channel] += color[channel] * factor;
  }

  private addSample(column: number, row: number, sampleIndex: number): void {
    const { width, height, depths, partIndices, normals } = this.buffers;
    const sample = row * width + column;
    if (partIndices[sample] < 0) return;

    const { point, normal } = this;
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
    const contour = this.contours.getCoverage(column, row);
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
