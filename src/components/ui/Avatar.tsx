import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UserText } from "@/components/ui/UserText";
import { radius, type Tone, tones } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { useColors } from "@/hooks/theme/colors";
import { getInitials } from "@/utils/initials";

type AvatarProps = { name: string; size?: number; tone?: Tone };

/** Decorative, so it leaves its width to large text. */
function Avatar({
  name,
  size = 44,
  tone = "neutral",
}: AvatarProps): ReactElement | null {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];

  if (isLargeText) return null;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <UserText
        weight="semibold"
        color={tone === "neutral" ? "text" : foreground}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.35) }}
      >
        {getInitials(name)}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});

export { Avatar };
