import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getApi } from "@/api/client";
import { useIsOnline } from "@/api/connection";
import { readData } from "@/api/transport";
import { useUser } from "@/context/user-context";
import { useIsScreenVisible } from "@/hooks/navigation/screen-visibility";
import { EVENT_KEYS } from "@/hooks/sync/event-keys";
import { refreshQueries } from "@/hooks/sync/query-refresh";

import { useMessageHistory } from "./messages";

/** Marks the thread's messages as read while its screen is focused and the app is in the foreground. */
function useReadReceipt(patientId: string): void {
  const queryClient = useQueryClient();
  const user = useUser();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const lastUnreadId = useMessageHistory(patientId).data?.messages.find(
    ({ senderId, readAt }) => senderId !== user.id && readAt === null
  )?.id;

  const { mutate: markRead } = useMutation({
    mutationFn: (lastMessageId: string) =>
      readData(
        getApi().POST("/patients/{id}/messages/read", {
          params: { path: { id: patientId } },
          body: { lastMessageId },
        })
      ),
    onSuccess() {
      for (const queryKey of EVENT_KEYS["message:read"](patientId))
        void refreshQueries(queryClient, queryKey);
    },
  });

  useEffect(() => {
    if (lastUnreadId && isVisible && isOnline) markRead(lastUnreadId);
  }, [lastUnreadId, isVisible, isOnline, markRead]);
}

export { useReadReceipt };
