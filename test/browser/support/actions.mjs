/** The visible control with that name. Screens lower in the stack are hidden, so they never match. */
export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

export const tap = (page, name, role) => control(page, name, role).first().click();

/** The first visible text that reads `words`. */
export const shown = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true }).first();

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Sets the preview panel's switches: location, biometrics, storage, clock. */
export const setSwitches = (page, patch) =>
  page.evaluate((values) => globalThis.cordonDev.switches.setState(values), patch);

/** Cuts or restores the browser's own network, as airplane mode does. */
export const setAirplane = (page, on) => page.context().setOffline(on);

/** Ends the app and starts it again with no connection. */
export async function restartOffline(page) {
  await setSwitches(page, { airplane: true });
  await setAirplane(page, false);
  await page.reload();
}
