import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { mapIdle } from './map.mjs';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const LEAST_TARGET = 48;
const RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'aria-progressbar-name',
];

/** Runs in the page. */
async function inspect({ rules, least }) {
  const { document, innerWidth, getComputedStyle } = globalThis;
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden=true], .maplibregl-map, .pdfViewer'),
    );
  const slides = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || slides(element.parentElement));
  const findings = [];

  for (const element of visible(
    'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=slider]',
  )) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < least)
      findings.push(`"${nameOf(element)}" is only ${width} × ${height}`);
  }
  for (const element of visible('[dir=auto]')) {
    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !slides(element))
      findings.push(`"${nameOf(element)}" runs off the screen`);
  }
  const { violations } = await globalThis.axe.run(
    // Each excluded element slows the look at every other, so icons are sorted out afterwards.
    { exclude: ['.maplibregl-map', '.pdfViewer', '[aria-hidden=true]:has([dir])'] },
    {
      runOnly: rules,
      preload: false,
      resultTypes: ['violations'],
      selectors: false,
      elementRef: true,
    },
  );
  for (const { id, nodes } of violations) {
    for (const node of nodes.filter(({ element }) => !element.closest('[aria-hidden=true]')))
      findings.push(`${id}: ${node.html.slice(-80)} ${node.any[0]?.message}`);
  }
  return findings;
}

/**
 * Holds what is on screen to the kit's rules: target sizes, labels, contrast, and no text off the
 * edge. With SCREENSHOTS set to a folder, it also saves a picture there under `name`.
 */
export async function audit(page, name) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(AXE);
  if (process.env.SCREENSHOTS) {
    await mapIdle(page, { every: true });
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
  // A control that was just pressed is dimmed for a moment.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(inspect, { rules: RULES, least: LEAST_TARGET }), {
      message: name,
    })
    .toEqual([]);
}
