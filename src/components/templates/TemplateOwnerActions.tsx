import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ActionTile } from "@/components/programs/ActionTile";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useTemplateActions } from "@/hooks/programs/template-actions";

type TemplateOwnerActionsProps = {
  template: Schemas["Template"];
  onRename: () => void;
};

function TemplateOwnerActions({
  template,
  onRename,
}: TemplateOwnerActionsProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useUser();
  const { shareTemplate, unshareTemplate, deleteTemplate } =
    useTemplateActions(template);

  return (
    <View style={styles.actions}>
      <ActionTile icon="pen" label={t("common.rename")} onPress={onRename} />
      {template.clinicShared && (
        <ActionTile
          icon="lock"
          label={t("templates.unshare.action")}
          onPress={unshareTemplate}
        />
      )}
      {!template.clinicShared && profile?.isClinicAdmin && (
        <ActionTile
          icon="user-group"
          label={t("templates.share.action")}
          onPress={shareTemplate}
        />
      )}
      <ActionTile
        icon="trash-can"
        variant="danger"
        label={t("common.delete")}
        onPress={deleteTemplate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
});

export { TemplateOwnerActions };
