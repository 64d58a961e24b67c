import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export interface Page<Item> {
  next: string | null;
  results: Item[];
}

type Method = 'get' | 'post' | 'patch' | 'put' | 'delete';

/** Every operation of the API, such as 'POST /passes/{id}/revoke'. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown } ? `${Uppercase<M>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type RouteParams<R extends Route> =
  Operation<R> extends { parameters: { path?: infer Params } } ? Params : never;

export type RouteQuery<R extends Route> =
  Operation<R> extends { parameters: { query?: infer Query } } ? NonNullable<Query> : never;

export type RouteBody<R extends Route> =
  Operation<R> extends { requestBody?: infer Body }
    ? NonNullable<Body> extends { content: { 'multipart/form-data': unknown } }
      ? FormData
      : JsonOf<NonNullable<Body>>
    : never;

export type RouteResult<R extends Route> =
  Operation<R> extends { responses: infer Responses } ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]> : never;

/** The arguments of a create. The key stays the same while the user retries one draft. */
export interface Submission<Body> {
  body: Body;
  idempotencyKey: string;
}
