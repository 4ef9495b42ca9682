import AxeBuilder from '@axe-core/playwright';

const MIN_TOUCH_TARGET_SIZE = 44;

const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join(', ');

/** Text and controls that extend past a side of the window, outside a horizontal scroll view. */
export function findHorizontalOverflow(page) {
  return page.evaluate((controlSelector) => {
    const isInHorizontalScrollView = (element) =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScrollView(element.parentElement));

    return [...document.querySelectorAll(`[dir="auto"], ${controlSelector}`)]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOutside = left < -1 || right > innerWidth + 1;
        return isOutside && !isInHorizontalScrollView(element.parentElement);
      })
      .map((element) => `Horizontal overflow: "${element.ariaLabel ?? element.textContent}"`);
  }, CONTROL_SELECTOR);
}

/** Measures the layout size, which a press animation does not change. */
export function findSmallTouchTargets(page) {
  return page.evaluate(
    ([controlSelector, minSize]) =>
      [...document.querySelectorAll(controlSelector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Touch target of ${offsetWidth} x ${offsetHeight}: "${ariaLabel ?? textContent}"`,
        ),
    [CONTROL_SELECTOR, MIN_TOUCH_TARGET_SIZE],
  );
}

export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `axe ${id}: ${failureSummary}\n${html.slice(0, 300)}`,
      ),
    );
}
