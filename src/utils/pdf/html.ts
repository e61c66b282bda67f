/** Markup that is safe to insert as it is. */
type Html = { markup: string };
type HtmlValue = Html | string | number | false | null | HtmlValue[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(
    /[&<>"]/g,
    (character) => ENTITIES[character] ?? character
  );
}

/** A template tag that escapes every value except `Html`, and drops `false` and `null`. */
function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw(strings, ...values.map(serializeValue)) };
}

export type { Html, HtmlValue };
export { html };
