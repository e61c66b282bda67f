import {
  type Arrow,
  type Exercise,
  type Keyframe,
  type LegPose,
  type Prop,
  STANDING_PINNED,
  type Timing,
  type Vector,
  createSteps,
  extendPosture,
} from "../../authoring";

const CORRIDOR_WALL: Prop = {
  type: "wall",
  position: [0.5, 0, 0.1],
  yaw: 90,
  width: 2,
};
const WALL_IN_FRONT: Prop = {
  type: "wall",
  position: [0, 0, 0.55],
  width: 1.9,
};
const FORWARD_ARROW: Arrow = {
  at: { landmark: "pelvis", y: 0.02 },
  offset: [-0.32, 0, 0.25],
  direction: [0, 0, 0.55],
};
const SIDEWAYS_ARROW: Arrow = {
  at: { landmark: "pelvis", y: 0.12 },
  offset: [-0.35, 0, 0],
  direction: [-0.5, 0, 0],
};
const WALK_TIMING: Timing = {
  playback: "restart",
  seconds: 3,
  holdSeconds: 0.3,
  restSeconds: 0.3,
};
const WALKING = extendPosture(STANDING_PINNED, {
  legs: { toeOut: 2 },
  arms: { abduction: 12 },
});

/** Steps along z, centred on the origin. A negative `stepLength` walks backwards. */
function createStraightWalk(
  stepCount: number,
  stepLength: number,
  gait: Parameters<typeof createSteps>[2],
  footOffset = 0.08
): Keyframe[] {
  const getPin = (index: number): Vector => [
    index % 2 === 0 ? -footOffset : footOffset,
    0,
    (index - (stepCount + 1) / 2) * stepLength,
  ];
  return createSteps(
    { right: getPin(0), left: getPin(1) },
    Array.from({ length: stepCount }, (_, index) => [
      index % 2 === 0 ? "right" : "left",
      getPin(index + 2),
    ]),
    gait
  );
}

/** Moves a lifted foot outwards, so that it passes a stance foot on the same line. */
function addSwingClearance(keyframe: Keyframe): Keyframe {
  const offsetLeg = (sign: number, leg: LegPose = {}): LegPose => {
    const [x, y, z] = leg.pin ?? [0, 0, 0];
    return { ...leg, pin: [x + sign * 2.2 * y, y, z] };
  };
  return {
    ...keyframe,
    leftLeg: offsetLeg(1, keyframe.leftLeg),
    rightLeg: offsetLeg(-1, keyframe.rightLeg),
  };
}

/** Moves the pelvis along z, to keep it over the part of the foot that carries the weight. */
function shiftPelvis(keyframe: Keyframe, distance: number): Keyframe {
  const [x, y, z] = keyframe.anchor?.position ?? [0, 0, 0];
  return { ...keyframe, anchor: { position: [x, y, z + distance] } };
}

const EXERCISES: Exercise[] = [
  {
    id: "heel-strike-walk",
    posture: WALKING,
    camera: { yaw: -80 },
    timing: { ...WALK_TIMING, seconds: 2.6 },
    stills: [1 / 3, 2 / 3],
    arrows: [FORWARD_ARROW],
    keyframes: createStraightWalk(3, 0.54, { footRoll: 50, armSwing: 42 }),
  },
  {
    id: "heel-to-toe-walk",
    posture: WALKING,
    camera: { yaw: -72, pitch: 10 },
    props: [CORRIDOR_WALL, { type: "floorLine" }],
    timing: WALK_TIMING,
    arrows: [FORWARD_ARROW],
    keyframes: createStraightWalk(3, 0.285, {}, 0).map(addSwingClearance),
  },
  {
    id: "backward-walk",
    posture: WALKING,
    camera: { yaw: -76 },
    props: [CORRIDOR_WALL],
    timing: WALK_TIMING,
    arrows: [
      {
        at: { landmark: "pelvis", y: 0.02 },
        offset: [-0.32, 0, -0.25],
        direction: [0, 0, -0.55],
      },
    ],
    keyframes: createStraightWalk(3, -0.36, { footRoll: 50, armSwing: 20 }),
  },
  {
    id: "heel-walk",
    posture: extendPosture(WALKING, { legs: { toeLift: 23 } }),
    camera: {
      yaw: -80,
      pitch: 5,
      fit: ["pelvis", "leftHeel", "rightHeel", "leftToe", "rightToe"],
    },
    props: [CORRIDOR_WALL],
    timing: WALK_TIMING,
    arrows: [FORWARD_ARROW],
    keyframes: createStraightWalk(3, 0.26, {
      pelvisHeight: 0.95,
      clearance: 0.015,
      armSwing: 25,
    }).map((keyframe) => shiftPelvis(keyframe, -0.08)),
  },
  {
    id: "toe-walk",
    posture: extendPosture(WALKING, { legs: { heelLift: 36 } }),
    camera: { yaw: -80, pitch: 5 },
    props: [CORRIDOR_WALL],
    timing: WALK_TIMING,
    arrows: [FORWARD_ARROW],
    keyframes: createStraightWalk(3, 0.3, {
      pelvisHeight: 0.98,
      clearance: 0.04,
      armSwing: 25,
    }).map((keyframe) => shiftPelvis(keyframe, 0.06)),
  },
  {
    id: "walk-with-head-turns",
    posture: WALKING,
    camera: { yaw: -14, pitch: 14 },
    props: [CORRIDOR_WALL],
    timing: WALK_TIMING,
    arrows: [
      FORWARD_ARROW,
      {
        around: "crown",
        axis: [0, 1, 0],
        from: [-0.2, 0.16, 0],
        degrees: 140,
        isTwoWay: true,
      },
    ],
    keyframes: createStraightWalk(3, 0.45, { footRoll: 45, armSwing: 35 }).map(
      (keyframe, index, keyframes) => ({
        ...keyframe,
        neck: {
          rotation: 58 * Math.cos((Math.PI * index) / (keyframes.length - 1)),
        },
      })
    ),
  },
  {
    id: "sideways-walk",
    posture: WALKING,
    camera: { yaw: -164 },
    props: [WALL_IN_FRONT],
    timing: WALK_TIMING,
    stills: [0, 0.75],
    arrows: [SIDEWAYS_ARROW],
    keyframes: createSteps({ left: [0.42, 0, 0], right: [0.28, 0, 0] }, [
      ["right", [-0.08, 0, 0]],
      ["left", [0.06, 0, 0]],
      ["right", [-0.44, 0, 0]],
      ["left", [-0.3, 0, 0]],
    ]),
  },
  {
    id: "crossover-walk",
    posture: extendPosture(WALKING, { arms: { abduction: 22 } }),
    camera: { yaw: -164 },
    props: [WALL_IN_FRONT],
    timing: WALK_TIMING,
    stills: [0, 0.75],
    arrows: [SIDEWAYS_ARROW],
    keyframes: createSteps(
      { left: [0.66, 0, 0.1], right: [0.34, 0, -0.12] },
      [
        ["left", [0.16, 0, 0.14]],
        ["right", [-0.16, 0, -0.12]],
        ["left", [-0.34, 0, 0.14]],
        ["right", [-0.66, 0, -0.12]],
      ],
      { clearance: 0.05 }
    ),
  },
];

export { EXERCISES };
