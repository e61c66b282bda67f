import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FeedbackNotices } from "@/components/feedback/FeedbackNotices";
import { FeedbackSheet } from "@/components/feedback/FeedbackSheet";
import { FeedbackStatus } from "@/components/feedback/FeedbackStatus";
import { NoProgramState } from "@/components/today/NoProgramState";
import { TodayContent } from "@/components/today/TodayContent";
import { TodaySkeleton } from "@/components/today/TodaySkeleton";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useOwnPatientId } from "@/context/user-context";
import { useToday } from "@/hooks/app/today";
import { useChecklist } from "@/hooks/feedback/checklist";
import { useDailyFeedback } from "@/hooks/feedback/daily-feedback";
import { useActiveProgram } from "@/hooks/programs/programs";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";

function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const programQuery = useActiveProgram(useOwnPatientId());
  const checklist = useChecklist(today);
  const { feedback, isPending } = useDailyFeedback(today);
  // An open sheet keeps its date when midnight passes.
  const [sheetDate, setSheetDate] = useState<CalendarDate | null>(null);

  const openTodayFeedback = (): void => setSheetDate(today);
  const footer =
    feedback ?
      <FeedbackStatus
        feedback={feedback}
        isPending={isPending}
        onEdit={openTodayFeedback}
      />
    : <Button label={t("today.submit")} onPress={openTodayFeedback} />;

  return (
    <>
      <Screen
        // A new day starts at the top, where its notices are.
        key={today}
        variant="scroll"
        header={
          <ScreenHeader
            variant="large"
            title={t("navigation.today")}
            subtitle={formatDate(today, language, "weekday")}
          />
        }
        footer={checklist !== null && checklist.rows.length > 0 && footer}
      >
        <FeedbackNotices onOpenFeedback={setSheetDate} />
        <QueryView query={programQuery} skeleton={<TodaySkeleton />}>
          {(program) =>
            program && checklist ?
              <TodayContent program={program} checklist={checklist} />
            : <NoProgramState />
          }
        </QueryView>
      </Screen>
      {sheetDate !== null && (
        <FeedbackSheet date={sheetDate} onClose={() => setSheetDate(null)} />
      )}
    </>
  );
}

export { TodayScreen };
