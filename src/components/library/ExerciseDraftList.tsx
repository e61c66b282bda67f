import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateErrorCode } from "@/api/errors";
import { TaskProgress } from "@/components/exercises/TaskProgress";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/context/account-context";
import { requestConfirmation } from "@/context/dialog-store";
import type { ExerciseDraft } from "@/context/exercise-draft-store";
import { deleteExerciseDraft } from "@/hooks/exercises/draft-files";
import { useExerciseUpload } from "@/hooks/exercises/exercise-upload";

/** Custom exercises that are still only on this phone. Unmounting cancels a retry. */
function ExerciseDraftList({
  drafts,
}: {
  drafts: ExerciseDraft[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { uploadExercise, fraction, cancelUpload } = useExerciseUpload();
  const [retriedId, setRetriedId] = useState<string | null>(null);
  const isUploading = fraction !== null;

  function retryUpload(draft: ExerciseDraft): void {
    setRetriedId(draft.id);
    void uploadExercise(draft);
  }

  async function discardDraft({ id }: ExerciseDraft): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("exerciseEditor.draft.discardTitle"),
      message: t("exerciseEditor.draft.discardMessage"),
      confirmLabel: t("exerciseEditor.draft.discard"),
      isDestructive: true,
    });
    if (isConfirmed) deleteExerciseDraft(userId, id);
  }

  if (drafts.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={t("exerciseEditor.draft.title")} />
      {drafts.map((draft) => (
        <Card key={draft.id} style={styles.card}>
          <ListRow
            icon="cloud-arrow-up"
            tone="accent"
            title={draft.values.nameEn}
            subtitle={
              draft.errorCode ?
                translateErrorCode(draft.errorCode)
              : t("exerciseEditor.draft.localOnly")
            }
            onPress={
              isUploading ? undefined : (
                () =>
                  navigation.navigate("ExerciseEditor", { draftId: draft.id })
              )
            }
          />
          {isUploading && draft.id === retriedId ?
            <TaskProgress
              label={t("exerciseEditor.uploading")}
              fraction={fraction}
              onCancel={cancelUpload}
            />
          : <View style={styles.buttons}>
              <Button
                variant="secondary"
                size="small"
                label={t("common.discard")}
                onPress={() => discardDraft(draft)}
                style={styles.button}
              />
              <Button
                size="small"
                icon="rotate-right"
                label={t("common.retry")}
                isDisabled={isUploading}
                onPress={() => retryUpload(draft)}
                style={styles.button}
              />
            </View>
          }
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  card: { paddingTop: spacing.xs },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});

export { ExerciseDraftList };
