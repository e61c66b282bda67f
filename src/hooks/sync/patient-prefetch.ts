import { useMemo } from "react";

import { useOwnPatientId } from "@/context/user-context";
import { useMessageHistory } from "@/hooks/messages/messages";
import { useActiveProgram } from "@/hooks/programs/programs";
import {
  listImageUrls,
  listRecentAttachmentUrls,
  listVideoUrls,
} from "@/utils/media-urls";

import { useMediaDownloads } from "./media-downloads";

/** Keeps the thread and the active program's media on the phone. Today loads everything else. */
function usePatientPrefetch(): void {
  const patientId = useOwnPatientId();
  const { data: program } = useActiveProgram(patientId);
  const { data: history } = useMessageHistory(patientId);

  const mediaUrls = useMemo(() => {
    if (program === undefined) return undefined;
    const items = program?.items ?? [];
    return [
      ...listImageUrls(items),
      ...listVideoUrls(items),
      ...listRecentAttachmentUrls(history?.messages ?? []),
    ];
  }, [program, history]);

  useMediaDownloads(mediaUrls);
}

export { usePatientPrefetch };
