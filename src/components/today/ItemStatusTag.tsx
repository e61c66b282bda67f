import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui/Tag";
import type { ChecklistRow } from "@/utils/checklist";

type ItemStatusTagProps = {
  /** Undefined when the item is not scheduled today. */
  row: ChecklistRow | undefined;
};

function ItemStatusTag({ row }: ItemStatusTagProps): ReactElement | null {
  const { t } = useTranslation();

  if (!row)
    return (
      <Tag label={t("today.item.notScheduled")} icon="moon" size="large" />
    );
  if (row.isCompleted)
    return (
      <Tag
        label={t("today.item.done")}
        tone="success"
        icon="check"
        size="large"
      />
    );

  const {
    roundCount,
    item: { perDay },
  } = row;
  if (perDay === 1) return null;
  return (
    <Tag
      label={t("today.rounds", { roundCount, perDay })}
      tone="info"
      icon="repeat"
      size="large"
    />
  );
}

export { ItemStatusTag };
