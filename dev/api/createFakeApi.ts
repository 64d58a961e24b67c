/** An in-memory server with the real routes. It holds records and no rule: a test sets the refusal it needs. */
import type { Route, Schemas } from '@/api/types';
import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { type FakeRequest, type FakeRoutes, RecordNotFoundError } from './records';
import { createAccountResource } from './resources/account';
import { createAdministrationResource } from './resources/administration';
import { createEmergencyResource } from './resources/emergency';
import { createFacilitiesResource } from './resources/facilities';
import { createFeedbackResource } from './resources/feedback';
import { createGateResource } from './resources/gate';
import { createMaintenanceResource } from './resources/maintenance';
import { createNewsResource } from './resources/news';
import { createNotificationsResource } from './resources/notifications';
import { createPhotosResource } from './resources/photos';
import { createRentalsResource } from './resources/rentals';

interface Refusal extends Omit<Schemas['Error'], 'message'> {
  status: number;
}

type Failure = Refusal | 'timeout' | 'unreachable';

function matchRoute(routes: FakeRoutes, requestLine: string): { route: Route; params: object } {
  if (requestLine in routes) return { route: requestLine as Route, params: {} };
  for (const route of Object.keys(routes) as Route[]) {
    const match = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Error(`No route matches ${requestLine}.`);
}

function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(data) };
}

function createFailureError(config: InternalAxiosRequestConfig, failure: Failure): AxiosError {
  if (failure === 'timeout') return new AxiosError(failure, AxiosError.ETIMEDOUT, config);
  if (failure === 'unreachable') return new AxiosError(failure, AxiosError.ERR_NETWORK, config);
  return new AxiosError(failure.code, undefined, config, undefined, createResponse(config, failure.status, failure));
}

export function createFakeApi() {
  const account = createAccountResource();
  const gate = createGateResource();
  const administration = createAdministrationResource();
  const emergency = createEmergencyResource();
  const facilities = createFacilitiesResource();
  const feedback = createFeedbackResource();
  const maintenance = createMaintenanceResource();
  const news = createNewsResource();
  const notifications = createNotificationsResource();
  const photos = createPhotosResource();
  const rentals = createRentalsResource();
  const routes: FakeRoutes = {
    ...account.routes,
    ...gate.routes,
    ...administration.routes,
    ...emergency.routes,
    ...facilities.routes,
    ...feedback.routes,
    ...maintenance.routes,
    ...news.routes,
    ...notifications.routes,
    ...photos.routes,
    ...rentals.routes,
  };
  const failures = new Map<Route, Failure>();
  let answering: Promise<unknown> = Promise.resolve();
  const requests: { route: Route; request: object }[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const { route, params } = matchRoute(routes, `${config.method?.toUpperCase()} ${config.url}`);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { params, query: config.params ?? {}, body, idempotencyKey: config.headers.get('Idempotency-Key') };
    requests.push({ route, request });
    await answering;

    const failure = failures.get(route);
    if (failure) throw createFailureError(config, failure);
    try {
      return createResponse(config, 200, routes[route](request as never));
    } catch (error) {
      throw error instanceof RecordNotFoundError
        ? createFailureError(config, { status: 404, code: 'not_found' })
        : error;
    }
  };

  return {
    adapter,
    routes,
    requests,
    account: account.records,
    gate: gate.records,
    administration: administration.records,
    emergency: emergency.records,
    facilities: facilities.records,
    feedback: feedback.records,
    maintenance: maintenance.records,
    news: news.records,
    notifications: notifications.records,
    photos: photos.records,
    rentals: rentals.records,
    /** From now on, no request is answered. */
    holdResponses: () => void (answering = new Promise(() => undefined)),
    /** Makes `route` fail until restoreRoute. */
    failRoute: (route: Route, failure: Failure) => void failures.set(route, failure),
    restoreRoute: (route: Route) => void failures.delete(route),
    listRequests: <R extends Route>(route: R) =>
      requests.filter((entry) => entry.route === route).map((entry) => entry.request as FakeRequest<R>),
  };
}
