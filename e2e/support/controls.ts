/** `scope` is a page or a locator. Role queries skip the hidden screens of a stack. */
function pressButton(scope, name) {
  return scope.getByRole("button", { name }).click();
}

function fillField(scope, name, value) {
  return scope.getByRole("textbox", { name, exact: true }).fill(value);
}

function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

export { fillField, openTab, pressButton, waitForText };
