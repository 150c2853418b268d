import { extended } from '@haulnote/contract/core/extended.util';
import {
  changePassword,
  getProfile,
  login,
  logout,
  refresh,
  reportSync,
} from '@haulnote/contract/auth/auth.route';
import { STAFF_ROLES } from '@haulnote/contract/auth/auth.schema';
import {
  closeTowerSession,
  getTowerSession,
  openTowerSession,
} from '@haulnote/contract/auth/tower-session.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { setSessionCookie } from '../../core/access/session-cookie';
import { isOverHttps } from '../../core/http/same-origin';
import { handle, type ServerModule } from '../../core/module';
import { callerOf } from './caller.rule';
import { sweepPasswordTries } from './password-tries.service';
import { replacePassword, signIn } from './password.service';
import { loadDriver, loadProfile, loadTowerSession } from './profile.query';
import {
  endSessionById,
  endSessionByRefreshToken,
  openDriverSession,
  openStaffSession,
  refreshSession,
  STAFF_SESSION_HOURS,
  sweepSessions,
} from './session.service';
import { createSyncReportStore, type SaveSyncReport } from './sync-report.service';
import { callingAppOf, checkVersions } from './version-check.service';

const SAVE_SYNC_REPORT = 'saveSyncReport';

export const authModule: ServerModule = {
  setUp: async (app, services) => {
    app.decorate(SAVE_SYNC_REPORT, createSyncReportStore(services));
    await checkVersions(app);
  },
  endpoints: [
    handle(login, async ({ body, request }, services) => {
      const caller = callerOf(request, services.settings);
      const attempt = { ...body, caller, roles: ['driver'] as const };
      const { account, session } = await signIn(services, attempt, openDriverSession);
      return { ...session, driver: await loadDriver(services.db, account.id) };
    }),
    handle(refresh, ({ body }, { preparedDb }) => refreshSession(preparedDb, body.refreshToken)),
    handle(logout, ({ body }, services) =>
      endSessionByRefreshToken(services, body.refreshToken).then(() => DONE),
    ),
    handle(getProfile, ({ actor }, { db }) => loadProfile(db, actor.id)),
    handle(changePassword, ({ actor, body }, services) =>
      replacePassword(services, actor, body).then(() => DONE),
    ),
    handle(reportSync, async ({ actor: { id, companyId }, body, request }) => {
      const save = request.server.getDecorator<SaveSyncReport>(SAVE_SYNC_REPORT);
      await save(extended(body, callingAppOf(request.headers), { driverId: id, companyId }));
      return DONE;
    }),

    handle(openTowerSession, async ({ body, request, reply }, services) => {
      const caller = callerOf(request, services.settings);
      const attempt = { ...body, caller, roles: STAFF_ROLES };
      const { account, session } = await signIn(services, attempt, openStaffSession);
      const secure = isOverHttps(request, services.settings.PUBLIC_URL);
      setSessionCookie(reply, session, { secure, maxAge: STAFF_SESSION_HOURS * 3600 });
      return loadTowerSession(services.db, account);
    }),
    handle(getTowerSession, ({ actor }, { db }) => loadTowerSession(db, actor)),
    handle(closeTowerSession, async ({ actor, reply }, services) => {
      await endSessionById(services, actor.sessionId);
      setSessionCookie(reply, '', { maxAge: 0 });
      return DONE;
    }),
  ],
  jobs: [
    { name: 'sweep_sessions', cron: '17 * * * *', run: ({ db }) => sweepSessions(db) },
    {
      name: 'sweep_password_tries',
      cron: '18 * * * *',
      run: ({ pool }) => sweepPasswordTries(pool),
    },
  ],
};
