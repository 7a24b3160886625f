import type { Page } from '@playwright/test';
import type { PhoneOptions } from '../browser/support/fixtures';
import type { World } from '../support/world';

type SignedIn = { token: string } | null;

/** A name taps the button, tab or option so labelled. A function does anything else. */
export type Step<Stage> =
  string | RegExp | ((page: Page, stage: Stage, world: World) => Promise<unknown>);

/** The way to one screen or sheet. It is walked several times over the same data. */
export interface Scene<Stage> {
  /** Who holds the phone. A scene that writes something can make a new person for each walk. */
  as: (stage: Stage, world: World) => SignedIn | Promise<SignedIn>;
  /** The link that starts the app. */
  link?: (stage: Stage, world: World) => string;
  /** A web page of the server, opened in place of the app. */
  url?: (stage: Stage, world: World) => string;
  /** When the last step is a tap, the screen is also pictured loading and failing. */
  steps?: Step<Stage>[];
  phone?: Omit<PhoneOptions, 'link' | 'url' | 'reusedPage' | 'viewport'>;
}
