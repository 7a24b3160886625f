import { basename } from 'node:path';
import { test } from '../browser/support/fixtures';
import type { World } from '../support/world';
import { expectAccessible } from './accessibility';
import { takePictures } from './pictures';
import type { Scene } from './scene';
import { walker } from './walk';

/** Declares screens to picture and to check with axe, over the data that `setUp` makes. */
export function scenes<Stage>(
  setUp: (world: World) => Promise<Stage>,
  list: Record<string, Scene<Stage>>,
): void {
  const title = `axe finds nothing serious on ${Object.keys(list).join(', ')}`;
  test(title, { tag: '@axe' }, async ({ world, openPhone }) => {
    const stage = await setUp(world);
    for (const [name, scene] of Object.entries(list)) {
      await test.step(name, async () => {
        const { page } = await walker({ scene, stage, world, openPhone }).walk();
        await expectAccessible(page, name);
        await page.close();
      });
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
