import type { ReactElement } from "react";

import { TherapistSync } from "@/components/app/TherapistSync";
import { useUser } from "@/context/user-context";
import { ClinicScreen } from "@/screens/therapist/ClinicScreen";
import { EditPatientScreen } from "@/screens/therapist/EditPatientScreen";
import { ExerciseDetailScreen } from "@/screens/therapist/ExerciseDetailScreen";
import { ExerciseEditorScreen } from "@/screens/therapist/ExerciseEditorScreen";
import { ExercisePickerScreen } from "@/screens/therapist/ExercisePickerScreen";
import { InvitePatientScreen } from "@/screens/therapist/InvitePatientScreen";
import { PatientDetailScreen } from "@/screens/therapist/PatientDetailScreen";
import { ProfileSetupScreen } from "@/screens/therapist/ProfileSetupScreen";
import { ProgramBuilderScreen } from "@/screens/therapist/ProgramBuilderScreen";
import { ProgramDetailScreen } from "@/screens/therapist/ProgramDetailScreen";
import { ProgramHistoryScreen } from "@/screens/therapist/ProgramHistoryScreen";
import { ProgressPdfScreen } from "@/screens/therapist/ProgressPdfScreen";
import { ReviewSettingsScreen } from "@/screens/therapist/ReviewSettingsScreen";
import { TemplatesScreen } from "@/screens/therapist/TemplatesScreen";

import { commonScreens } from "./common-screens";
import { MODAL_OPTIONS, Stack, STACK_OPTIONS } from "./stack";
import { TherapistTabs } from "./TherapistTabs";

function TherapistNavigator(): ReactElement {
  const { profile } = useUser();

  return (
    <>
      <TherapistSync />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {profile ?
          <>
            <Stack.Screen name="TherapistTabs" component={TherapistTabs} />
            <Stack.Screen
              name="PatientDetail"
              component={PatientDetailScreen}
            />
            <Stack.Screen name="ProgressPdf" component={ProgressPdfScreen} />
            <Stack.Screen
              name="ProgramDetail"
              component={ProgramDetailScreen}
            />
            <Stack.Screen
              name="ProgramHistory"
              component={ProgramHistoryScreen}
            />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen
              name="ExercisePicker"
              component={ExercisePickerScreen}
            />
            <Stack.Screen
              name="ExerciseDetail"
              component={ExerciseDetailScreen}
            />
            <Stack.Screen name="Clinic" component={ClinicScreen} />
            <Stack.Screen
              name="ReviewSettings"
              component={ReviewSettingsScreen}
            />
            {commonScreens}
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen
                name="InvitePatient"
                component={InvitePatientScreen}
              />
              <Stack.Screen name="EditPatient" component={EditPatientScreen} />
              <Stack.Screen
                name="ProgramBuilder"
                component={ProgramBuilderScreen}
              />
              <Stack.Screen
                name="ExerciseEditor"
                component={ExerciseEditorScreen}
              />
            </Stack.Group>
          </>
        : <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      </Stack.Navigator>
    </>
  );
}

export { TherapistNavigator };
