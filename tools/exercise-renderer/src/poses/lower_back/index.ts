import { EXERCISES as QUADRUPED } from "./quadruped";

const EXERCISES = [...QUADRUPED];

export { EXERCISES };
