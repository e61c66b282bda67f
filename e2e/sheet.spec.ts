import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { openAsPatient } from "./support/patient-screens";

test("a sheet that shrinks, as under a keyboard, keeps its focused input in view", async ({
  openApp,
}) => {
  const { page } = await openAsPatient(
    { openApp, language: "en" },
    {},
    { viewport: { width: 320, height: 568 } }
  );
  await pressButton(page, "Submit today’s feedback");
  const commentField = page.getByRole("textbox", { name: "Comment" });
  await commentField.click();

  await page.setViewportSize({ width: 320, height: 320 });

  await expect(commentField).toBeInViewport({ ratio: 1 });
});
