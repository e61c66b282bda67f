import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { radius, spacing } from "@/constants/theme";
import { resolveConfirmation, useConfirmation } from "@/context/dialog-store";
import { createStyles } from "@/hooks/theme/styles";

/** Shows the dialog that `requestConfirmation` opens. Mount it once, at the root. */
function ConfirmDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmation();

  // The keyboard would cover the dialog's buttons.
  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive,
  } = confirmation;

  // A modal does not inherit the root's direction, so this layout is symmetric.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {!!message && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: {
    gap: spacing.sm,
    width: "100%",
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));

export { ConfirmDialogHost };
