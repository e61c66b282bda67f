import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ProgramItemSummary } from "@/components/programs/ProgramItemSummary";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useToday } from "@/hooks/app/today";
import { useLanguage } from "@/i18n/language";
import { formatItemTotals, formatProgramPeriod } from "@/utils/program-text";

import { TherapistNote } from "./TherapistNote";

type OwnProgramProps = { program: Schemas["Program"] };

/** The patient's whole program. Each item opens its video and steps. */
function OwnProgram({ program }: OwnProgramProps): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useToday();
  const { therapist } = useUser();

  return (
    <>
      <Card style={styles.summary}>
        <View>
          <UserText role="heading" variant="heading">
            {program.title}
          </UserText>
          <AppText variant="label" color="textMuted">
            {formatProgramPeriod(program, today, language)}
          </AppText>
        </View>
        {therapist && (
          <View style={styles.row}>
            <Avatar name={therapist.displayName} size={32} />
            <UserText
              variant="label"
              weight="medium"
              style={styles.therapistName}
            >
              {therapist.displayName}
            </UserText>
          </View>
        )}
      </Card>
      <TherapistNote note={program.notes} />
      <View style={styles.list}>
        <SectionHeader title={formatItemTotals(program.items, language)} />
        {program.items.map((item) => (
          <Card
            key={item.id}
            onPress={() =>
              navigation.navigate("ProgramItem", { itemId: item.id })
            }
            style={[styles.row, styles.item]}
          >
            <ProgramItemSummary item={item} />
            <Icon
              name={item.exercise.videoUrl ? "circle-play" : "chevron-right"}
              size={item.exercise.videoUrl ? 24 : 14}
              color="outline"
            />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  therapistName: { flex: 1 },
  list: { gap: spacing.sm },
  item: { padding: spacing.sm, paddingEnd: spacing.md },
});

export { OwnProgram };
