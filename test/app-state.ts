import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Moves the app to `state`, such as "background", and tells its listeners. */
async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of [...AppState.addEventListener.mock.calls])
      listener(state);
  });
}

export { setAppState };
