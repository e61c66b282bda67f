import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Tag } from "@/components/ui/Tag";
import type { CalendarDate } from "@/utils/calendar-date";

type ProgramStatusTagProps = {
  program: Schemas["Program"];
  today: CalendarDate;
};

const STATUS_TONES = {
  draft: "accent",
  upcoming: "info",
  active: "success",
  ended: "neutral",
  archived: "neutral",
} as const;

function getDisplayedStatus({
  program,
  today,
}: ProgramStatusTagProps): keyof typeof STATUS_TONES {
  if (program.status !== "active") return program.status;
  if (program.startDate > today) return "upcoming";
  return program.endDate && program.endDate < today ? "ended" : "active";
}

function ProgramStatusTag(props: ProgramStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayedStatus(props);
  return (
    <Tag label={t(`programs.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}

export { ProgramStatusTag };
