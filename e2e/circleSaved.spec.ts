import { byId, expect, openApp, test } from './support/app';
import { drag, middleOf, mouseOf } from './support/map';
import { saveCircle } from './support/records';

test('a saved circle is found after a reload, still a circle, and its handles reopen', async ({ page }) => {
  await openApp(page, { areaUnit: 'bigha', bighaState: 'westBengal' });
  await saveCircle(page, 'Pivot', 100);
  await page.reload();
  await byId(page, 'tab-measure').click();
  await expect(byId(page, 'radius-input')).toHaveValue('');
  await byId(page, 'tab-fields').click();
  await byId(page, 'field-row').click();

  await expect(byId(page, 'field-area')).toHaveText('23.4833 bigha (West Bengal)');
  await expect(byId(page, 'working')).toHaveText('π × 100² = 31,415.93 m²');
  await expect(byId(page, 'field-radius')).toHaveText('100 m');
  const centre = await byId(page, 'field-centre').innerText();

  await byId(page, 'edit-geometry').click();
  await byId(page, 'radius-handle').hover();
  await drag(await mouseOf(page), await middleOf(byId(page, 'radius-handle')), -30, 0);
  await expect(byId(page, 'radius-input')).not.toHaveValue('100');
  await byId(page, 'back').click();
  await byId(page, 'confirm').click();
  await expect(byId(page, 'field-radius')).toHaveText('100 m');

  await byId(page, 'edit-geometry').click();
  await expect(byId(page, 'radius-input')).toHaveValue('100');
  await byId(page, 'radius-input').fill('25');
  await byId(page, 'finish').click();
  await expect(byId(page, 'field-area-m2')).toHaveText('1,963.50 m²');
  await expect(byId(page, 'field-centre')).toHaveText(centre);
});
