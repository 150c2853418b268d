import { randomUUID } from 'node:crypto';
import {
  changePassword,
  getProfile,
  login,
  logout,
  refresh,
  reportSync,
} from '@haulnote/contract/auth/auth.route';
import { getHealth } from '@haulnote/contract/core/health.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { API_VERSION } from '@haulnote/contract/core/version';
import { ApiError } from '../../server/src/core/http/api-error';
import { handle } from '../../server/src/core/module';

const newTokens = () => ({ token: randomUUID(), refreshToken: randomUUID() });

export const sessionRoutes = ({ drivers, sessions, vehicle, company }) => {
  const findSession = ({ refreshToken }) =>
    sessions.find(
      session => !session.isOver && [session.refreshToken, session.previous].includes(refreshToken),
    );
  return [
    handle(getHealth, () => ({
      service: 'haulnote',
      ok: true,
      database: true,
      media: true,
      apiVersion: API_VERSION,
    })),
    handle(login, ({ body }) => {
      const driver = drivers.find(
        ({ email, password }) => email === body.email && password === body.password,
      );
      if (!driver) throw new ApiError('invalid_credentials');
      sessions.push({ driver, ...newTokens() });
      return sessions.at(-1);
    }),
    handle(refresh, ({ body }) => {
      const session = findSession(body);
      if (!session) throw new ApiError('session_expired');
      if (session.refreshToken === body.refreshToken)
        Object.assign(session, newTokens(), { previous: body.refreshToken });
      return Object.assign(session, { isExpired: false });
    }),
    handle(logout, ({ body }) => {
      Object.assign(findSession(body) ?? {}, { isOver: true, isExpired: true });
      return DONE;
    }),
    handle(getProfile, ({ actor }) => ({ driver: actor, vehicle, company })),
    handle(changePassword, ({ actor, body }) => {
      if (body.currentPassword !== actor.password)
        throw new ApiError('invalid_input', { fields: { currentPassword: 'wrong_password' } });
      actor.password = body.newPassword;
      return DONE;
    }),
    handle(reportSync, () => DONE),
  ];
};
