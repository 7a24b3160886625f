import { LIVE_PATH, LIVE_TOKEN_REFUSED, type LiveMessage } from '@samobranka/core/contract/live';
import { SECOND } from '@samobranka/core/rules/time';
import type { Unsubscribe } from '../device/ports/device';

interface LiveListener {
  onMessage: (message: LiveMessage) => void;
  /** Called at every failed try, so that screens can poll while the socket is down. */
  onDown: () => void;
  onRefused: () => void;
}

const LONGEST_PAUSE = 8 * SECOND;

export function keepLiveSocket(apiUrl: string, token: string, listener: LiveListener): Unsubscribe {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function open(): void {
    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      listener.onMessage(JSON.parse(data) as LiveMessage);
    };
    socket.onclose = ({ code }) => {
      if (code === LIVE_TOKEN_REFUSED) return listener.onRefused();
      listener.onDown();
      // Random, so that a restarted server is not met by every phone at once.
      const pause = Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE) * (0.5 + Math.random() / 2);
      retry = setTimeout(open, pause);
    };
  }

  open();
  return () => {
    clearTimeout(retry);
    socket.onclose = null;
    socket.close();
  };
}
