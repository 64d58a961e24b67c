/** Runs the whole app, with its real routes, store and cache, against the in-memory server and a fake phone. */

import { httpClient } from '@/api/client';
import type { Account } from '@/api/services/account';
import { AppProviders } from '@/root/AppProviders';
import { startApp, type StartedApp } from '@/root/startApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createFakeApi } from '../api/createFakeApi';

import { createFakeServices } from './createFakeServices';
import { installFakeWebSocket } from './installFakeWebSocket';

export { screen };

/** Lets timers, requests and storage writes run for `durationMs`. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await advanceTime(50);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(50);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(50);
}

/** Arrange `api` and `phone`, then call `open`. `account` overrides the sample owner; null starts signed out. */
export function createTestApp(account: Partial<Account> | null = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-10T16:00:00Z') });
  const api = createFakeApi();
  const { phone, services } = createFakeServices();
  Object.assign(api.account.me, account);
  httpClient.defaults.adapter = api.adapter;
  const sockets = installFakeWebSocket();
  let app: StartedApp | undefined;

  async function launchApp(path: string, shouldSignIn: boolean): Promise<void> {
    const starting = startApp(services);
    await jest.advanceTimersByTimeAsync(50);
    app = await starting;
    if (shouldSignIn) await app.startSession('token', structuredClone(api.account.me));
    // Not renderRouter, which reinstalls the fake timers and so drops the pending storage writes.
    render(
      <AppProviders app={app}>
        <ExpoRoot context={getMockContext('./app')} location={path} />
      </AppProviders>,
    );
    await advanceTime(50);
  }

  return {
    api,
    phone,
    services,
    sockets,
    open: (path = '/') => launchApp(path, account !== null),
    /** A cold start: only what the phone has stored survives. */
    async restart(path = '/') {
      await advanceTime(1_000);
      screen.unmount();
      app?.stopPersisting();
      await launchApp(path, false);
    },
    async setOnline(isOnline: boolean) {
      phone.isOnline = isOnline;
      await act(async () => phone.connectivityListener(isOnline));
      await advanceTime(50);
    },
  };
}
