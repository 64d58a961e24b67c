/** Arranges records through the real API, so that a test drives only the screens that it is about. */
import { expect } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getSampleToken, getStack } from './stack';

export interface TestOwner {
  token: string;
  email: string;
  fullName: string;
  unitId: string;
}

export async function callApi(token: string | null, route: string, body?: object | FormData): Promise<any> {
  const [method, urlPath] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(getStack().apiUrl + urlPath, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${route}: ${response.status} ${text}`).toBe(true);
  return text ? JSON.parse(text) : undefined;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function readSignInCode(email: string): Promise<string> {
  return readFile(path.join(getStack().dataDirectory, 'inbox', email), 'utf8');
}

export async function signIn(email: string): Promise<string> {
  await callApi(null, 'POST /auth/code', { email });
  return (await callApi(null, 'POST /auth/verify', { email, code: await readSignInCode(email) })).token;
}

/** An approved owner of a new unit, with no records. */
export async function createOwner(fullName = 'Sample Owner'): Promise<TestOwner> {
  const email = createEmail();
  const token = await signIn(email);
  const address = { building: `T${randomInt(10, 100)}`, unitNumber: String(randomInt(1000, 10_000)) };
  const registration = await callApi(token, 'POST /registrations', { fullName, phone: '01005550199', ...address });
  await callApi(getSampleToken('staff'), `POST /registrations/${registration.id}/approve`);
  return { token, email, fullName, unitId: (await callApi(token, 'GET /me')).units[0].id };
}

export function createPermit(owner: TestOwner, overrides: object = {}) {
  return callApi(owner.token, 'POST /passes', {
    unitId: owner.unitId,
    holderName: 'Karim Fathy',
    relation: 'guest',
    partySize: 2,
    validFrom: new Date().toISOString(),
    validTo: new Date(Date.now() + 4 * 3_600_000).toISOString(),
    multiEntry: false,
    ...overrides,
  });
}
