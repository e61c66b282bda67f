import { useIsOnline } from "@/api/connection";
import type { Schemas } from "@/api/types";

import { useMediaUri } from "./media-uri";

/**
 * Returns the exercise's images, or its thumbnail while they cannot be loaded. The device stores
 * every thumbnail, but full images only for the exercises of programs.
 */
function useAvailableImageUrls({
  imageUrls,
  thumbnailUrl,
}: Schemas["Exercise"]): string[] {
  const isOnline = useIsOnline();
  const firstUrl = imageUrls[0] ?? null;
  const isDownloaded = useMediaUri(firstUrl) !== firstUrl;

  return isOnline || isDownloaded || !thumbnailUrl ? imageUrls : [thumbnailUrl];
}

export { useAvailableImageUrls };
