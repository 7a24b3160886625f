import type { Reply, Route } from '@samobranka/core/contract/route';
import axios, { AxiosError } from 'axios';

const NOT_FOUND = { code: 'not_found', message: 'Не найдено' };

interface CannedServer {
  answer<R extends Route>(route: R, reply: Reply<R>): void;
}

/** Takes the network's place. Routes that it has no answer for are refused. */
export function cannedServer(): CannedServer {
  const replies = new Map<string, unknown>();

  axios.defaults.adapter = async (config) => {
    const request = `${config.method?.toUpperCase()} ${config.url?.split('?')[0]}`;
    const response = { config, headers: {}, statusText: '' };
    if (replies.has(request)) return { ...response, status: 200, data: replies.get(request) };
    throw new AxiosError('', '', config, null, { ...response, status: 404, data: NOT_FOUND });
  };
  Object.assign(globalThis, {
    WebSocket: class NeverOpens {
      close(): void {}
    },
  });

  return { answer: (route, reply) => void replies.set(`${route.method} ${route.path}`, reply) };
}
