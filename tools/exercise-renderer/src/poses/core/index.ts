import { EXERCISES as PLANKS } from "./planks";
import { EXERCISES as QUADRUPED } from "./quadruped";
import { EXERCISES as SUPINE } from "./supine";
import { EXERCISES as UPRIGHT } from "./upright";

const EXERCISES = [...PLANKS, ...QUADRUPED, ...SUPINE, ...UPRIGHT];

export { EXERCISES };
