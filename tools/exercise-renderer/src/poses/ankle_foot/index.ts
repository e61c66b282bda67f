import { EXERCISES as STRETCHES } from "./stretches";

const EXERCISES = [...STRETCHES];

export { EXERCISES };
