import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Fails on an uncaught error, and has no weather unless the test routes the request itself. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.context().route('https://api.open-meteo.com/**', (route) => route.abort());
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** Screens under the top one stay mounted, so an id can occur more than once. */
export const byId = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true }).last();

/** Waits until no sheet is on the screen. */
export const sheetClosed = (page: Page) => expect(page.getByTestId('sheet-close')).toHaveCount(0);

export async function choose(page: Page, setting: string, option: string) {
  await byId(page, setting).click();
  await byId(page, `${setting}-${option}`).click();
  await sheetClosed(page);
}

/** Opens a new install and passes onboarding, choosing any units given. */
export async function openApp(
  page: Page,
  units: { areaUnit?: string; distanceUnit?: string; bighaState?: string } = {},
) {
  await page.goto('/');
  await byId(page, 'onboarding-next').click();
  for (const [setting, option] of Object.entries(units)) await choose(page, setting, option);
  for (let step = 0; step < 4; step++) await byId(page, 'onboarding-next').click();
  await expect(byId(page, 'tab-dashboard')).toBeVisible();
}

/** The first number in an element's text, written in English. */
export async function numberIn(locator: Locator) {
  return Number(/\d[\d,]*(\.\d+)?/.exec(await locator.innerText())![0].replaceAll(',', ''));
}
