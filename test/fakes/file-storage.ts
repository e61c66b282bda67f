/** Files in memory. A copied or downloaded file holds its source's URI as its content. */
function createFileStorage() {
  const files = new Map();
  const listPaths = (directoryPath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  return {
    files,
    getUri: (path) => (files.has(path) ? `file:///documents/${path}` : null),
    getByteCount: jest.fn((path) => files.get(path).length),
    listFileNames: (directoryPath) =>
      listPaths(directoryPath).map((path) => path.split("/").at(-1)),
    readBase64: jest.fn(async (uri) => btoa(uri)),
    writeText: async (path, text) => void files.set(path, text),
    copyFile: jest.fn(async (uri, path) => void files.set(path, uri)),
    downloadFile: jest.fn(async (url, path) => void files.set(path, url)),
    uploadFile: jest.fn(async ({ url, path, headers }) => {
      const body = JSON.stringify({ file: files.get(path) });
      const response = await fetch(
        new Request(url, { method: "POST", headers, body })
      );
      return { status: response.status, body: await response.text() };
    }),
    deleteTemporaryMedia: jest.fn(async () => {}),
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => files.delete(path)),
  };
}

export { createFileStorage };
