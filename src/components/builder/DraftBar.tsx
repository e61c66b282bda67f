import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { useOpenDraft } from "@/context/program-draft-store";
import { useShowBuilder } from "@/hooks/builder/start-program";
import { createStyles } from "@/hooks/theme/styles";

const TEXT_PROPS = {
  color: "onAccent",
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.compact,
} as const;

/** Leads back to the open draft. It renders nothing when none is open. */
function DraftBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const showBuilder = useShowBuilder();
  const draft = useOpenDraft(({ patient, items }) => ({
    patientName: patient.name,
    itemCount: items.length,
  }));

  if (!draft) return null;
  return (
    <SpringPressable
      onPress={showBuilder}
      pressedScale={0.985}
      style={styles.bar}
    >
      <View style={styles.texts}>
        <AppText {...TEXT_PROPS} weight="semibold">
          {t("builder.programFor", { name: draft.patientName })}
        </AppText>
        <AppText {...TEXT_PROPS} variant="label" aria-live="polite">
          {draft.itemCount === 0 ?
            t("builder.empty.title")
          : t("common.exerciseCount", { count: draft.itemCount })}
        </AppText>
      </View>
      <AppText {...TEXT_PROPS} weight="semibold">
        {t("builder.bar.review")}
      </AppText>
      <Icon name="chevron-right" size={14} color="onAccent" />
    </SpringPressable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    margin: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));

export { DraftBar };
