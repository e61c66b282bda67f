import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ThumbnailStrip } from "@/components/programs/ThumbnailStrip";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useLanguage } from "@/i18n/language";
import { formatItemTotals } from "@/utils/program-text";

type TemplateCardProps = { template: Schemas["Template"]; onPress: () => void };

function TemplateCard({ template, onPress }: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwned = template.ownerId === useUser().id;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <UserText weight="semibold">{template.title}</UserText>
          <AppText variant="label" color="textMuted">
            {formatItemTotals(template.items, language)}
          </AppText>
        </View>
        <Icon name="chevron-right" size={13} color="outline" />
      </View>
      <ThumbnailStrip items={template.items} />
      {template.clinicShared && (
        <Tag
          tone="info"
          icon="user-group"
          label={
            isOwned ?
              t("templates.share.done")
            : t("templates.sharedBy", { name: template.ownerName })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

export { TemplateCard };
