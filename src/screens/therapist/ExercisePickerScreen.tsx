import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DraftBar } from "@/components/builder/DraftBar";
import { LanguageToggle } from "@/components/library/LanguageToggle";
import { LibraryBrowser } from "@/components/library/LibraryBrowser";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/constants/theme";
import { useLibrarySearchState } from "@/hooks/exercises/library-search-state";

function ExercisePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const searchState = useLibrarySearchState();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("builder.addExercises")}
          actions={
            <View style={styles.toggle}>
              <LanguageToggle
                value={searchState.language}
                onChange={searchState.setLanguage}
              />
            </View>
          }
        />
      }
    >
      <LibraryBrowser searchState={searchState} />
      <DraftBar />
    </Screen>
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: spacing.md } });

export { ExercisePickerScreen };
