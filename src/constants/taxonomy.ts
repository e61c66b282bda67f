import type { Schemas } from "@/api/types";
import { taxonomy } from "@/i18n/en/taxonomy";

// The translations list every value, in display order.
const BODY_REGIONS = Object.keys(
  taxonomy.bodyRegion
) as Schemas["BodyRegion"][];
const EQUIPMENT = Object.keys(taxonomy.equipment) as Schemas["Equipment"][];

export { BODY_REGIONS, EQUIPMENT };
