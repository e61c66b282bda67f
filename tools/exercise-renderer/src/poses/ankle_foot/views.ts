import { type Point } from "../../authoring";

const RIGHT_FOOT: Point[] = [
  "rightHeel",
  "rightToe",
  { bone: "rightShank", offset: [0, -0.3, 0] },
];
const BOTH_FEET: Point[] = [...RIGHT_FOOT, "leftHeel", "leftToe"];
const LOWER_LEGS: Point[] = [...BOTH_FEET, "rightKnee", "leftKnee"];

export { BOTH_FEET, LOWER_LEGS, RIGHT_FOOT };
