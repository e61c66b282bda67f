// Soft contact shadows and the key light's shadow map. Both yield occlusion from 0 to 1.
import type { Camera } from "./camera";
import { renderDepthMap } from "./rasterizer";
import type { Mesh } from "../geometry/mesh";
import { type Vector, clamp, dot, lerp } from "../geometry/vector";

const GROUND_SIZE = 256;
const GROUND_EXTENT = 3.4;
const GROUND_LAYERS = [
  { falloffHeight: 0.035, blurRadius: 1, weight: 0.45 },
  { falloffHeight: 0.2, blurRadius: 3, weight: 0.35 },
  { falloffHeight: 1.5, blurRadius: 7, weight: 0.35 },
];
const LIGHT_SIZE = 512;
const TAP_COUNT = 8;
const PENUMBRA_RADIUS = 0.018;
const NORMAL_BIAS = 0.012;

/** A horizontal box blur whose result is transposed. */
function blurRows(
  source: Float32Array,
  result: Float32Array,
  radius: number
): void {
  const weight = 1 / (2 * radius + 1);
  for (let row = 0; row < GROUND_SIZE; row++) {
    let sum = 0;
    for (let column = -radius; column < GROUND_SIZE; column++) {
      if (column + radius < GROUND_SIZE)
        sum += source[row * GROUND_SIZE + column + radius];
      if (column > radius)
        sum -= source[row * GROUND_SIZE + column - radius - 1];
      if (column >= 0) result[column * GROUND_SIZE + row] = sum * weight;
    }
  }
}

class ContactShadow {
  private readonly occlusion = new Float32Array(GROUND_SIZE * GROUND_SIZE);

  /** `centre` is the middle of the shadowed area, on the surface that receives the shadow. */
  constructor(
    casters: Mesh[],
    private readonly centre: Vector
  ) {
    const camera: Camera = {
      origin: centre,
      x: [1, 0, 0],
      y: [0, 0, -1],
      z: [0, -1, 0],
      viewHeight: GROUND_EXTENT,
    };
    const depths = renderDepthMap(casters, camera, GROUND_SIZE);
    const layer = new Float32Array(depths.length);
    const transposed = new Float32Array(depths.length);
    for (const { falloffHeight, blurRadius, weight } of GROUND_LAYERS) {
      for (let i = 0; i < layer.length; i++)
        layer[i] =
          depths[i] < -5 ? 0 : Math.exp(Math.min(depths[i], 0) / falloffHeight);
      // Three box blurs approximate a Gaussian.
      for (let pass = 0; pass < 3; pass++) {
        blurRows(layer, transposed, blurRadius);
        blurRows(transposed, layer, blurRadius);
      }
      for (let i = 0; i < layer.length; i++)
        this.occlusion[i] += layer[i] * weight;
    }
  }

  getOcclusion(x: number, z: number): number {
    const { occlusion, centre } = this;
    const u = ((x - centre[0]) / GROUND_EXTENT + 0.5) * GROUND_SIZE;
    const v = ((z - centre[2]) / GROUND_EXTENT + 0.5) * GROUND_SIZE;
    if (!(u >= 0 && v >= 0 && u < GROUND_SIZE - 1 && v < GROUND_SIZE - 1))
      return 0;
    const index = (v | 0) * GROUND_SIZE + (u | 0);
    const t = u - (u | 0);
    return lerp(
      lerp(occlusion[index], occlusion[index + 1], t),
      lerp(
        occlusion[index + GROUND_SIZE],
        occlusion[index + GROUND_SIZE + 1],
        t
      ),
      v - (v | 0)
    );
  }
}

class LightShadow {
  private readonly depths: Float32Array;
  private readonly tapOffsets: Int32Array;
  /** Three rows of an affine transform from world coordinates to [column, row, depth]. */
  private readonly projection: Float64Array;

  constructor(casters: Mesh[], camera: Camera) {
    const pixelsPerMetre = LIGHT_SIZE / camera.viewHeight;
    this.depths = renderDepthMap(casters, camera, LIGHT_SIZE);
    // The four samples of a pixel use interleaved taps of one Vogel disc.
    this.tapOffsets = Int32Array.from({ length: TAP_COUNT * 4 }, (_, index) => {
      const radius =
        Math.sqrt((index + 0.5) / (TAP_COUNT * 4)) *
        PENUMBRA_RADIUS *
        pixelsPerMetre;
      const angle = (index >> 2) * 2.39996 + (index & 3) * (Math.PI / 2);
      return (
        Math.round(Math.sin(angle) * radius) * LIGHT_SIZE +
        Math.round(Math.cos(angle) * radius)
      );
    });
    const rows: [axis: Vector, factor: number, offset: number][] = [
      [camera.x, pixelsPerMetre, LIGHT_SIZE / 2 + 0.5],
      [camera.y, -pixelsPerMetre, LIGHT_SIZE / 2 + 0.5],
      [camera.z, 1, 0.008],
    ];
    this.projection = Float64Array.from(
      rows.flatMap(([axis, factor, offset]) => [
        ...axis.map((value) => value * factor),
        offset - dot(camera.origin, axis) * factor,
      ])
    );
  }

  getOcclusion(point: Vector, normal: Vector, sampleIndex: number): number {
    const { depths, tapOffsets, projection: p } = this;
    const x = point[0] + normal[0] * NORMAL_BIAS;
    const y = point[1] + normal[1] * NORMAL_BIAS;
    const z = point[2] + normal[2] * NORMAL_BIAS;
    const column = (x * p[0] + y * p[1] + z * p[2] + p[3]) | 0;
    const row = (x * p[4] + y * p[5] + z * p[6] + p[7]) | 0;
    const depth = x * p[8] + y * p[9] + z * p[10] + p[11];
    let sum = 0;
    for (let tap = sampleIndex; tap < tapOffsets.length; tap += 4) {
      const index =
        (row * LIGHT_SIZE + column + tapOffsets[tap]) &
        (LIGHT_SIZE * LIGHT_SIZE - 1);
      sum += clamp((depths[index] - depth) * 40, 0, 1);
    }
    return sum / TAP_COUNT;
  }
}

export { ContactShadow, LightShadow };
