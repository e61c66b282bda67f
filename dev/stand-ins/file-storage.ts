import { createStore, del, entries, set } from "idb-keyval";

import type {
  FileStorage,
  UploadRequest,
  UploadResponse,
} from "@/device/file-storage";

const store = createStore("documents", "files");
const files = new Map<string, { blob: Blob; uri: string }>();

function registerFile(path: string, blob: Blob): void {
  files.set(path, { blob, uri: URL.createObjectURL(blob) });
}

/** Must finish before the app starts, because `getUri` is synchronous. */
async function loadStoredFiles(): Promise<void> {
  for (const [path, blob] of await entries<string, Blob>(store))
    registerFile(path, blob);
}

function getBlob(path: string): Blob {
  const file = files.get(path);
  if (!file) throw new Error(`No file exists at path ${path}`);
  return file.blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  registerFile(path, blob);
}

async function fetchBlob(uri: string): Promise<Blob> {
  // The HTTP cache may hold an <img> response, which has no CORS header.
  const response = await fetch(uri, { cache: "no-store" });
  if (!response.ok)
    throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

async function copyFile(uri: string, path: string): Promise<void> {
  await writeBlob(path, await fetchBlob(uri));
}

async function deleteFile(path: string): Promise<void> {
  files.delete(path);
  await del(path, store);
}

function listPaths(directoryPath: string): string[] {
  return [...files.keys()].filter((path) =>
    path.startsWith(`${directoryPath}/`)
  );
}

function uploadFile({
  url,
  path,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const body = new FormData();
    body.set("file", getBlob(path));

    // Unlike fetch, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) =>
      reject(new Error(`Upload ended with event ${type}`));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

const fileStorage: FileStorage = {
  getUri: (path) => files.get(path)?.uri ?? null,
  getByteCount: (path) => getBlob(path).size,
  listFileNames: (directoryPath) =>
    listPaths(directoryPath).map((path) =>
      path.slice(directoryPath.length + 1)
    ),
  async readBase64(uri) {
    const blob = await fetchBlob(uri);
    return new Uint8Array(await blob.arrayBuffer()).toBase64();
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  copyFile,
  downloadFile: copyFile,
  uploadFile,
  deleteFile,
  // A browser keeps picked files in memory.
  deleteTemporaryMedia: async () => {},
  async deleteDirectory(directoryPath) {
    await Promise.all(listPaths(directoryPath).map(deleteFile));
  },
};

export { fileStorage, getBlob, loadStoredFiles };
