import { pressButton, waitForText } from "../support/controls";
import { openAsPatient, SAMPLE_NOTES } from "../support/patient-screens";
import { captureScreen } from "../support/screen-capture";

/** Opens the player on the second of two items. The first one is checked. */
async function openPlayer(fixtures, itemFields) {
  const note = SAMPLE_NOTES[fixtures.language];
  const { page } = await openAsPatient(fixtures, {
    items: [
      { name: "Glute bridge" },
      { name: "Seated knee extension", side: "right", note, ...itemFields },
    ],
  });
  await page.getByRole("checkbox").first().click();
  await pressButton(page, fixtures.t("today.start"));
  return waitForText(page, note);
}

captureScreen("player-ready", (fixtures) =>
  openPlayer(fixtures, { holdSec: 5 })
);

captureScreen("player-hold", async (fixtures) => {
  const page = await openPlayer(fixtures, { holdSec: 30 });
  await page
    .getByRole("button", { name: fixtures.t("player.start"), exact: true })
    .click();
  return waitForText(page, /0:2[0-5]/);
});

captureScreen("player-reps", (fixtures) => openPlayer(fixtures, {}));

captureScreen("player-switch-sides", async (fixtures) => {
  const page = await openPlayer(fixtures, { sets: 1, side: "both" });
  await pressButton(page, fixtures.t("player.finishSet"));
  await waitForText(page, /0:0\d/);
  await pressButton(page, fixtures.t("player.pause"));
  return page;
});

captureScreen("player-round-done", async (fixtures) => {
  const page = await openPlayer(fixtures, { sets: 1, perDay: 2 });
  await pressButton(page, fixtures.t("player.finishSet"));
  return waitForText(page, fixtures.t("player.summary.roundDone"));
});

captureScreen("player-bar", async (fixtures) => {
  const page = await openPlayer(fixtures, { perDay: 2 });
  await pressButton(page, fixtures.t("player.minimize"));
  return waitForText(page, fixtures.t("player.paused"));
});
