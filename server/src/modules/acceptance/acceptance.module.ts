import {
  answerAcceptance,
  sendWithheldLink,
  showAcceptancePage,
} from '@haulnote/contract/acceptance/acceptance.route';
import { urlOf } from '@haulnote/contract/core/route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { errorCodes, type FastifyRequest } from 'fastify';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { gatewayOf, hasGateway, sendUnknownLinkPage } from '../messaging';
import { recordAnswer } from './answer.service';
import { flagExpiredLinksJob } from './expiry.job';
import { findLink } from './link.query';
import { sendPage } from './page/page.view';
import { describeLink } from './page/page.view-model';
import { recordOfficeRequest, recordRequest } from './request.service';
import { rescueLinksJob, sendLinkJob } from './send-link.job';

/** The receiver's page has no script, so its route, and no other, reads a form. */
const parseAnswerForm = async (request: FastifyRequest, body: string): Promise<object> => {
  if (request.routeOptions.url !== answerAcceptance.path)
    throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
  return Object.fromEntries(new URLSearchParams(body));
};

export const acceptanceModule: ServerModule = {
  setUp: async (app, { environment }) => {
    // Wrong settings stop the start, not the first message.
    gatewayOf(environment);
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      parseAnswerForm,
    );
  },
  endpoints: [
    handle(requestAcceptance, ({ actor, params, body }, services) => {
      const request = { ...body, noteId: params.id };
      const sent = { id: body.id, route: requestAcceptance, targetId: params.id, body };
      return writeOnce(services, actor, sent, tx =>
        recordRequest(tx, request, { hasGateway: hasGateway(services.environment) }),
      );
    }),
    handle(sendWithheldLink, async ({ actor, params }, services) => {
      const messaging = { hasGateway: hasGateway(services.environment) };
      await transact(services, actor, tx => recordOfficeRequest(tx, params.id, messaging));
      return DONE;
    }),
    handle(showAcceptancePage, async ({ params, reply }, { db }) => {
      const link = await findLink(db, params.token);
      return link ? sendPage(reply, await describeLink(db, link)) : sendUnknownLinkPage(reply);
    }),
    handle(answerAcceptance, async ({ params, body, reply }, services) => {
      await recordAnswer(services, params.token, body.answer);
      return reply.redirect(urlOf(showAcceptancePage, { params }), 303);
    }),
  ],
  jobs: [sendLinkJob, rescueLinksJob, flagExpiredLinksJob],
};
