import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

async function pressControl(role, name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole(role, { name }));
}

function pressButton(name, scope?) {
  return pressControl("button", name, scope);
}

async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `date` in the open picker. Android's dialog confirms by itself. */
async function pickDate(date) {
  await fireEventAsync(screen.UNSAFE_getByType("DatePicker"), "change", date);
  if (Platform.OS === "ios") await pressButton("Done");
}

export { fillField, pickDate, pressButton, pressControl };
