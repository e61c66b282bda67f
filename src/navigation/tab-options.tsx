import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import {
  fontFamilies,
  fontSizes,
  maxFontScales,
  spacing,
} from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";
import { i18n } from "@/i18n";

const TAB_BAR_HEIGHT = 62;

function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarLabelPosition: "below-icon",
    // This applies to the badge, whose size is fixed.
    tabBarAllowFontScaling: false,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: spacing.xs / 2,
    },
    tabBarBadgeStyle: {
      backgroundColor: colors.accent,
      color: colors.onAccent,
      fontFamily: fontFamilies.semibold,
      fontSize: fontSizes.caption,
    },
  };
}

function getTabOptions(
  label: string,
  icon: IconName,
  unreadCount = 0
): BottomTabNavigationOptions {
  return {
    tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
    tabBarAccessibilityLabel:
      unreadCount > 0 ?
        i18n.t("navigation.unreadTab", { label, unreadCount })
      : label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={icon}
        size={20}
        color={focused ? "accentText" : "textMuted"}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        weight={focused ? "semibold" : "regular"}
        color={focused ? "accentText" : "textMuted"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    ),
  };
}

export { getTabOptions, useTabBarOptions };
