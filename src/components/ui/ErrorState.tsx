import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { EmptyState } from "@/components/ui/EmptyState";

type ErrorStateProps = { error: unknown; onRetry: () => void };

function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={t("common.loadError.title")}
      message={getErrorMessage(error)}
      action={{
        label: t("common.retry"),
        icon: "rotate-right",
        onPress: onRetry,
      }}
    />
  );
}

export { ErrorState };
