import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { PromptSheet } from "@/components/ui/PromptSheet";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useRenameClinic } from "@/hooks/clinic/clinic";
import { nameSchema } from "@/utils/field-schemas";

type ClinicCardProps = { clinic: Schemas["Clinic"]; isAdmin: boolean };

function ClinicCard({ clinic, isAdmin }: ClinicCardProps): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const renameClinic = useRenameClinic();

  return (
    <Card style={styles.card}>
      <IconTile icon="house-medical" tone="info" size={56} />
      <View style={styles.details}>
        <UserText role="heading" variant="heading">
          {clinic.name}
        </UserText>
        <AppText variant="label" color="textMuted">
          {t("clinic.therapistCount", { count: clinic.therapists.length })}
        </AppText>
      </View>
      {isAdmin && (
        <IconButton
          icon="pen"
          variant="secondary"
          label={t("clinic.rename")}
          onPress={() => setIsRenaming(true)}
        />
      )}
      {isRenaming && (
        <PromptSheet
          title={t("clinic.rename")}
          label={t("clinic.name")}
          type="name"
          schema={nameSchema}
          initialValue={clinic.name}
          submitLabel={t("common.save")}
          onSubmit={renameClinic.mutateAsync}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1 },
});

export { ClinicCard };
