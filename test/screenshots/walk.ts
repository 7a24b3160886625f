import type { Locator, Page, ViewportSize } from '@playwright/test';
import type { OpenPhone } from '../browser/support/fixtures';
import type { World } from '../support/world';
import { exposeStore } from './language';
import type { Scene, Step } from './scene';
import { nextFrames, Wire } from './wire';

export interface Phone {
  page: Page;
  wire: Wire;
}

export interface Walker {
  walk(viewport?: ViewportSize): Promise<Phone>;
  /** Takes the steps from `stepIndex` on, with a phone that has taken the earlier ones. */
  continueFrom(phone: Phone, stepIndex: number): Promise<Phone>;
  /**
   * Leaves unanswered every read that no step depends on, prefetched ones too.
   * Returns null for a web page, and when the last step is a function, which might wait for a reply.
   */
  walkAndStall(viewport: ViewportSize): Promise<Phone | null>;
  /** Takes all the steps but the last, and stalls the reads that follow. */
  stallBeforeLastStep(): Promise<Phone & { runLastStep: () => Promise<void> }>;
}

export interface Setting<Stage> {
  scene: Scene<Stage>;
  stage: Stage;
  world: World;
  openPhone: OpenPhone;
}

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** A string must begin the label. Of several, the last is on top: a sheet follows its screen. */
function control(page: Page, label: string | RegExp): Locator {
  const name =
    typeof label === 'string'
      ? new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(?![а-яё])`)
      : label;
  return CONTROLS.map((role) => page.getByRole(role, { name }))
    .reduce((any, next) => any.or(next))
    .last();
}

async function canTap(page: Page, label: string | RegExp): Promise<boolean> {
  const target = control(page, label);
  return (await target.isVisible()) && target.isEnabled();
}

export async function setTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await nextFrames(page);
}

export function walker<Stage>({ scene, stage, world, openPhone }: Setting<Stage>): Walker {
  const { steps = [] } = scene;

  async function open(viewport?: ViewportSize, stalled = false): Promise<Phone> {
    const wire = new Wire(world.url);
    const page = await openPhone(await scene.as(stage, world), {
      ...scene.phone,
      ...(viewport && { viewport }),
      link: scene.link?.(stage, world),
      url: scene.url?.(stage, world),
      async prepare(blank) {
        wire.attach(blank);
        await exposeStore(blank);
        if (stalled) await wire.stall();
        await scene.phone?.prepare?.(blank);
      },
    });
    if (!scene.url) await page.locator('#root [dir]').first().waitFor({ state: 'attached' });
    return { page, wire };
  }

  async function take(path: Step<Stage>[], { page }: Phone): Promise<void> {
    for (const step of path) {
      await (typeof step === 'function' ? step(page, stage, world) : control(page, step).click());
    }
  }

  async function continueFrom(phone: Phone, stepIndex: number): Promise<Phone> {
    await take(steps.slice(stepIndex), phone);
    await phone.wire.settled();
    return phone;
  }

  return {
    walk: async (viewport) => continueFrom(await open(viewport), 0),
    continueFrom,
    async walkAndStall(viewport) {
      if (scene.url || typeof steps.at(-1) === 'function') return null;
      const phone = await open(viewport, true);
      const { page, wire } = phone;
      for (const step of steps) {
        await wire.waitUntilIdle();
        if (typeof step === 'function' || !(await canTap(page, step))) {
          await wire.resume();
          await wire.settled();
        }
        if (typeof step !== 'function') await wire.stall();
        await take([step], phone);
      }
      await wire.waitUntilIdle();
      return phone;
    },
    async stallBeforeLastStep() {
      const phone = await open(undefined, steps.length === 0);
      if (steps.length > 0) {
        await take(steps.slice(0, -1), phone);
        await phone.wire.settled();
        await phone.wire.stall();
      }
      return { ...phone, runLastStep: () => take(steps.slice(-1), phone) };
    },
  };
}
