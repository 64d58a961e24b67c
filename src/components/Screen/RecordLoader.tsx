import type { ReactNode } from 'react';

import { QueryFallback, type QueryStatus } from '../QueryState/QueryFallback';

import { Screen } from './Screen';

interface RecordLoaderProps<Data> {
  /** Shown while there is no record. */
  title: string;
  query: QueryStatus & { data: Data | undefined };
  children(record: Data): ReactNode;
}

/** Renders a record's screen once the record is known. A record that the server no longer has is not shown. */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>) {
  if (query.data !== undefined && query.error?.code !== 'not_found') return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} shape="detail" />
    </Screen>
  );
}
