import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { pressButton } from "./controls";
import { advanceSeconds } from "./patient-app";

const PAIN_LABEL = "Pain during the exercises";

function getScore(label, name) {
  return within(screen.getByLabelText(label)).getByRole("radio", { name });
}

async function chooseScore(label, name) {
  await fireEventAsync.press(getScore(label, name));
}

async function sendScores() {
  await chooseScore(PAIN_LABEL, "0");
  await chooseScore("Difficulty", "2");
  await pressButton("Send feedback");
  await advanceSeconds(1);
}

function openSheet() {
  return pressButton("Submit today’s feedback");
}

export { chooseScore, getScore, openSheet, PAIN_LABEL, sendScores };
