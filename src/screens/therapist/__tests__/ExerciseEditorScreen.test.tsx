import { screen } from "@testing-library/react-native";

import { getDevice } from "@/device/services";
import { fillField, pressButton, pressControl } from "@test/controls";
import { buildExercise, buildTherapistUser } from "@test/factories";
import {
  buildErrorResponse,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";
import { renderApp } from "@test/render-app";

jest.mock("@/device/image-compression", () => ({
  compressImage: async (uri) => ({ uri: `${uri}.compressed` }),
}));

const exercise = buildExercise({ mediaKeys: ["original-key"] });
let uploadRequests;
let createRequests;

beforeEach(() => {
  uploadRequests = mockRoute(
    "POST /media",
    Response.json({ key: "uploaded-key" }, { status: 201 })
  );
  createRequests = mockRoute("POST /exercises", ({ body }) =>
    buildExercise({ id: body.id })
  );
  mockRoute("GET /exercises/{id}", exercise);
});

function renderEditor(params?) {
  return renderApp({
    user: buildTherapistUser(),
    route: "ExerciseEditor",
    params,
  });
}

async function chooseVideo(durationMs = 30_000) {
  getDevice().mediaPicker.pickMedia.mockResolvedValue([
    { uri: "video", durationMs },
  ]);
  await pressButton("Add a video");
  await pressButton(/Choose a video/);
}

async function renderFilledEditor() {
  await renderEditor({ name: "Wall slide" });
  await chooseVideo();
  await pressButton(/Body region/);
  await pressControl("radio", "Knee");
}

/** Stands in for a native task that reports `fraction` and then runs until it is canceled. */
function runUntilCanceled({ signal, onProgress }, fraction) {
  onProgress(fraction);
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Canceled")))
  );
}

it("uploads the compressed video and saves its key", async () => {
  await renderFilledEditor();

  await pressButton("Save exercise");

  await screen.findByText("Exercise saved");
  expect(uploadRequests[0].body.file).toBe("video.compressed");
  expect(createRequests[0].body).toMatchObject({
    nameEn: "Wall slide",
    bodyRegion: "knee",
    mediaKeys: ["uploaded-key"],
  });
});

it("deletes the local video after a successful upload", async () => {
  await renderFilledEditor();

  await pressButton("Save exercise");

  await screen.findByText("Exercise saved");
  expect([...getDevice().fileStorage.files.values()]).not.toContain(
    "video.compressed"
  );
});

it("accepts a video that rounds to 60 seconds", async () => {
  await renderEditor();

  await chooseVideo(60_499);

  expect(
    await screen.findByRole("button", { name: "Remove the video" })
  ).toBeOnTheScreen();
});

it("refuses a longer video and names its length", async () => {
  await renderEditor();

  await chooseVideo(60_500);

  expect(
    screen.getByText("This video is 61 seconds long. The limit is 60 seconds.")
  ).toBeOnTheScreen();
});

it("refuses a video that is over 50 MB after compression", async () => {
  await renderEditor();
  getDevice().fileStorage.getByteCount.mockReturnValue(50 * 1024 * 1024 + 1);

  await chooseVideo();

  expect(
    await screen.findByText("The video is over the 50 MB limit.")
  ).toBeOnTheScreen();
});

it("shows the progress of the compression", async () => {
  await renderEditor();
  getDevice().videoCompressor.compressVideo.mockImplementation(
    (_uri, options) => runUntilCanceled(options, 0.4)
  );

  await chooseVideo();

  expect(
    screen.getByRole("progressbar", { name: "Compressing the video" })
  ).toHaveAccessibilityValue({ now: 40 });
});

it("offers no fifth photo", async () => {
  await renderEditor();
  getDevice().mediaPicker.pickMedia.mockResolvedValue(
    Array(4).fill({ uri: "photo", durationMs: null })
  );
  await pressButton("Add photos");

  await pressButton(/Choose photos/);

  await screen.findByRole("button", { name: "Remove photo 4" });
  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

it("offers the system settings when the camera is denied", async () => {
  await renderEditor();
  getDevice().mediaPicker.pickMedia.mockResolvedValue("denied");
  await pressButton("Add a video");
  await pressButton(/Record a video/);

  await pressButton("Open settings");

  expect(getDevice().openSystemSettings).toHaveBeenCalledTimes(1);
});

it("keeps a draft when the upload is canceled", async () => {
  await renderFilledEditor();
  getDevice().fileStorage.uploadFile.mockImplementation((options) =>
    runUntilCanceled(options, 0.5)
  );
  await pressButton("Save exercise");

  await pressButton("Cancel");

  expect(await screen.findByText(/Kept as a draft/)).toBeOnTheScreen();
});

it("shows why the server refused the file", async () => {
  mockRoute(
    "POST /media",
    buildErrorResponse(400, "validation_error", { file: ["file_corrupt"] })
  );
  await renderFilledEditor();

  await pressButton("Save exercise");

  expect(
    await screen.findByText("This file is damaged. Choose another one.")
  ).toBeOnTheScreen();
});

it("applies an edit to the same exercise when retrying after a lost response", async () => {
  await renderFilledEditor();
  const lostRequests = mockRoute("POST /exercises", throwNetworkError);
  await pressButton("Save exercise");
  await screen.findByText(/Kept as a draft/);
  mockRoute("POST /exercises", exercise);
  const updateRequests = mockRoute("PATCH /exercises/{id}", exercise);
  await fillField("Name in English", "Wall glide");

  await pressButton("Retry");

  await screen.findByText("Exercise saved");
  expect(updateRequests[0]).toMatchObject({
    path: `/exercises/${lostRequests[0].body.id}`,
    body: { nameEn: "Wall glide" },
  });
});

it("keeps the media of a duplicated exercise", async () => {
  await renderEditor({ duplicateOfId: exercise.id });

  await pressButton("Save exercise");

  await screen.findByText("Exercise saved");
  expect(createRequests[0].body.mediaKeys).toEqual(["original-key"]);
});

it("says how many active programs an edit affects", async () => {
  mockRoute("GET /exercises/{id}/usage", { activeProgramCount: 3 });

  await renderEditor({ exerciseId: exercise.id });

  expect(
    await screen.findByText(/^Used in 3 active programs/)
  ).toBeOnTheScreen();
});

it("requires the English name and the body region", async () => {
  await renderEditor();

  await pressButton("Save exercise");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a body region.")).toBeOnTheScreen();
});
