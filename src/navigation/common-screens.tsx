import { ChangeEmailScreen } from "@/screens/common/ChangeEmailScreen";
import { ChangePasswordScreen } from "@/screens/common/ChangePasswordScreen";
import { DeleteAccountScreen } from "@/screens/common/DeleteAccountScreen";
import { EditProfileScreen } from "@/screens/common/EditProfileScreen";
import { ProgramPdfScreen } from "@/screens/common/ProgramPdfScreen";

import { Stack } from "./stack";

/** The stack screens of both roles. */
const commonScreens = (
  <>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="ProgramPdf" component={ProgramPdfScreen} />
  </>
);

export { commonScreens };
