import { EXERCISES as PRONE } from "./prone";
import { EXERCISES as SEATED } from "./seated";
import { EXERCISES as SIDE_LYING } from "./side-lying";
import { EXERCISES as STANDING } from "./standing";
import { EXERCISES as STRETCHES } from "./stretches";
import { EXERCISES as SUPINE } from "./supine";

const EXERCISES = [
  ...PRONE,
  ...SEATED,
  ...SIDE_LYING,
  ...STANDING,
  ...STRETCHES,
  ...SUPINE,
];

export { EXERCISES };
