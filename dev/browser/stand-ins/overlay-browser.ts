import type { InAppBrowser } from '@samobranka/mobile/device/ports/device';

let overlay: HTMLElement | undefined;

/** A frame over the app, as a phone's in-app browser is. */
export const overlayBrowser: InAppBrowser = {
  async open(url) {
    overlayBrowser.close();

    const close = Object.assign(document.createElement('button'), {
      textContent: 'Закрыть страницу',
      onclick: () => overlayBrowser.close(),
    });
    close.style.cssText =
      'height:48px;border:0;background:#f2f2f7;color:#0a58ca;font:600 16px system-ui';

    const page = Object.assign(document.createElement('iframe'), { title: 'Страница', src: url });
    page.style.cssText = 'flex:1;border:0;background:#fff';
    // Leaving the page is the service's return link, which on a phone brings the app back.
    page.onload = () => (page.onload = () => overlayBrowser.close());

    overlay = document.createElement('div');
    overlay.style.cssText =
      'position:fixed;inset:0;z-index:10000;display:flex;flex-direction:column';
    overlay.append(close, page);
    document.body.append(overlay);
  },
  close() {
    overlay?.remove();
  },
};
