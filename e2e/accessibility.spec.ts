import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { tour } from './support/tour';

test.use({ permissions: ['geolocation', 'camera'], geolocation: { latitude: 23.5, longitude: 72.25, accuracy: 6 } });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ page }, testInfo) => {
    test.setTimeout(600_000);
    await page.emulateMedia({ colorScheme });
    const found: string[] = [];
    await tour(page, async (name) => {
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical') found.push(`${name}: ${id}: ${nodes[0].html}`);
      }
    });
    expect(found).toEqual([]);
  });
}
