import { useEffect, useState } from "react";

import { useIsOnline } from "@/api/connection";
import { useAccount } from "@/context/account-context";
import { reportError } from "@/device/error-reporting";
import { createMediaDownloader } from "@/device/media-downloader";

const RETRY_INTERVAL_MS = 60_000;

/** Keeps exactly the files of `urls` on the phone. Pass undefined while the list is unknown. */
function useMediaDownloads(urls: string[] | undefined): void {
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const [downloader] = useState(() => createMediaDownloader(userId));

  useEffect(() => {
    if (!urls || !isOnline) return;
    const syncFiles = (): void =>
      void downloader.syncFiles(urls).catch(reportError);
    syncFiles();
    const retryTimer = setInterval(syncFiles, RETRY_INTERVAL_MS);
    return () => {
      clearInterval(retryTimer);
      downloader.stop();
    };
  }, [downloader, urls, isOnline]);
}

export { useMediaDownloads };
