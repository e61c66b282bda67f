import { fireEvent, render, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  ScrollView,
  TextInput,
} from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SheetProvider } from "@/components/ui/SheetProvider";
import { BottomSheetModal } from "@test/fakes/bottom-sheet";

function FilterScreen(sheetProps) {
  return (
    <SheetProvider>
      <Button label="Search" />
      <Sheet isOpen title="Filters" {...sheetProps}>
        <Button label="Knee" />
      </Sheet>
    </SheetProvider>
  );
}

it("closes with the hardware back button", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(<FilterScreen onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("hides its screen from screen readers", () => {
  render(<FilterScreen />);

  expect(screen.queryByRole("button", { name: "Search" })).toBeNull();
});

it("returns its screen to screen readers when it closes", () => {
  render(<FilterScreen />);

  screen.rerender(<FilterScreen isOpen={false} />);

  expect(screen.getByRole("button", { name: "Search" })).toBeOnTheScreen();
});

it("moves the screen reader's focus to its title once open", () => {
  render(<FilterScreen />);

  fireEvent(screen.UNSAFE_getByType(BottomSheetModal), "change", 0);

  const [target, eventType] =
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, eventType]).toEqual(["Filters", "focus"]);
});

it("scrolls to its focused input when the keyboard shrinks it", () => {
  render(<FilterScreen />);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
    measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 100),
  });

  fireEvent(screen.getByRole("heading"), "layout", {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 208,
    animated: false,
  });
});
