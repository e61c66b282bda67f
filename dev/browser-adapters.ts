import { TextInput } from "react-native";

/** Closes the gaps between react-native-web and a phone that the app would otherwise meet. */
function adaptBrowser(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has it under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // A reload stands for a cold start, which opens the first screen unless a join link caused it.
  if (location.pathname !== "/join") history.replaceState(null, "", "/");
}

export { adaptBrowser };
