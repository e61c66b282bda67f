import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "@/api/connection";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatTime, joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { ThreadMessage } from "@/utils/thread-rows";

import { MessageAttachment } from "./MessageAttachment";

type MessageBubbleProps = {
  message: ThreadMessage;
  onOpenAttachment: () => void;
};

const STATUS_ICONS = {
  waiting: { name: "clock", color: "textMuted" },
  pending: { name: "clock", color: "textMuted", isOutlined: true },
  sent: { name: "check", color: "textMuted" },
  read: { name: "check-double", color: "info" },
  failed: { name: "circle-exclamation", color: "danger" },
} as const;

function MessageBubble({
  message,
  onOpenAttachment,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { body, attachment, sentAt, state } = message;

  const status = state === "pending" && !isOnline ? "waiting" : state;
  const isOwn = status !== "received";
  const details = joinDetails([
    formatTime(sentAt, language),
    isOwn && t(`outbox.status.${status}`),
  ]);
  const content = joinDetails([body, details]);

  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.ownBubble,
        state === "failed" && styles.failedBubble,
        attachment && styles.imageBubble,
      ]}
    >
      {attachment && (
        <MessageAttachment attachment={attachment} onPress={onOpenAttachment} />
      )}
      <View
        accessible
        role="article"
        aria-label={isOwn ? `${t("messages.ownPrefix")} ${content}` : content}
        style={styles.texts}
      >
        {body !== "" && (
          <UserText selectable align="natural">
            {body}
          </UserText>
        )}
        <View style={[styles.details, isOwn && styles.ownDetails]}>
          <AppText
            variant="caption"
            color={state === "failed" ? "danger" : "textMuted"}
            style={styles.detailsText}
          >
            {details}
          </AppText>
          {isOwn && <Icon size={11} {...STATUS_ICONS[status]} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "84%",
    borderWidth: 1,
    borderRadius: 18,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: {
    alignSelf: "flex-end",
    borderColor: colors.accentSubtle,
    backgroundColor: colors.accentSubtle,
  },
  failedBubble: {
    borderColor: colors.dangerSubtle,
    backgroundColor: colors.dangerSubtle,
  },
  imageBubble: { width: "68%", maxWidth: 300 },
  texts: { gap: 2, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  ownDetails: { justifyContent: "flex-end" },
  detailsText: { flexShrink: 1 },
}));

export { MessageBubble };
