import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { useLanguage } from "@/i18n/language";
import { formatSide } from "@/utils/dosage";
import {
  getCurrentSide,
  getSetNumber,
  type SessionItem,
} from "@/utils/player/session";

type PositionTagsProps = { item: SessionItem; repIndex: number };

/** The current side, set and repetition. Only repetitions with a hold are counted. */
function PositionTags({ item, repIndex }: PositionTagsProps): ReactElement {
  const { t } = useTranslation();
  const side = formatSide(getCurrentSide(item), useLanguage());

  return (
    <View style={styles.tags}>
      {side !== null && <Tag label={side} tone="accent" size="large" />}
      <Tag
        label={t("player.set", {
          number: getSetNumber(item),
          total: item.sets,
        })}
        size="large"
      />
      {item.holdSec > 0 && (
        <Tag
          label={t("player.rep", { number: repIndex + 1, total: item.reps })}
          size="large"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

export { PositionTags };
