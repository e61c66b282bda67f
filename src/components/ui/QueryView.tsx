import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { retryConnection } from "@/api/health";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";

type QueryViewProps<Data> = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: Pick<UseQueryResult, "error" | "fetchStatus"> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even when stale, or else its loading, offline or error state. */
function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        illustration="offline"
        title={t("common.notCached.title")}
        message={t("common.notCached.message")}
        action={{
          label: t("common.retry"),
          icon: "rotate-right",
          onPress: retryConnection,
        }}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}

export { QueryView };
