import { EXERCISES as BANDS } from "./bands";

const EXERCISES = [...BANDS];

export { EXERCISES };
