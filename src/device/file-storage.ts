import { Directory, File, Paths, UploadType } from "expo-file-system";

type UploadRequest = {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
};
type UploadResponse = { status: number; body: string };

/**
 * Files that survive a restart. A `path` is relative to the app's document
 * directory. Store paths, never URIs: iOS moves that directory on each update.
 */
type FileStorage = {
  /** Returns a URI for images, players and the share sheet, or null when `path` does not exist. */
  getUri: (path: string) => string | null;
  getByteCount: (path: string) => number;
  listFileNames: (directoryPath: string) => string[];
  readBase64: (uri: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** `path` exists only once the whole file has arrived. */
  downloadFile: (url: string, path: string) => Promise<void>;
  /** Posts the file as the multipart field `file`. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directoryPath: string) => Promise<void>;
  /** Deletes the copies that picking, compressing and downloading media leave in the cache. */
  deleteTemporaryMedia: () => Promise<void>;
};

// The directories of expo-image-picker and expo-image-manipulator, and loose photos and videos.
const TEMPORARY_MEDIA_PATTERN =
  /^(ImagePicker|ImageManipulator|.+\.(jpg|mp4))$/;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const fileStorage: FileStorage = {
  getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  getByteCount: (path) => getFile(path).size,

  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  readBase64: (uri) => new File(uri).base64(),

  writeText: async (path, text) => prepareFile(path).write(text),

  copyFile: (sourceUri, path) =>
    new File(sourceUri).copy(prepareFile(path), { overwrite: true }),

  async downloadFile(url, path) {
    // Android streams into the destination, so a failed download leaves a partial file there.
    const partialFile = new File(Paths.cache, path.replaceAll("/", "-"));
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    await partialFile.move(prepareFile(path), { overwrite: true });
  },

  uploadFile: ({ url, path, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      // A background session waits for a connection instead of failing.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(bytesSent / totalBytes),
    }),

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },

  async deleteTemporaryMedia() {
    for (const entry of Paths.cache.list()) {
      if (TEMPORARY_MEDIA_PATTERN.test(entry.name)) entry.delete();
    }
  },
};

export type { FileStorage, UploadRequest, UploadResponse };
export { fileStorage, getFile, prepareFile };
