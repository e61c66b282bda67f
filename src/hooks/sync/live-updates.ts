import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/api/connection";
import { queryKeys } from "@/api/query-keys";
import { openSocket, type EventName } from "@/api/socket";
import { useIsForeground } from "@/hooks/app/foreground";

import { EVENT_KEYS } from "./event-keys";
import { refreshQueries } from "./query-refresh";

/** Holds a socket while the app is online and in the foreground, and refetches on its events. */
function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;

    const { socket, close } = openSocket();
    for (const eventName of Object.keys(EVENT_KEYS) as EventName[]) {
      socket.on(eventName, ({ patientId }: { patientId: string }) => {
        for (const queryKey of EVENT_KEYS[eventName](patientId))
          void refreshQueries(queryClient, queryKey);
      });
    }
    // Events that were sent while no socket was open are gone.
    socket.on("connect", () => void refreshQueries(queryClient, []));
    // This request tells a lost connection from revoked tokens or ended access.
    socket.on(
      "disconnect",
      () => void refreshQueries(queryClient, queryKeys.me)
    );
    return close;
  }, [isForeground, isOnline, queryClient]);
}

export { useLiveUpdates };
