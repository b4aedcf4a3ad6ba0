import { expect } from '@playwright/test';
import { source } from 'axe-core';

import { test } from './driver';
import { TOURS } from './tours/all';

/** Runs in the page. Lists what sticks out of the window, and controls too small for a thumb. */
function layoutFaults() {
  const faults = [];
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  for (const element of document.querySelectorAll(
    '#root [dir], [role=dialog] [dir], button, input, [tabindex="0"]'
  )) {
    const { width, height, left, right } = element.getBoundingClientRect();
    // Chips scroll sideways, and text inside other text is cut by its ellipsis.
    if (width === 0 || element.closest('[aria-hidden=true]') || element.tagName === 'SPAN')
      continue;
    if ((left < -1 || right > innerWidth + 1) && !element.closest('[role=radiogroup]'))
      faults.push(`outside: ${name(element)}`);
    const isControl = element.matches(
      'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]'
    );
    if (isControl && Math.min(width, height) < 43.5) faults.push(`small: ${name(element)}`);
  }
  return faults;
}

/** Runs in the page. Doubles the text as a phone's largest setting does, here with no limit on any label. */
function doubleText() {
  const fresh = [...document.querySelectorAll('div[dir], h1, h2, span, input, textarea')].filter(
    (text) => !text.dataset.doubled
  );
  const sizes = fresh
    .map((text) => getComputedStyle(text))
    .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
  fresh.forEach((text, index) => {
    const [fontSize, lineHeight] = sizes[index].map((size) => `${parseFloat(size) * 2}px`);
    Object.assign(text.style, { fontSize, lineHeight });
    text.dataset.doubled = 'true';
  });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function seriousViolations(page) {
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

const WINDOWS = {
  'small phone': { width: 320, height: 568 },
  'large phone': { width: 390, height: 844, hasAxe: true },
  desktop: { width: 1280, height: 800 },
  'large text': { width: 390, height: 844, prepare: doubleText },
};

for (const [topic, tour] of Object.entries(TOURS)) {
  for (const [title, { width, height, hasAxe, prepare }] of Object.entries(WINDOWS)) {
    test(`${topic} fits${hasAxe ? ', and passes axe' : ''}: ${title}`, async ({
      app,
      page,
    }, info) => {
      test.slow();
      await page.setViewportSize({ width, height });
      if (hasAxe) await page.addInitScript(source);
      await tour(app, page, async (name) => {
        if (prepare) await page.evaluate(prepare);
        await page.screenshot({ path: info.outputPath(`${name}.png`) });
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        if (hasAxe) expect.soft(await seriousViolations(page), name).toEqual([]);
      });
    });
  }
}
