import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={t("errors.crash.title")}
      message={t("errors.crash.message")}
      action={{ label: t("errors.crash.restart"), onPress: resetErrorBoundary }}
    />
  );
}

export { CrashScreen };
