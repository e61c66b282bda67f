import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackParams } from "./routes";

/** Navigates from outside the component tree. */
const navigationRef = createNavigationContainerRef<StackParams>();

export { navigationRef };
