import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";

function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, profile, therapist } = useUser();

  return (
    <Card style={styles.card}>
      <Avatar name={displayName} size={52} tone="accent" />
      <View style={styles.details}>
        <UserText weight="semibold" numberOfLines={3}>
          {displayName}
        </UserText>
        {profile && (
          <UserText
            variant="label"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.heading}
          >
            {profile.profession}
          </UserText>
        )}
        {profile?.providerVerified && (
          <Tag
            tone="success"
            icon="circle-check"
            label={t("account.profile.verified")}
          />
        )}
        {therapist && (
          <UserText variant="label" color="textMuted">
            {t("settings.yourTherapist", { name: therapist.displayName })}
          </UserText>
        )}
        {!!therapist?.clinicName && (
          <UserText variant="label" color="textMuted">
            {therapist.clinicName}
          </UserText>
        )}
      </View>
      <IconButton
        icon="pen"
        variant="secondary"
        label={t("account.profile.editTitle")}
        onPress={() => navigation.navigate("EditProfile")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: 2 },
});

export { ProfileCard };
