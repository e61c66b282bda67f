import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LanguageToggle } from "@/components/account/LanguageToggle";
import { SignInPrompt } from "@/components/auth/SignInPrompt";
import { WelcomeCollage } from "@/components/auth/WelcomeCollage";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { maxFontScales, spacing } from "@/constants/theme";
import { useSignOutReason } from "@/context/auth-store";
import type { ScreenProps } from "@/navigation/routes";

function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { t } = useTranslation();
  const signOutReason = useSignOutReason();

  const header = (
    <View style={styles.header}>
      <Logo size={40} />
      <AppText
        variant="title"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.appName}
      >
        {t("common.appName")}
      </AppText>
      <LanguageToggle isCompact />
    </View>
  );

  return (
    <Screen variant="scroll" header={header}>
      {signOutReason === "deleted" && (
        <Banner tone="success" message={t("auth.welcome.accountDeleted")} />
      )}
      <WelcomeCollage />
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" align="center">
          {t("auth.welcome.title")}
        </AppText>
        <AppText color="textMuted" align="center">
          {t("auth.welcome.message")}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t("auth.welcome.therapist")}
          icon="user-doctor"
          onPress={() => navigation.navigate("SignUp")}
        />
        <Button
          label={t("auth.welcome.patient")}
          icon="ticket"
          variant="secondary"
          onPress={() => navigation.navigate("Join")}
        />
        <SignInPrompt />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  appName: { flex: 1 },
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  actions: { gap: spacing.sm },
});

export { WelcomeScreen };
