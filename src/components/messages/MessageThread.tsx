import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, ScrollView, StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { KeyboardAvoidingArea } from "@/components/ui/KeyboardAvoidingArea";
import { QueryView } from "@/components/ui/QueryView";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useMessageHistory } from "@/hooks/messages/messages";
import { useReadReceipt } from "@/hooks/messages/read-receipt";
import { useThreadRows } from "@/hooks/messages/thread-rows";
import type { ThreadRow } from "@/utils/thread-rows";

import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { ThreadSkeleton } from "./ThreadSkeleton";

type MessageThreadProps = { patientId: string; isReadOnly?: boolean };

/** Fills its parent. Mount it only while it is visible, because it marks messages as read. */
function MessageThread({
  patientId,
  isReadOnly = false,
}: MessageThreadProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const historyQuery = useMessageHistory(patientId);
  const rows = useThreadRows(patientId);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  useReadReceipt(patientId);

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <KeyboardAvoidingArea>
      {rows.length > 0 ?
        <MessageList
          patientId={patientId}
          rows={rows}
          listRef={listRef}
          onScrollToLatest={scrollToLatest}
        />
      : <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}
        >
          <QueryView query={historyQuery} skeleton={<ThreadSkeleton />}>
            {() => (
              <EmptyState
                illustration="messages"
                title={t("messages.empty.title")}
                message={isReadOnly ? undefined : t(`messages.empty.${role}`)}
              />
            )}
          </QueryView>
        </ScrollView>
      }
      {isReadOnly ?
        <Banner
          tone="neutral"
          icon="lock"
          message={t("messages.readOnly")}
          style={styles.readOnlyNotice}
        />
      : <Composer patientId={patientId} onSend={scrollToLatest} />}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  readOnlyNotice: {
    marginVertical: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
});

export { MessageThread };
