import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { getDevice } from "@/device/services";
import { usePagination } from "@/hooks/pdf/pagination";
import type { PdfSource } from "@/utils/pdf/document";

import { PageSkeleton } from "./PageSkeleton";
import { PdfActions } from "./PdfActions";

type PdfPreviewProps = {
  title: string;
  /** Undefined until `assetQuery` has loaded. */
  source: PdfSource | undefined;
  assetQuery: UseQueryResult;
  /** The controls above the pages. */
  children: ReactNode;
};

/** A whole screen: the pages of `source`, with Print and Share. */
function PdfPreview({
  title,
  source,
  assetQuery,
  children,
}: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { HtmlView } = getDevice().printer;
  const {
    viewKey,
    pages,
    hasFailed,
    handleMessage,
    handleTerminate,
    restartView,
  } = usePagination(source?.html);

  function getSubtitle(): string | undefined {
    if (hasFailed || assetQuery.isLoadingError) return undefined;
    return pages ?
        t("pdf.pageCount", { count: pages.pageCount })
      : t("common.loading");
  }

  function renderPages(): ReactElement {
    if (hasFailed) return <ErrorState error={null} onRetry={restartView} />;
    if (assetQuery.isLoadingError) {
      return (
        <ErrorState error={assetQuery.error} onRetry={assetQuery.refetch} />
      );
    }
    return (
      <View style={styles.pages}>
        {source && (
          <HtmlView
            key={viewKey}
            html={source.html}
            label={t("pdf.preview")}
            onMessage={handleMessage}
            onTerminate={handleTerminate}
          />
        )}
        {!pages && (
          <View style={StyleSheet.absoluteFill}>
            <PageSkeleton />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={getSubtitle()} />}
      footer={
        <PdfActions
          document={source && pages ? { ...source, html: pages.html } : null}
        />
      }
    >
      {children}
      {renderPages()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});

export { PdfPreview };
