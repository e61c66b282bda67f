import { i18n } from "@/i18n";

import { pressButton } from "./controls";

function chooseScore(page, label, score) {
  return page
    .getByRole("radiogroup", { name: label })
    .getByRole("radio", { name: String(score), exact: true })
    .click();
}

/** Chooses pain 3 and difficulty 2 in the open feedback sheet. */
async function chooseScores(page, t = i18n.getFixedT("en")) {
  await chooseScore(page, t("today.feedback.pain.label"), 3);
  await chooseScore(page, t("today.feedback.difficulty.label"), 2);
}

async function sendScores(page, t = i18n.getFixedT("en")) {
  await chooseScores(page, t);
  await pressButton(page, t("today.feedback.send"));
}

async function submitTodayFeedback(page, t = i18n.getFixedT("en")) {
  await pressButton(page, t("today.submit"));
  await sendScores(page, t);
}

export { chooseScores, sendScores, submitTodayFeedback };
