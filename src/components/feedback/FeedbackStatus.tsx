import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connection";
import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { maxFontScales, sizes, spacing } from "@/constants/theme";
import { useChangeAnnouncement } from "@/hooks/app/announcement";

type FeedbackStatusProps = {
  feedback: Schemas["FeedbackCreateRequest"];
  isPending: boolean;
  onEdit: () => void;
};

const STATUS_ICONS = {
  sent: { icon: "check", tone: "success" },
  sending: { icon: "paper-plane", tone: "info" },
  waiting: { icon: "clock", tone: "info" },
} as const;

/** Tells whether submitted feedback has reached the server. */
function FeedbackStatus({
  feedback: { pain, difficulty },
  isPending,
  onEdit,
}: FeedbackStatusProps): ReactElement {
  const { t } = useTranslation();
  const pendingStatus = useIsOnline() ? "sending" : "waiting";
  const status = isPending ? pendingStatus : "sent";
  useChangeAnnouncement(t(`today.status.${status}`));

  return (
    <View style={styles.row}>
      <IconTile {...STATUS_ICONS[status]} size={40} />
      <View accessible role="status" aria-live="polite" style={styles.texts}>
        <AppText
          weight="semibold"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {t(`today.status.${status}`)}
        </AppText>
        <AppText
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {status === "waiting" ?
            t("today.status.waitingHint")
          : t("today.status.scores", { pain, difficulty })}
        </AppText>
      </View>
      <Button
        label={t("common.edit")}
        aria-label={t("today.status.edit")}
        variant="secondary"
        size="small"
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
  },
  texts: { flex: 1 },
});

export { FeedbackStatus };
