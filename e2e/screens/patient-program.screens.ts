import { signInToDemo } from "../support/accounts";
import { openTab, waitForText } from "../support/controls";
import { openAsPatient, SAMPLE_NOTES } from "../support/patient-screens";
import { captureScreen } from "../support/screen-capture";

captureScreen("patient-program", async ({ openApp, t }) => {
  const page = await openApp(await signInToDemo("layla"));
  await openTab(page, t("navigation.program"));
  return waitForText(page, t("today.program.pdf"));
});

captureScreen("patient-program-long-text", async (fixtures) => {
  const note = SAMPLE_NOTES[fixtures.language];
  const { page } = await openAsPatient(fixtures, {
    title: `${note} ${note}`,
    notes: `${note} `.repeat(5),
    items: [
      {
        name: "Wall calf stretch",
        sets: 20,
        reps: 100,
        holdSec: 300,
        perDay: 6,
        side: "both",
        daysOfWeek: [0, 2, 3, 5],
      },
    ],
  });
  await openTab(page, fixtures.t("navigation.program"));
  return waitForText(page, fixtures.t("today.item.therapistNote"));
});

captureScreen("patient-program-item", async (fixtures) => {
  const note = SAMPLE_NOTES[fixtures.language];
  const { page } = await openAsPatient(fixtures, {
    items: [
      {
        name: "Seated knee extension",
        side: "right",
        holdSec: 5,
        perDay: 2,
        note,
      },
    ],
  });
  await page.getByText(fixtures.t("dosage.side.right")).click();
  return waitForText(page, note);
});
