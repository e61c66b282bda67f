import { useState } from "react";

import type { PaginatedDocument } from "@/utils/pdf/pagination-script";

type Pagination = {
  /** Changes with the HTML. A new web view cannot deliver the previous document's message. */
  viewKey: number;
  pages: PaginatedDocument | null;
  hasFailed: boolean;
  handleMessage: (message: string) => void;
  handleTerminate: () => void;
  restartView: () => void;
};

/** Tracks the web view that paginates `html`. */
function usePagination(html: string | undefined): Pagination {
  const [loadedHtml, setLoadedHtml] = useState(html);
  const [viewKey, setViewKey] = useState(0);
  const [pages, setPages] = useState<PaginatedDocument | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function restartView(): void {
    setLoadedHtml(html);
    setViewKey(viewKey + 1);
    setPages(null);
    setHasFailed(false);
  }

  if (html !== loadedHtml) restartView();

  return {
    viewKey,
    pages,
    hasFailed,
    restartView,
    handleMessage: (message) =>
      setPages(JSON.parse(message) as PaginatedDocument),
    // A view that never produced its pages would be restarted forever.
    handleTerminate: () => (pages ? restartView() : setHasFailed(true)),
  };
}

export { usePagination };
