import type { Schemas } from "@/api/types";
import { getTimeZone } from "@/device/time-zone";
import { getLanguage } from "@/i18n/language";

function getLocale(): Pick<Schemas["Me"], "language" | "timeZone"> {
  return { language: getLanguage(), timeZone: getTimeZone() };
}

export { getLocale };
