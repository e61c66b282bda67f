import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { addCalendarDays } from "@/utils/calendar-date";
import type { Checklist } from "@/utils/checklist";
import { findNextScheduledDate } from "@/utils/schedule";

import { WeekStrip } from "./WeekStrip";

type UnscheduledStateProps = {
  program: Schemas["Program"];
  checklist: Checklist;
};

/** Says why `checklist` is empty: the program starts later, has ended, or has a rest day. */
function UnscheduledState({
  program,
  checklist,
}: UnscheduledStateProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const today = checklist.date;

  const viewProgramAction = {
    label: t("today.viewProgram"),
    icon: "clipboard-list",
    onPress: (): void =>
      navigation.navigate("PatientTabs", { screen: "Program" }),
  };

  function describeNextExercises(): string {
    const nextDate = findNextScheduledDate(program, today);
    if (!nextDate) return t("today.noMoreExercises");
    if (nextDate === addCalendarDays(today, 1))
      return t("today.nextExercisesTomorrow");
    return t("today.nextExercises", {
      date: formatDate(nextDate, language, "weekday"),
    });
  }

  if (today < program.startDate) {
    return (
      <EmptyState
        illustration="calendar"
        title={t("today.startsLater.title", {
          date: formatDate(program.startDate, language, "weekday"),
        })}
        message={t("today.startsLater.message")}
        action={viewProgramAction}
      />
    );
  }
  if (program.endDate && today > program.endDate) {
    return (
      <EmptyState
        illustration="done"
        title={t("today.ended.title")}
        message={t("today.ended.message", {
          date: formatDate(program.endDate, language),
        })}
        action={{
          label: t("today.messageTherapist"),
          icon: "comment",
          onPress: () =>
            navigation.navigate("PatientTabs", { screen: "Messages" }),
        }}
      />
    );
  }
  return (
    <>
      <Card>
        <WeekStrip program={program} checklist={checklist} />
      </Card>
      <EmptyState
        illustration="rest"
        title={t("today.restDay")}
        message={describeNextExercises()}
        action={viewProgramAction}
      />
    </>
  );
}

export { UnscheduledState };
