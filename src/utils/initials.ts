import { getTextDirection } from "@/utils/text-direction";

/** Returns the first and last initials. An Arabic name gives one, since two would join. */
function getInitials(name: string): string {
  const [first = "", ...rest] = name
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word) ?? []);
  const last = getTextDirection(name) === "rtl" ? "" : (rest.at(-1) ?? "");
  return `${first}${last}`.toUpperCase();
}

export { getInitials };
