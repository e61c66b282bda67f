import { randomUUID } from "node:crypto";

import { callApi } from "./accounts";
import { pressButton } from "./controls";
import { pickFiles } from "./media";

const PHOTO_PATH =
  "server/apps/exercises/library/media/wall-calf-stretch/end.webp";

function sendMessage(sender, patient, body) {
  return callApi(sender, `POST /patients/${patient.id}/messages`, {
    id: randomUUID(),
    body,
  });
}

/** Sends "Message 1" to "Message `count`", in order. */
async function sendNumberedMessages(sender, patient, count) {
  for (let number = 1; number <= count; number++)
    await sendMessage(sender, patient, `Message ${number}`);
}

/** Adds a photo to the draft of the open thread. `t` translates to the page's language. */
async function attachPhoto(page, t) {
  await pressButton(page, t("messages.composer.addPhoto"));
  await pickFiles(page, t("messages.composer.choosePhoto"), PHOTO_PATH);
  await page.getByText(t("messages.composer.photoAttached")).waitFor();
}

export { attachPhoto, sendMessage, sendNumberedMessages };
