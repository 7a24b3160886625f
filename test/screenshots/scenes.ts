import { basename } from 'node:path';
import { expect, test } from '../browser/support/fixtures';
import type { World } from '../support/world';
import { expectAccessible } from './accessibility';
import { takePictures } from './pictures';
import { recordRequestRounds } from './request-rounds';
import type { Scene } from './scene';
import { walker } from './walk';
import { walkAllScenes } from './walk-all';

/** Declares screens for screenshots, axe and request rounds, over the data that `setUp` makes. */
export function scenes<Stage>(
  setUp: (world: World) => Promise<Stage>,
  list: Record<string, Scene<Stage>>,
): void {
  const names = Object.keys(list).join(', ');
  test(`axe finds nothing serious on ${names}`, { tag: '@axe' }, async ({ world, openPhone }) => {
    const stage = await setUp(world);
    await walkAllScenes(list, { stage, world, openPhone }, expectAccessible);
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
