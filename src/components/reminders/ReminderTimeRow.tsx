import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { spacing } from "@/constants/theme";
import { formatTime } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { parseTimeOfDay, type TimeOfDay } from "@/utils/reminder-plan";

type ReminderTimeRowProps = {
  time: TimeOfDay;
  isRemovable: boolean;
  onEdit: () => void;
  onRemove: () => void;
};

function ReminderTimeRow({
  time,
  isRemovable,
  onEdit,
  onRemove,
}: ReminderTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const timeText = formatTime(parseTimeOfDay(time), useLanguage());

  return (
    <View style={styles.row}>
      <SpringPressable
        aria-label={t("reminders.changeTime", { time: timeText })}
        onPress={onEdit}
        pressedScale={0.99}
        style={styles.editButton}
      >
        <IconTile icon="clock" />
        <AppText variant="heading" weight="medium">
          {timeText}
        </AppText>
        <Icon name="pen" size={12} color="textMuted" />
      </SpringPressable>
      {isRemovable && (
        <IconButton
          icon="trash-can"
          color="textMuted"
          isOutlined
          label={t("reminders.removeTime", { time: timeText })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  editButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
  },
});

export { ReminderTimeRow };
