import { randomUUID } from 'node:crypto';
import { login } from '@haulnote/contract/auth/auth.route';
import type { Credentials, Tokens } from '@haulnote/contract/auth/auth.schema';
import { openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import { uploadMedia } from '@haulnote/contract/media/media.route';

type Extras = { form?: FormData; headers?: Record<string, string> };

/** The server over HTTP as one account, for the demo data, tests and benchmarks. */
export interface ApiClient {
  headers: Record<string, string>;
  fetch(route: Route, input?: AnyInput & Extras): Promise<Response>;
  /** Gives any answer, for a caller that expects a refusal. */
  attempt(route: Route, input?: AnyInput & Extras): Promise<{ status: number; body: unknown }>;
  /** Throws unless the answer is a success. */
  call<R extends Route>(route: R, input?: InputOf<R> & Extras): Promise<ReplyOf<R>>;
  /** Gives the storage key. */
  upload(bytes: Uint8Array, id?: string): Promise<string>;
}

export const uploadForm = (bytes: Uint8Array, id: string = randomUUID()): FormData => {
  const form = new FormData();
  form.set('id', id);
  form.set('file', new Blob([bytes]), 'upload');
  return form;
};

export const createApiClient = (
  serverUrl: string,
  headers: Record<string, string> = {},
): ApiClient => {
  const client: ApiClient = {
    headers,
    fetch: (route, input = {}) =>
      fetch(serverUrl + urlOf(route, input), {
        method: route.method,
        headers: {
          ...headers,
          ...(input.body !== undefined && { 'content-type': 'application/json' }),
          ...input.headers,
        },
        body: input.form ?? JSON.stringify(input.body),
      }),
    attempt: async (route, input) => {
      const response = await client.fetch(route, input);
      return { status: response.status, body: await response.json().catch(() => null) };
    },
    call: async (route, input) => {
      const { status, body } = await client.attempt(route, input);
      if (status >= 300)
        throw new Error(`${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`);
      return body as never;
    },
    upload: async (bytes, id) =>
      (await client.call(uploadMedia, { form: uploadForm(bytes, id) })).storageKey,
  };
  return client;
};

export const signInDriver = async (
  serverUrl: string,
  { email, password }: Credentials,
): Promise<ApiClient & Tokens> => {
  const { token, refreshToken } = await createApiClient(serverUrl).call(login, {
    body: { email, password },
  });
  return {
    ...createApiClient(serverUrl, { authorization: `Bearer ${token}` }),
    token,
    refreshToken,
  };
};

export const signInStaff = async (
  serverUrl: string,
  { email, password }: Credentials,
): Promise<ApiClient> => {
  const response = await createApiClient(serverUrl).fetch(openTowerSession, {
    body: { email, password },
  });
  if (!response.ok) throw new Error(`Signing in to the Tower answered ${response.status}`);
  return createApiClient(serverUrl, {
    cookie: response.headers.get('set-cookie')?.split(';')[0] ?? '',
  });
};
