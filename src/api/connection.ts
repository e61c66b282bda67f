import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

type ConnectionStatus = "online" | "offline" | "unreachable";
type ConnectionState = { hasNetwork: boolean; isServerReachable: boolean };

const INITIAL_STATE: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
};

const useConnectionStore = create<ConnectionState>()(() => INITIAL_STATE);

function selectStatus({
  hasNetwork,
  isServerReachable,
}: ConnectionState): ConnectionStatus {
  if (!hasNetwork) return "offline";
  return isServerReachable ? "online" : "unreachable";
}

// An unreachable server pauses queries just as a missing network does.
useConnectionStore.subscribe((state) =>
  onlineManager.setOnline(selectStatus(state) === "online")
);

/** Records a network change. The server counts as reachable until a request fails. */
function setHasNetwork(hasNetwork: boolean): void {
  useConnectionStore.setState({ hasNetwork, isServerReachable: true });
}

function setIsServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}

function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore(selectStatus);
}

function useIsOnline(): boolean {
  return useConnectionStatus() === "online";
}

export {
  setHasNetwork,
  setIsServerReachable,
  useConnectionStatus,
  useIsOnline,
};
