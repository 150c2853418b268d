import { ApiErrorBody, type Problems } from '@haulnote/contract/core/problem';
import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import { getMedia } from '@haulnote/contract/media/media.route';
import * as v from 'valibot';

/** Status 0 means that our server gave no answer. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields: Problems = {},
  ) {
    super(code);
  }
}

export const callApi = async <R extends Route>(
  route: R,
  input: InputOf<R> & { form?: FormData },
): Promise<ReplyOf<R>> => {
  const { body } = input as AnyInput;
  const content =
    body === undefined
      ? { body: input.form }
      : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  const response = await fetch(urlOf(route, input), { method: route.method, ...content }).catch(
    () => undefined,
  );
  const reply: unknown = await response?.json().catch(() => undefined);
  if (response?.ok && reply !== undefined) return reply as ReplyOf<R>;
  throw response && v.is(ApiErrorBody, reply)
    ? new RequestError(response.status, reply.code, reply.fields)
    : new RequestError(0, 'unreachable');
};

export const mediaUrl = (storageKey: string): string => urlOf(getMedia, { params: { storageKey } });
