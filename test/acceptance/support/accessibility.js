import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'],
  resultTypes: ['violations'],
  preload: false,
};
const MIN_TARGET_SIZE = 44;
// A switch is excluded because its target is the row around it.
const TARGET_SELECTOR = [
  'button',
  'input:not([role=switch])',
  'select',
  'textarea',
  '[role=button]',
  '[role=checkbox]',
  '[role=link]',
  '[role=radio]',
  '[role=slider]',
  '[role=tab]',
].join(',');

async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallTargets(page) {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width}x${height}`);
}

/** Lists the WCAG AA violations, names and contrast included, and the undersized touch targets. */
export async function findAccessibilityViolations(page) {
  // A modal that is fading in has less contrast than it will end with.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
