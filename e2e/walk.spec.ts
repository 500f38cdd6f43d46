import type { Page } from '@playwright/test';
import { noisyWalk, path, place } from '../src/core/geometry/__tests__/plots';
import { byId, expect, test } from './support/app';
import { installReplayGps, replay } from './support/gps';
import { openMeasure } from './support/map';
import { expectNear, expectPoints, killAndReopen, saveAs, SQUARE, tapMetres } from './support/paths';

async function startWalking(page: Page, mode = 'walk') {
  await installReplayGps(page);
  await openMeasure(page, mode);
  await byId(page, 'walk-start').click();
  await expect(byId(page, 'walk-pause')).toBeVisible();
}

async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('check 4: a pause adds no points, and Undo removes exactly one', async ({ page, context }) => {
  /** The banner shows the fix's accuracy, which tells that the app has had it. */
  async function moveTo(east: number, north: number, accuracy: number) {
    const { lat, lon } = place([east, north]);
    await context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
    await expect(byId(page, 'walk-accuracy')).toContainText(`±${accuracy}`);
  }
  await context.grantPermissions(['geolocation']);
  await openMeasure(page, 'walk');
  await moveTo(0, 0, 3);
  await byId(page, 'walk-start').click();
  await moveTo(0, 0, 4);
  await moveTo(50, 0, 5);
  await moveTo(100, 0, 6);
  await expectPoints(page, 3);

  await byId(page, 'walk-pause').click();
  await moveTo(100, 25, 7);
  await moveTo(100, 50, 8);
  await byId(page, 'walk-resume').click();
  await expectPoints(page, 3);

  await moveTo(100, 100, 9);
  await moveTo(0, 100, 10);
  await expectPoints(page, 5);
  await expectNear(page, 'readout-area-m2', 10_000, 1e-4);
  await byId(page, 'undo').click();
  await expectPoints(page, 4);
  await expectNear(page, 'readout-area-m2', 5000, 1e-4);
});

test('check 5: with location denied, Walk offers the settings and Tap still works', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openMeasure(page, 'walk');
  await expect(byId(page, 'location-prompt')).toContainText('Location is not allowed');
  await expect(byId(page, 'location-prompt').getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(byId(page, 'walk-start')).toBeDisabled();

  await byId(page, 'mode-tap').click();
  await tapMetres(page, SQUARE);
  await expectNear(page, 'readout-area-m2', 10_000, 0.02);
});

test('a poor fix is refused with the reason, and recording goes on after undoing to no points', async ({ page }) => {
  await startWalking(page);
  await replay(page, path('0,0'), 35);
  await expect(byId(page, 'walk-accuracy')).toContainText('too poor');
  await expectPoints(page, 0);
  await replay(page, path('0,0 1,0 3,0'));
  await expectPoints(page, 2);
  await byId(page, 'walk-undo').click();
  await byId(page, 'walk-undo').click();
  await expectPoints(page, 0);
  await replay(page, path('3,0 6,0'));
  await expectPoints(page, 2);
});

test('a walk goes on in another tab, pauses in the background, and survives the app being killed', async ({ page }) => {
  await startWalking(page);
  await replay(page, path('0,0'));
  await byId(page, 'tab-fields').click();
  await expect(byId(page, 'notice')).toContainText('still being recorded');
  await replay(page, path('100,0'));
  await byId(page, 'tab-measure').click();

  await setVisibility(page, 'hidden');
  await replay(page, path('100,50'));
  await setVisibility(page, 'visible');
  await expect(byId(page, 'walk-away')).toBeVisible();
  await expectPoints(page, 2);
  await byId(page, 'walk-resume').click();
  await expect(byId(page, 'walk-away')).toBeHidden();
  await replay(page, path('100,100'));

  await killAndReopen(page);
  await byId(page, 'mode-circle').click();
  await byId(page, 'tab-dashboard').click();
  await byId(page, 'paused-walk').click();
  await expect(byId(page, 'walk-away')).toBeVisible();
  await expect(byId(page, 'map')).toContainText('Point 3');
  await expectPoints(page, 3);
  await byId(page, 'walk-resume').click();
  await replay(page, path('0,100'));
  await saveAs(page, 'Walked');
  await expectNear(page, 'field-area-m2', 10_000, 1e-4);
  await expect.poll(() => page.evaluate(() => window.openWatches())).toBe(0);
  await expect(page.getByTestId('paused-walk')).toHaveCount(0);
});

test('a noisy walk saves once its loops are removed', async ({ page }) => {
  await startWalking(page);
  await replay(page, noisyWalk(1));
  await expect(byId(page, 'map-warning')).toContainText('crosses itself');
  await expect(byId(page, 'finish')).toBeDisabled();
  await byId(page, 'remove-loops').click();
  await expect(byId(page, 'map-hint')).toContainText('Area dropped');
  const keptM2 = await expectNear(page, 'readout-area-m2', 10_000, 0.04);
  await saveAs(page, 'Walked');
  await expectNear(page, 'field-area-m2', keptM2, 1e-9);
});

for (const height of [640, 540]) {
  test(`no message lies under the map's buttons on a screen ${height} high`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height });
    await startWalking(page);
    await replay(page, noisyWalk(1));
    await byId(page, 'walk-pause').click();
    const boxOf = async (id: string) => (await byId(page, id).boundingBox())!;
    for (const message of height === 640 ? ['map-warning', 'loops-preview'] : ['map-warning']) {
      const a = await boxOf(message);
      for (const button of ['undo', 'redo', 'clear', 'zoom-in', 'zoom-out', 'my-location', 'map-options']) {
        const b = await boxOf(button);
        const meet = a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
        expect(meet, `${message} and ${button}`).toBe(false);
      }
    }
  });
}

test('Distance measures a walked line', async ({ page }) => {
  await startWalking(page, 'distance');
  await replay(page, path('0,0 30,40 30,90'));
  await expect(byId(page, 'readout-perimeter')).toHaveText(/^100(\.0+)?\s+m$/);
  await expect(byId(page, 'readout-other-length')).toHaveText('328.08 ft');
  await saveAs(page, 'Canal');
});
