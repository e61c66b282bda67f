import { callApi, createTherapist } from "./support/accounts";
import { fillField, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { createVideoFile, pickFiles } from "./support/media";
import { blockServer, unblockServer } from "./support/network";
import { restartApp } from "./support/storage";

let therapist;
let page;

test.beforeEach(async ({ openApp }) => {
  therapist = await createTherapist();
  page = await openApp(therapist);
  await openTab(page, "Library");
});

async function chooseVideo(fileName, seconds) {
  await pressButton(page, "New exercise");
  await pressButton(page, "Add a video");
  await pickFiles(
    page,
    "Choose a video",
    await createVideoFile(fileName, seconds)
  );
}

async function saveExercise(name) {
  await fillField(page, "Name in English", name);
  await pressButton(page, "Body region");
  await page.getByRole("radio", { name: "Elbow" }).click();
  await pressButton(page, "Save exercise");
}

async function showOwnExercises() {
  await pressButton(page, "Source");
  await page.getByRole("radio", { name: "Mine" }).click();
}

async function fetchOwnExercises() {
  return (await callApi(therapist, "GET /exercises?source=mine")).results;
}

test("an Arabic search shows its matches right to left", async () => {
  await page.getByRole("searchbox").fill("رفع الساق المستقيمه");

  await expect(
    page.getByRole("checkbox", { name: /^Add/ }).first()
  ).toHaveAccessibleName("Add رفع الساق المستقيمة to the program");
  await expect(
    page.getByText("رفع الساق المستقيمة", { exact: true })
  ).toHaveCSS("direction", "rtl");
});

test("the library stays virtualized after another screen has covered it", async () => {
  const tiles = page.getByRole("checkbox", { name: /^Add/ });
  await tiles.first().waitFor();
  await pressButton(page, "New exercise");

  await pressButton(page, "Close");

  await tiles.first().waitFor();
  expect(await tiles.count()).toBeLessThan(40);
});

test("a 30 s video is uploaded and appears under Mine", async () => {
  await chooseVideo("عصر المنشفة.MOV", 30);

  await saveExercise("My towel twist");

  await pressButton(page, /^Back$/);
  await showOwnExercises();
  await expect(
    page.getByRole("button", { name: "My towel twist" })
  ).toBeVisible();
  expect(await fetchOwnExercises()).toMatchObject([{ mediaType: "video" }]);
});

test("a 90 s video is rejected with its length", async () => {
  await chooseVideo("long.mp4", 90);

  await expect(
    page.getByText("This video is 90 seconds long. The limit is 60 seconds.")
  ).toBeVisible();
});

test("a failed upload survives a restart and can be retried", async () => {
  await chooseVideo("short.mp4", 2);
  await blockServer(page);
  await saveExercise("My towel twist");
  await expect(page.getByText("Kept as a draft")).toBeVisible();
  await unblockServer(page);
  await restartApp(page);
  await openTab(page, "Library");
  await showOwnExercises();

  await pressButton(page, "Retry");

  await expect(page.getByText("Exercise saved")).toBeVisible();
  expect(await fetchOwnExercises()).toMatchObject([
    { nameEn: "My towel twist", mediaType: "video" },
  ]);
});

test("a duplicate of a built-in exercise keeps its video", async () => {
  await page.getByRole("searchbox").fill("Glute bridge");
  await page.getByText("Glute bridge", { exact: true }).click();
  await pressButton(page, "Duplicate & edit");

  await saveExercise("Slow bridge");

  await expect(page.getByText("Exercise saved")).toBeVisible();
  expect(await fetchOwnExercises()).toMatchObject([
    { nameEn: "Slow bridge", mediaType: "video" },
  ]);
});

test("an exercise's video plays", async () => {
  await page.getByRole("searchbox").fill("Glute bridge");
  await page.getByText("Glute bridge", { exact: true }).click();

  await pressButton(page, "Play video");

  await expect
    .poll(() => page.locator("video").evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
