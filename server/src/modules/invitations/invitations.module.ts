import {
  issueInvitations,
  listUninvitedDrivers,
  sendInvitation,
} from '@haulnote/contract/invitations/invitation.route';
import {
  acceptInvitation,
  checkInvitation,
  showInvitationPage,
} from '@haulnote/contract/invitations/own-invitation.route';
import { publicUrlOf } from '../../core/http/same-origin';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { hasGateway } from '../messaging';
import { accept, describeInvitee } from './accept.service';
import { issue } from './issue.service';
import { sendInvitationPage } from './page.view';
import { sendBySms } from './send.service';
import { findUninvited } from './uninvited.query';

export const invitationsModule: ServerModule = {
  endpoints: [
    handle(listUninvitedDrivers, async ({ actor }, { db }) => ({
      drivers: await findUninvited(db, actor.companyId),
    })),
    handle(issueInvitations, async ({ actor, body, request }, services) => {
      const ids = body.drivers.map(({ id }) => id);
      const publicUrl = publicUrlOf(request, services.settings.PUBLIC_URL);
      return {
        invitations: await transact(services, actor, tx => issue(tx, ids, publicUrl)),
        hasGateway: hasGateway(services.environment),
      };
    }),
    handle(sendInvitation, async ({ actor, params, body }, services) => ({
      outcome: await sendBySms(services, actor, { driverId: params.id, code: body.code }),
    })),

    handle(checkInvitation, ({ body, request }, services) =>
      describeInvitee(services, request.ip, body),
    ),
    handle(acceptInvitation, ({ body, request }, services) => accept(services, request.ip, body)),
    handle(showInvitationPage, ({ params, request, reply }, services) => {
      const publicUrl = publicUrlOf(request, services.settings.PUBLIC_URL);
      return sendInvitationPage(services, reply, { code: params.code, publicUrl });
    }),
  ],
};
