import { z } from "zod";

import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";

import {
  nameSchema,
  normalizeIdentifier,
  optionalEmailSchema,
} from "./field-schemas";

const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015-]/g;
const OPTIONAL_PHONE_PATTERN = /^(\+?\d{6,15})?$/;

const patientSchema = z.object({
  name: nameSchema,
  dob: z.string().min(1, { error: () => i18n.t("patients.form.dobRequired") }),
  email: optionalEmailSchema,
  phone: z
    .string()
    .overwrite((phone) =>
      normalizeIdentifier(phone).replace(PHONE_SEPARATOR_PATTERN, "")
    )
    .regex(OPTIONAL_PHONE_PATTERN, {
      error: () => i18n.t("patients.form.phoneInvalid"),
    }),
  language: z.enum(["en", "ar"]),
});

type PatientValues = z.infer<typeof patientSchema>;

function toPatientValues({
  name,
  dob,
  email,
  phone,
  language,
}: Schemas["Patient"]): PatientValues {
  return { name, dob, email: email ?? "", phone: phone ?? "", language };
}

export type { PatientValues };
export { patientSchema, toPatientValues };
