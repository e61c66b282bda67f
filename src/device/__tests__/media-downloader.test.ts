import { createMediaDownloader } from "@/device/media-downloader";
import { getDevice } from "@/device/services";

const IMAGE_URL = "https://api.muruna.test/image.webp";
const VIDEO_URL = "https://api.muruna.test/video.mp4";

let downloader;

function listDownloadedFiles() {
  return getDevice().fileStorage.listFileNames("accounts/user/media");
}

beforeEach(() => {
  downloader = createMediaDownloader("user");
});

it("downloads the files in order", async () => {
  await downloader.syncFiles([VIDEO_URL, IMAGE_URL]);

  expect(listDownloadedFiles()).toEqual(["video.mp4", "image.webp"]);
});

it("does not download a file again for a new signature", async () => {
  await downloader.syncFiles([`${VIDEO_URL}?signature=1`]);

  await downloader.syncFiles([`${VIDEO_URL}?signature=2`]);

  expect(getDevice().fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

it("downloads a file once when two calls overlap", async () => {
  await Promise.all([
    downloader.syncFiles([VIDEO_URL]),
    downloader.syncFiles([VIDEO_URL]),
  ]);

  expect(getDevice().fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

it("deletes the files that are no longer listed", async () => {
  await downloader.syncFiles([IMAGE_URL, VIDEO_URL]);

  await downloader.syncFiles([IMAGE_URL]);

  expect(listDownloadedFiles()).toEqual(["image.webp"]);
});

it("continues after a failed download", async () => {
  getDevice().fileStorage.downloadFile.mockRejectedValueOnce(
    new Error("Download failed")
  );

  await downloader.syncFiles([IMAGE_URL, VIDEO_URL]);

  expect(listDownloadedFiles()).toEqual(["video.mp4"]);
});

it("leaves no file when it is stopped during a download", async () => {
  getDevice().fileStorage.downloadFile.mockImplementationOnce((url, path) => {
    downloader.stop();
    return getDevice().fileStorage.writeText(path, url);
  });

  await downloader.syncFiles([IMAGE_URL, VIDEO_URL]);

  expect(listDownloadedFiles()).toEqual([]);
});
