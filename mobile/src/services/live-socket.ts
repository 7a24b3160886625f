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
const LONGEST_SILENCE = 25 * SECOND;
const ANSWER_WAIT = 10 * SECOND;

export function keepLiveSocket(apiUrl: string, token: string, listener: LiveListener): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function next(step: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function open(): void {
    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      next(askIfAlive, LONGEST_SILENCE);
      listener.onMessage(JSON.parse(data) as LiveMessage);
    };
    socket.onclose = ({ code }) => {
      if (code !== LIVE_TOKEN_REFUSED) return reopen();
      close();
      listener.onRefused();
    };
    next(reopen, ANSWER_WAIT);
  }

  /** A socket that dies as the phone sleeps or changes network is never reported closed. */
  function askIfAlive(): void {
    socket.send('{}');
    next(reopen, ANSWER_WAIT);
  }

  function reopen(): void {
    close();
    listener.onDown();
    // Random, so that a restarted server is not met by every phone at once.
    next(open, Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE) * (0.5 + Math.random() / 2));
  }

  function close(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  open();
  return close;
}
