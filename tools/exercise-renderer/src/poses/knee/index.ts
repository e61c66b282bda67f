import { EXERCISES as HOPS } from "./hops";
import { EXERCISES as KNEELING } from "./kneeling";
import { EXERCISES as LONG_SITTING } from "./long-sitting";
import { EXERCISES as PRONE } from "./prone";
import { EXERCISES as SEATED } from "./seated";
import { EXERCISES as STANDING } from "./standing";
import { EXERCISES as STEP } from "./step";
import { EXERCISES as SUPINE } from "./supine";

const EXERCISES = [
  ...HOPS,
  ...KNEELING,
  ...LONG_SITTING,
  ...PRONE,
  ...SEATED,
  ...STANDING,
  ...STEP,
  ...SUPINE,
];

export { EXERCISES };
