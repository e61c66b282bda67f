import { pickTranslation, splitSteps } from "@/utils/bilingual";

describe("pickTranslation", () => {
  it("returns Arabic when it exists", () => {
    expect(pickTranslation({ en: "Bridge", ar: "الجسر" }, "ar")).toEqual({
      text: "الجسر",
      language: "ar",
      isFallback: false,
    });
  });

  it.each([null, "", "  "])("falls back to English when Arabic is %j", (ar) => {
    expect(pickTranslation({ en: "Bridge", ar }, "ar")).toEqual({
      text: "Bridge",
      language: "en",
      isFallback: true,
    });
  });
});

describe("splitSteps", () => {
  it("skips blank lines", () => {
    expect(splitSteps("Sit.\r\n\r\nStand.\n")).toEqual(["Sit.", "Stand."]);
  });

  it.each(["1. Sit.", "2) Sit.", "- Sit.", "• Sit.", "١- Sit."])(
    "removes the list marker of %j",
    (line) => {
      expect(splitSteps(line)).toEqual(["Sit."]);
    }
  );

  it("keeps a number that belongs to the step", () => {
    expect(splitSteps("1.5 m from the wall")).toEqual(["1.5 m from the wall"]);
  });
});
