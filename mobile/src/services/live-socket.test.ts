import { SECOND } from '@samobranka/core/rules/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepLiveSocket } from './live-socket';

const sockets: FakeSocket[] = [];
const listener = { onMessage: vi.fn(), onDown: vi.fn(), onRefused: vi.fn() };

class FakeSocket {
  onmessage?: (event: { data: string }) => void;
  send = vi.fn();
  close = vi.fn();
  constructor() {
    sockets.push(this);
  }
  hear(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

beforeEach(() => {
  vi.useFakeTimers().clearAllMocks().stubGlobal('WebSocket', FakeSocket);
  sockets.length = 0;
  keepLiveSocket('https://api.example.com', 'token', listener);
  sockets[0]?.hear('ready');
  vi.advanceTimersByTime(25 * SECOND);
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test('a quiet socket that answers is kept', () => {
  expect(sockets[0]?.send).toHaveBeenCalledOnce();
  sockets[0]?.hear('alive');
  vi.advanceTimersByTime(11 * SECOND);
  expect(sockets).toHaveLength(1);
});

test('a socket that has died without closing is replaced, and screens poll meanwhile', () => {
  vi.advanceTimersByTime(11 * SECOND);
  expect(listener.onDown).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(2);
});
