import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { NetworkError } from "@/api/errors";
import { AppText } from "@/components/ui/AppText";
import { BilingualText } from "@/components/ui/BilingualText";
import { Button } from "@/components/ui/Button";
import { NumberCell } from "@/components/ui/NumberCell";
import { QueryView } from "@/components/ui/QueryView";
import { TextField } from "@/components/ui/TextField";
import { ToastHost } from "@/components/ui/ToastHost";
import { UserText } from "@/components/ui/UserText";
import { showToast } from "@/context/toast-store";
import { i18n } from "@/i18n";
import { fillField, pressButton } from "@test/controls";

describe("text in the Arabic layout", () => {
  beforeEach(() => i18n.changeLanguage("ar"));

  it("aligns an English name with the layout and keeps its direction", () => {
    render(<UserText>Sam Test</UserText>);

    expect(screen.getByText("Sam Test")).toHaveStyle({
      textAlign: "right",
      writingDirection: "ltr",
    });
  });

  it("aligns an English paragraph with its own script", () => {
    render(<UserText align="natural">Lower slowly.</UserText>);

    expect(screen.getByText("Lower slowly.")).toHaveStyle({
      textAlign: "left",
    });
  });

  it("tags content that has no Arabic", () => {
    render(<BilingualText en="Bridge" ar={null} />);

    expect(screen.getByText("EN")).toBeOnTheScreen();
  });
});

it("ignores a press on a busy button", async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />);

  await pressButton("Save");

  expect(onPress).not.toHaveBeenCalled();
});

it("reveals a password on request", async () => {
  render(<TextField label="Password" type="password" value="secret" />);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false
  );
});

it("reports Arabic digits in a number cell as Western digits", async () => {
  const onChangeText = jest.fn();
  render(<NumberCell label="Reps" value="" onChangeText={onChangeText} />);

  await fillField("Reps", "١٢");

  expect(onChangeText).toHaveBeenCalledWith("12");
});

it("announces a field error on iOS, which has no live regions", () => {
  const expectedCalls = Platform.select({
    ios: [["Enter a name.", { queue: true }]],
    android: [],
  });

  render(<TextField label="Name" error="Enter a name." />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls
  ).toEqual(expectedCalls);
});

it.each([
  ["the skeleton while loading", { fetchStatus: "fetching" }, "Skeleton"],
  [
    "the offline state without a cached copy",
    { fetchStatus: "paused" },
    "Not available offline",
  ],
  [
    "the error without a cached copy",
    { error: new NetworkError() },
    "This didn’t load",
  ],
  [
    "cached data despite an error",
    { data: "Cached", error: new NetworkError() },
    "Cached",
  ],
])("shows %s", (_description, query, expectedText) => {
  render(
    <QueryView query={query} skeleton={<AppText>Skeleton</AppText>}>
      {(data) => <AppText>{data}</AppText>}
    </QueryView>
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("a toast", () => {
  it("runs its action", async () => {
    const onPress = jest.fn();
    showToast({ message: "Removed", action: { label: "Undo", onPress } });
    render(<ToastHost />);

    await pressButton("Undo");

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("disappears by itself", () => {
    jest.useFakeTimers();
    showToast({ message: "Saved" });
    render(<ToastHost />);

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText("Saved")).toBeNull();
  });
});
