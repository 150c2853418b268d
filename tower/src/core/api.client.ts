import { ACCOUNT_HEADER } from '@haulnote/contract/auth/auth.schema';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { ApiErrorBody } from '@haulnote/contract/core/problem';
import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import * as v from 'valibot';
import { RequestError } from './request-error';
import { setServerClock } from './server-clock';

const unreachable = (): never => {
  throw new RequestError(0, 'unreachable');
};

let pageOwnerId = '';

/** The server refuses every later request if the cookie has become another account's. */
export const sendRequestsAs = (accountId: string): void => {
  pageOwnerId = accountId;
};

const request = async (route: Route, input: AnyInput & { form?: FormData }): Promise<Response> => {
  const { body, form } = input;
  const headers = new Headers();
  if (route !== getTowerSession) headers.set(ACCOUNT_HEADER, pageOwnerId);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(urlOf(route, input), {
    method: route.method,
    headers,
    body: form ?? JSON.stringify(body),
  }).catch(unreachable);
  if (response.ok) return response;
  const refusal: unknown = await response.json().catch(unreachable);
  throw v.is(ApiErrorBody, refusal)
    ? new RequestError(response.status, refusal.code, refusal.fields, refusal.stored)
    : unreachable();
};

export const callApi = async <R extends Route>(
  route: R,
  input: InputOf<R> & { form?: FormData },
): Promise<ReplyOf<R>> => {
  const response = await request(route, input);
  setServerClock(response);
  return response.json().catch(unreachable);
};

export const saveFile = async (route: Route, input: AnyInput): Promise<void> => {
  const response = await request(route, input);
  const href = URL.createObjectURL(await response.blob().catch(unreachable));
  const [, download] = response.headers.get('content-disposition')?.split('"') ?? [];
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
};
