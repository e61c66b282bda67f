import { EXERCISES as MOVEMENTS } from "./movements";

const EXERCISES = [...MOVEMENTS];

export { EXERCISES };
