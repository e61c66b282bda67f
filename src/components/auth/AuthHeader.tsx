import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LanguageToggle } from "@/components/account/LanguageToggle";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/constants/theme";

type AuthHeaderProps = { onBack?: () => void };

/** Repeats the language choice, since a join link or a forced sign-out skips Welcome. */
function AuthHeader({ onBack }: AuthHeaderProps): ReactElement {
  return (
    <ScreenHeader
      onBack={onBack}
      actions={
        <View style={styles.toggle}>
          <LanguageToggle isCompact />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: spacing.md } });

export { AuthHeader };
