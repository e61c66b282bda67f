import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Tag } from "@/components/ui/Tag";

function ExerciseTags({
  exercise,
}: {
  exercise: Schemas["Exercise"];
}): ReactElement {
  const { t } = useTranslation();
  const { bodyRegion, startingPosition, equipment, clinicShared } = exercise;

  return (
    <View style={styles.tags}>
      <Tag
        size="large"
        tone="accent"
        label={t(`taxonomy.bodyRegion.${bodyRegion}`)}
      />
      {startingPosition && (
        <Tag size="large" label={t(`taxonomy.position.${startingPosition}`)} />
      )}
      {equipment.map((value) => (
        <Tag
          key={value}
          size="large"
          label={t(`taxonomy.equipment.${value}`)}
        />
      ))}
      {equipment.length === 0 && (
        <Tag size="large" label={t("taxonomy.noEquipment")} />
      )}
      {clinicShared && (
        <Tag
          size="large"
          tone="info"
          icon="user-group"
          label={t("library.detail.shared")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

export { ExerciseTags };
