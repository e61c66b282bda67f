import { EXERCISES as FINGERS } from "./fingers";
import { EXERCISES as STRETCHES } from "./stretches";
import { EXERCISES as THUMB } from "./thumb";
import { EXERCISES as TWO_HANDED } from "./two-handed";
import { EXERCISES as WRIST } from "./wrist";

const EXERCISES = [...FINGERS, ...STRETCHES, ...THUMB, ...TWO_HANDED, ...WRIST];

export { EXERCISES };
