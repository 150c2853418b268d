import {
  changePassword,
  getProfile,
  login,
  logout,
  refresh,
  reportSync,
} from '@haulnote/contract/auth/auth.route';
import {
  closeTowerSession,
  getTowerSession,
  openTowerSession,
} from '@haulnote/contract/auth/tower-session.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { SESSION_COOKIE } from '../../core/access/authorize';
import { handle, type ServerModule } from '../../core/module';
import { checkCredentials, replacePassword } from './password.service';
import { loadDriver, loadProfile, loadTowerSession, saveSyncReport } from './profile.query';
import {
  endSessionById,
  endSessionByRefreshToken,
  openDriverSession,
  openStaffSession,
  refreshSession,
  STAFF_SESSION_HOURS,
  sweepSessions,
} from './session.service';

export const authModule: ServerModule = {
  endpoints: [
    handle(login, async ({ body }, { db }) => {
      const account = await checkCredentials(db, body, ['driver']);
      return {
        ...(await openDriverSession(db, account)),
        driver: await loadDriver(db, account.id),
      };
    }),
    handle(refresh, ({ body }, { db }) => refreshSession(db, body.refreshToken)),
    handle(logout, ({ body }, services) =>
      endSessionByRefreshToken(services, body.refreshToken).then(() => DONE),
    ),
    handle(getProfile, ({ actor }, { db }) => loadProfile(db, actor.id)),
    handle(changePassword, ({ actor, body }, services) =>
      replacePassword(services, actor, body).then(() => DONE),
    ),
    handle(reportSync, ({ actor, body }, { db }) =>
      saveSyncReport(db, actor, body).then(() => DONE),
    ),

    handle(openTowerSession, async ({ body, request, reply }, { db, settings }) => {
      const account = await checkCredentials(db, body, ['operator', 'admin']);
      reply.setCookie(SESSION_COOKIE, await openStaffSession(db, account), {
        path: '/',
        httpOnly: true,
        sameSite: 'strict',
        secure: request.protocol === 'https' || settings.PUBLIC_URL?.startsWith('https:'),
        maxAge: STAFF_SESSION_HOURS * 3600,
      });
      return loadTowerSession(db, account);
    }),
    handle(getTowerSession, ({ actor }, { db }) => loadTowerSession(db, actor)),
    handle(closeTowerSession, async ({ actor, reply }, services) => {
      await endSessionById(services, actor.sessionId);
      reply.clearCookie(SESSION_COOKIE, { path: '/' });
      return DONE;
    }),
  ],
  jobs: [{ name: 'sweep_sessions', cron: '17 * * * *', run: ({ db }) => sweepSessions(db) }],
};
