import { getTextDirection } from "@/utils/text-direction";

it.each([
  ["ثني الركبة 90° (TKR)", "rtl"],
  ["90° ثني", "rtl"],
  ["TKR ثني الركبة", "ltr"],
  ["١٢ reps", "ltr"],
])("reads %s as %s", (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it("returns the fallback for text without letters", () => {
  expect(getTextDirection("12:30", "rtl")).toBe("rtl");
});
