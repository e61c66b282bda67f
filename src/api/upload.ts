import type { UploadResponse } from "@/device/file-storage";
import { getDevice } from "@/device/services";

import { sendWithAccessToken } from "./authorization";
import { ApiError, NetworkError } from "./errors";
import type { Schemas } from "./types";

const STALL_TIMEOUT_MS = 60_000;

type UploadOptions = {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
};

async function sendFile(
  path: string,
  accessToken: string,
  { signal, onProgress }: UploadOptions
): Promise<UploadResponse> {
  const { apiUrl, fileStorage } = getDevice();
  const stallController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => stallController.abort(), STALL_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    return await fileStorage.uploadFile({
      url: `${apiUrl}/media`,
      path,
      headers: { Authorization: `Bearer ${accessToken}` },
      signal:
        signal ?
          AbortSignal.any([signal, stallController.signal])
        : stallController.signal,
      onProgress(fraction) {
        restartStallTimer();
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw signal?.aborted ? error : new NetworkError({ cause: error });
  } finally {
    clearTimeout(stallTimer);
  }
}

/**
 * Uploads the file at `path` of the file storage and returns its media key.
 * Throws a `NetworkError` after 60 s without progress.
 */
async function uploadMedia(
  path: string,
  options: UploadOptions = {}
): Promise<string> {
  const { status, body } = await sendWithAccessToken((accessToken) =>
    sendFile(path, accessToken, options)
  );
  if (status === 201) return (JSON.parse(body) as Schemas["MediaUpload"]).key;
  // Only a 400 is sure to come from the API, with a JSON body, rather than from a proxy.
  throw new ApiError(
    status,
    status === 400 ? (JSON.parse(body) as Schemas["Error"]) : undefined
  );
}

export { uploadMedia };
