import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "@/components/ui/AppTextInput";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LIMITS } from "@/constants/limits";
import { radius, sizes } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
};

function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Icon name="magnifying-glass" color="textMuted" />
      </View>
      <AppTextInput
        {...inputProps}
        maxLength={LIMITS.searchQueryLength}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="circle-xmark"
          color="textMuted"
          label={t("common.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  icon: { alignItems: "center", width: sizes.touchTarget },
  input: { flex: 1, minHeight: 48 },
}));

export { SearchField };
