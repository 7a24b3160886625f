import type { Links } from '@samobranka/mobile/device/ports/device';

/** `?link=` is the link that started the app; a posted `{link}` is one tapped while it runs. */
export const browserLinks: Links = {
  initial: async () => new URLSearchParams(window.location.search).get('link'),
  watch(listener) {
    const onMessage = ({ source, data }: MessageEvent<{ link?: string } | null>): void => {
      if (source === window.parent && data?.link) listener(data.link);
    };
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  },
};
