import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ExerciseSteps } from "@/components/exercises/ExerciseSteps";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { speakUtterances, stopSpeaking } from "@/device/speech";
import { useHasVoice } from "@/hooks/player/voice";
import { useLanguage } from "@/i18n/language";
import { buildStepUtterances } from "@/utils/player/cues";

type StepsSectionProps = {
  exercise: Schemas["Exercise"];
  onReadAloud?: () => void;
};

/** An exercise's steps, which the phone reads aloud if it has a voice. */
function StepsSection({
  exercise,
  onReadAloud,
}: StepsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasVoice = useHasVoice();
  const [isReading, setIsReading] = useState(false);
  const utterances = buildStepUtterances(exercise, language);

  useEffect(() => stopSpeaking, []);

  function startReading(): void {
    onReadAloud?.();
    setIsReading(true);
    speakUtterances(utterances, () => setIsReading(false));
  }

  function stopReading(): void {
    setIsReading(false);
    stopSpeaking();
  }

  if (utterances.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" weight="semibold">
          {t("today.item.steps")}
        </AppText>
        {hasVoice && (
          <Button
            label={t(
              isReading ? "today.item.stopReading" : "today.item.readAloud"
            )}
            icon={isReading ? "stop" : "volume-high"}
            variant="secondary"
            size="small"
            onPress={isReading ? stopReading : startReading}
          />
        )}
      </View>
      <ExerciseSteps exercise={exercise} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});

export { StepsSection };
