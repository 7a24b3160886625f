import { basename } from 'node:path';
import { expect, test } from '../browser/support/fixtures';
import type { World } from '../support/world';
import { expectAccessible } from './accessibility';
import { takePictures } from './pictures';
import { recordRequestRounds } from './request-rounds';
import type { Scene } from './scene';
import { walker } from './walk';

/** Declares screens to picture, to check with axe and to count requests on, over the data that `setUp` makes. */
export function scenes<Stage>(
  setUp: (world: World) => Promise<Stage>,
  list: Record<string, Scene<Stage>>,
): void {
  const names = Object.keys(list).join(', ');
  test(`axe finds nothing serious on ${names}`, { tag: '@axe' }, async ({ world, openPhone }) => {
    const stage = await setUp(world);
    for (const [name, scene] of Object.entries(list)) {
      await test.step(name, async () => {
        const { page } = await walker({ scene, stage, world, openPhone }).walk();
        await expectAccessible(page, name);
        await page.close();
      });
    }
  });

  test(`one round of reads loads ${names}`, { tag: '@rounds' }, async ({ world, openPhone }) => {
    const stage = await setUp(world);
    for (const [name, scene] of Object.entries(list)) {
      const rounds = await recordRequestRounds(walker({ scene, stage, world, openPhone }));
      console.log(
        `${rounds.length} ${name}: ${rounds.map((reads) => reads.join(', ')).join(' -> ')}`,
      );
      expect.soft(rounds.length, `rounds of ${name}`).toBeLessThanOrEqual(1);
    }
  });

  for (const [name, scene] of Object.entries(list)) {
    test(name, { tag: '@pictures' }, async ({ world, openPhone }, { titlePath: [file = ''] }) => {
      const stage = await setUp(world);
      await takePictures(
        `${basename(file, '.ts')}/${name}`,
        walker({ scene, stage, world, openPhone }),
      );
    });
  }
}
