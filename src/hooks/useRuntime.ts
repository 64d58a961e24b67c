import { createContext, use } from 'react';

import type { Account } from '@/api/services/account';
import type { Language } from '@/i18n';
import type { Services } from '@/services/types';

/** The device services, and the operations that span the store, the cache and the device. */
export interface Runtime {
  services: Services;
  startSession(token: string, account: Account): Promise<void>;
  /** Removes the token and everything that the account left on the phone. */
  endSession(): Promise<void>;
  changeLanguage(language: Language): Promise<void>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called below AppProviders.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
