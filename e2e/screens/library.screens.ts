import sharp from "sharp";

import { callApi, createTherapist } from "../support/accounts";
import { fillField, openTab, pressButton } from "../support/controls";
import { createVideoFile, pickFiles } from "../support/media";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

const LONG_NAME =
  "A very slow supported single-leg squat with a towel behind the knee";

async function openLibrary({ openApp, t }, options?) {
  const therapist = await createTherapist({ clinicName: "Harbor Clinic" });
  const exercise = await callApi(therapist, "POST /exercises", {
    nameEn: LONG_NAME,
    instructionsEn: "Stand beside a chair.\nBend your knee slowly.",
    bodyRegion: "knee",
    equipment: ["chair", "towel", "resistance_band"],
  });
  await callApi(therapist, `PUT /exercises/${exercise.id}/favorite`);
  const page = await openApp(therapist, options);
  await openTab(page, t("navigation.library"));
  return page;
}

async function searchLibrary(context, query) {
  const page = await openLibrary(context);
  const pendingResponse = page.waitForResponse(/\/exercises\?/);
  await page
    .getByRole("searchbox", { name: context.t("library.search") })
    .fill(query);
  await pendingResponse;
  return page;
}

async function openEditor(context) {
  const page = await openLibrary(context);
  await pressButton(page, context.t("library.newExercise"));
  return page;
}

async function addVideo(page, t, seconds) {
  await pressButton(page, t("exerciseEditor.media.add.video"));
  await pickFiles(
    page,
    t("exerciseEditor.media.library.video"),
    await createVideoFile("video.mp4", seconds)
  );
}

/** Saves an exercise with a video, after `interceptRequests` has taken over its upload. */
async function saveVideoExercise(context, interceptRequests) {
  const { t } = context;
  const page = await openEditor(context);
  await interceptRequests(page, "/media");
  await addVideo(page, t, 2);
  await fillField(page, t("exerciseEditor.fields.nameEn"), "Towel wring");
  await pressButton(page, t("exerciseEditor.fields.bodyRegion"));
  await page
    .getByRole("radio", { name: t("taxonomy.bodyRegion.elbow") })
    .click();
  await pressButton(page, t("exerciseEditor.save"));
  return page;
}

captureScreen("library-full", openLibrary);

captureScreen("library-other-language", async (context) => {
  const page = await searchLibrary(context, "squat");
  await page.getByRole("radio", { checked: false }).click();
  await page.context().setOffline(true);
  return page;
});

captureScreen("library-loading", (context) =>
  openLibrary(context, {
    beforeLaunch: (page) => stallRequests(page, "/exercise-catalog*"),
  })
);

captureScreen("library-error", async (context) => {
  const page = await openLibrary(context, {
    beforeLaunch: (page) => failRequests(page, "/exercise-catalog*"),
  });
  await page.getByText(context.t("common.loadError.title")).waitFor();
  return page;
});

captureScreen("library-no-results", (context) =>
  searchLibrary(context, "xyzzy")
);

captureScreen("library-filter", async (context) => {
  const page = await openLibrary(context);
  await page
    .getByRole("button", {
      name: context.t("library.filters.bodyRegion"),
      exact: true,
    })
    .click();
  await page
    .getByRole("dialog")
    .getByRole("checkbox", { name: context.t("taxonomy.bodyRegion.knee") })
    .click();
  return page;
});

captureScreen("exercise-detail", async (context) => {
  const page = await searchLibrary(context, "straight leg raise");
  await page.getByText(/^(Straight leg raise|رفع الساق المستقيمة)$/).click();
  return page;
});

captureScreen("exercise-detail-custom", async (context) => {
  const page = await searchLibrary(context, LONG_NAME);
  await pressButton(page, LONG_NAME);
  return page;
});

captureScreen("exercise-editor-video-too-long", async (context) => {
  const page = await openEditor(context);
  await addVideo(page, context.t, 90);
  await page.getByRole("alert").waitFor();
  return page;
});

captureScreen("exercise-editor-photos", async (context) => {
  const { t } = context;
  const page = await openEditor(context);
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: "#74B8DA" },
  })
    .jpeg()
    .toBuffer();
  const photo = { name: "photo.jpg", mimeType: "image/jpeg", buffer };
  await pressButton(page, t("exerciseEditor.media.add.image"));
  await pickFiles(page, t("exerciseEditor.media.library.image"), [
    photo,
    photo,
    photo,
  ]);
  await page
    .getByLabel(t("exerciseEditor.media.removeImage", { position: 3 }))
    .waitFor();
  return page;
});

captureScreen("exercise-editor-uploading", (context) =>
  saveVideoExercise(context, stallRequests)
);

captureScreen("exercise-editor-failed", async (context) => {
  const page = await saveVideoExercise(context, failRequests);
  await page.getByText(context.t("exerciseEditor.draft.kept")).waitFor();
  return page;
});

captureScreen("library-draft", async (context) => {
  const page = await saveVideoExercise(context, failRequests);
  await page.getByText(context.t("exerciseEditor.draft.kept")).waitFor();
  await pressButton(page, context.t("common.close"));
  return page;
});
