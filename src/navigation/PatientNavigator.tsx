import type { ReactElement } from "react";

import { ArchivedPatientSync } from "@/components/app/ArchivedPatientSync";
import { PatientSync } from "@/components/app/PatientSync";
import { useUser } from "@/context/user-context";
import { AccessEndedScreen } from "@/screens/patient/AccessEndedScreen";
import { PlayerScreen } from "@/screens/patient/PlayerScreen";
import { ProgramItemScreen } from "@/screens/patient/ProgramItemScreen";
import { RemindersScreen } from "@/screens/patient/RemindersScreen";

import { commonScreens } from "./common-screens";
import { PatientTabs } from "./PatientTabs";
import { MODAL_OPTIONS, Stack, STACK_OPTIONS } from "./stack";

function PatientNavigator(): ReactElement {
  const isArchived = useUser().patientStatus === "archived";

  return (
    <>
      {isArchived ?
        <ArchivedPatientSync />
      : <PatientSync />}
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isArchived ?
          <Stack.Screen name="AccessEnded" component={AccessEndedScreen} />
        : <>
            <Stack.Screen name="PatientTabs" component={PatientTabs} />
            <Stack.Screen name="ProgramItem" component={ProgramItemScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen
              name="Player"
              component={PlayerScreen}
              options={MODAL_OPTIONS}
            />
          </>
        }
        {/* A new key closes these screens when access ends or returns. */}
        <Stack.Group navigationKey={isArchived ? "archived" : "active"}>
          {commonScreens}
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}

export { PatientNavigator };
