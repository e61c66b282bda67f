import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { TemplatePickerSheet } from "@/components/templates/TemplatePickerSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { useOpenBuilder, useStartProgram } from "@/hooks/builder/start-program";
import { createCopyDraft, createTemplateDraft } from "@/utils/program-draft";

import { ActionTile } from "./ActionTile";

type StartProgramOptionsProps = {
  patient: Schemas["Patient"];
  /** The active program, or else the most recently archived one. */
  latestProgram: Schemas["Program"] | undefined;
  /** Fills the tab with an empty state instead of a row of tiles. */
  isOnlyContent: boolean;
};

function StartProgramOptions({
  patient,
  latestProgram,
  isOnlyContent,
}: StartProgramOptionsProps): ReactElement {
  const { t } = useTranslation();
  const startProgram = useStartProgram();
  const openBuilder = useOpenBuilder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasActiveProgram = latestProgram?.status === "active";

  const blankAction = {
    icon: "plus",
    label: t("programs.start.blank"),
    onPress: () => startProgram(patient),
  };
  const templateAction = {
    icon: "layer-group",
    label: t("programs.start.template"),
    onPress: () => setIsPickerOpen(true),
  };
  const copyAction = latestProgram && {
    icon: "copy",
    label: t(
      hasActiveProgram ?
        "programs.start.copyCurrent"
      : "programs.start.copyLast"
    ),
    onPress: () => openBuilder(createCopyDraft(latestProgram, patient.name)),
  };

  return (
    <>
      {isOnlyContent ?
        <EmptyState
          illustration="program"
          title={t("programs.empty.title")}
          message={t("programs.empty.message")}
        >
          <View style={styles.buttons}>
            <Button {...blankAction} />
            <Button {...templateAction} variant="secondary" />
          </View>
        </EmptyState>
      : <View style={styles.section}>
          <SectionHeader
            title={t(
              hasActiveProgram ?
                "programs.sections.start"
              : "programs.empty.noActiveTitle"
            )}
          />
          <View style={styles.tiles}>
            <ActionTile
              {...blankAction}
              variant={hasActiveProgram ? "secondary" : "primary"}
            />
            <ActionTile {...templateAction} />
            {copyAction && <ActionTile {...copyAction} />}
          </View>
        </View>
      }
      <TemplatePickerSheet
        isOpen={isPickerOpen}
        onSelect={(template) =>
          openBuilder(createTemplateDraft(patient, template))
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tiles: { flexDirection: "row", gap: spacing.sm },
  buttons: { gap: spacing.sm, minWidth: 220, marginTop: spacing.sm },
});

export { StartProgramOptions };
