import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useOpenBuilder } from "@/hooks/builder/start-program";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { useLanguage } from "@/i18n/language";
import { createEditDraft } from "@/utils/program-draft";
import { formatItemTotals, formatProgramPeriod } from "@/utils/program-text";

import { ProgramStatusTag } from "./ProgramStatusTag";
import { ThumbnailStrip } from "./ThumbnailStrip";

type ActiveProgramCardProps = {
  program: Schemas["Program"];
  patient: Schemas["Patient"];
};

function ActiveProgramCard({
  program,
  patient,
}: ActiveProgramCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openBuilder = useOpenBuilder();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const routeParams = { patientId: patient.id, programId: program.id };

  return (
    <Card style={styles.card}>
      <SpringPressable
        onPress={() => navigation.navigate("ProgramDetail", routeParams)}
        pressedScale={0.985}
        style={styles.summary}
      >
        <View style={rowStyle}>
          <ProgramStatusTag program={program} today={patient.today} />
          <AppText variant="label" color="textMuted" style={styles.fill}>
            {formatProgramPeriod(program, patient.today, language)}
          </AppText>
          {!isLargeText && (
            <Icon name="chevron-right" size={13} color="outline" />
          )}
        </View>
        <View>
          <UserText variant="heading">{program.title}</UserText>
          <AppText variant="label" color="textMuted">
            {formatItemTotals(program.items, language)}
          </AppText>
        </View>
        <ThumbnailStrip items={program.items} />
      </SpringPressable>
      <View style={rowStyle}>
        <Button
          size="small"
          icon="pen"
          label={t("programs.edit")}
          onPress={() => openBuilder(createEditDraft(program, patient.name))}
          style={styles.fill}
        />
        <Button
          variant="secondary"
          size="small"
          icon="print"
          label={t("programs.pdf")}
          onPress={() => navigation.navigate("ProgramPdf", routeParams)}
          style={isLargeText && styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  summary: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: { flexWrap: "wrap" },
  fill: { flexGrow: 1, flexShrink: 1 },
});

export { ActiveProgramCard };
