import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useOpenBuilder } from "@/hooks/builder/start-program";
import { createCopyDraft, createEditDraft } from "@/utils/program-draft";

type ProgramFooterProps = {
  program: Schemas["Program"];
  patient: Schemas["Patient"];
};

const MAIN_ACTIONS = {
  draft: {
    icon: "pen",
    labelKey: "programs.editDraft",
    createDraft: createEditDraft,
  },
  active: {
    icon: "pen",
    labelKey: "programs.edit",
    createDraft: createEditDraft,
  },
  archived: {
    icon: "copy",
    labelKey: "programs.reuse",
    createDraft: createCopyDraft,
  },
} as const;

function ProgramFooter({ program, patient }: ProgramFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBuilder = useOpenBuilder();
  const { icon, labelKey, createDraft } = MAIN_ACTIONS[program.status];
  const isReadOnly = patient.status === "archived";

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="print"
        label={t("programs.pdf")}
        isDisabled={program.items.length === 0}
        onPress={() =>
          navigation.navigate("ProgramPdf", {
            patientId: patient.id,
            programId: program.id,
          })
        }
        style={isReadOnly && styles.fill}
      />
      {!isReadOnly && (
        <Button
          icon={icon}
          label={t(labelKey)}
          onPress={() => openBuilder(createDraft(program, patient.name))}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  fill: { flex: 1 },
});

export { ProgramFooter };
