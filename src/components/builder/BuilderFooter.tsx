import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useConnectionStatus } from "@/api/connection";
import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useOpenDraft } from "@/context/program-draft-store";
import type { SaveMode } from "@/hooks/programs/program-mutations";
import { isAssigned } from "@/utils/program-draft";

type BuilderFooterProps = {
  activeProgram: Schemas["Program"] | null;
  pendingMode: SaveMode | null;
  onSubmit: (mode: SaveMode) => void;
};

function BuilderFooter({
  activeProgram,
  pendingMode,
  onSubmit,
}: BuilderFooterProps): ReactElement {
  const { t } = useTranslation();
  const connectionStatus = useConnectionStatus();
  const isEditingActiveProgram = useOpenDraft(isAssigned);
  const hasUnsavedChanges = useOpenDraft((draft) => draft.hasUnsavedChanges);

  if (connectionStatus !== "online") {
    return (
      <Banner
        tone="accent"
        title={t("builder.offline")}
        message={t("builder.offlineHint")}
      />
    );
  }
  if (isEditingActiveProgram) {
    return (
      <Button
        label={t("builder.saveChanges")}
        isBusy={pendingMode === "save"}
        isDisabled={!hasUnsavedChanges}
        onPress={() => onSubmit("save")}
      />
    );
  }
  return (
    <>
      {activeProgram && (
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
        >
          {t("builder.replacesProgram", { title: activeProgram.title })}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t("builder.saveDraft")}
          isBusy={pendingMode === "save"}
          isDisabled={pendingMode === "assign"}
          onPress={() => onSubmit("save")}
          style={styles.button}
        />
        <Button
          label={t("builder.assign")}
          isBusy={pendingMode === "assign"}
          isDisabled={pendingMode === "save"}
          onPress={() => onSubmit("assign")}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

export { BuilderFooter };
