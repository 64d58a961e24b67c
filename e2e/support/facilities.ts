import type { Page } from '@playwright/test';

import { callApi, type TestOwner } from './api';
import { getSampleToken } from './stack';

const DAY_MS = 86_400_000;

export function createFacility(): Promise<{ id: string }> {
  return callApi(getSampleToken('staff'), 'POST /facilities', {
    name: 'Lap pool',
    kind: 'pool',
    capacityPerSlot: 20,
    slotMinutes: 120,
    openTime: '09:00',
    closeTime: '21:00',
  });
}

/** Books the 15:00 slot of the compound's tomorrow. */
export function bookTomorrow(owner: TestOwner, facilityId: string, guests: number) {
  const date = new Date(Date.now() + DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Africa/Cairo' });
  return callApi(owner.token, 'POST /bookings', { facilityId, unitId: owner.unitId, date, slotStart: '15:00', guests });
}

export function chooseDay(page: Page, daysAhead: number) {
  return page.getByRole('radiogroup').first().getByRole('radio').nth(daysAhead).click();
}
