import type { RefusalBody } from '@samobranka/core/contract/common';
import {
  addressOf,
  type AnyInput,
  type InputArgument,
  type Reply,
  type Route,
} from '@samobranka/core/contract/route';

export interface ApiClient {
  /** Resolves to the reply, and rejects on a refusal. */
  call<R extends Route>(route: R, ...input: InputArgument<R>): Promise<Reply<R>>;
  /** Resolves to the refusal, and rejects on success. */
  refusal(route: Route, input?: AnyInput): Promise<RefusalBody & { status: number }>;
  /** Resolves either way. */
  attempt(route: Route, input?: AnyInput): Promise<{ status: number; body: unknown }>;
  send(route: Route, input?: AnyInput, headers?: Record<string, string>): Promise<Response>;
}

export function apiClient(serverUrl: string, token?: string): ApiClient {
  const send: ApiClient['send'] = (route, input = {}, headers = {}) => {
    const { body } = input;
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(serverUrl + addressOf(route, input), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };

  const attempt: ApiClient['attempt'] = async (route, input) => {
    const response = await send(route, input);
    const isJson = response.headers.get('content-type')?.includes('json');
    const body: unknown = isJson ? await response.json() : (await response.text()) || undefined;
    return { status: response.status, body };
  };

  const unexpected = (route: Route, answer: object): Error =>
    new Error(`${route.method} ${route.path} answered ${JSON.stringify(answer)}`);

  return {
    send,
    attempt,
    async call<R extends Route>(route: R, ...[input]: InputArgument<R>) {
      const answer = await attempt(route, input as AnyInput);
      if (answer.status >= 400) throw unexpected(route, answer);
      return answer.body as Reply<R>;
    },
    async refusal(route, input) {
      const answer = await attempt(route, input);
      if (answer.status < 400) throw unexpected(route, answer);
      return { status: answer.status, ...(answer.body as RefusalBody) };
    },
  };
}
