import { NetworkError } from "@/api/errors";
import { uploadMedia } from "@/api/upload";
import { getDevice } from "@/device/services";
import { signIn } from "@test/account";
import { buildTherapistUser } from "@test/factories";

/** Simulates an upload that reports progress after `stepMs` and finishes after as long again. */
function mockSlowUpload(stepMs) {
  getDevice().fileStorage.uploadFile.mockImplementation(
    ({ signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener("abort", () => reject(new Error("Aborted")));
        setTimeout(() => onProgress(0.5), stepMs);
        setTimeout(
          () => resolve({ status: 201, body: '{"key":"media-key"}' }),
          2 * stepMs
        );
      })
  );
}

async function finishUpload() {
  const [key] = await Promise.all([
    uploadMedia("video.mp4"),
    jest.advanceTimersByTimeAsync(200_000),
  ]);
  return key;
}

beforeEach(async () => {
  await signIn(buildTherapistUser());
  jest.useFakeTimers();
});

it("lets an upload that keeps progressing take more than 60 s", async () => {
  mockSlowUpload(59_000);

  await expect(finishUpload()).resolves.toBe("media-key");
});

it("times out after 60 s without progress", async () => {
  mockSlowUpload(61_000);

  await expect(finishUpload()).rejects.toBeInstanceOf(NetworkError);
});

it("throws the field error of a refused file", async () => {
  getDevice().fileStorage.uploadFile.mockResolvedValue({
    status: 400,
    body: '{"code":"validation_error","fields":{"file":["video_too_long"]}}',
  });

  await expect(uploadMedia("video.mp4")).rejects.toMatchObject({
    fields: { file: ["video_too_long"] },
  });
});
