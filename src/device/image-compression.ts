import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
} from "expo-image-manipulator";

const UPLOAD_MAX_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG whose longer side is at most `maxPixels`. */
async function compressImage(
  uri: string,
  maxPixels = UPLOAD_MAX_PIXELS
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxPixels) {
    context.resize(
      width > height ? { width: maxPixels } : { height: maxPixels }
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo takes up to 200 MB of native memory until the garbage collector runs.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return result;
}

export { compressImage };
