import { useImperativeHandle, useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { MultiSelectSheet } from "@/components/exercises/MultiSelectSheet";
import { FieldError } from "@/components/ui/FieldError";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { BODY_REGIONS, EQUIPMENT } from "@/constants/taxonomy";
import { formatList } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { ExerciseFormValues } from "@/utils/exercise-form";

/** The body region and the equipment, each chosen in a sheet. */
function TagFields({
  control,
}: {
  control: Control<ExerciseFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    field: { value: bodyRegion, onChange: setBodyRegion, ref: regionRef },
    fieldState: { error: regionError },
  } = useController({ control, name: "bodyRegion" });
  const {
    field: { value: equipment, onChange: setEquipment },
  } = useController({ control, name: "equipment" });
  const [openSheet, setOpenSheet] = useState<"bodyRegion" | "equipment" | null>(
    null
  );

  // The form focuses its first invalid field, which for the region means opening its sheet.
  useImperativeHandle(regionRef, () => ({
    focus: () => setOpenSheet("bodyRegion"),
  }));

  function getEquipmentLabel(value: Schemas["Equipment"]): string {
    return t(`taxonomy.equipment.${value}`);
  }

  return (
    <View style={styles.fields}>
      <ListSection>
        <ListRow
          icon="person"
          title={t("exerciseEditor.fields.bodyRegion")}
          value={t(
            bodyRegion ?
              `taxonomy.bodyRegion.${bodyRegion}`
            : "exerciseEditor.fields.chooseRegion"
          )}
          onPress={() => setOpenSheet("bodyRegion")}
        />
        <ListRow
          icon="dumbbell"
          title={t("library.filters.equipment")}
          value={
            formatList(equipment.map(getEquipmentLabel), language) ||
            t("common.none")
          }
          onPress={() => setOpenSheet("equipment")}
        />
      </ListSection>
      {!!regionError?.message && <FieldError message={regionError.message} />}
      <OptionSheet
        isOpen={openSheet === "bodyRegion"}
        title={t("exerciseEditor.fields.bodyRegion")}
        options={BODY_REGIONS.map((value) => ({
          value,
          label: t(`taxonomy.bodyRegion.${value}`),
        }))}
        value={bodyRegion}
        onSelect={setBodyRegion}
        onClose={() => setOpenSheet(null)}
      />
      <MultiSelectSheet
        isOpen={openSheet === "equipment"}
        title={t("library.filters.equipment")}
        options={EQUIPMENT}
        getLabel={getEquipmentLabel}
        values={equipment}
        onChange={setEquipment}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
});

export { TagFields };
