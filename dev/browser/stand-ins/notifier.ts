import type { InboxEntry } from '@samobranka/core/contract/inbox';
import { SECOND } from '@samobranka/core/rules/time';
import type { Notifier } from '@samobranka/mobile/device/ports/push';

const SHOWN_FOR = 6 * SECOND;
const MIN_HEADER_HEIGHT = 58;

const tapListeners = new Set<(entry: InboxEntry) => void>();
let shown: HTMLElement | undefined;

function element(tag: string, style: string, ...children: (HTMLElement | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.style.cssText = style;
  made.append(...children);
  return made;
}

/** The banner goes below the header: unlike a phone's, it cannot be swiped off the controls. */
function getHeaderBottom(): number {
  const header = document.querySelector('header:not([aria-hidden=true] *)');
  return Math.max(header?.getBoundingClientRect().bottom ?? 0, MIN_HEADER_HEIGHT);
}

function drawBanner(entry: InboxEntry): HTMLElement {
  const line = 'display:block;overflow:hidden;white-space:nowrap;text-overflow:ellipsis';
  const button = element(
    'button',
    `width:100%;padding:9px 14px;border:0;border-radius:18px;background:#f2f2f7;color:#111;
     font:13px/18px system-ui;text-align:left;cursor:pointer;box-shadow:0 4px 16px #0005`,
    element('b', line, entry.title),
    element('span', line, entry.body),
  );
  const banner = element(
    'aside',
    `position:fixed;top:${getHeaderBottom() + 8}px;left:16px;right:16px;z-index:9999`,
    button,
  );
  banner.ariaLabel = 'Push';
  button.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(entry));
  };
  return banner;
}

/** Draws a push as a phone would: a banner over the app, which opens it when tapped. */
export const bannerNotifier: Notifier = {
  access: async () => 'granted',
  ask: async () => 'granted',
  async show(entry) {
    const banner = drawBanner(entry);
    shown?.remove();
    shown = document.body.appendChild(banner);
    setTimeout(() => banner.remove(), SHOWN_FOR);
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  clear: async () => shown?.remove(),
};
