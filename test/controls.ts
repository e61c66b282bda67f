import { fireEventAsync, screen } from "@testing-library/react-native";

async function pressControl(role, name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole(role, { name }));
}

function pressButton(name, scope?) {
  return pressControl("button", name, scope);
}

async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export { fillField, pressButton, pressControl };
