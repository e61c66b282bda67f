import { EXERCISES as WRIST } from "./wrist";

const EXERCISES = [...WRIST];

export { EXERCISES };
