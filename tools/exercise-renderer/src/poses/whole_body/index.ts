import { EXERCISES as TRANSFERS } from "./transfers";

const EXERCISES = [...TRANSFERS];

export { EXERCISES };
