import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { radius, spacing } from "@/constants/theme";
import type { LocalAttachment } from "@/db/schema/outbox-entries";

import { AttachmentImage } from "./AttachmentImage";

type DraftAttachmentProps = {
  attachment: LocalAttachment;
  onRemove: () => void;
};

function DraftAttachment({
  attachment,
  onRemove,
}: DraftAttachmentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AttachmentImage attachment={attachment} style={styles.thumbnail} />
      <AppText variant="label" weight="medium" style={styles.label}>
        {t("messages.composer.photoAttached")}
      </AppText>
      <IconButton
        icon="xmark"
        color="textMuted"
        label={t("messages.composer.removePhoto")}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.xs,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radius.cell },
  label: { flex: 1 },
});

export { DraftAttachment };
