import {
  BottomTabBar,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlayerBar } from "@/components/player/PlayerBar";
import { useUnreadCount } from "@/hooks/messages/unread-count";
import { SettingsScreen } from "@/screens/common/SettingsScreen";
import { MessagesScreen } from "@/screens/patient/MessagesScreen";
import { ProgramScreen } from "@/screens/patient/ProgramScreen";
import { TodayScreen } from "@/screens/patient/TodayScreen";

import type { PatientTabParams } from "./routes";
import { getTabOptions, useTabBarOptions } from "./tab-options";

const Tabs = createBottomTabNavigator<PatientTabParams>();

function PatientTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator
      screenOptions={tabBarOptions}
      tabBar={(props) => (
        <>
          <PlayerBar />
          <BottomTabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={getTabOptions(t("navigation.today"), "calendar-check")}
      />
      <Tabs.Screen
        name="Program"
        component={ProgramScreen}
        options={getTabOptions(t("navigation.program"), "clipboard-list")}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={getTabOptions(
          t("navigation.messages"),
          "comment",
          unreadCount
        )}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("navigation.settings"), "gear")}
      />
    </Tabs.Navigator>
  );
}

export { PatientTabs };
