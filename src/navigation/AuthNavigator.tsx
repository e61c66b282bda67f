import type { ReactElement } from "react";

import { useSignOutReason } from "@/context/auth-store";
import { JoinScreen } from "@/screens/auth/JoinScreen";
import { ResetPasswordScreen } from "@/screens/auth/ResetPasswordScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { SignUpScreen } from "@/screens/auth/SignUpScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";

import { Stack, STACK_OPTIONS } from "./stack";

function AuthNavigator(): ReactElement {
  const initialRouteName =
    useSignOutReason() === "expired" ? "SignIn" : "Welcome";

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export { AuthNavigator };
