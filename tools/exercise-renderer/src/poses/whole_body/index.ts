import { EXERCISES as BED } from "./bed";
import { EXERCISES as DYNAMIC_BALANCE } from "./dynamic-balance";
import { EXERCISES as OBSTACLES } from "./obstacles";
import { EXERCISES as REPOSITIONING } from "./repositioning";
import { EXERCISES as SEATED } from "./seated";
import { EXERCISES as STATIC_BALANCE } from "./static-balance";
import { EXERCISES as TRANSFERS } from "./transfers";
import { EXERCISES as TURNING } from "./turning";
import { EXERCISES as WALKING } from "./walking";
import { EXERCISES as WALKING_AIDS } from "./walking-aids";

const EXERCISES = [
  ...BED,
  ...DYNAMIC_BALANCE,
  ...OBSTACLES,
  ...REPOSITIONING,
  ...SEATED,
  ...STATIC_BALANCE,
  ...TRANSFERS,
  ...TURNING,
  ...WALKING,
  ...WALKING_AIDS,
];

export { EXERCISES };
