import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { ReminderOffer } from "@/components/reminders/ReminderOffer";
import { Card } from "@/components/ui/Card";
import { spacing } from "@/constants/theme";
import type { Checklist } from "@/utils/checklist";

import { ChecklistItems } from "./ChecklistItems";
import { DaySummary } from "./DaySummary";
import { ProgramUpdateNotice } from "./ProgramUpdateNotice";
import { UnscheduledState } from "./UnscheduledState";
import { WeekStrip } from "./WeekStrip";

type TodayContentProps = { program: Schemas["Program"]; checklist: Checklist };

function TodayContent({ program, checklist }: TodayContentProps): ReactElement {
  return (
    <>
      <ProgramUpdateNotice program={program} />
      {checklist.rows.length === 0 ?
        <UnscheduledState program={program} checklist={checklist} />
      : <>
          <Card style={styles.summary}>
            <DaySummary checklist={checklist} />
            <WeekStrip program={program} checklist={checklist} />
          </Card>
          <ChecklistItems checklist={checklist} />
          <ReminderOffer />
        </>
      }
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });

export { TodayContent };
