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

const refuse = (status: number, refusal: unknown): never => {
  throw v.is(ApiErrorBody, refusal)
    ? new RequestError(status, refusal.code, refusal.fields, refusal.stored)
    : unreachable();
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
  return response.ok ? response : refuse(response.status, await response.json().catch(unreachable));
};

export const callApi = async <R extends Route>(
  route: R,
  input: InputOf<R> & { form?: FormData },
): Promise<ReplyOf<R>> => {
  const response = await request(route, input);
  setServerClock(response);
  return response.json().catch(unreachable);
};

export interface UploadControls {
  form: FormData;
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** For a large file, since `fetch` cannot tell how much of a body has gone. */
export const uploadForm = async <R extends Route>(
  route: R,
  input: InputOf<R> & UploadControls,
): Promise<ReplyOf<R>> => {
  const upload = new XMLHttpRequest();
  upload.open(route.method, urlOf(route, input));
  upload.responseType = 'json';
  upload.setRequestHeader(ACCOUNT_HEADER, pageOwnerId);
  upload.upload.onprogress = ({ loaded, total }) => input.onProgress(loaded / total);
  input.signal.onabort = () => upload.abort();
  await new Promise(resolve => {
    upload.onloadend = resolve;
    upload.send(input.form);
  });
  const { status, response } = upload;
  return status === 200 && response ? response : refuse(status, response);
};

export const saveFile = async (route: Route, input: AnyInput): Promise<void> => {
  const response = await request(route, input);
  const href = URL.createObjectURL(await response.blob().catch(unreachable));
  const [, download] = response.headers.get('content-disposition')?.split('"') ?? [];
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
};
