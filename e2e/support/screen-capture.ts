import { AxeBuilder } from "@axe-core/playwright";
import sharp from "sharp";

import { i18n } from "@/i18n";

import { expect, test } from "./fixtures";
import { expectNoSmallTouchTargets } from "./touch-targets";

const OUTPUT_DIRECTORY = "screenshots";
const LANGUAGES = ["en", "ar"];
const COLOR_SCHEMES = ["light", "dark"];
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const GAP = 10;
const LAYOUT_DELAY_MS = 500;

async function expectNoSeriousViolations(page, variantName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(descriptions, `axe violations in ${variantName}`).toEqual([]);
}

/** Returns the paths of the page's screenshots at `viewport`, one for each color scheme. */
async function captureColorSchemes(page, name, viewport) {
  await page.setViewportSize(viewport);
  const paths = [];
  for (const colorScheme of COLOR_SCHEMES) {
    const variantName = `${name}-${colorScheme}-${viewport.width}`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    paths.push(`${OUTPUT_DIRECTORY}/variants/${variantName}.png`);
    await page.screenshot({ path: paths.at(-1) });
    if (viewport === LARGE_VIEWPORT)
      await expectNoSeriousViolations(page, variantName);
  }
  await expectNoSmallTouchTargets(page, `${name}-${viewport.width}`);
  return paths;
}

/** Puts the large screenshots in a row and the small ones in a grid beside them. */
async function writeContactSheet(name, largePaths, smallPaths) {
  const largeStep = LARGE_VIEWPORT.width + GAP;
  const smallStep = SMALL_VIEWPORT.width + GAP;
  const rowHeight = SMALL_VIEWPORT.height + GAP;
  const gridLeft = largePaths.length * largeStep;
  await sharp({
    create: {
      width: gridLeft + 2 * smallStep,
      height: 2 * rowHeight,
      channels: 3,
      background: "#8A8581",
    },
  })
    .composite([
      ...largePaths.map((input, index) => ({
        input,
        left: index * largeStep,
        top: 0,
      })),
      ...smallPaths.map((input, index) => ({
        input,
        left: gridLeft + (index % 2) * smallStep,
        top: Math.floor(index / 2) * rowHeight,
      })),
    ])
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/**
 * Captures one state of a screen in each language, theme and size, and checks its accessibility.
 * `openScreen({ openApp, language, t })` returns the page once it shows that state.
 */
function captureScreen(name, openScreen) {
  test(name, async ({ openApp }) => {
    const largePaths = [];
    const smallPaths = [];
    for (const language of LANGUAGES) {
      const page = await openScreen({
        openApp: (account, options) =>
          openApp(account, { language, ...options }),
        language,
        t: i18n.getFixedT(language),
      });
      largePaths.push(
        ...(await captureColorSchemes(
          page,
          `${name}-${language}`,
          LARGE_VIEWPORT
        ))
      );
      smallPaths.push(
        ...(await captureColorSchemes(
          page,
          `${name}-${language}`,
          SMALL_VIEWPORT
        ))
      );
      await page.close();
    }
    await writeContactSheet(name, largePaths, smallPaths);
  });
}

export { captureScreen };
