import {
  type CameraSettings,
  FLAT_HAND,
  type Keyframe,
  type Point,
  type Prop,
  SEATED,
  type Vector,
  extendPosture,
  solveContact,
} from "../../authoring";

const TABLE_HEIGHT = 0.78;

/** Its front edge is just short of the left wrist. */
const SIDE_TABLE: Prop = {
  type: "table",
  position: [0.375, 0, 0.085],
  height: TABLE_HEIGHT,
  width: 0.36,
  depth: 0.6,
  hasPaleTop: true,
};
const FRONT_TABLE: Prop = {
  type: "table",
  position: [0.08, 0, 0.41],
  height: TABLE_HEIGHT,
  width: 0.9,
  depth: 0.6,
  hasPaleTop: true,
};

const HAND_OVER_EDGE = extendPosture(SEATED, {
  leftArm: { flexion: 48, abduction: 14, rotation: -8, elbow: 40 },
});

/** The left forearm points up from FRONT_TABLE, with the palm forwards. */
const ELBOW_ON_TABLE = extendPosture(SEATED, {
  leftArm: {
    flexion: 46,
    abduction: 16,
    rotation: 20,
    elbow: 118,
    thumbToward: [-1, 0, 0],
    hand: FLAT_HAND,
  },
});

/** Rests the left forearm on FRONT_TABLE, with the palm `palmHeight` above it and the back of the hand towards `normal`. */
const restForearm = (
  palmHeight: number,
  normal: Vector,
  palmX = 0.2
): Keyframe =>
  extendPosture(SEATED, {
    leftArm: {
      palm: [palmX, TABLE_HEIGHT + palmHeight, 0.44],
      normal,
      swivel: solveContact("leftElbow", 30, TABLE_HEIGHT),
    },
  });

/** Frames the left hand whether it is open or closed. */
const LEFT_HAND: Point[] = [
  { bone: "leftHand", offset: [0, 0.02, 0] },
  { bone: "leftHand", offset: [0, -0.17, 0] },
  "leftFingertip",
  "leftThumbTip",
];
const THUMB_SIDE_VIEW: CameraSettings = {
  yaw: -62,
  pitch: 5,
  fit: LEFT_HAND,
  padding: 0.025,
};
const PALM_VIEW: CameraSettings = {
  yaw: -22,
  pitch: 5,
  fit: LEFT_HAND,
  padding: 0.025,
};

/** Parts that would be cut by the edge of a hand close-up. */
const PARTS_BEHIND_HAND = [
  "head",
  "hair",
  "neck",
  "shirt",
  "trousers",
  "rightArm",
];

export {
  ELBOW_ON_TABLE,
  FRONT_TABLE,
  HAND_OVER_EDGE,
  LEFT_HAND,
  PALM_VIEW,
  PARTS_BEHIND_HAND,
  SIDE_TABLE,
  THUMB_SIDE_VIEW,
  restForearm,
};
