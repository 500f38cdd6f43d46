import { byId, expect, openApp, test } from './support/app';
import { addCost, all, saveCircle } from './support/records';

test('check 9: costs of 500 and 250 show a total of 750', async ({ page }) => {
  await openApp(page);
  await saveCircle(page, 'Pivot');
  await addCost(page, '500');
  await addCost(page, '250');
  await expect(byId(page, 'total-spent')).toHaveText('₹750');
  await page.reload();
  await byId(page, 'field-row').click();
  await expect(byId(page, 'total-spent')).toHaveText('₹750');
});

test('entries just after midnight are today’s, add up to the paisa, and can be corrected', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T00:30+05:30' });
  await openApp(page);
  await saveCircle(page, 'Pivot');
  await addCost(page, '0.10');
  await addCost(page, '0.20');
  await expect(byId(page, 'total-spent')).toHaveText('₹0.30');
  await expect(byId(page, 'activity-row')).toContainText('1 Mar 2027');

  await byId(page, 'activity-row').click();
  await expect(byId(page, 'activity-amount')).toHaveValue('0.1');
  await byId(page, 'activity-date').fill('');
  await byId(page, 'activity-amount').fill('1.005');
  await byId(page, 'activity-quantity').fill('-2');
  await byId(page, 'save-activity').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a date.',
    'Use at most two decimals.',
    'This cannot be below zero.',
  ]);

  await byId(page, 'activity-type-sowing').click();
  await byId(page, 'activity-date').fill('2027-02-27');
  await byId(page, 'activity-amount').fill('१,२५०');
  await byId(page, 'activity-quantity').fill('2.5');
  await byId(page, 'activity-unit').fill('kg');
  await byId(page, 'save-activity').click();
  await expect(byId(page, 'total-spent')).toHaveText('₹1,250.20');
  await expect(byId(page, 'activity-row')).toContainText('27 Feb 2027 · 2.5 kg');

  await all(page, 'activity-row').first().click();
  await byId(page, 'delete-record').click();
  await byId(page, 'confirm').click();
  await expect(byId(page, 'total-spent')).toHaveText('₹1,250');
});
