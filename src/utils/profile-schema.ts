import { z } from "zod";

import {
  nameSchema,
  normalizeIdentifier,
  optionalNameSchema,
} from "@/utils/field-schemas";

const profileSchema = z.object({
  displayName: nameSchema,
  profession: nameSchema,
  providerId: optionalNameSchema.overwrite(normalizeIdentifier),
});

type ProfileValues = z.infer<typeof profileSchema>;

export { profileSchema };
export type { ProfileValues };
