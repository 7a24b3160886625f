import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@playwright/test';
import { test, type OpenPhone } from '../browser/support/fixtures';
import type { Scene } from './scene';
import { walker, type Phone, type Setting, type Walker } from './walk';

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

/** Wraps `openPhone` so that each call restarts the app on the page of the previous call. */
function createPageReusingOpener(openPhone: OpenPhone): OpenPhone {
  let reusedPage: Page | undefined;
  return async (person, options) => {
    reusedPage = await openPhone(person, { ...options, reusedPage });
    return reusedPage;
  };
}

/**
 * Calls `visit` once on each scene. Starting the app is most of a scene's cost, so scenes with the
 * same phone options share a page, and one that continues another does not restart the app.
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

  const openers: { phone: Scene<Stage>['phone']; openPhone: OpenPhone }[] = [];
  function createWalker({ scene }: ResolvedScene): Walker {
    // A restart does not clear a web page's storage, or the scripts that `prepare` adds.
    if (scene.url || scene.phone?.prepare) return walker({ ...setting, scene });

    let opener = openers.find(({ phone }) => isDeepStrictEqual(phone, scene.phone));
    if (!opener) {
      opener = { phone: scene.phone, openPhone: createPageReusingOpener(setting.openPhone) };
      openers.push(opener);
    }
    return walker({ ...setting, scene, openPhone: opener.openPhone });
  }

  async function visitChain(current: ResolvedScene, reach: () => Promise<Phone>): Promise<void> {
    unvisited.delete(current);
    const phone = await test.step(current.name, reach);
    await visit(phone.page, current.name);

    const next = [...unvisited].find((candidate) => isContinuation(candidate, current));
    if (!next) return;
    await visitChain(next, () => createWalker(next).continueFrom(phone, current.steps.length));
  }

  for (const first of unvisited) {
    await visitChain(first, () => createWalker(first).walk());
  }
}
