import type * as v from 'valibot';

/**
 * Who may call a route. `operator` admits administrators too, `member` is anyone signed in
 * to the company, and `erp` and `tracker` are the two roles of a company key.
 */
export type Access = 'public' | 'driver' | 'operator' | 'admin' | 'member' | 'erp' | 'tracker';

/** One HTTP route. The server, both clients and the OpenAPI document all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** The body may list a whole trip's goods, so it may be larger than others. */
  listsGoods?: true;
  /** The parts of a multipart body, which the handler reads itself. */
  multipart?: Record<string, 'text' | 'file'>;
  /** Left out when the reply is a file or a page. */
  reply?: v.GenericSchema;
}

type Part = 'params' | 'query' | 'body';

export type Parsed<S> = S extends v.GenericSchema ? v.InferOutput<S> : undefined;

export type ReplyOf<R extends Route> = Parsed<R['reply']>;

export type InputOf<R extends Route> = {
  [P in Part & keyof R]: R[P] extends v.GenericSchema ? v.InferInput<R[P]> : never;
};

export type AnyInput = { [P in Part]?: unknown };

export const defineRoute = <const R extends Route>(route: R): R => route;

/** The route's path and query string. Empty query values are left out. */
export const urlOf = (route: Route, { params, query }: AnyInput = {}): string => {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${path}?${search}` : path;
};
