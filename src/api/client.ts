import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, convertToApiError } from './errors';
import type { Route, RouteBody, RouteParams, RouteQuery, RouteResult } from './types';

const TIMEOUT_MS = 15_000;

interface RequestOptions<R extends Route> extends Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> {
  params?: RouteParams<R>;
  query?: RouteQuery<R>;
  body?: RouteBody<R>;
  idempotencyKey?: string;
}

let sessionToken: string | null = null;
let handleSessionError: (error: ApiError) => void = () => undefined;

export const httpClient = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

httpClient.interceptors.request.use((config) => {
  config.headers.set(getAuthorizationHeaders());
  return config;
});

/** `onSessionError` receives each failure of a request that the current session sent. */
export function configureClient(apiUrl: string, onSessionError: (error: ApiError) => void): void {
  httpClient.defaults.baseURL = apiUrl;
  handleSessionError = onSessionError;
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

export function getSessionToken(): string | null {
  return sessionToken;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Sends one operation of the generated schema. Every failure is an ApiError. */
export async function sendRequest<R extends Route>(
  route: R,
  { params, query, body, idempotencyKey, ...config }: RequestOptions<R> = {},
): Promise<RouteResult<R>> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');

  const [method, path] = route.split(' ') as [string, string];
  const url = path.replace(/{(\w+)}/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name]!),
  );
  const headers = { 'Idempotency-Key': idempotencyKey };
  const requestToken = sessionToken;
  try {
    return (await httpClient.request<RouteResult<R>>({ ...config, method, url, params: query, data: body, headers }))
      .data as RouteResult<R>;
  } catch (cause) {
    const error = convertToApiError(cause);
    if (requestToken !== null && requestToken === sessionToken) handleSessionError(error);
    throw error;
  }
}
