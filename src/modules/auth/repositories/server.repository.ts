import { getHealth } from '@haulnote/contract/core/health.route';
import { asFailure } from '../../../core/failure';
import { callServer } from '../../../core/http.client';
import type { Session } from '../../../session/session.service';

const SERVER_URL = /^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/;

/** People paste the Tower's address, or leave the scheme out. */
const toServerUrl = (typed: string): string =>
  typed
    .trim()
    .replace(/^(\w+:\/\/)?/, scheme => scheme.toLowerCase() || 'https://')
    .replace(/(\w)(\/tower(\/.*)?|\/+)$/, '$1');

/** Saves the address if a Haulnote server answers there. Otherwise gives the problem. */
export const chooseServer = async (
  session: Session,
  typed: string,
  allowsPlainHttp: boolean,
): Promise<string | null> => {
  const serverUrl = toServerUrl(typed);
  if (!SERVER_URL.test(serverUrl)) return 'not_an_address';
  if (!allowsPlainHttp && !serverUrl.startsWith('https:')) return 'https_only';
  try {
    await callServer(session.connectionTo(serverUrl), getHealth, {});
  } catch (error) {
    return asFailure(error).kind === 'offline' ? 'offline' : 'no_server';
  }
  await session.setPreferences({ serverUrl });
  return null;
};
