// Finds controls by accessible name. `scope` is a page or a locator.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', { name }).waitFor();
}
