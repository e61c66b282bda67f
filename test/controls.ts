import { fireEventAsync, screen } from "@testing-library/react-native";

async function pressButton(name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole("button", { name }));
}

async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export { fillField, pressButton };
