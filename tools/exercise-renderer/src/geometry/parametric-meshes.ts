import { type Mesh, createMesh } from "./mesh";
import {
  type Vector,
  add,
  addScaled,
  cross,
  lerp,
  normalize,
  orthonormalize,
  scale,
  subtract,
} from "./vector";

type Vertex = { position: Vector; normal: Vector };
type RibbonSection = { centre: Vector; widthAxis: Vector; halfWidth: number };

/** Builds a closed surface from rings of `columnCount` vertices. */
function buildGridMesh(
  rowCount: number,
  columnCount: number,
  getVertex: (row: number, column: number) => Vertex
): Mesh {
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const { position, normal } = getVertex(row, column);
      positions.push(...position);
      normals.push(...normal);
      const current = row * columnCount + column;
      const next = row * columnCount + ((column + 1) % columnCount);
      if (row > 0)
        indices.push(
          current,
          next,
          next - columnCount,
          current,
          next - columnCount,
          current - columnCount
        );
      if ((row === 0 || row === rowCount - 1) && column > 1)
        indices.push(row * columnCount, current - 1, current);
    }
  }
  return createMesh(positions, normals, indices);
}

function buildRoundedBox(
  centre: Vector,
  halfSize: Vector,
  radius: number
): Mesh {
  const stepCount = radius > 0.025 ? 14 : 6;
  const getAngle = (index: number): number =>
    (Math.floor(index / stepCount) + (index % stepCount) / (stepCount - 1)) *
    (Math.PI / 2);
  return buildGridMesh(stepCount * 2, stepCount * 4, (row, column) => {
    const polar = getAngle(row);
    const azimuth = getAngle(column);
    const quadrant = Math.floor(column / stepCount);
    const normal: Vector = [
      Math.sin(polar) * Math.cos(azimuth),
      Math.cos(polar),
      Math.sin(polar) * Math.sin(azimuth),
    ];
    const corner: Vector = [
      (quadrant === 0 || quadrant === 3 ? 1 : -1) * (halfSize[0] - radius),
      (row < stepCount ? 1 : -1) * (halfSize[1] - radius),
      (quadrant < 2 ? 1 : -1) * (halfSize[2] - radius),
    ];
    return { position: addScaled(add(centre, corner), normal, radius), normal };
  });
}

const getTangent = (points: Vector[], index: number): Vector =>
  normalize(
    subtract(
      points[Math.min(index + 1, points.length - 1)],
      points[Math.max(index - 1, 0)]
    )
  );

function buildRibbon(sections: RibbonSection[], halfThickness: number): Mesh {
  const segmentCount = 12;
  const centres = sections.map(({ centre }) => centre);
  return buildGridMesh(sections.length, segmentCount, (row, column) => {
    const { centre, widthAxis, halfWidth } = sections[row];
    const faceNormal = normalize(cross(getTangent(centres, row), widthAxis));
    const angle = (column / segmentCount) * Math.PI * 2;
    const edge = addScaled(centre, widthAxis, Math.cos(angle) * halfWidth);
    return {
      position: addScaled(edge, faceNormal, Math.sin(angle) * halfThickness),
      normal: normalize(
        addScaled(
          scale(widthAxis, Math.cos(angle) * 0.4),
          faceNormal,
          Math.sin(angle)
        )
      ),
    };
  });
}

function buildTube(
  points: Vector[],
  startRadius: number,
  endRadius = startRadius
): Mesh {
  const segmentCount = 24;
  // Any direction that no tube is parallel to; it is transported from ring to ring.
  let reference: Vector = [0.83, 0.13, 0.54];
  return buildGridMesh(points.length, segmentCount, (row, column) => {
    const tangent = getTangent(points, row);
    reference = orthonormalize(reference, tangent);
    const angle = (column / segmentCount) * Math.PI * 2;
    const normal = addScaled(
      scale(reference, Math.cos(angle)),
      cross(tangent, reference),
      Math.sin(angle)
    );
    const radius = lerp(startRadius, endRadius, row / (points.length - 1));
    return { position: addScaled(points[row], normal, radius), normal };
  });
}

export { type RibbonSection, buildRibbon, buildRoundedBox, buildTube };
