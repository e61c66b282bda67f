import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_600SemiBold } from "@expo-google-fonts/readex-pro/600SemiBold";
import { Asset } from "expo-asset";

import type { PdfFonts } from "@/utils/pdf/document-styles";

import { getAccountDirectory } from "./account-files";
import { compressImage } from "./image-compression";
import { getMediaFileName, getMediaPath } from "./media-cache";
import { getDevice } from "./services";

// About 270 dots per inch at the largest printed size.
const IMAGE_MAX_PIXELS = 600;

async function readFont(moduleId: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return getDevice().fileStorage.readBase64(localUri ?? uri);
}

async function loadPdfFonts(): Promise<PdfFonts> {
  return {
    regular: await readFont(ReadexPro_400Regular),
    semibold: await readFont(ReadexPro_600SemiBold),
  };
}

/** Returns null when the image is not on the phone and its download fails. */
async function findLocalUri(
  userId: string,
  url: string
): Promise<string | null> {
  const { fileStorage } = getDevice();
  // The media downloader deletes files that it did not download from its own directory.
  const path = `${getAccountDirectory(userId, "exports")}/${getMediaFileName(url)}`;
  const storedUri =
    fileStorage.getUri(getMediaPath(userId, url)) ?? fileStorage.getUri(path);
  if (storedUri) return storedUri;

  await Promise.allSettled([fileStorage.downloadFile(url, path)]);
  return fileStorage.getUri(path);
}

/** Returns a JPEG data URI, since a PDF stores any other format losslessly, at many times the size. */
async function loadPdfImage(
  userId: string,
  url: string
): Promise<string | null> {
  const localUri = await findLocalUri(userId, url);
  if (!localUri) return null;
  const { uri } = await compressImage(localUri, IMAGE_MAX_PIXELS);
  return `data:image/jpeg;base64,${await getDevice().fileStorage.readBase64(uri)}`;
}

export { loadPdfFonts, loadPdfImage };
