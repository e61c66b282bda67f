import * as Speech from "expo-speech";

import { hasVoice, speakUtterances } from "@/device/speech";

jest.mock("expo-speech");

const UTTERANCES = [
  { text: "Glute bridge", language: "en" },
  { text: "استعدّ", language: "ar" },
];

beforeEach(() => jest.clearAllMocks());

it.each([
  ["ar-SA", true],
  ["ar", true],
  ["arn-CL", false],
  ["en-US", false],
])(
  "decides whether a %s voice speaks Arabic",
  async (language, expectedResult) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ language }]);

    expect(await hasVoice("ar")).toBe(expectedResult);
  }
);

it("has no voice when the speech engine fails", async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(
    new Error("Unable to get voices")
  );

  expect(await hasVoice("en")).toBe(false);
});

it("speaks each utterance in its own language", () => {
  speakUtterances(UTTERANCES);

  expect(Speech.speak.mock.calls).toMatchObject([
    ["Glute bridge", { language: "en" }],
    ["استعدّ", { language: "ar" }],
  ]);
});

it("stops the current speech first", () => {
  speakUtterances(UTTERANCES);

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0]
  );
});

it("reports the end of only the last utterance", () => {
  const onEnd = jest.fn();

  speakUtterances(UTTERANCES, onEnd);

  expect(Speech.speak.mock.calls.map(([, { onDone }]) => onDone)).toEqual([
    undefined,
    onEnd,
  ]);
});
