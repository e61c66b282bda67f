import {
  formatDate,
  formatPercent,
  formatRelativeDay,
  formatTime,
  preventPhraseBreaks,
} from "@/i18n/format";

it.each([
  ["en", "4 January 2027"],
  ["ar", "4 يناير 2027"],
] as const)(
  "writes a Gregorian date with Western digits in %s",
  (language, expected) => {
    expect(formatDate("2027-01-04", language, "long")).toBe(expected);
  }
);

it("includes the year of a date in another year", () => {
  expect(formatDate("1961-03-14", "en")).toBe("14 March 1961");
});

it.each([
  ["en", "9:02 AM"],
  ["ar", "9:02 ص"],
] as const)("writes a time in %s", (language, expected) => {
  expect(formatTime(new Date(2027, 0, 8, 9, 2), language)).toBe(expected);
});

it.each([
  ["2027-01-07", "Yesterday"],
  ["2027-01-08", "Today"],
  ["2027-01-09", "Tomorrow"],
  ["2020-01-06", "6 January 2020"],
])("writes %s as %s on 8 January 2027", (date, expected) => {
  expect(formatRelativeDay(date, "en", "2027-01-08")).toBe(expected);
});

it.each([
  [0, "0%"],
  [null, "–"],
])("writes the percent %s as %s", (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

it("leaves a breakable space only after a middle dot", () => {
  expect(preventPhraseBreaks("3 times · hold 5 s").split(" ")).toEqual([
    "3\u00A0times\u00A0·",
    "hold\u00A05\u00A0s",
  ]);
});
