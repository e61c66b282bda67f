import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { AppTextInput } from "@/components/ui/AppTextInput";
import { FieldError } from "@/components/ui/FieldError";
import { IconButton } from "@/components/ui/IconButton";
import { LIMITS } from "@/constants/limits";
import { sizes, spacing } from "@/constants/theme";
import { useComposer } from "@/hooks/messages/composer";
import { useColors } from "@/hooks/theme/colors";
import { createStyles } from "@/hooks/theme/styles";

import { DraftAttachment } from "./DraftAttachment";

type ComposerProps = { patientId: string; onSend: () => void };

function Composer({ patientId, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const composer = useComposer(patientId);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  function sendMessage(): void {
    composer.sendDraft();
    onSend();
  }

  return (
    <View style={styles.composer}>
      {composer.attachment && (
        <DraftAttachment
          attachment={composer.attachment}
          onRemove={composer.removeAttachment}
        />
      )}
      {composer.isTooLong && (
        <FieldError
          message={t("errors.fields.maxLength", { limit: LIMITS.textLength })}
        />
      )}
      <View style={styles.inputRow}>
        {composer.isAttaching ?
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.textMuted}
            style={styles.spinner}
          />
        : <IconButton
            icon="image"
            variant="secondary"
            label={t("messages.composer.addPhoto")}
            onPress={() => setIsSourceSheetOpen(true)}
          />
        }
        <View style={styles.field}>
          <AppTextInput
            multiline

            aria-label={t("messages.composer.label")}
            placeholder={t("messages.composer.label")}
            value={composer.body}
            onChangeText={composer.setBody}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t("common.send")}
          isDisabled={!composer.canSend}
          onPress={sendMessage}
        />
      </View>
      <ActionSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        title={t("messages.composer.addPhoto")}
        actions={[
          {
            label: t("messages.composer.takePhoto"),
            icon: "camera",
            onPress: () => composer.attachImage("camera"),
          },
          {
            label: t("messages.composer.choosePhoto"),
            icon: "images",
            onPress: () => composer.attachImage("library"),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  field: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 112,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));

export { Composer };
