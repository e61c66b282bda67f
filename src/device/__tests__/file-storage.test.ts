import { File, Paths, UploadType } from "expo-file-system";

import { fileStorage } from "../file-storage";

const PATH = "accounts/user/media/start.webp";
const URI = "file:///mock/document/accounts/user/media/start.webp";
const MEDIA_URL = "https://api.muruna.test/media";

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStorage.deleteDirectory("accounts");
});

it("has no URI for a missing file", () => {
  expect(fileStorage.getUri(PATH)).toBeNull();
});

it("creates the directories of a new file in the document directory", async () => {
  await fileStorage.writeText(PATH, "abc");

  expect(fileStorage.getUri(PATH)).toBe(URI);
});

it("counts the bytes of a file", async () => {
  await fileStorage.writeText(PATH, "abc");

  expect(fileStorage.getByteCount(PATH)).toBe(3);
});

it("copies a file over an existing one", async () => {
  const source = new File(Paths.cache, "picked.jpg");
  source.write("new");
  await fileStorage.writeText(PATH, "old");

  await fileStorage.copyFile(source.uri, PATH);

  expect(await fileStorage.readBase64(URI)).toBe("bmV3");
});

it("lists a downloaded file by name", async () => {
  await fileStorage.downloadFile(MEDIA_URL, PATH);

  expect(fileStorage.listFileNames("accounts/user/media")).toEqual([
    "start.webp",
  ]);
});

it("lists nothing in a missing directory", () => {
  expect(fileStorage.listFileNames("accounts/user/media")).toEqual([]);
});

it("leaves no file when a download fails midway", async () => {
  jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementation(async (_url, file) => {
      file.write("partial");
      throw new Error("Connection lost");
    });

  await expect(fileStorage.downloadFile(MEDIA_URL, PATH)).rejects.toThrow(
    "Connection lost"
  );

  expect(fileStorage.getUri(PATH)).toBeNull();
});

it("uploads the multipart field `file` in a foreground session", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 201 });

  await fileStorage.uploadFile({ url: MEDIA_URL, path: PATH });

  expect(upload).toHaveBeenCalledWith(
    MEDIA_URL,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      sessionType: "foreground",
    })
  );
});

it("reports upload progress as a fraction", async () => {
  const onProgress = jest.fn();
  jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async (_url, options) =>
      options.onProgress({ bytesSent: 50, totalBytes: 200 })
    );

  await fileStorage.uploadFile({ url: MEDIA_URL, path: PATH, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it("deletes a file", async () => {
  await fileStorage.writeText(PATH, "abc");

  await fileStorage.deleteFile(PATH);

  expect(fileStorage.getUri(PATH)).toBeNull();
});

it("deletes a directory with its subdirectories", async () => {
  await fileStorage.writeText(PATH, "abc");

  await fileStorage.deleteDirectory("accounts/user");

  expect(fileStorage.getUri(PATH)).toBeNull();
});

it.each(["deleteFile", "deleteDirectory"])(
  "%s accepts a missing path",
  async (methodName) => {
    await expect(fileStorage[methodName]("missing")).resolves.toBeUndefined();
  }
);

it.each([
  ["ImagePicker/picked.heic", false],
  ["ImageManipulator/resized.jpg", false],
  ["compressed.mp4", false],
  ["ExponentAsset-font.ttf", true],
])(
  "after deleting temporary media, %s exists: %s",
  async (path, expectedExistence) => {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });

    await fileStorage.deleteTemporaryMedia();

    expect(file.exists).toBe(expectedExistence);
  }
);
