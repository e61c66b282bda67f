import { EXERCISES as GAZE } from "./gaze";
import { EXERCISES as HOLDS } from "./holds";
import { EXERCISES as MOVEMENTS } from "./movements";

const EXERCISES = [...GAZE, ...HOLDS, ...MOVEMENTS];

export { EXERCISES };
