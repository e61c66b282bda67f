import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { AppState, NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";

import { setHasNetwork } from "@/api/connection";
import { authActions } from "@/context/auth-store";
import { resolveConfirmation } from "@/context/dialog-store";
import { dismissToast } from "@/context/toast-store";
import { setDevice } from "@/device/services";
import { i18n } from "@/i18n";

import { createFakeDevice } from "./fakes/device";
import { resetMockServer } from "./mock-server";

setUpTests();
// The default mock ends a tab transition on a timer, which updates state outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockReset();
// A response can arrive between two steps of a test.
notifyManager.setNotifyFunction((notifyObserver) => void act(notifyObserver));
// With an empty cache, Babel transforms lazily required modules during the first query.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  AppState.currentState = "active";
  setDevice(createFakeDevice());
  setHasNetwork(true);
  resetMockServer();
  await i18n.changeLanguage("en");
});

afterEach(async () => {
  cleanup();
  dismissToast();
  resolveConfirmation(false);
  await authActions.signOut("deleted");
  jest.useRealTimers();
});
