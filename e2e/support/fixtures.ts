import { test as baseTest, expect } from "@playwright/test";

import { API_URL, PREVIEW_URL } from "./environment";

const test = baseTest.extend({
  /** `openApp(account?, options?)` starts the app on a new phone, signed in as `account` if given. */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const uncaughtErrors = [];

    await provideFixture(
      async (
        account,
        {
          language,
          fontScale,
          path = "/",
          beforeLaunch,
          ...contextOptions
        } = {}
      ) => {
        const storedItems = {
          apiUrl: API_URL,
          language,
          fontScale: fontScale?.toString(),
          tokens: JSON.stringify(account?.tokens),
        };
        const localStorage = Object.entries(storedItems)
          .filter(([, value]) => value !== undefined)
          .map(([name, value]) => ({ name, value }));
        const context = await browser.newContext({
          timezoneId: account?.timeZone ?? "UTC",
          reducedMotion: "reduce",
          permissions: ["clipboard-read", "clipboard-write"],
          storageState: {
            cookies: [],
            origins: [{ origin: PREVIEW_URL, localStorage }],
          },
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
        await beforeLaunch?.(page);
        await page.goto(path);
        return page;
      }
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect, test };
