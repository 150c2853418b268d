import {
  answerAcceptance,
  sendWithheldLink,
  showAcceptancePage,
} from '@haulnote/contract/acceptance/acceptance.route';
import { urlOf } from '@haulnote/contract/core/route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { pickLanguage } from '@haulnote/presentation/text/translate';
import { errorCodes, type FastifyRequest } from 'fastify';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { recordAnswer } from './answer.service';
import { gatewayOf, hasGateway } from './gateway/gateway.service';
import { findLink } from './link.query';
import { sendPage } from './page/page.view';
import { describeLink, describeUnknownLink } from './page/page.view-model';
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
    handle(showAcceptancePage, async ({ params, request, reply }, { db }) => {
      const link = await findLink(db, params.token);
      if (link) return sendPage(reply, await describeLink(db, link));
      const language = pickLanguage(request.headers['accept-language']?.split(/[\s,;]+/) ?? []);
      return sendPage(reply.status(404), describeUnknownLink(language));
    }),
    handle(answerAcceptance, async ({ params, body, reply }, services) => {
      await recordAnswer(services, params.token, body.answer);
      return reply.redirect(urlOf(showAcceptancePage, { params }), 303);
    }),
  ],
  jobs: [sendLinkJob, rescueLinksJob],
};
