import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import { TextField } from "@/components/ui/TextField";
import { draftActions, useDraftItem } from "@/context/program-draft-store";
import { useDirection } from "@/i18n/language";
import { getItemErrors } from "@/utils/draft-validation";
import { getOrderedSides } from "@/utils/sides";

import { DaysOfWeekPicker } from "./DaysOfWeekPicker";
import { SharedItemField } from "./SharedItemField";

/** The side, days and note of an item. Each edit goes straight to the open draft. */
function DraftItemFields({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const direction = useDirection();
  const item = useDraftItem(itemId);

  if (!item) return null;
  const errors = getItemErrors(item);
  const sides = ["none", ...getOrderedSides(direction), "both"] as const;

  return (
    <>
      <SharedItemField
        item={item}
        field="side"
        label={t("dosage.labels.side")}
        error={errors.side}
      >
        <SegmentedTabs
          role="radio"
          label={t("dosage.labels.side")}
          options={sides.map((side) => ({
            value: side,
            label: t(`builder.item.sides.${side}`),
          }))}
          value={item.side}
          onChange={(side) => draftActions.updateItem(itemId, { side })}
        />
      </SharedItemField>
      <SharedItemField
        item={item}
        field="daysOfWeek"
        label={t("dosage.labels.days")}
        error={errors.daysOfWeek}
      >
        <DaysOfWeekPicker
          value={item.daysOfWeek}
          onChange={(daysOfWeek) =>
            draftActions.updateItem(itemId, { daysOfWeek })
          }
        />
      </SharedItemField>
      <TextField
        multiline
        isOptional
        label={t("builder.item.note")}
        placeholder={t("builder.item.notePlaceholder")}
        value={item.note}
        onChangeText={(note) => draftActions.updateItem(itemId, { note })}
        error={errors.note}
      />
    </>
  );
}

export { DraftItemFields };
