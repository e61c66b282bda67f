import { ImageManipulator } from "expo-image-manipulator";

import { compressImage } from "../image-compression";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockDecodedImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])(
  "limits the longer side of a %i × %i photo",
  async (width, height, expected) => {
    const { context } = mockDecodedImage(width, height);

    await compressImage("file:///cache/photo.HEIC");

    expect(context.resize).toHaveBeenCalledWith(expected);
  }
);

it("does not enlarge a small image", async () => {
  const { context } = mockDecodedImage(800, 600);

  await compressImage("file:///cache/photo.png");

  expect(context.resize).not.toHaveBeenCalled();
});

it("saves any format as a JPEG", async () => {
  const { image } = mockDecodedImage(800, 600);

  await compressImage("file:///cache/photo.HEIC");

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: "jpeg",
    compress: 0.8,
  });
});

it("releases the context and both decoded images", async () => {
  const { context, image } = mockDecodedImage(4032, 3024);

  await compressImage("file:///cache/photo.jpg");

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
