import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@playwright/test';
import { test } from '../browser/support/fixtures';
import type { Scene } from './scene';
import { walker, type Phone, type Setting } from './walk';

/** A scene with its person and link resolved, so that two scenes can be compared. */
async function resolveScene<Stage>(name: string, { scene, stage, world }: Setting<Stage>) {
  const person = await scene.as(stage, world);
  const launch = [
    person?.token,
    scene.link?.(stage, world),
    scene.url?.(stage, world),
    scene.phone,
  ];
  return { name, launch, steps: scene.steps ?? [], scene: { ...scene, as: () => person } };
}

type ResolvedScene = Awaited<ReturnType<typeof resolveScene>>;

/** Whether `next` starts as `previous` does, and takes all its steps first. */
function isContinuation(next: ResolvedScene, previous: ResolvedScene): boolean {
  const firstSteps = next.steps.slice(0, previous.steps.length);
  return isDeepStrictEqual([next.launch, firstSteps], [previous.launch, previous.steps]);
}

/**
 * Calls `visit` once on each scene. Starting the app is most of a scene's cost, so a scene that
 * continues another is reached on the same page.
 */
export async function walkAllScenes<Stage>(
  scenesByName: Record<string, Scene<Stage>>,
  setting: Omit<Setting<Stage>, 'scene'>,
  visit: (page: Page, name: string) => Promise<void>,
): Promise<void> {
  const unvisited = new Set<ResolvedScene>();
  for (const [name, scene] of Object.entries(scenesByName)) {
    unvisited.add(await resolveScene(name, { ...setting, scene }));
  }

  async function visitChain(current: ResolvedScene, reach: () => Promise<Phone>): Promise<void> {
    unvisited.delete(current);
    const phone = await test.step(current.name, reach);
    await visit(phone.page, current.name);

    const next = [...unvisited].find((candidate) => isContinuation(candidate, current));
    if (!next) return phone.page.close();
    const nextWalker = walker({ ...setting, scene: next.scene });
    await visitChain(next, () => nextWalker.continueFrom(phone, current.steps.length));
  }

  for (const first of unvisited) {
    await visitChain(first, () => walker({ ...setting, scene: first.scene }).walk());
  }
}
