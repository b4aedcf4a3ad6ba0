import { expect, type Locator, type Page } from '@playwright/test';

const CONTROL =
  'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** Two real taps at one point, `share` of the way across a control. Only the first may reach one. */
export async function doubleTap(page: Page, control: Locator, gapMs: number, share = 0.5) {
  await control.click({ trial: true });
  const box = await control.boundingBox();
  const [x, y] = [box.x + box.width * share, box.y + box.height / 2];
  await page.evaluate((selector) => {
    globalThis.reached = [];
    globalThis.noteTap ??= ({ target }) => {
      const hit = target.closest(selector);
      if (hit) globalThis.reached.push(hit.ariaLabel ?? hit.textContent);
    };
    addEventListener('pointerdown', globalThis.noteTap, true);
  }, CONTROL);
  // A finger does not wait for the first tap to be handled.
  const second = new Promise((resolve) => setTimeout(resolve, gapMs)).then(() =>
    page.mouse.click(x, y)
  );
  await Promise.all([page.mouse.click(x, y), second]);
  expect((await page.evaluate(() => globalThis.reached)).slice(1)).toEqual([]);
}

const GAPS_MS = [80, 190, 300];
/** Fields, and the controls that are meant to be tapped again at once. */
const TAKES_REPEATS = 'input, textarea, [data-testid=replay-step], [data-testid=replay-speed]';

/** Gives a function that makes a locator's `click` a double tap, at each gap in turn. */
export function doubling(page: Page) {
  let taps = 0;
  return (control: Locator): Locator => {
    const once = control.click.bind(control);
    async function click(options) {
      if (options) return once(options);
      const isButton = await control.evaluate(
        (element, [all, but]) => !!element.closest(all) && !element.closest(but),
        [CONTROL, TAKES_REPEATS]
      );
      return isButton ? doubleTap(page, control, GAPS_MS[taps++ % GAPS_MS.length]) : once();
    }
    return Object.assign(control, { click });
  };
}
