import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { shadows, spacing } from "@/constants/theme";
import { useToday } from "@/hooks/app/today";
import { useOlderMessages } from "@/hooks/messages/messages";
import { createStyles } from "@/hooks/theme/styles";
import type { ThreadRow } from "@/utils/thread-rows";

import { ImageViewer } from "./ImageViewer";
import { MessageRow } from "./MessageRow";
import { OlderMessagesStatus } from "./OlderMessagesStatus";

type MessageListProps = {
  patientId: string;
  /** Newest first. */
  rows: ThreadRow[];
  listRef: RefObject<FlatList<ThreadRow> | null>;
  onScrollToLatest: () => void;
};

/** Within this distance of the latest message, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 160;

/** The list is inverted, so the latest message stays in view when the keyboard resizes it. */
function MessageList({
  patientId,
  rows,
  listRef,
  onScrollToLatest,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { hasOlder, hasFailed, loadOlder } = useOlderMessages(patientId);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [viewedMessageId, setViewedMessageId] = useState<string | null>(null);
  const viewedAttachment = rows.find(
    ({ id }) => id === viewedMessageId
  )?.attachment;

  function openAttachment(messageId: string): void {
    Keyboard.dismiss();
    setViewedMessageId(messageId);
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        role="log"
        aria-label={t("navigation.messages")}
        tabIndex={0}
        inverted
        data={rows}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            today={today}
            onOpenAttachment={openAttachment}
          />
        )}
        ListFooterComponent={
          hasOlder ?
            <OlderMessagesStatus hasFailed={hasFailed} onRetry={loadOlder} />
          : null
        }
        onEndReached={hasFailed ? undefined : loadOlder}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Android cannot select text in a list that clips its subviews.
        removeClippedSubviews={false}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t("messages.scrollToLatest")}
          onPress={onScrollToLatest}
          style={styles.latestButton}
        />
      )}
      {viewedAttachment && (
        <ImageViewer
          attachment={viewedAttachment}
          onClose={() => setViewedMessageId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  latestButton: {
    position: "absolute",
    end: spacing.gutter,
    bottom: spacing.sm,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));

export { MessageList };
