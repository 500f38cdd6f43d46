import { byId, expect, openApp, test } from './support/app';

test('onboarding is passed once, and a second tab is told why it cannot open', async ({ page, context }) => {
  await openApp(page, { areaUnit: 'bigha' });
  await page.reload();
  await expect(byId(page, 'tab-dashboard')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
});
