import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import { ApiErrorBody, type Problems } from '@haulnote/contract/core/problem';
import { isVersionMismatch, type VersionMismatch } from '@haulnote/contract/core/version';
import * as v from 'valibot';
import type { RawReply } from './device.interface';
import { readKnown } from './known-values';

/**
 * - `offline`: the phone knows that it has no connection.
 * - `unreachable`: no answer, or one that is not our server's, such as a captive portal's.
 * - `outage`: our server could not serve this now.
 * - `rate_limited`: our server took nothing, and will after a wait.
 * - `storage`: the phone could not read or write its own disk.
 * - `rejected`: our server understood and refused. Sending the same again will not help.
 * - `signed_out`: the session is over.
 * - `app_too_old`, `server_too_old`: nothing was taken, and the same will work after that one's update.
 */
export type FailureKind =
  | 'offline'
  | 'unreachable'
  | 'outage'
  | 'rate_limited'
  | 'storage'
  | 'rejected'
  | 'signed_out'
  | VersionMismatch;

/** The server's code, or the phone's own where it gave none. */
export type FailureCode = ErrorCode | FailureKind | 'upload_cut';

export interface FailureFacts {
  kind: FailureKind;
  code: FailureCode;
  fields?: Problems;
}

export class Failure extends Error implements FailureFacts {
  readonly kind: FailureKind;
  readonly code: FailureCode;
  readonly fields?: Problems;
  readonly status?: number;

  constructor(
    kind: FailureKind,
    {
      code = kind,
      fields,
      status,
    }: { code?: FailureCode; fields?: Problems; status?: number } = {},
  ) {
    super(code);
    this.kind = kind;
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

/** Whatever the network throws is a `Failure` already, which leaves the disk. */
export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('storage');

export const refusalOf = (status: number, { code, fields }: ApiErrorBody): Failure => {
  if (isVersionMismatch(code)) return new Failure(code, { status });
  if (status === 429) return new Failure('rate_limited', { status });
  // A redirect turns a POST into a GET of a route that does not exist.
  const isPassing = status >= 500 || status < 400 || status === 408 || code === 'no_such_route';
  return new Failure(isPassing ? 'outage' : 'rejected', { code, fields, status });
};

const Json = v.pipe(v.string(), v.parseJson());

/** What an unsuccessful reply means. Only our own JSON can refuse anything. */
export const failureOf = ({ status, text }: RawReply): Failure => {
  const { output: body } = v.safeParse(Json, text);
  return v.is(ApiErrorBody, body) ? refusalOf(status, body) : new Failure('unreachable');
};

/** Success is a 2xx whose body has the shape that the contract promises, and nothing less. */
export const readReply = <S extends v.GenericSchema>(
  schema: S,
  reply: RawReply,
): v.InferOutput<S> => {
  if (reply.status < 200 || reply.status >= 300) throw failureOf(reply);
  const body = readKnown(schema, v.safeParse(Json, reply.text).output);
  if (body === undefined) throw new Failure('unreachable', { status: reply.status });
  return body;
};
