import { EXERCISES as MAT } from "./mat";
import { EXERCISES as STANDING } from "./standing";

const EXERCISES = [...MAT, ...STANDING];

export { EXERCISES };
