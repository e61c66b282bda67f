import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns/parseISO";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useQueuedMessages } from "@/hooks/messages/thread-rows";
import { i18n } from "@/i18n";
import {
  formatDate,
  formatRelativeDay,
  formatTime,
  joinDetails,
} from "@/i18n/format";
import { type Language, useLanguage } from "@/i18n/language";
import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from "@/utils/calendar-date";
import type { QueuedMessage } from "@/utils/thread-rows";

type InboxRowProps = { thread: Schemas["Thread"]; today: CalendarDate };

function formatSentAt(
  sentAt: string,
  language: Language,
  today: CalendarDate
): string {
  const instant = parseISO(sentAt);
  const ageInDays = countDaysBetween(toCalendarDate(instant), today);
  if (ageInDays <= 0) return formatTime(instant, language);
  if (ageInDays === 1) return formatRelativeDay(instant, language, today);
  return formatDate(instant, language, ageInDays < 365 ? "short" : "long");
}

function getStatusTag(
  queuedMessages: QueuedMessage[],
  patientStatus: Schemas["PatientStatus"]
): ComponentProps<typeof Tag> | null {
  if (queuedMessages.some(({ errorCode }) => errorCode !== null)) {
    return {
      label: i18n.t("outbox.status.failed"),
      tone: "danger",
      icon: "circle-exclamation",
    };
  }
  if (queuedMessages.length > 0)
    return { label: i18n.t("messages.inbox.queued"), icon: "clock" };
  if (patientStatus === "archived")
    return { label: i18n.t("messages.inbox.archived"), icon: "box-archive" };
  return null;
}

function InboxRow({ thread, today }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { patientId, patientName, patientStatus, lastMessage, unreadCount } =
    thread;
  const isOwn = lastMessage.senderId === useUser().id;
  const queuedMessages = useQueuedMessages(patientId);

  const isUnread = unreadCount > 0;
  const preview = lastMessage.body.replace(/\s+/g, " ") || t("messages.photo");
  const previewColor = isUnread ? "text" : "textMuted";
  const sentAt = formatSentAt(lastMessage.sentAt, language, today);
  const tag = getStatusTag(queuedMessages, patientStatus);

  return (
    <Card
      aria-label={joinDetails([
        patientName,
        isUnread && t("messages.inbox.unreadCount", { count: unreadCount }),
        tag?.label,
        sentAt,
        isOwn ? `${t("messages.ownPrefix")} ${preview}` : preview,
      ])}
      onPress={() =>
        navigation.navigate("PatientDetail", { patientId, tab: "messages" })
      }
      style={styles.card}
    >
      <Avatar name={patientName} tone={isUnread ? "accent" : "neutral"} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <UserText
            weight={isUnread ? "semibold" : "medium"}
            numberOfLines={1}
            style={styles.flexibleText}
          >
            {patientName}
          </UserText>
          <AppText
            variant="caption"
            color={isUnread ? "accentText" : "textMuted"}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {sentAt}
          </AppText>
        </View>
        <View style={styles.line}>
          {isOwn && (
            <AppText variant="label" color={previewColor}>
              {t("messages.ownPrefix")}
            </AppText>
          )}
          {lastMessage.attachmentKey !== null && (
            <Icon name="image" size={13} color={previewColor} />
          )}
          <UserText
            variant="label"
            color={previewColor}
            numberOfLines={1}
            style={styles.flexibleText}
          >
            {preview}
          </UserText>
          <CountBadge count={unreadCount} />
        </View>
        {tag && (
          <View style={styles.line}>
            <Tag {...tag} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 22 },
  flexibleText: { flex: 1 },
});

export { InboxRow };
