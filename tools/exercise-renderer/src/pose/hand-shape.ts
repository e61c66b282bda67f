// Hand coordinates: fingers along -y, thumb towards +z, back of the hand towards +x.
import {
  RADIANS_PER_DEGREE,
  type Vector,
  add,
  addScaled,
  lerpVector,
  normalize,
  subtract,
} from "../geometry/vector";

/** Flexion of the [metacarpophalangeal, proximal, distal] joints. */
type FingerCurl = readonly [number, number, number];
/** Positions of the [metacarpophalangeal joint, interphalangeal joint, tip]. */
type ThumbJoints = readonly Vector[];
type FingerName = (typeof FINGER_NAMES)[number];
type HandShape = { curls: FingerCurl[]; spread: number; thumb: ThumbJoints };
type HandOptions = Partial<Record<FingerName, FingerCurl>> & {
  curl?: FingerCurl;
  spread?: number;
  thumb?: keyof typeof THUMBS | ThumbJoints;
  thumbTouches?: FingerName;
};

const FINGER_NAMES = ["index", "middle", "ring", "little"] as const;
const FINGERS = [
  {
    knuckle: [0, -0.091, 0.029],
    length: 0.08,
    radius: 0.0098,
    spreadSlope: 0.36,
  },
  {
    knuckle: [0, -0.094, 0.009],
    length: 0.088,
    radius: 0.01,
    spreadSlope: 0.05,
  },
  {
    knuckle: [0, -0.091, -0.011],
    length: 0.082,
    radius: 0.0095,
    spreadSlope: -0.24,
  },
  {
    knuckle: [0, -0.084, -0.03],
    length: 0.066,
    radius: 0.0086,
    spreadSlope: -0.62,
  },
] as const;
const PHALANX_FRACTIONS = [0.46, 0.3, 0.24];
const THUMB_BASE: Vector = [-0.005, -0.02, 0.014];
const THUMB_LENGTHS = [0.044, 0.031, 0.026];
const THUMBS = {
  rest: [
    [-0.008, -0.052, 0.044],
    [-0.01, -0.08, 0.057],
    [-0.01, -0.104, 0.066],
  ],
  beside: [
    [-0.007, -0.055, 0.04],
    [-0.007, -0.084, 0.05],
    [-0.006, -0.11, 0.051],
  ],
  out: [
    [-0.006, -0.041, 0.053],
    [-0.006, -0.051, 0.082],
    [-0.005, -0.054, 0.108],
  ],
  forward: [
    [-0.035, -0.047, 0.031],
    [-0.061, -0.063, 0.035],
    [-0.085, -0.073, 0.036],
  ],
  across: [
    [-0.027, -0.056, 0.026],
    [-0.031, -0.073, 0],
    [-0.023, -0.08, -0.024],
  ],
  wrap: [
    [-0.027, -0.048, 0.04],
    [-0.049, -0.069, 0.042],
    [-0.057, -0.089, 0.028],
  ],
  tipBent: [
    [-0.006, -0.041, 0.053],
    [-0.006, -0.053, 0.081],
    [-0.008, -0.079, 0.081],
  ],
} satisfies Record<string, ThumbJoints>;

/** Returns the knuckle, both interphalangeal joints and the tip of a finger. */
function getFingerJoints(
  { curls, spread }: Omit<HandShape, "thumb">,
  fingerIndex: number
): Vector[] {
  const { knuckle, length, spreadSlope } = FINGERS[fingerIndex];
  const joints: Vector[] = [knuckle];
  let angle = 0;
  for (const [index, fraction] of PHALANX_FRACTIONS.entries()) {
    angle += curls[fingerIndex][index] * RADIANS_PER_DEGREE;
    const direction = normalize([
      -Math.sin(angle),
      -Math.cos(angle),
      spread * spreadSlope,
    ]);
    joints.push(addScaled(joints[index], direction, length * fraction));
  }
  return joints;
}

const moveTowards = (from: Vector, to: Vector, distance: number): Vector =>
  addScaled(from, normalize(subtract(to, from)), distance);

/** Returns the base, both joints and the tip of the thumb, with its bone lengths restored. */
function getThumbJoints(thumb: ThumbJoints): Vector[] {
  const joints = [THUMB_BASE];
  for (const [index, length] of THUMB_LENGTHS.entries())
    joints.push(moveTowards(joints[index], thumb[index], length));
  return joints;
}

/** Forward and backward reaching inverse kinematics (FABRIK). */
function solveThumb(tip: Vector): ThumbJoints {
  let thumb: ThumbJoints = THUMBS.forward;
  for (let iteration = 0; iteration < 12; iteration++) {
    const distal = moveTowards(tip, thumb[1], THUMB_LENGTHS[2]);
    const proximal = moveTowards(distal, thumb[0], THUMB_LENGTHS[1]);
    thumb = getThumbJoints([proximal, distal, tip]).slice(1);
  }
  return thumb;
}

function createHand(options: HandOptions): HandShape {
  const {
    curl = [3, 3, 3],
    spread = 0.2,
    thumb = "rest",
    thumbTouches,
  } = options;
  const fingers = {
    curls: FINGER_NAMES.map((name) => options[name] ?? curl),
    spread,
  };
  if (thumbTouches) {
    const fingertip = getFingerJoints(
      fingers,
      FINGER_NAMES.indexOf(thumbTouches)
    )[3];
    return {
      ...fingers,
      thumb: solveThumb(add(fingertip, [-0.003, 0.013, 0.005])),
    };
  }
  return {
    ...fingers,
    thumb: typeof thumb === "string" ? THUMBS[thumb] : thumb,
  };
}

/** `closure` ranges from 0 (flat) to 1 (closed around a handle). */
const createGrip = (closure: number): HandShape =>
  createHand({
    curl: [3 + 66 * closure, 3 + 82 * closure, 3 + 50 * closure],
    spread: 0.2 * (1 - closure),
    thumb: THUMBS.rest.map((joint, index) =>
      lerpVector(joint, THUMBS.wrap[index], Math.sqrt(closure))
    ),
  });

const FLAT_HAND = createGrip(0);
const RELAXED_HAND = createGrip(0.22);
const GRIPPING_HAND = createGrip(1);
const FIST = createHand({ curl: [85, 100, 60], spread: 0, thumb: "wrap" });
const SPREAD_HAND = createHand({ curl: [0, 0, 0], spread: 1, thumb: "out" });

const THUMB_UP_HAND = createHand({
  curl: [85, 100, 60],
  spread: 0,
  thumb: "out",
});

export {
  FINGERS,
  FIST,
  FLAT_HAND,
  GRIPPING_HAND,
  type HandShape,
  RELAXED_HAND,
  SPREAD_HAND,
  THUMB_UP_HAND,
  createGrip,
  createHand,
  getFingerJoints,
  getThumbJoints,
  solveThumb,
};
