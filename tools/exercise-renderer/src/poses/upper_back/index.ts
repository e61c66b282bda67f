import { EXERCISES as MOBILITY } from "./mobility";
import { EXERCISES as PRONE } from "./prone";
import { EXERCISES as PULLS } from "./pulls";

const EXERCISES = [...MOBILITY, ...PRONE, ...PULLS];

export { EXERCISES };
