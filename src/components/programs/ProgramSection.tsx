import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";
import { formatProgramPeriod } from "@/utils/program-text";

import { ExerciseThumbnail } from "./ExerciseThumbnail";

type ProgramSectionProps = {
  title: string;
  programs: Schemas["Program"][];
  today: CalendarDate;
};

/** A titled list of programs. It renders nothing when `programs` is empty. */
function ProgramSection({
  title,
  programs,
  today,
}: ProgramSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  if (programs.length === 0) return null;
  return (
    <ListSection title={title}>
      {programs.map((program) => (
        <ListRow
          key={program.id}
          leading={
            <ExerciseThumbnail
              url={program.items[0]?.exercise.thumbnailUrl ?? null}
              width={56}
            />
          }
          title={program.title}
          subtitle={joinDetails([
            t("common.exerciseCount", { count: program.items.length }),
            formatProgramPeriod(program, today, language),
          ])}
          onPress={() =>
            navigation.navigate("ProgramDetail", {
              patientId: program.patientId,
              programId: program.id,
            })
          }
        />
      ))}
    </ListSection>
  );
}

export { ProgramSection };
