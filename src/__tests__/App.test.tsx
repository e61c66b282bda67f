import { render, screen } from "@testing-library/react-native";

import { RootView } from "@/components/app/RootView";
import { getDevice } from "@/device/services";
import { RootNavigator } from "@/navigation/RootNavigator";

import { createApp } from "../App";

jest.mock("@/navigation/RootNavigator", () => ({ RootNavigator: jest.fn() }));
jest.mock("@/components/app/RootView", () => ({ RootView: jest.fn() }));

const RENDER_ERROR = new Error("Render failed");

function throwRenderError() {
  throw RENDER_ERROR;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  RootView.mockImplementation(
    jest.requireActual("@/components/app/RootView").RootView
  );
});

it("installs the crash handlers before the first render", () => {
  createApp(getDevice());

  expect(getDevice().crashReporter.installHandlers).toHaveBeenCalledTimes(1);
});

it("reports a screen's render error as non-fatal and offers a way back", async () => {
  RootNavigator.mockImplementation(throwRenderError);
  const App = createApp(getDevice());

  render(<App />);

  expect(
    await screen.findByRole("button", { name: "Reopen Muruna" })
  ).toBeOnTheScreen();
  expect(getDevice().crashReporter.recordError).toHaveBeenCalledWith(
    RENDER_ERROR
  );
});

it("passes a provider's render error to the global handler as fatal", () => {
  const globalHandler = jest.fn();
  ErrorUtils.setGlobalHandler(globalHandler);
  RootView.mockImplementation(throwRenderError);
  const App = createApp(getDevice());

  render(<App />);

  expect(globalHandler).toHaveBeenCalledWith(RENDER_ERROR, true);
});
