import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";
import { formatItemTotals, formatProgramPeriod } from "@/utils/program-text";

import { ItemNote } from "./ItemNote";
import { ProgramItemSummary } from "./ProgramItemSummary";
import { ProgramStatusTag } from "./ProgramStatusTag";
import { RecentRevisions } from "./RecentRevisions";

type ProgramContentsProps = {
  program: Schemas["Program"];
  today: CalendarDate;
};

function ProgramContents({
  program,
  today,
}: ProgramContentsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { title, notes, items, version } = program;
  const hasVersions = program.status !== "draft";

  return (
    <>
      <View style={styles.group}>
        <UserText role="heading" variant="title">
          {title}
        </UserText>
        <View style={styles.status}>
          <ProgramStatusTag program={program} today={today} />
          <AppText variant="label" color="textMuted" style={styles.period}>
            {joinDetails([
              formatProgramPeriod(program, today, language),
              hasVersions && t("programs.history.version", { version }),
            ])}
          </AppText>
        </View>
        {!!notes && <UserText align="natural">{notes}</UserText>}
      </View>
      <View style={styles.group}>
        <SectionHeader title={formatItemTotals(items, language)} />
        {items.map((item) => (
          <Card
            key={item.id}
            onPress={() =>
              navigation.navigate("ExerciseDetail", {
                exerciseId: item.exerciseId,
              })
            }
            style={styles.group}
          >
            <ProgramItemSummary item={item} />
            {!!item.note && <ItemNote note={item.note} />}
          </Card>
        ))}
      </View>
      {hasVersions && (
        <RecentRevisions patientId={program.patientId} programId={program.id} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  period: { flex: 1 },
});

export { ProgramContents };
