import { matchQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/query-keys";
import { useAccount } from "@/context/account-context";
import { clearDeviceContent } from "@/context/account-data";
import { reportError } from "@/device/error-reporting";
import { useOutboxDelivery } from "@/hooks/sync/outbox-delivery";

/** Clears an archived patient's cached content. Feedback from before the archiving is still sent. */
function ArchivedPatientSync(): null {
  const { userId, queryClient } = useAccount();
  useOutboxDelivery();

  useEffect(() => {
    queryClient.removeQueries({
      predicate: (query) => !matchQuery({ queryKey: queryKeys.me }, query),
    });
    clearDeviceContent(userId).catch(reportError);
  }, [userId, queryClient]);

  return null;
}

export { ArchivedPatientSync };
