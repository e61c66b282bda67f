import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DraftBar } from "@/components/builder/DraftBar";
import { LibraryBrowser } from "@/components/library/LibraryBrowser";
import { AppText } from "@/components/ui/AppText";
import { BackButton } from "@/components/ui/BackButton";
import { LanguageTabs } from "@/components/ui/LanguageTabs";
import { Screen } from "@/components/ui/Screen";
import { maxFontScales, spacing } from "@/constants/theme";
import { useLibrarySearchState } from "@/hooks/exercises/library-search-state";

function ExercisePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const searchState = useLibrarySearchState();

  return (
    <Screen
      header={
        // A centered title would run under the toggle on a narrow phone.
        <View style={styles.header}>
          <BackButton variant="back" />
          <AppText
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.title}
          >
            {t("builder.addExercises")}
          </AppText>
          <LanguageTabs
            isCompact
            label={t("library.contentLanguage")}
            value={searchState.language}
            onChange={searchState.setLanguage}
          />
        </View>
      }
    >
      <LibraryBrowser searchState={searchState} />
      <DraftBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingStart: spacing.xs,
    paddingEnd: spacing.gutter,
  },
  title: { flex: 1 },
});

export { ExercisePickerScreen };
