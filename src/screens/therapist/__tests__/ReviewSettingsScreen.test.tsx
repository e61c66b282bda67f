import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/controls";
import { buildProfile, buildTherapistUser } from "@test/factories";
import { mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

it("saves both thresholds", async () => {
  const requests = mockRoute("PATCH /me", buildTherapistUser());
  await renderApp({ user: buildTherapistUser(), route: "ReviewSettings" });
  await pressButton("Decrease: Pain at or above");
  await pressButton("Increase: Days without feedback");

  await pressButton("Save");
  await screen.findByText("Saved");

  expect(requests[0].body).toEqual({
    painThreshold: 6,
    missedDaysThreshold: 4,
  });
});

it.each(["Increase: Pain at or above", "Decrease: Days without feedback"])(
  "disables %j at the end of its range",
  async (name) => {
    const profile = buildProfile({ painThreshold: 10, missedDaysThreshold: 1 });

    await renderApp({
      user: buildTherapistUser({ profile }),
      route: "ReviewSettings",
    });

    expect(await screen.findByRole("button", { name })).toBeDisabled();
  }
);
