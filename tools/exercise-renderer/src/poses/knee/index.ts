import { EXERCISES as LYING } from "./lying";
import { EXERCISES as SEATED } from "./seated";

const EXERCISES = [...LYING, ...SEATED];

export { EXERCISES };
