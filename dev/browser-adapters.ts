import { AccessibilityInfo, BackHandler, TextInput } from "react-native";

import { emulateFontScale } from "./font-scale";

/** Closes the gaps between react-native-web and a phone that the app would otherwise meet. */
function adaptBrowser(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has it under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // A sheet calls this to move a screen reader's focus; react-native-web lacks it.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

  // A sheet listens for Android's back button; react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => {} });

  const storedFontScale = localStorage.getItem("fontScale");
  if (storedFontScale) emulateFontScale(Number(storedFontScale));

  const styleSheet = new CSSStyleSheet();
  // On a phone, a multiline input starts one line high and grows with its text.
  styleSheet.insertRule("textarea { field-sizing: content }");
  // Chromium clips a placeholder to the font's descent, which cuts off the dots of Arabic letters.
  styleSheet.insertRule("input::placeholder { overflow: visible }");
  // On a phone, a covered screen keeps its layout. Without one, FlashList renders all of its rows.
  styleSheet.insertRule(
    '#root div[style*="display: none"] { display: flex !important; visibility: hidden }'
  );
  document.adoptedStyleSheets.push(styleSheet);

  // A reload stands for a cold start, which opens the first screen unless a join link caused it.
  if (location.pathname !== "/join") history.replaceState(null, "", "/");
}

export { adaptBrowser };
