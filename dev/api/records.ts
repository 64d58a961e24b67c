import type { Page, Route, RouteBody, RouteParams, RouteQuery, RouteResult } from '@/api/types';

export interface FakeRequest<R extends Route> {
  params: RouteParams<R>;
  query: RouteQuery<R>;
  body: NonNullable<RouteBody<R>>;
  idempotencyKey?: string;
}

/** One handler for each operation of the generated schema, so that a missing route fails the type check. */
export type FakeRoutes = {
  [R in Route]: (request: FakeRequest<R>) => RouteResult<R> extends undefined ? void : RouteResult<R>;
};

export class RecordNotFoundError extends Error {}

export const SAMPLE_INSTANT = '2027-01-10T18:00:00+02:00';

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return String(lastId).padStart(10, '0');
}

export function createPage<Item>(results: Item[]): Page<Item> {
  return { next: null, results };
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RecordNotFoundError(`No record has id ${id}.`);
  return record;
}

export function updateRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item {
  return Object.assign(findRecord(records, id), changes);
}

export function addRecord<Item>(records: Item[], record: Item): Item {
  records.unshift(record);
  return record;
}

export function removeRecord<Item extends { id: string }>(records: Item[], id: string): void {
  records.splice(records.indexOf(findRecord(records, id)), 1);
}
