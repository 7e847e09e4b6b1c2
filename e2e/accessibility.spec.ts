import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScene, SCENES, VARIANTS } from './support/scenes';

for (const scene of SCENES) {
  test(`axe reports nothing serious on ${scene.name}`, async ({ page }) => {
    await openScene(page, scene, VARIANTS[0]);
    // Phones have no tab order, so pages hidden from the screen reader are out of reach there.
    const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden="true"]').analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
  });
}
