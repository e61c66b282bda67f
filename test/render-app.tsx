import { act, render, waitFor } from "@testing-library/react-native";

import { createApp } from "@/App";
import { getDevice } from "@/device/services";
import { navigationRef } from "@/navigation/navigation-ref";

import { signIn } from "./account";

jest.mock("@/api/socket", () => jest.requireActual("./fakes/socket"));

/** Renders the whole app, signed in as `user` if given, and navigates to `route`. */
async function renderApp({ user, route, params } = {}) {
  if (user) await signIn(user);
  const App = createApp(getDevice());
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(route, params));
}

export { renderApp };
