// Everything that is constant across the frames of one exercise.
import { type Exercise, getStills } from "./exercise";
import { type Frame, toWorldDirection } from "./geometry/frame";
import {
  UP,
  type Vector,
  ZERO,
  add,
  addScaled,
  clamp,
  createUnitSamples,
  cross,
  lerpVector,
  orthonormalize,
  normalize,
} from "./geometry/vector";
import { type ArrowPath, traceArrows } from "./overlay/arrows";
import { resolvePoint } from "./pose/landmarks";
import { type Motion, createMotion } from "./pose/motion";
import { getFloorHeight } from "./props/props";
import {
  ASPECT_RATIO,
  type Camera,
  fitCamera,
  getCameraOrientation,
} from "./render/camera";
import { type Moment, type Scene, buildScene } from "./scene";

type Stage = {
  exercise: Exercise;
  motion: Motion;
  /** Coarse scenes spread over the movement, for fitting cameras and for the pose checks. */
  sampleScenes: Scene[];
  arrowPaths: ArrowPath[];
  camera: Camera;
  lightCamera: Camera;
  floorCentre: Vector;
};

const COARSE_PIXEL_SIZE = 0.01;
/** The direction towards the key light in camera coordinates. */
const LIGHT_DIRECTION = normalize([0.42, 0.66, 0.62]);

function getSampleMoments(exercise: Exercise): Moment[] {
  const sampleCount = clamp(exercise.keyframes.length * 2 - 1, 3, 7);
  const progressValues = [
    ...new Set([...createUnitSamples(sampleCount), ...getStills(exercise)]),
  ];
  const moments: Moment[] = progressValues.map((progress) => ({ progress }));
  if (exercise.timing?.playback === "alternate")
    moments.push({ progress: 1, isMirrored: true });
  return moments;
}

const getVertexPositions = (scenes: Scene[]): Float32Array[] =>
  scenes.flatMap(({ parts }) => parts.map(({ mesh }) => mesh.positions));

/** Returns the corners of a camera-facing square of half-size `padding` around each point. */
function padPoints(
  points: Vector[],
  orientation: Frame,
  padding: number
): Float32Array {
  const diagonal = add(orientation.x, orientation.y);
  return Float32Array.from(
    points.flatMap((point) => [
      ...addScaled(point, diagonal, padding),
      ...addScaled(point, diagonal, -padding),
    ])
  );
}

function createCamera(
  { camera, cues = [] }: Exercise,
  scenes: Scene[],
  arrowPaths: ArrowPath[]
): Camera {
  const { yaw, pitch, fit, padding = 0.08 } = camera;
  const orientation = getCameraOrientation(yaw, pitch);
  const subject =
    fit ?
      [
        padPoints(
          scenes.flatMap(({ figure }) =>
            fit.map((point) => resolvePoint(figure, point))
          ),
          orientation,
          padding
        ),
      ]
    : getVertexPositions(scenes);
  const arrows = padPoints(
    arrowPaths.flatMap(({ points }) => points),
    orientation,
    0.01
  );
  const hasBreathCue = cues.some(({ type }) => type === "breath");
  const air = padPoints(
    hasBreathCue ?
      scenes.map(({ figure }) =>
        resolvePoint(figure, { bone: "head", offset: [0, 0, 0.3] })
      )
    : [],
    orientation,
    0
  );
  return fitCamera(orientation, [...subject, arrows, air], {
    aspectRatio: ASPECT_RATIO,
    horizontalScale: 1.07,
    verticalScale: 1.12,
  });
}

function createLightCamera(camera: Camera, scenes: Scene[]): Camera {
  const z = toWorldDirection(camera, LIGHT_DIRECTION);
  const y = orthonormalize(UP, z);
  return fitCamera(
    { origin: ZERO, x: cross(y, z), y, z },
    getVertexPositions(scenes),
    { aspectRatio: 1, padding: 0.12 }
  );
}

function createStage(exercise: Exercise): Stage {
  const motion = createMotion(exercise.posture, exercise.keyframes);
  const sampleScenes = getSampleMoments(exercise).map((moment) =>
    buildScene(exercise, motion, moment, COARSE_PIXEL_SIZE)
  );
  const arrowPaths = traceArrows(exercise, motion);
  const camera = createCamera(exercise, sampleScenes, arrowPaths);
  const [centreX, , centreZ] = lerpVector(
    motion(0).bones.pelvis.origin,
    motion(1).bones.pelvis.origin,
    0.5
  );
  return {
    exercise,
    motion,
    sampleScenes,
    arrowPaths,
    camera,
    lightCamera: createLightCamera(camera, sampleScenes),
    floorCentre: [
      centreX,
      getFloorHeight(exercise.props ?? [], motion(0)),
      centreZ,
    ],
  };
}

export { type Stage, createStage };
