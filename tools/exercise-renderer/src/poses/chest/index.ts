import { EXERCISES as BREATHING } from "./breathing";
import { EXERCISES as PRESSES } from "./presses";
import { EXERCISES as STRETCHES } from "./stretches";

const EXERCISES = [...BREATHING, ...PRESSES, ...STRETCHES];

export { EXERCISES };
