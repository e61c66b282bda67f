import { getAccountDirectory } from "./account-files";
import { getMediaPath } from "./media-cache";
import { getDevice } from "./services";

type MediaDownloader = {
  /** Downloads the missing files of `urls` in order, and deletes every other downloaded file. */
  syncFiles: (urls: string[]) => Promise<void>;
  /** Ends the downloads. The one in progress is deleted when it finishes. */
  stop: () => void;
};

/** Downloads one file at a time. A failed download is tried again by the next `syncFiles`. */
function createMediaDownloader(userId: string): MediaDownloader {
  const { fileStorage } = getDevice();
  const directory = getAccountDirectory(userId, "media");
  let urlsByPath = new Map<string, string>();
  let queue: [path: string, url: string][] = [];
  let isDownloading = false;

  async function downloadFile(path: string, url: string): Promise<void> {
    if (fileStorage.getUri(path)) return;
    await fileStorage.downloadFile(url, path);
    if (!urlsByPath.has(path)) await fileStorage.deleteFile(path);
  }

  async function drainQueue(): Promise<void> {
    if (isDownloading) return;
    isDownloading = true;
    for (let entry = queue.shift(); entry; entry = queue.shift()) {
      await Promise.allSettled([downloadFile(...entry)]);
    }
    isDownloading = false;
  }

  return {
    async syncFiles(urls) {
      const storedPaths = new Set(
        fileStorage
          .listFileNames(directory)
          .map((name) => `${directory}/${name}`)
      );
      urlsByPath = new Map(urls.map((url) => [getMediaPath(userId, url), url]));
      queue = [...urlsByPath].filter(([path]) => !storedPaths.has(path));

      const stalePaths = [...storedPaths].filter(
        (path) => !urlsByPath.has(path)
      );
      await Promise.all(stalePaths.map(fileStorage.deleteFile));
      await drainQueue();
    },

    stop() {
      urlsByPath = new Map();
      queue = [];
    },
  };
}

export { createMediaDownloader };
