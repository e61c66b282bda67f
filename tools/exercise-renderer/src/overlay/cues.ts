// Wordless symbols for efforts that a pose cannot show. `effort` runs from 0 at the start picture to 1 at the end picture.
import type { Cue } from "../exercise";
import {
  VIEW_BOX,
  formatArrow,
  formatPoints,
  formatWithHalo,
  projectPoint,
} from "./svg";
import { toWorld } from "../geometry/frame";
import {
  type Vector,
  ZERO,
  add,
  addScaled,
  createUnitSamples,
  lerp,
  normalize,
  subtract,
} from "../geometry/vector";
import { HEX_COLORS } from "../palette";
import { getLandmarkCentre, resolvePoint } from "../pose/landmarks";
import type { Motion } from "../pose/motion";
import type { Figure, Landmark } from "../pose/types";
import type { Camera } from "../render/camera";

type CueContext = {
  motion: Motion;
  progress: number;
  figure: Figure;
  camera: Camera;
  effort: number;
  isReturning: boolean;
};

const setOpacity = (opacity: number, content: string): string =>
  `<g opacity="${opacity.toFixed(2)}">${content}</g>`;

const getScreenDirection = (camera: Camera, direction: Vector): Vector =>
  normalize(
    subtract(projectPoint(camera, direction), projectPoint(camera, ZERO))
  );

const formatRing = ([x, y]: Vector, radius: number): string =>
  formatWithHalo(
    `circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(1)}"`,
    HEX_COLORS.amber,
    3
  );

/** An arrow that approaches a bar: pushing against something that does not move. */
function formatPress(point: Vector, direction: Vector, effort: number): string {
  const tip = addScaled(point, direction, -lerp(20, 6, effort));
  const bar = [-19, 19].map((distance) =>
    addScaled(point, [-direction[1], direction[0], 0], distance)
  );
  return (
    formatArrow([addScaled(tip, direction, -58), tip], {
      size: lerp(1, 1.3, effort),
    }) +
    setOpacity(
      effort,
      formatWithHalo(
        `polyline points="${formatPoints(bar)}"`,
        HEX_COLORS.amber,
        5
      )
    )
  );
}

/** A ring with four arrows, which point inwards for a contraction and outwards for a release. */
function formatContraction(
  centre: Vector,
  restRadius: number,
  isRelease: boolean,
  effort: number
): string {
  const radius = restRadius * lerp(1, 0.68, isRelease ? 1 - effort : effort);
  const arrows = [1, 3, 5, 7].map((octant) => {
    const direction: Vector = [
      Math.cos((octant * Math.PI) / 4),
      Math.sin((octant * Math.PI) / 4),
      0,
    ];
    const inward = [radius + 36, radius + 7].map((distance) =>
      addScaled(centre, direction, distance)
    );
    return formatArrow(isRelease ? inward.toReversed() : inward, {
      size: 0.68,
    });
  });
  return formatRing(centre, radius) + setOpacity(effort, arrows.join(""));
}

/** A ring at the base of the pelvis, with chevrons towards the head for a lift or the feet for a release. */
function formatPelvicFloor(
  isRelease: boolean,
  { figure, camera, effort }: CueContext
): string {
  const { pelvis } = figure.bones;
  const lift = isRelease ? 1 - effort : effort;
  const centre = projectPoint(
    camera,
    toWorld(pelvis, [0, lerp(-0.035, 0.015, lift), 0])
  );
  const radius =
    Math.max(30, (0.085 * VIEW_BOX.height) / camera.viewHeight) *
    lerp(1, 0.62, lift);
  const [x, y] = getScreenDirection(camera, pelvis.y);
  const direction: Vector = isRelease ? [-x, -y, 0] : [x, y, 0];
  const chevrons = [0, 1, 2].map((index) => {
    const tip = addScaled(centre, direction, radius + 20 + index * 15 * effort);
    const [left, right] = [-15, 15].map((distance) =>
      addScaled(addScaled(tip, direction, -11), [-y, x, 0], distance)
    );
    return formatWithHalo(
      `polyline points="${formatPoints([left, tip, right])}"`,
      HEX_COLORS.amber,
      4
    );
  });
  return formatRing(centre, radius) + setOpacity(effort, chevrons.join(""));
}

/** Three streams of air that enter the nose or leave the mouth. */
function formatBreath(
  isInhaling: boolean,
  { figure, camera }: CueContext
): string {
  const opening = projectPoint(
    camera,
    getLandmarkCentre(figure, isInhaling ? "nose" : "mouth")
  );
  const { head } = figure.bones;
  const direction = getScreenDirection(
    camera,
    addScaled(head.z, head.y, -0.25)
  );
  return [-1, 0, 1]
    .map((lane) => {
      const outward = createUnitSamples(9).map((t) =>
        addScaled(
          addScaled(opening, direction, 18 + 56 * t),
          [-direction[1], direction[0], 0],
          lane * (14 + 15 * t * t)
        )
      );
      return formatArrow(isInhaling ? outward.toReversed() : outward, {
        color: HEX_COLORS.air,
        size: 0.52,
      });
    })
    .join("");
}

/** The line that a landmark has drawn so far. */
function formatTrail(
  landmark: Landmark,
  { motion, progress, camera }: CueContext
): string {
  const samples = [
    ...createUnitSamples(49).filter((sample) => sample < progress),
    progress,
  ];
  const points = samples.map((sample) =>
    projectPoint(camera, getLandmarkCentre(motion(sample), landmark))
  );
  return formatWithHalo(
    `polyline points="${formatPoints(points)}"`,
    HEX_COLORS.amber,
    5
  );
}

/** A stopwatch in the top right corner. */
const formatHold = (): string =>
  formatWithHalo(
    `path d="M668 38a21 21 0 1 0 0.01 0M668 47v12l8 6M661 29h14M668 29v8"`,
    HEX_COLORS.amber,
    4.5
  );

function formatCue(cue: Cue, context: CueContext): string {
  const { figure, camera, effort, isReturning } = context;
  switch (cue.type) {
    case "press":
      return formatPress(
        projectPoint(
          camera,
          add(resolvePoint(figure, cue.at), cue.offset ?? ZERO)
        ),
        getScreenDirection(camera, cue.direction),
        effort
      );
    case "tighten":
    case "release": {
      const centre = projectPoint(
        camera,
        add(resolvePoint(figure, cue.at), cue.offset ?? ZERO)
      );
      return formatContraction(
        centre,
        ((cue.radius ?? 0.085) * VIEW_BOX.height) / camera.viewHeight,
        cue.type === "release",
        effort
      );
    }
    case "pelvicFloor":
      return formatPelvicFloor(cue.action === "release", context);
    case "breath":
      return formatBreath((cue.phase === "in") !== isReturning, context);
    case "gaze": {
      const target = resolvePoint(
        figure,
        effort > 0.5 ? (cue.endAt ?? cue.at) : cue.at
      );
      const eyes = getLandmarkCentre(figure, "eyes");
      const line = [0.3, 0.92].map((t) =>
        projectPoint(camera, addScaled(eyes, subtract(target, eyes), t))
      );
      return `<polyline points="${formatPoints(line)}" stroke="${HEX_COLORS.air}" stroke-width="6" stroke-dasharray="0.1 13"/>`;
    }
    case "trail":
      return formatTrail(cue.landmark, context);
    case "hold":
      return setOpacity(effort ** 4, formatHold());
  }
}

export { formatCue };
