import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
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
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [topOffset, setTopOffset] = useState(0);
  useReadReceipt(patientId);

  // `automaticOffset` asks the native view, whose position is wrong while its screen is opening.
  function measureTopOffset(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTopOffset(pageY)
    );
  }

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <View
      ref={containerRef}
      onLayout={measureTopOffset}
      style={styles.container}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.container}
      >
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
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  readOnlyNotice: {
    marginVertical: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
});

export { MessageThread };
