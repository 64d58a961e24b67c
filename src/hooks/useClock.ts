import { useSyncExternalStore } from 'react';

import { getWallTime, type WallTime } from '@/utils/compoundTime';

import { useAccount } from './useAccount';

/** One timer for all subscribers. The value is epoch milliseconds, rounded down to `intervalMs`. */
function createClock(intervalMs: number) {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    getTime: () => Math.floor(Date.now() / intervalMs) * intervalMs,
    subscribe(listener: () => void) {
      if (listeners.size === 0) timer = setInterval(() => listeners.forEach((notify) => notify()), intervalMs);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}

const secondClock = createClock(1000);
const minuteClock = createClock(60_000);

/** Whole seconds until `deadlineMs`, never negative. Re-renders every second, so call it in a leaf component. */
export function useSecondsUntil(deadlineMs: number): number {
  const getSeconds = () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  return useSyncExternalStore(secondClock.subscribe, getSeconds);
}

/** Whether the time is in [startMs, endMs). Re-renders only when the answer changes. */
export function useIsNowBetween(startMs: number, endMs: number): boolean {
  return useSyncExternalStore(secondClock.subscribe, () => Date.now() >= startMs && Date.now() < endMs);
}

/** The compound's clock, to the minute. */
export function useCompoundNow(): WallTime {
  const { utcOffsetMinutes } = useAccount();
  return getWallTime(useSyncExternalStore(minuteClock.subscribe, minuteClock.getTime), utcOffsetMinutes);
}
