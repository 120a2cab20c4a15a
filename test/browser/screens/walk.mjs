import { createRequire } from 'node:module';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { control } from '../support/actions.mjs';

// Playwright compiles the app's files to CommonJS.
const { createText } = createRequire(import.meta.url)('../../../src/locales/index.js');

const ROLES = ['button', 'radio', 'tab', 'switch', 'checkbox'].map((role) => `[role=${role}]`);
const CONTROLS = `:is(${ROLES}):not([aria-hidden=true] *)`;

/** Works a page in `language`. */
export function walkerOf(page, language, scene) {
  const { t } = createText({ language, units: 'metric' });
  const controls = page.locator(CONTROLS).filter({ visible: true });
  const patternOf = (key) =>
    new RegExp(
      `^${t(key)
        .split(/{{.*?}}/)
        .map(escapeRegExp)
        .join('.+')}$`,
    );

  /** A locale key or a pattern taps the control with those words. A function gets the scene. */
  function take(step) {
    if (typeof step === 'function') return step({ page, t, ...scene });
    const words = typeof step === 'string' ? patternOf(step) : step;
    return controls
      .and(page.getByLabel(words))
      .or(controls.filter({ has: page.getByText(words) }))
      .first()
      .click();
  }

  async function backToMap() {
    const bar = control(page, t('map.bar.more'));
    const wayOut = control(page, t('common.back')).or(control(page, t('common.close')));
    for (;;) {
      await bar.or(wayOut).first().waitFor();
      if (await bar.isVisible()) return;
      await wayOut.first().click();
    }
  }

  return { take, backToMap };
}
