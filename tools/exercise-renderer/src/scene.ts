import type { Exercise } from "./exercise";
import { buildBody } from "./figure/body";
import type { Part } from "./part";
import { type Motion, mirrorFigure } from "./pose/motion";
import type { Figure } from "./pose/types";
import { buildProps } from "./props/props";
import { getCameraOrientation } from "./render/camera";

/** A point in an exercise's playback. */
type Moment = { progress: number; isReturning?: boolean; isMirrored?: boolean };
type Scene = { figure: Figure; parts: Part[] };

const getFigure = (motion: Motion, { progress, isMirrored }: Moment): Figure =>
  isMirrored ? mirrorFigure(motion(progress)) : motion(progress);

function buildScene(
  exercise: Exercise,
  motion: Motion,
  moment: Moment,
  pixelSize: number
): Scene {
  const { camera, props = [], hiddenParts = [], isBarefoot } = exercise;
  const figure = getFigure(motion, moment);
  const viewDirection = getCameraOrientation(camera.yaw, camera.pitch).z;
  const parts = [
    ...buildBody(figure, pixelSize, isBarefoot),
    ...buildProps(props, figure, moment.progress, viewDirection),
  ];
  return {
    figure,
    parts: parts.filter(({ name }) => !hiddenParts.includes(name)),
  };
}

export { type Moment, type Scene, buildScene, getFigure };
