import { EXERCISES as MAT } from "./mat";
import { EXERCISES as SEATED } from "./seated";
import { EXERCISES as STANDING } from "./standing";
import { EXERCISES as STRETCHES } from "./stretches";
import { EXERCISES as TOES } from "./toes";

const EXERCISES = [...MAT, ...SEATED, ...STANDING, ...STRETCHES, ...TOES];

export { EXERCISES };
