import { useAccount } from "@/context/account-context";
import { getMediaPath } from "@/device/media-cache";
import { getDevice } from "@/device/services";

/** Returns the URI of the downloaded copy of `url` if there is one, and otherwise `url`. */
function useMediaUri(url: string | null): string | null {
  const { userId } = useAccount();
  return (
    url && (getDevice().fileStorage.getUri(getMediaPath(userId, url)) ?? url)
  );
}

export { useMediaUri };
