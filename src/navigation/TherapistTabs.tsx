import {
  BottomTabBar,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DraftBar } from "@/components/builder/DraftBar";
import { useUnreadCount } from "@/hooks/messages/unread-count";
import { SettingsScreen } from "@/screens/common/SettingsScreen";
import { InboxScreen } from "@/screens/therapist/InboxScreen";
import { LibraryScreen } from "@/screens/therapist/LibraryScreen";
import { PatientsScreen } from "@/screens/therapist/PatientsScreen";

import type { TherapistTabParams } from "./routes";
import { getTabOptions, useTabBarOptions } from "./tab-options";

const Tabs = createBottomTabNavigator<TherapistTabParams>();

function TherapistTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator
      screenOptions={tabBarOptions}
      tabBar={(props) => (
        <>
          <DraftBar />
          <BottomTabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen
        name="Patients"
        component={PatientsScreen}
        options={getTabOptions(t("navigation.patients"), "user-group")}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={getTabOptions(t("navigation.library"), "dumbbell")}
      />
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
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

export { TherapistTabs };
