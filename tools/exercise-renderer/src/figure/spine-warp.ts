import type { Field } from "../geometry/distance-fields";
import { type Frame, translateFrame } from "../geometry/frame";
import { ZERO, add, scale, smoothstep } from "../geometry/vector";
import { SPINE_OFFSETS } from "../pose/proportions";
import type { Bones } from "../pose/types";

type SpineFrames = Record<"pelvis" | "lumbar" | "thoracic" | "chest", Frame>;

/** Per segment: the rest pose's origin, three axes, and the rest height of the joint. */
const COEFFICIENT_COUNT = 13;

const getSpineFrames = ({
  pelvis,
  lumbar,
  thoracic,
  chest,
}: Bones): SpineFrames => ({ pelvis, lumbar, thoracic, chest });

function getCoefficients(frames: SpineFrames): Float64Array {
  let restOrigin = ZERO;
  const segments = (["pelvis", "lumbar", "thoracic", "chest"] as const).flatMap(
    (name) => {
      restOrigin = add(
        restOrigin,
        name === "pelvis" ? ZERO : SPINE_OFFSETS[name]
      );
      const { origin, x, y, z } = translateFrame(
        frames[name],
        scale(restOrigin, -1)
      );
      return [...origin, ...x, ...y, ...z, restOrigin[1]];
    }
  );
  return Float64Array.from(segments);
}

/** Bends `restField`, defined around a straight spine, along the posed spine. */
function warpAlongSpine(restField: Field, frames: SpineFrames): Field {
  const c = getCoefficients(frames);
  return (x, y, z) => {
    let restX = 0;
    let restY = 0;
    let restZ = 0;
    for (let i = 0; i < c.length; i += COEFFICIENT_COUNT) {
      const dx = x - c[i];
      const dy = y - c[i + 1];
      const dz = z - c[i + 2];
      const localY = dx * c[i + 6] + dy * c[i + 7] + dz * c[i + 8];
      const weight =
        i === 0 ? 1 : smoothstep(-0.11, 0.11, (localY + restY) / 2 - c[i + 12]);
      restX += (dx * c[i + 3] + dy * c[i + 4] + dz * c[i + 5] - restX) * weight;
      restY += (localY - restY) * weight;
      restZ +=
        (dx * c[i + 9] + dy * c[i + 10] + dz * c[i + 11] - restZ) * weight;
    }
    return restField(restX, restY, restZ);
  };
}

export { type SpineFrames, getSpineFrames, warpAlongSpine };
