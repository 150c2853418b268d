import { getHealth } from '@haulnote/contract/core/health.route';
import type { InputOf, ReplyOf } from '@haulnote/contract/core/route';
import {
  API_VERSION,
  LEAST_SERVER_API_VERSION,
  VERSION_HEADERS,
  VERSIONED_JSON,
} from '@haulnote/contract/core/version';
import { asFailure, Failure } from './failure';
import { callServer, type JsonRoute, type ServerConnection } from './http.client';

const UNSUPPORTED_MEDIA_TYPE = 415;

export const versionHeadersOf = (appVersion: string): Record<string, string> => ({
  [VERSION_HEADERS.app]: appVersion,
  [VERSION_HEADERS.appApi]: String(API_VERSION),
  [VERSION_HEADERS.leastServerApi]: String(LEAST_SERVER_API_VERSION),
});

const isFromFirstRelease = async (
  connection: ServerConnection,
  { status, code }: Failure,
): Promise<boolean> => {
  if (status === UNSUPPORTED_MEDIA_TYPE) return true;
  // It also lacks later routes and fields, but a redirect or a captive portal looks the same.
  const isLacking = code === 'no_such_route' || status === 200;
  return isLacking && (await callServer(connection, getHealth, {})).apiVersion === undefined;
};

/**
 * A server that is too old for this app says so itself, except release 1.0.0. This keeps that one
 * from taking a record, and from being understood to have refused it.
 */
export const callRecentServer = async <R extends JsonRoute>(
  connection: ServerConnection,
  route: R,
  input: InputOf<R>,
  headers: Record<string, string>,
): Promise<ReplyOf<R>> => {
  if (route.access !== 'driver') return callServer(connection, route, input, headers);
  try {
    const contentType = route.body && { 'content-type': VERSIONED_JSON };
    return await callServer(connection, route, input, { ...headers, ...contentType });
  } catch (error) {
    throw (await isFromFirstRelease(connection, asFailure(error)))
      ? new Failure('server_too_old')
      : error;
  }
};
