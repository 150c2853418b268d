import type { FastifyReply } from 'fastify';
import { sendReceiverPage } from '../../messaging';
import type { NoticeView } from './notice.view-model';

const DETAILS = `
  {{#sections}}
  <section>{{#heading}}<h2>{{.}}</h2>{{/heading}}{{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}</section>
  {{/sections}}
  <p class="links">{{#otherLanguages}}<a href="?{{query}}" lang="{{tag}}">{{name}}</a>{{/otherLanguages}}</p>`;

export const sendNotice = (reply: FastifyReply, view: NoticeView): FastifyReply =>
  sendReceiverPage(reply, view, { details: DETAILS, footer: '' });
