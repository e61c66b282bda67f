import { useQuery } from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";

/** Counts the user's unread messages in all threads. */
function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: ({ signal }) =>
      readData(getApi().GET("/unread-count", { signal })),
  });
  return data?.unreadCount ?? 0;
}

export { useUnreadCount };
