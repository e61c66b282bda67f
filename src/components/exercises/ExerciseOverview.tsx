import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ExerciseMedia } from "@/components/media/ExerciseMedia";
import { Banner } from "@/components/ui/Banner";
import { BilingualText } from "@/components/ui/BilingualText";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/i18n/language";

import { ExerciseInstructions } from "./ExerciseInstructions";
import { ExerciseTags } from "./ExerciseTags";

type ExerciseOverviewProps = {
  exercise: Schemas["Exercise"];
  isEditable: boolean;
};

function ExerciseOverview({
  exercise,
  isEditable,
}: ExerciseOverviewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <>
      {exercise.isHidden && <Banner message={t("library.detail.hidden")} />}
      <ExerciseMedia exercise={exercise} isPaused={!isFocused} />
      <View style={styles.titles}>
        <BilingualText
          role="heading"
          variant="title"
          en={exercise.nameEn}
          ar={exercise.nameAr}
        />
        <ExerciseTags exercise={exercise} />
      </View>
      <View style={styles.actions}>
        {isEditable && (
          <Button
            variant="secondary"
            size="small"
            icon="pen"
            label={t("common.edit")}
            onPress={() =>
              navigation.navigate("ExerciseEditor", { exerciseId: exercise.id })
            }
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="copy"
          label={t("library.detail.duplicate")}
          onPress={() =>
            navigation.navigate("ExerciseEditor", {
              duplicateOfId: exercise.id,
            })
          }
          style={styles.action}
        />
      </View>
      <ExerciseInstructions exercise={exercise} language={language} />
      <ExerciseInstructions
        exercise={exercise}
        language={language === "en" ? "ar" : "en"}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});

export { ExerciseOverview };
