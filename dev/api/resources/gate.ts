import type { GateEvent } from '@/api/services/gateEvents';
import type { GatePass } from '@/api/services/passes';
import type { Scan } from '@/api/services/scans';
import type { Tenant } from '@/api/services/tenants';
import type { Schemas } from '@/api/types';

import {
  addRecord,
  createId,
  createPage,
  type FakeRoutes,
  findRecord,
  removeRecord,
  SAMPLE_INSTANT,
  updateRecord,
} from '../records';

import { SAMPLE_UNIT, SAMPLE_USER_ID } from './account';

const SAMPLE_WINDOW = { validFrom: SAMPLE_INSTANT, validTo: '2027-01-10T23:00:00+02:00' };

export function buildPermit(overrides: Partial<GatePass> = {}): GatePass {
  return {
    id: createId(),
    kind: 'visitor',
    unitId: SAMPLE_UNIT.id,
    unitLabel: SAMPLE_UNIT.label,
    issuerId: SAMPLE_USER_ID,
    holderName: 'Karim Fathy',
    relation: 'guest',
    partySize: 2,
    ...SAMPLE_WINDOW,
    multiEntry: false,
    status: 'active',
    lastEntryAt: null,
    isInside: false,
    payload: 'permit-payload',
    ...overrides,
  };
}

export function buildTenant(overrides: Partial<Tenant> = {}): Tenant {
  const name = overrides.name ?? 'Yasmin Raouf';
  const gatePass = buildPermit({
    kind: 'tenant',
    relation: null,
    holderName: name,
    validTo: '2028-01-01T00:00:00+02:00',
  });
  return {
    id: createId(),
    unitId: SAMPLE_UNIT.id,
    name,
    phone: '+201225550109',
    leaseStart: '2027-01-01',
    leaseEnd: '2027-12-31',
    passId: gatePass.id,
    gatePass,
    ...overrides,
  };
}

export function buildScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: createId(),
    at: SAMPLE_INSTANT,
    direction: null,
    method: 'qr',
    result: 'ok',
    reason: null,
    holderName: 'Karim Fathy',
    holderKind: 'visitor',
    partySize: 2,
    unitLabel: SAMPLE_UNIT.label,
    relation: 'guest',
    ...SAMPLE_WINDOW,
    multiEntry: false,
    lastEntryAt: null,
    isInside: false,
    canRecordEntry: true,
    canRecordExit: true,
    ...overrides,
  };
}

/** The entry of a visitor who is inside, as staff see it. */
export function buildGateEvent(overrides: Partial<GateEvent> = {}): GateEvent {
  return {
    ...buildScan({ direction: 'in' }),
    guardName: 'Sayed Mahmoud',
    manualReason: null,
    gatePass: { status: 'used', validTo: SAMPLE_WINDOW.validTo, isInside: true, isOverstaying: false },
    ...overrides,
  };
}

export function buildManualEntry(overrides: Partial<GateEvent> = {}): GateEvent {
  return buildGateEvent({
    method: 'manual',
    holderName: 'Mahmoud Fawzy',
    partySize: 1,
    manualReason: 'Delivery',
    gatePass: null,
    isInsideWithoutPass: true,
    ...overrides,
  });
}

export function createGateResource() {
  const permits: GatePass[] = [];
  const tenants: Tenant[] = [];
  const events: GateEvent[] = [];
  const movements: Schemas['Movement'][] = [];
  /** Overrides the valid result that a scan gets by default. */
  const nextScan: Partial<Scan> = {};

  function updatePassState(eventId: string, changes: Partial<Schemas['PassState']>): GateEvent {
    const event = findRecord(events, eventId);
    Object.assign(event.gatePass!, changes);
    return event;
  }

  function endVisit(entryId: string): GateEvent {
    return findRecord(events, entryId).gatePass
      ? updatePassState(entryId, { isInside: false })
      : updateRecord(events, entryId, { isInsideWithoutPass: false });
  }

  function updateTenant(id: string, changes: Schemas['PatchedUpdateTenantRequest']): Tenant {
    const { leaseStart, leaseEnd } = findRecord(tenants, id);
    const tenant = updateRecord(tenants, id, changes);
    if (tenant.leaseStart === leaseStart && tenant.leaseEnd === leaseEnd) return tenant;
    const passId = createId();
    return updateRecord(tenants, id, { passId, gatePass: { ...tenant.gatePass, id: passId } });
  }

  const routes = {
    'GET /passes/owner': () => ({ payload: 'owner-payload', temporaryId: createId(), expiresInSeconds: 90 }),
    'GET /passes': ({ query }) => createPage(permits.filter(({ unitId }) => unitId === query.unitId)),
    'POST /passes': ({ body }) => addRecord(permits, buildPermit(body)),
    'GET /passes/{id}': ({ params }) => findRecord(permits, params.id),
    'GET /passes/{id}/movements': () => createPage(movements),
    'POST /passes/{id}/revoke': ({ params }) => updateRecord(permits, params.id, { status: 'revoked' }),
    'GET /tenants': () => createPage(tenants),
    'POST /tenants': ({ body }) => addRecord(tenants, buildTenant(body)),
    'GET /tenants/{id}': ({ params }) => findRecord(tenants, params.id),
    'PATCH /tenants/{id}': ({ params, body }) => updateTenant(params.id, body),
    'DELETE /tenants/{id}': ({ params }) => removeRecord(tenants, params.id),
    'POST /scans': () => {
      const scan = buildScan(nextScan);
      events.unshift(scan);
      return scan;
    },
    'POST /scans/{id}/record': ({ params, body }) => updateRecord(events, params.id, body),
    'GET /gate-events': ({ query: { search } }) =>
      createPage(events.filter(({ holderName }) => !search || holderName?.includes(search))),
    'POST /gate-events': ({ body }) => addRecord(events, buildManualEntry(body)),
    'GET /gate-events/export': () => undefined,
    'GET /gate-events/inside': () =>
      createPage(events.filter((event) => event.isInsideWithoutPass || event.gatePass?.isInside)),
    'POST /gate-events/{id}/record-exit': ({ params }) => {
      const entry = endVisit(params.id);
      addRecord(events, { ...entry, id: createId(), direction: 'out' });
      return entry;
    },
    'POST /gate-events/{id}/revoke-pass': ({ params }) => updatePassState(params.id, { status: 'revoked' }),
    'POST /gate-events/{id}/end-visit': ({ params }) => endVisit(params.id),
  } satisfies Partial<FakeRoutes>;

  return { records: { permits, tenants, events, movements, nextScan }, routes };
}
