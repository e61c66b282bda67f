import { EXERCISES as PRONE } from "./prone";
import { EXERCISES as QUADRUPED } from "./quadruped";
import { EXERCISES as SEATED } from "./seated";
import { EXERCISES as STANDING } from "./standing";
import { EXERCISES as SUPINE } from "./supine";

const EXERCISES = [...PRONE, ...QUADRUPED, ...SEATED, ...STANDING, ...SUPINE];

export { EXERCISES };
