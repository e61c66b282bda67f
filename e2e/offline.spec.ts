import { createPatient, createTherapist } from "./support/accounts";
import { openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { sendMessage } from "./support/messages";
import { blockServer } from "./support/network";
import { assignProgram } from "./support/programs";
import { countStoredFiles, restartApp } from "./support/storage";

let therapist;
let patient;
let page;

test.beforeEach(async () => {
  therapist = await createTherapist();
  patient = await createPatient(therapist);
  await assignProgram(therapist, patient, {
    items: [{ name: "Glute bridge" }],
  });
  await sendMessage(therapist, patient, "How is the knee?");
});

test.describe("after a patient's offline cold start", () => {
  test.beforeEach(async ({ openApp }) => {
    page = await openApp(patient);
    await expect.poll(() => countStoredFiles(page, /\.mp4$/)).toBe(1);
    await blockServer(page);
    await restartApp(page);
  });

  test("a thread that was never opened is readable", async () => {
    await openTab(page, "Messages");

    await expect(page.getByRole("article")).toContainText("How is the knee?");
  });

  test("a video that was never opened plays", async () => {
    await openTab(page, "Program");
    await pressButton(page, "Glute bridge");

    await expect
      .poll(() => page.locator("video").evaluate((video) => video.duration))
      .toBeGreaterThan(0);
  });
});

test.describe("after a therapist's offline cold start", () => {
  test.beforeEach(async ({ openApp }) => {
    page = await openApp(therapist);
    // Downloads start once every query has been prefetched.
    await expect
      .poll(() => countStoredFiles(page, /\.webp$/))
      .toBeGreaterThan(0);
    await blockServer(page);
    await restartApp(page);
  });

  test("every tab of a patient who was never opened is readable", async () => {
    await pressButton(page, "Sam Test");

    await expect(
      page.getByRole("button", { name: "1 exercise" })
    ).toBeVisible();
    await openTab(page, "Profile");
    await expect(page.getByText("14 March 1961")).toBeVisible();
    await openTab(page, "Progress");
    await expect(page.getByText("Daily adherence")).toBeVisible();
    await openTab(page, "Messages");
    await expect(page.getByRole("article")).toContainText("How is the knee?");
  });

  test("the library can be searched", async () => {
    await openTab(page, "Library");

    await page.getByRole("searchbox").fill("wall calf");

    await expect(
      page.getByText("Wall calf stretch", { exact: true })
    ).toBeVisible();
  });
});
