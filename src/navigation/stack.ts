import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { StackParams } from "./routes";

const Stack = createNativeStackNavigator<StackParams>();

const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// A native modal presentation would cover the sheets and toasts, which render at the root.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 300,
  gestureEnabled: false,
};

export { MODAL_OPTIONS, Stack, STACK_OPTIONS };
