import { sizes } from "@/constants/theme";

import { expect } from "./fixtures";

const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "radio",
  "searchbox",
  "switch",
  "tab",
  "textbox",
];

/** Returns each control's layout size, which the scale of a press animation does not change. */
function measureControls(page) {
  return CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((controls, locator) => controls.or(locator))
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      }))
    );
}

async function expectNoSmallTouchTargets(page, variantName) {
  const descriptions = (await measureControls(page))
    .filter(({ width, height }) => Math.min(width, height) < sizes.touchTarget)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
  expect
    .soft(descriptions, `small touch targets in ${variantName}`)
    .toEqual([]);
}

export { expectNoSmallTouchTargets };
