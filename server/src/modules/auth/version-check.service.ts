import type { IncomingHttpHeaders } from 'node:http';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import {
  API_VERSION,
  AppVersion,
  FIRST_API_VERSION,
  LEAST_APP_API_VERSION,
  VERSION_HEADERS,
  VERSIONED_JSON,
  type VersionMismatch,
} from '@haulnote/contract/core/version';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from '../../core/http/api-error';

export interface CallingApp {
  appVersion: string;
  apiVersion: number;
}

const apiVersionIn = (header: unknown): number =>
  /^[1-9]\d{0,3}$/.test(String(header)) ? Number(header) : FIRST_API_VERSION;

/** The only app that names no version is 1.0.0. */
export const callingAppOf = (headers: IncomingHttpHeaders): CallingApp => ({
  appVersion: v.parse(v.fallback(AppVersion, '1.0.0'), headers[VERSION_HEADERS.app]),
  apiVersion: apiVersionIn(headers[VERSION_HEADERS.appApi]),
});

const mismatchOf = (headers: IncomingHttpHeaders): VersionMismatch | null => {
  if (apiVersionIn(headers[VERSION_HEADERS.appApi]) < LEAST_APP_API_VERSION) return 'app_too_old';
  return apiVersionIn(headers[VERSION_HEADERS.leastServerApi]) > API_VERSION
    ? 'server_too_old'
    : null;
};

/** Turns away an app that does not match, save for the report by which the Tower learns of it. */
export const checkVersions = async (app: FastifyInstance): Promise<void> => {
  app.addContentTypeParser(
    VERSIONED_JSON,
    { parseAs: 'string' },
    app.getDefaultJsonParser('error', 'error'),
  );
  app.addHook('preParsing', async request => {
    const mismatch = mismatchOf(request.headers);
    if (!mismatch) return;
    const route = request.routeOptions.config.contract;
    if (route?.access === 'driver' && route !== reportSync) throw new ApiError(mismatch);
  });
};
