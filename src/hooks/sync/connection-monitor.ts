import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { setHasNetwork, useConnectionStatus } from "@/api/connection";
import { retryConnection } from "@/api/health";
import { useIsForeground } from "@/hooks/app/foreground";

const PROBE_INTERVAL_MS = 5000;

// By default NetInfo polls a Google address. Only our own server's reachability matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the connection status and React Query's focus state current. */
function useConnectionMonitor(): void {
  const isForeground = useIsForeground();
  const isUnreachable = useConnectionStatus() === "unreachable";

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        setHasNetwork(isConnected !== false)
      ),
    []
  );

  useEffect(() => {
    focusManager.setFocused(isForeground);
    // iOS reports no network changes to an app in the background.
    if (isForeground) void NetInfo.refresh();
  }, [isForeground]);

  useEffect(() => {
    if (!isForeground || !isUnreachable) return;
    const probeTimer = setInterval(retryConnection, PROBE_INTERVAL_MS);
    return () => clearInterval(probeTimer);
  }, [isForeground, isUnreachable]);
}

export { useConnectionMonitor };
