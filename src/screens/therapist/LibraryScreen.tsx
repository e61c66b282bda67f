import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LibraryBrowser } from "@/components/library/LibraryBrowser";
import { IconButton } from "@/components/ui/IconButton";
import { LanguageTabs } from "@/components/ui/LanguageTabs";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLibrarySearchState } from "@/hooks/exercises/library-search-state";

function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchState = useLibrarySearchState();

  const actions = (
    <>
      <LanguageTabs
        isCompact
        label={t("library.contentLanguage")}
        value={searchState.language}
        onChange={searchState.setLanguage}
      />
      <IconButton
        variant="secondary"
        icon="plus"
        label={t("library.newExercise")}
        onPress={() => navigation.navigate("ExerciseEditor")}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t("navigation.library")}
          actions={actions}
        />
      }
    >
      <LibraryBrowser searchState={searchState} />
    </Screen>
  );
}

export { LibraryScreen };
