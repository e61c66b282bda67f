import { z } from "zod";

import { LIMITS } from "@/constants/limits";
import { i18n } from "@/i18n";

import { normalizeDigits } from "./digits";

const CODE_LENGTH = 8;
// Arabic keyboards and messaging apps add invisible direction marks to copied text.
const INVISIBLE_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns an email, code or phone number without the differences that typing adds. */
function normalizeIdentifier(text: string): string {
  return normalizeDigits(text).replace(INVISIBLE_PATTERN, "").trim();
}

function normalizeCode(text: string): string {
  return normalizeIdentifier(text)
    .replace(/[\s\u2010-\u2015-]/g, "")
    .toUpperCase();
}

// Messages are functions so that they follow the current language.
const REQUIRED_ERROR = { error: (): string => i18n.t("errors.codes.required") };

function limitLength(schema: z.ZodString, limit: number): z.ZodString {
  return schema.max(limit, {
    error: () => i18n.t("errors.fields.maxLength", { limit }),
  });
}

const optionalNameSchema = limitLength(z.string().trim(), LIMITS.nameLength);
const nameSchema = optionalNameSchema.min(1, REQUIRED_ERROR);

const optionalTextSchema = limitLength(z.string().trim(), LIMITS.textLength);
const textSchema = optionalTextSchema.min(1, REQUIRED_ERROR);

const optionalEmailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .toLowerCase()
  .refine((email) => email === "" || z.regexes.email.test(email), {
    error: () => i18n.t("errors.fields.email"),
  });
const emailSchema = optionalEmailSchema.min(1, REQUIRED_ERROR);

const optionalCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine((code) => code === "" || code.length === CODE_LENGTH, {
    error: () => i18n.t("errors.fields.code"),
  });
const codeSchema = optionalCodeSchema.min(1, REQUIRED_ERROR);

const passwordSchema = limitLength(z.string(), LIMITS.passwordMaxLength).min(
  1,
  REQUIRED_ERROR
);
const newPasswordSchema = passwordSchema.min(LIMITS.passwordMinLength, {
  error: () => i18n.t("errors.codes.password_too_short"),
});

export {
  codeSchema,
  emailSchema,
  nameSchema,
  newPasswordSchema,
  normalizeIdentifier,
  optionalCodeSchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalTextSchema,
  passwordSchema,
  textSchema,
};
