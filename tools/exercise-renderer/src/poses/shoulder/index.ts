import { EXERCISES as ACTIVE } from "./active";
import { EXERCISES as ASSISTED } from "./assisted";
import { EXERCISES as BANDS } from "./bands";
import { EXERCISES as ISOMETRICS } from "./isometrics";
import { EXERCISES as STICK } from "./stick";
import { EXERCISES as STRENGTHENING } from "./strengthening";
import { EXERCISES as STRETCHES } from "./stretches";

const EXERCISES = [
  ...ACTIVE,
  ...ASSISTED,
  ...BANDS,
  ...ISOMETRICS,
  ...STICK,
  ...STRENGTHENING,
  ...STRETCHES,
];

export { EXERCISES };
