import { normalizeDigits, parseInteger } from "@/utils/digits";

it.each(["12", "١٢", "۱۲", " 12 "])("parses %j as 12", (text) => {
  expect(parseInteger(text)).toBe(12);
});

it.each(["", "1.5", "-3", "1e2", "ten"])("rejects %j as an integer", (text) => {
  expect(parseInteger(text)).toBeNull();
});

it("keeps the characters around converted digits", () => {
  expect(normalizeDigits("+٩٧١ ۵۰-123")).toBe("+971 50-123");
});
