import { refusalBody } from '@samobranka/core/contract/common';
import { healthRoutes } from '@samobranka/core/contract/health';
import {
  addressOf,
  type AnyInput,
  type Input,
  type Reply,
  type Route,
} from '@samobranka/core/contract/route';
import { SECOND } from '@samobranka/core/rules/time';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import { i18n } from '../i18n';

const TIMEOUT = 15 * SECOND;
const UPLOAD_TIMEOUT = 90 * SECOND;
const PULSE_TIMEOUT = 5 * SECOND;

/** A failed request. Its message is in the user's language and ready to show. */
export class ApiError extends Error {
  constructor(
    /** The server's code, or `unreachable` or `timeout` when it did not answer. */
    readonly code: string,
    message: string,
    /** Absent without an answer, when a write may or may not have happened. */
    readonly status?: number,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  /** The server has said no, and would say so again. */
  get isFinal(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export type Api = <R extends Route>(route: R, input: Input<R>) => Promise<Reply<R>>;

export interface Credentials {
  token: string;
  /** Aborts on sign-out, so that no reply outlives its user. */
  signal: AbortSignal;
  onRefused: () => void;
}

function toApiError({ response, code }: AxiosError): ApiError {
  // Anything but our own refusal came from a proxy or a Wi-Fi portal, not from the server.
  const { data: refusal } = refusalBody.safeParse(response?.data);
  if (refusal)
    return new ApiError(refusal.code, refusal.message, response?.status, refusal.details);
  return code === AxiosError.ETIMEDOUT
    ? new ApiError('timeout', i18n.t('network.timeout'))
    : new ApiError('unreachable', i18n.t('network.unreachable'));
}

/** A slow server still answers this at once. A network that swallows requests does not. */
function checkPulse(apiUrl: string): void {
  axios
    .get(apiUrl + healthRoutes.alive.path, { timeout: PULSE_TIMEOUT })
    .catch(() => onlineManager.setOnline(false));
}

export function createApi(apiUrl: string, credentials?: Credentials): Api {
  const http = axios.create({
    baseURL: apiUrl,
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', i18n.language);
    if (credentials) request.headers.setAuthorization(`Bearer ${credentials.token}`);
    return request;
  });

  http.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (failure: unknown) => {
      if (!isAxiosError(failure) || isCancel(failure)) throw failure;
      const error = toApiError(failure);
      if (error.code !== 'timeout') onlineManager.setOnline(error.code !== 'unreachable');
      else if (onlineManager.isOnline()) checkPulse(apiUrl);
      if (error.status === 401) credentials?.onRefused();
      throw error;
    },
  );

  return async <R extends Route>(route: R, input: AnyInput) => {
    const response = await http.request<Reply<R>>({
      method: route.method,
      url: addressOf(route, input),
      data: input.body,
      timeout: route.upload ? UPLOAD_TIMEOUT : TIMEOUT,
      signal: credentials?.signal,
    });
    return response.data;
  };
}
