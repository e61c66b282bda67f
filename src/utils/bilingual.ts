import type { Schemas } from "@/api/types";
import type { Language } from "@/i18n/language";

type BilingualValue = { en: string; ar?: string | null };

type Translation = {
  text: string;
  /** The language that `text` is in. */
  language: Language;
  /** True when Arabic was requested and only English exists. */
  isFallback: boolean;
};

function pickTranslation(
  { en, ar }: BilingualValue,
  language: Language
): Translation {
  if (language === "ar" && ar?.trim()) {
    return { text: ar, language: "ar", isFallback: false };
  }
  return { text: en, language: "en", isFallback: language === "ar" };
}

/** Unlike its name, the instructions of a custom exercise may exist in Arabic only. */
function pickInstructions(
  {
    instructionsEn: en,
    instructionsAr: ar,
  }: Pick<Schemas["Exercise"], "instructionsEn" | "instructionsAr">,
  language: Language
): Translation {
  return pickTranslation({ en, ar }, en ? language : "ar");
}

/** Splits instructions into one step per line, without typed numbers or bullets. */
function splitSteps(instructions: string): string[] {
  return instructions
    .split("\n")
    .map((line) =>
      line.trim().replace(/^(?:[\d٠-٩۰-۹]{1,2}[.)-]|[-•*])\s+/, "")
    )
    .filter((step) => step !== "");
}

export { pickInstructions, pickTranslation, splitSteps };
export type { BilingualValue };
