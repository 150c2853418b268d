import type { FastifyReply } from 'fastify';
import { sendReceiverPage } from '../../messaging';
import type { PageView } from './page.view-model';

const DETAILS = `
  {{#estimate}}
  <section class="estimate"><p>{{label}}</p>{{#range}}<strong>{{.}}</strong>{{/range}}<small>{{caveat}}</small></section>
  {{/estimate}}
  {{#destination}}<section><h2>{{customer}}</h2><p>{{address}}</p></section>{{/destination}}
  {{#updated}}<p class="updated">{{label}} <a href="?">{{refresh}}</a></p>{{/updated}}`;

const FOOTER = `
  {{#call}}<footer><a href="tel:{{number}}"><b>{{label}}</b> {{written}}</a></footer>{{/call}}`;

export const sendPage = (reply: FastifyReply, view: PageView): FastifyReply =>
  sendReceiverPage(reply, view, { details: DETAILS, footer: FOOTER });
