import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import type { CalendarDate } from "@/utils/calendar-date";
import type { ThreadRow } from "@/utils/thread-rows";

import { DaySeparator } from "./DaySeparator";
import { FailedMessageActions } from "./FailedMessageActions";
import { MessageBubble } from "./MessageBubble";

type MessageRowProps = {
  row: ThreadRow;
  today: CalendarDate;
  onOpenAttachment: (messageId: string) => void;
};

function MessageRow({
  row,
  today,
  onOpenAttachment,
}: MessageRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {row.separatorDate !== null && (
        <DaySeparator date={row.separatorDate} today={today} />
      )}
      <MessageBubble
        message={row}
        onOpenAttachment={() => onOpenAttachment(row.id)}
      />
      {row.errorCode !== null && (
        <FailedMessageActions messageId={row.id} errorCode={row.errorCode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});

export { MessageRow };
