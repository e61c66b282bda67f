import { EXERCISES as CONTRACTIONS } from "./contractions";
import { EXERCISES as RELAXATION } from "./relaxation";

const EXERCISES = [...CONTRACTIONS, ...RELAXATION];

export { EXERCISES };
