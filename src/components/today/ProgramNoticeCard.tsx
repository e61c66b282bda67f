import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ProgramNoticeCardProps = {
  title: string;
  lines: string[];
  onDismiss: () => void;
};

const COLLAPSED_LINE_COUNT = 3;

function ProgramNoticeCard({
  title,
  lines,
  onDismiss,
}: ProgramNoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines =
    isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="pen-to-square" size={15} color="info" />
        <AppText
          role="heading"
          variant="label"
          weight="semibold"
          color="info"
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="xmark"
          color="info"
          label={t("today.changes.acknowledge")}
          onPress={onDismiss}
        />
      </View>
      {lines.length > 0 && (
        <View style={styles.lines}>
          {visibleLines.map((line, index) => (
            <View key={index} style={styles.line}>
              <AppText
                aria-hidden
                variant="label"
                color="info"
                align="center"
                style={styles.bullet}
              >
                •
              </AppText>
              <AppText variant="label" style={styles.text}>
                {line}
              </AppText>
            </View>
          ))}
          {visibleLines.length < lines.length && (
            <Button
              label={t("today.changes.showAll")}
              variant="text"
              size="small"
              trailingIcon="chevron-down"
              onPress={() => setIsExpanded(true)}
              style={styles.expandButton}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingStart: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.infoSubtle,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  lines: { gap: spacing.xs, paddingEnd: spacing.md, paddingBottom: spacing.md },
  line: { flexDirection: "row", gap: 10 },
  bullet: { minWidth: 15 },
  title: { flex: 1, paddingVertical: spacing.sm },
  text: { flex: 1 },
  expandButton: { marginBottom: -spacing.sm },
}));

export { ProgramNoticeCard };
