import { EXERCISES as MOVEMENTS } from "./movements";
import { EXERCISES as STRENGTHENING } from "./strengthening";

const EXERCISES = [...MOVEMENTS, ...STRENGTHENING];

export { EXERCISES };
