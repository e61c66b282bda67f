import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TaskProgress } from "@/components/exercises/TaskProgress";
import { ActionTile } from "@/components/programs/ActionTile";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LIMITS } from "@/constants/limits";
import { spacing } from "@/constants/theme";
import type { MediaPreparation } from "@/hooks/exercises/media-preparation";
import type { FormMedia, MediaKind } from "@/utils/exercise-form";

import { MediaPreview } from "./MediaPreview";

type MediaFieldProps = {
  mediaList: FormMedia[];
  preparation: MediaPreparation;
  onRemove: (media: FormMedia) => void;
};

const SOURCES = [
  { source: "camera", icon: "camera" },
  { source: "library", icon: "images" },
] as const;

/** One video or up to four images, with the controls that add and remove them. */
function MediaField({
  mediaList,
  preparation,
  onRemove,
}: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const [requestedKind, setRequestedKind] = useState<MediaKind | null>(null);
  const { addMedia, progress, failure, cancelPreparation } = preparation;
  const freeImageCount = LIMITS.exerciseImageCount - mediaList.length;
  const canAddImage = mediaList[0]?.kind === "image" && freeImageCount > 0;

  return (
    <View style={styles.field}>
      {mediaList.length > 0 && (
        <View style={styles.previews}>
          {mediaList.map((media, index) => (
            <View
              key={index}
              style={[
                styles.preview,
                media.kind === "image" && styles.imagePreview,
              ]}
            >
              <MediaPreview
                media={media}
                removeLabel={
                  media.kind === "video" ?
                    t("exerciseEditor.media.removeVideo")
                  : t("exerciseEditor.media.removeImage", {
                      position: index + 1,
                    })
                }
                onRemove={() => onRemove(media)}
              />
            </View>
          ))}
        </View>
      )}
      {progress && (
        <Card style={styles.card}>
          <TaskProgress
            label={t(`exerciseEditor.media.preparing.${progress.kind}`)}
            fraction={progress.fraction}
            onCancel={cancelPreparation}
          />
        </Card>
      )}
      {!progress && mediaList.length === 0 && (
        <Card style={styles.card}>
          <View>
            <AppText weight="semibold">
              {t("exerciseEditor.media.title")}
            </AppText>
            <AppText variant="label" color="textMuted">
              {t("exerciseEditor.media.limits")}
            </AppText>
          </View>
          <View style={styles.tiles}>
            <ActionTile
              icon="video"
              label={t("exerciseEditor.media.add.video")}
              onPress={() => setRequestedKind("video")}
            />
            <ActionTile
              icon="camera"
              label={t("exerciseEditor.media.add.image")}
              onPress={() => setRequestedKind("image")}
            />
          </View>
        </Card>
      )}
      {!progress && canAddImage && (
        <Button
          variant="secondary"
          size="small"
          icon="camera"
          label={t("exerciseEditor.media.add.image")}
          onPress={() => setRequestedKind("image")}
        />
      )}
      {failure && (
        <Banner
          tone="danger"
          message={failure.message}
          action={
            failure.retry && {
              label: t("common.retry"),
              onPress: failure.retry,
            }
          }
        />
      )}
      {requestedKind && (
        <ActionSheet
          isOpen
          title={t(`exerciseEditor.media.add.${requestedKind}`)}
          onClose={() => setRequestedKind(null)}
          actions={SOURCES.map(({ source, icon }) => ({
            icon,
            label: t(`exerciseEditor.media.${source}.${requestedKind}`),
            onPress: () =>
              addMedia({
                kind: requestedKind,
                source,
                maxCount: requestedKind === "image" ? freeImageCount : 1,
              }),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  previews: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  preview: { width: "100%", padding: spacing.xs },
  imagePreview: { width: "50%" },
  card: { gap: spacing.md, padding: spacing.lg },
  tiles: { flexDirection: "row", gap: spacing.sm },
});

export { MediaField };
